import { formatCents } from "@peer-rental/core/money";
import type { Span } from "@peer-rental/core/time";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { SpanPicker } from "@/features/calendar/components/span-picker";
import { useListingPrice } from "@/features/projects/api/items";
import { FeeRows } from "@/features/projects/components/fee-rows";

interface DatesAndPriceProps {
  listingId: string;
  span: Span | null;
  onChange: (span: Span | null) => void;
}

export function DatesAndPrice({ listingId, span, onChange }: DatesAndPriceProps) {
  const pricing = useListingPrice(listingId, span);
  return (
    <>
      <SpanPicker listing={{ id: listingId }} value={span} onChange={onChange} />
      {span && (
        <Loaded query={pricing} skeleton={<CardSkeletons count={1} lines={4} />}>
          {(price) => (
            <TintedCard title="Price for these dates">
              <FigureRow label={price.chargedAs} note={price.reason} value={formatCents(price.subtotal)} />
              <FeeRows totals={price} />
            </TintedCard>
          )}
        </Loaded>
      )}
    </>
  );
}
