import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_TITLE_LENGTH } from "@peer-rental/core/listings";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { PagedList } from "@/components/screens/paged-list";
import { ActionBar } from "@/components/ui/action-bar";
import { SearchPill } from "@/components/ui/search-pill";
import { Column } from "@/components/ui/stack";
import { useGo } from "@/hooks/use-go";
import { useSearchText } from "@/hooks/use-search-text";

import { useOwnListings, useWhereabouts } from "../../api/listings";
import { OwnListingCard } from "./own-listing-card";
import { OwnerTools } from "./owner-tools";

/** Up to this many listings are found faster by scrolling. */
const FEW_LISTINGS = 5;

/** `reminders` are what other tools need the owner to do. */
export function OwnListings({ reminders }: { reminders?: ReactNode }) {
  const go = useGo();
  const { text, setText, q } = useSearchText(MAX_TITLE_LENGTH);
  const hasMany = (useOwnListings().data?.length ?? 0) > FEW_LISTINGS;
  const rented = useWhereabouts().data?.items;
  const whereaboutsOf = (id: string) => rented && (rented.find(({ listingId }) => listingId === id) ?? null);
  const header = (
    <Column>
      <OwnerTools />
      {reminders}
      {hasMany && <SearchPill label="Find one of your listings" value={text} onChange={setText} />}
    </Column>
  );

  function startListing() {
    // A search left in place would hide the new listing.
    setText("");
    go.navigate("ListingEditor");
  }

  return (
    <>
      <View style={{ flex: 1 }}>
        <PagedList
          query={useOwnListings(q)}
          header={header}
          skeleton={<CardSkeletons count={6} lines={1} />}
          // The key keeps a recycled row from showing another listing's pending switch.
          renderItem={(listing) => (
            <OwnListingCard key={listing.id} listing={listing} whereabouts={whereaboutsOf(listing.id)} />
          )}
          empty={
            q
              ? {
                  icon: "magnify",
                  title: `No title has “${q}”`,
                  action: { label: "Show all", onPress: () => setText("") },
                }
              : {
                  icon: "toolbox-outline",
                  title: "Nothing listed yet",
                  message: "A photo, a few words and a daily rate are enough to start. Tap New listing.",
                }
          }
        />
      </View>
      <ActionBar
        secondary={{ label: "Today", icon: "clipboard-text-clock-outline", onPress: () => go.navigate("Today") }}
        primary={{ label: "New listing", icon: "plus", onPress: startListing }}
      />
    </>
  );
}
