import { useEffect, useRef } from "react";
import { type Control, useController } from "react-hook-form";
import { Text } from "react-native-paper";

import type { z } from "zod";

import type { Listing } from "@peer-rental/core/listings";
import { type Cents, formatPrice } from "@peer-rental/core/money";
import type { QuoteOffer, quoteOfferSchema } from "@peer-rental/core/quotes";
import type { Span } from "@peer-rental/core/time";

import { DateRangeInput } from "@/components/dates/date-fields";
import { MoneyField } from "@/components/ui/form/number-fields";
import { IconAction } from "@/components/ui/icon-action";
import { Fill, Row } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";
import { ProblemText } from "@/components/ui/typography";
import { useListingPrice } from "@/features/projects/api/items";
import { useStableCallback } from "@/hooks/use-stable-callback";

interface OfferLineProps {
  control: Control<z.input<typeof quoteOfferSchema>, unknown, QuoteOffer>;
  position: number;
  /** Missing until the listings have loaded. */
  listing: Listing | undefined;
  onRemove: () => void;
}

export function OfferLine({ control, position, listing, onRemove }: OfferLineProps) {
  const item = useController({ control, name: `lines.${position}.listingId` });
  const start = useController({ control, name: `lines.${position}.start` });
  const end = useController({ control, name: `lines.${position}.end` });
  const price = useController({ control, name: `lines.${position}.price` }).field;

  const title = listing?.title ?? "Your item";
  const span = start.field.value ? { start: start.field.value, end: end.field.value } : null;
  const byRates = useListingPrice(item.field.value, span).data?.subtotal;

  // The price follows the dates until the owner types one.
  const suggested = useRef<Cents>(0);
  const suggest = useStableCallback((subtotal: Cents) => {
    if (!price.value || price.value === suggested.current) price.onChange(subtotal);
    suggested.current = subtotal;
  });
  useEffect(() => {
    if (byRates !== undefined) suggest(byRates);
  }, [byRates, suggest]);

  const datesProblem = (start.fieldState.error ?? end.fieldState.error)?.message;

  function changeDates(next: Span | null) {
    if (!next) return;
    start.field.onChange(next.start);
    end.field.onChange(next.end);
  }

  return (
    <TintedCard>
      <Row>
        <Fill>
          <Text variant="titleMedium">{title}</Text>
        </Fill>
        <IconAction icon="close" label={`Remove ${title}`} onPress={onRemove} />
      </Row>
      {item.fieldState.error && <ProblemText>{item.fieldState.error.message}</ProblemText>}
      <DateRangeInput
        label="Dates"
        value={span}
        onChange={changeDates}
        problem={datesProblem && (span ? datesProblem : "Choose the dates.")}
      />
      <MoneyField
        control={control}
        name={`lines.${position}.price`}
        label="Price for these dates"
        hint={byRates ? `Your rates come to ${formatPrice(byRates)}.` : undefined}
      />
    </TintedCard>
  );
}
