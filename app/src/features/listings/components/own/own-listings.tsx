import { View } from "react-native";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { PagedList } from "@/components/screens/paged-list";
import { ActionBar } from "@/components/ui/action-bar";
import { useGo } from "@/hooks/use-go";

import { useOwnListings } from "../../api/get-own-listings";
import { OwnListingCard } from "./own-listing-card";
import { OwnerTools } from "./owner-tools";

export function OwnListings() {
  const go = useGo();
  return (
    <>
      <View style={{ flex: 1 }}>
        <PagedList
          query={useOwnListings()}
          header={<OwnerTools />}
          skeleton={<CardSkeletons lines={4} />}
          // The key keeps a recycled row from showing another listing's pending switch.
          renderItem={(listing) => <OwnListingCard key={listing.id} listing={listing} />}
          empty={{
            icon: "toolbox-outline",
            title: "Nothing listed yet",
            message: "A photo, a title and a daily rate are enough to start. Tap New listing.",
          }}
        />
      </View>
      <ActionBar primary={{ label: "New listing", icon: "plus", onPress: () => go.navigate("ListingEditor") }} />
    </>
  );
}
