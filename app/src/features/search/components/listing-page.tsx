import { type ReactNode, useState } from "react";
import { Text } from "react-native-paper";

import { MAX_CLAIM } from "@peer-rental/core/claims";
import type { Listing } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import type { Span } from "@peer-rental/core/time";

import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading } from "@/components/ui/typography";
import { useMe } from "@/features/accounts/api/account";
import { useAvailability } from "@/features/calendar/api/calendars";
import { AvailabilityMonth } from "@/features/calendar/components/availability-month";
import { ListingIntro } from "@/features/listings/components/detail/listing-intro";
import { ListingMenu } from "@/features/listings/components/detail/listing-menu";
import { OffNotice } from "@/features/listings/components/detail/off-notice";
import { PickupCard } from "@/features/listings/components/detail/pickup-card";
import { RatesCard } from "@/features/listings/components/detail/rates-card";
import { useStartConversation } from "@/features/messages/api/conversations";
import { IdCheckNotice } from "@/features/projects/components/id-check-notice";
import { useGo } from "@/hooks/use-go";

import { useOrigin } from "../use-origin";
import { DatesAndPrice } from "./dates-and-price";
import { SaveButton } from "./save-button";

interface ListingPageProps {
  listing: Listing;
  /** The dates that the renter searched for. */
  wanted?: Span;
  /** Where the item is now, if its owner shares that. */
  tracking?: ReactNode;
}

export function ListingPage({ listing, wanted, tracking }: ListingPageProps) {
  const { id, active, forRent } = listing;
  const go = useGo();
  const isOwn = useMe().id === listing.ownerId;
  const { origin } = useOrigin({ asks: false });
  const conversation = useStartConversation();
  const [span, setSpan] = useState(wanted ?? null);
  const calendar = useAvailability(id);
  const rules = active && forRent ? calendar.data?.availability.rules : undefined;

  const buy = () => go.navigate("Buy", { id });
  const mainAction = forRent
    ? { label: "Add to project", onPress: () => go.navigate("AddToProject", { id, ...span }) }
    : { label: "Buy", onPress: buy };

  return (
    <>
      <ScrollBody>
        {!active && <OffNotice listing={listing} isOwn={isOwn} />}
        <ListingIntro listing={listing} isInstant={rules?.instantBook} />
        <RatesCard listing={listing} onBuy={active && forRent && !isOwn ? buy : undefined} />
        {active && forRent && (
          <>
            {rules?.renterIdRequired && <IdCheckNotice />}
            <Heading>Availability</Heading>
            {isOwn ? (
              <AvailabilityMonth listingId={id} />
            ) : (
              <DatesAndPrice listingId={id} span={span} onChange={setSpan} />
            )}
          </>
        )}
        <PickupCard listing={listing} from={origin} />
        {forRent && listing.rentalTerms ? (
          <TintedCard title="Rental terms">
            <Text variant="bodyMedium">{listing.rentalTerms}</Text>
          </TintedCard>
        ) : null}
        {tracking}
        {forRent && (
          <Callout
            icon="shield-check-outline"
            title="Protection plan"
            message={`Every rental is covered against damage and loss up to ${formatPrice(MAX_CLAIM)}.`}
          />
        )}
      </ScrollBody>
      {isOwn ? (
        <ActionBar
          secondary={{ label: "Calendar", onPress: () => go.navigate("Calendar", { id }) }}
          primary={{ label: "Edit", onPress: () => go.navigate("ListingEditor", { id }) }}
        />
      ) : (
        <>
          <ListingMenu listing={listing}>
            <SaveButton listingId={id} />
          </ListingMenu>
          <ActionBar
            secondary={
              listing.owner.isFormer
                ? undefined
                : {
                    label: "Message owner",
                    busy: conversation.isStarting,
                    onPress: () => conversation.start({ listingId: id }),
                  }
            }
            primary={{ ...mainAction, disabled: !active }}
          />
        </>
      )}
    </>
  );
}
