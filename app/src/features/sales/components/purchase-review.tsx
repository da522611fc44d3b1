import { useState } from "react";
import { Divider } from "react-native-paper";

import { CONDITION_LABELS, type Listing } from "@peer-rental/core/listings";
import { formatCents } from "@peer-rental/core/money";
import { SALE_HOLD_HOURS } from "@peer-rental/core/sales";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere } from "@/components/screens/states";
import { ActionBar } from "@/components/ui/action-bar";
import { PersonLine } from "@/components/ui/portrait";
import { FactRow, FigureRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { PaySheet } from "@/features/payments/components/pay-sheet";
import { ItemLine } from "@/features/projects/components/item-line";
import { useGo } from "@/hooks/use-go";
import { messageOf } from "@/lib/api-client";

import { useBuyItem, useSalePrice } from "../api/sales";

export function PurchaseReview({ listing }: { listing: Listing }) {
  const go = useGo();
  const buying = useBuyItem();
  const [isPaying, setIsPaying] = useState(false);
  const { id } = listing;
  const isOnSale = listing.active && listing.forSale;
  const pricing = useSalePrice(id, isOnSale && !buying.isPending);

  // A payment that isn't answered yet has taken the item off sale, and its sheet must stay for the retry.
  if (!isPaying && !isOnSale) {
    return (
      <NothingHere
        icon="tag-off-outline"
        title="This item isn't for sale just now"
        action={{ label: "Your purchases", onPress: () => go.replace("Sales") }}
      />
    );
  }

  if (!pricing.data) return <Loaded query={pricing}>{() => null}</Loaded>;

  const { price, tax, total } = pricing.data;
  const pay = (paymentMethodId: string) =>
    buying.mutate(
      { params: { id }, body: { paymentMethodId, expectedTotal: total } },
      { onSuccess: (sale) => go.replace("Sale", { id: sale.id }) },
    );

  return (
    <>
      <ScrollBody>
        <TintedCard title="Invoice">
          <PersonLine person={listing.owner} />
          <ItemLine title={listing.title} photo={listing.photos[0]}>
            <Muted>Condition: {CONDITION_LABELS[listing.condition]}</Muted>
          </ItemLine>
          {tax > 0 && (
            <>
              <FigureRow label="Price" value={formatCents(price)} />
              <FigureRow label="Sales tax" value={formatCents(tax)} />
            </>
          )}
          <Divider />
          <FigureRow strong label="Total" note="There are no fees on a sale." value={formatCents(total)} />
        </TintedCard>
        <FactRow icon="map-marker-outline">You pay now, and then get the address to collect it from.</FactRow>
        <FactRow icon="cash-refund">Until the handover, either of you can cancel for a full refund.</FactRow>
        <FactRow icon="shield-check-outline">
          The seller is paid {SALE_HOLD_HOURS} hours after the handover, unless you report a problem.
        </FactRow>
      </ScrollBody>
      <ActionBar primary={{ label: "Continue to payment", onPress: () => setIsPaying(true) }} />
      <PaySheet
        visible={isPaying}
        title="Confirm your purchase"
        amount={total}
        busy={buying.isPending}
        problem={buying.error && messageOf(buying.error)}
        onPay={pay}
        onClose={() => setIsPaying(false)}
      />
    </>
  );
}
