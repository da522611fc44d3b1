import { type ReactNode, useState } from "react";
import { Text } from "react-native-paper";

import { MAX_CLAIM } from "@peer-rental/core/claims";
import type { Listing } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import type { TimedSpan } from "@peer-rental/core/time";

import { HeaderActions } from "@/components/screens/screen";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { TintedCard } from "@/components/ui/tinted-card";
import { Heading } from "@/components/ui/typography";
import { useMeQuery } from "@/features/accounts/api/account";
import { useAccountAction, useIsVisitor } from "@/features/accounts/visit";
import { useAvailability } from "@/features/calendar/api/calendars";
import { AvailabilityMonth } from "@/features/calendar/components/availability-month";
import { ListingIntro } from "@/features/listings/components/detail/listing-intro";
import { ListingMenu } from "@/features/listings/components/detail/listing-menu";
import { OffNotice } from "@/features/listings/components/detail/off-notice";
import { PickupCard } from "@/features/listings/components/detail/pickup-card";
import { RatesCard } from "@/features/listings/components/detail/rates-card";
import { ShareButton } from "@/features/listings/components/detail/share-button";
import { IdCheckNotice } from "@/features/projects/components/id-check-notice";
import { useGo } from "@/hooks/use-go";

import { spanParams } from "../span-params";
import { useOrigin } from "../use-origin";
import { DatesAndPrice } from "./dates-and-price";
import { RenterActions } from "./renter-actions";
import { SaveButton } from "./save-button";

interface ListingPageProps {
  listing: Listing;
  /** The dates that the renter searched for. */
  wanted?: TimedSpan;
  /** Where the item is now, if its owner shares that. It is only for people who are signed in. */
  tracking?: ReactNode;
}

export function ListingPage({ listing, wanted, tracking }: ListingPageProps) {
  const { id, active, forRent } = listing;
  const go = useGo();
  const isOwn = useMeQuery().data?.id === listing.ownerId;
  const isVisitor = useIsVisitor();
  const { origin } = useOrigin({ asks: false });
  const [span, setSpan] = useState(wanted ?? null);
  const calendar = useAvailability(id);
  const rules = active && forRent ? calendar.data?.availability.rules : undefined;

  const buy = useAccountAction(`buy:${id}`, `Sign in to buy ${listing.title}.`, () => go.navigate("Buy", { id }));
  const share = active && <ShareButton listingId={id} />;

  function choose(dates: TimedSpan | null) {
    setSpan(dates);
    // The address is what brings a visitor back to these dates once they have signed in.
    if (isVisitor) go.replaceParams({ id, ...spanParams(dates) });
  }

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
              <DatesAndPrice listingId={id} span={span} onChange={choose} />
            )}
          </>
        )}
        <PickupCard listing={listing} from={origin} />
        {forRent && listing.rentalTerms ? (
          <TintedCard title="Rental terms">
            <Text variant="bodyMedium">{listing.rentalTerms}</Text>
          </TintedCard>
        ) : null}
        {!isVisitor && tracking}
        {forRent && (
          <Callout
            icon="shield-check-outline"
            title="Protection plan"
            message={`Every rental is covered against damage and loss up to ${formatPrice(MAX_CLAIM)}.`}
          />
        )}
      </ScrollBody>
      {isOwn ? (
        <>
          <HeaderActions>{share}</HeaderActions>
          <ActionBar
            secondary={{ label: "Calendar", onPress: () => go.navigate("Calendar", { id }) }}
            primary={{ label: "Edit", onPress: () => go.navigate("ListingEditor", { id }) }}
          />
        </>
      ) : (
        <>
          <ListingMenu listing={listing}>
            {share}
            <SaveButton listingId={id} />
          </ListingMenu>
          <RenterActions listing={listing} span={span} onBuy={buy} />
        </>
      )}
    </>
  );
}
