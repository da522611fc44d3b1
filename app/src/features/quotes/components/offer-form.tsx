import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { View } from "react-native";

import type { Listing } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { MAX_QUOTE_LINES, QUOTE_DAYS, type Quote, quoteOfferSchema } from "@peer-rental/core/quotes";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { FormProblem } from "@/components/ui/form/form-problem";
import { TextField } from "@/components/ui/form/text-field";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { LinkRow } from "@/components/ui/rows";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading, Muted, ProblemText } from "@/components/ui/typography";
import { useRentalListings } from "@/features/calendar/api/calendars";
import { useOwnListings } from "@/features/listings/api/listings";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { useSendQuote } from "../api/quotes";
import { useDeclineButton } from "../use-decline-button";
import { MessageButton } from "./message-button";
import { OfferLine } from "./offer-line";
import { QuoteHead } from "./quote-head";

function ItemSheet({ onChoose, onClose }: { onChoose: (listing: Listing) => void; onClose: () => void }) {
  const listings = useOwnListings();
  const rentable = listings.data?.filter(({ active, forRent }) => active && forRent) ?? [];
  return (
    <BottomSheet title="Add an item" onClose={onClose}>
      <Loaded query={listings}>
        {() => (
          <View>
            {rentable.map((listing) => (
              <LinkRow
                key={listing.id}
                icon="plus"
                label={listing.title}
                note={`${formatPrice(listing.rateDay)} a day`}
                trailing={false}
                onPress={() => onChoose(listing)}
              />
            ))}
            {listings.hasNextPage ? (
              <PillButton kind="text" label="Load more" onPress={() => void listings.fetchNextPage()} />
            ) : rentable.length === 0 ? (
              <Muted>You have nothing for rent right now. Turn a listing on in My Listings, or add one.</Muted>
            ) : null}
          </View>
        )}
      </Loaded>
    </BottomSheet>
  );
}

/** The owner's answer to a request. */
export function OfferForm({ quote }: { quote: Quote }) {
  const listings = useRentalListings().data;
  const offer = useSendQuote();
  const declineButton = useDeclineButton(quote);
  const [isChoosing, setIsChoosing] = useState(false);
  const { control, submit, getValues, formState } = useSchemaForm(quoteOfferSchema, {
    defaultValues: { lines: [], note: "" },
    draft: `quote:${quote.id}`,
  });
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const listProblem = formState.errors.lines?.message ?? formState.errors.lines?.root?.message;

  function add(listing: Listing) {
    const { start, end } = getValues("lines").at(-1) ?? quote;
    append({ listingId: listing.id, start: start ?? "", end: end ?? "", price: 0 }, { shouldFocus: false });
    setIsChoosing(false);
  }

  const send = submit((body) => offer.mutateAsync({ params: { id: quote.id }, body }));

  return (
    <>
      <ScrollBody>
        <TintedCard>
          <QuoteHead quote={quote} />
          <MessageButton quote={quote} />
        </TintedCard>
        <Heading>Your quote</Heading>
        {fields.map((line, position) => (
          <OfferLine
            key={line.id}
            control={control}
            position={position}
            listing={listings?.find(({ id }) => id === line.listingId)}
            onRemove={() => remove(position)}
          />
        ))}
        <PillButton
          kind="tonal"
          icon="plus"
          label="Add an item"
          disabled={fields.length >= MAX_QUOTE_LINES}
          onPress={() => setIsChoosing(true)}
        />
        {listProblem ? <ProblemText>{listProblem}</ProblemText> : null}
        <TextField control={control} name="note" label="Note (optional)" multiline />
        <Muted>
          The quote stands for {QUOTE_DAYS} days, for all its items together. It reserves no dates, and you still
          approve the booking.
        </Muted>
      </ScrollBody>
      <ActionBar secondary={declineButton} primary={{ label: "Send quote", busy: offer.isPending, onPress: send }}>
        <FormProblem control={control} />
      </ActionBar>
      {isChoosing && <ItemSheet onChoose={add} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
