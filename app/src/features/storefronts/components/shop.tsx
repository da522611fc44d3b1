import { Text } from "react-native-paper";

import type { RouteOutput } from "@peer-rental/core/api";
import type { storefrontRoutes } from "@peer-rental/core/storefronts";

import { PagedList } from "@/components/screens/paged-list";
import { PersonLine } from "@/components/ui/portrait";
import { Column } from "@/components/ui/stack";
import { StarsTag } from "@/components/ui/tag";
import { Muted } from "@/components/ui/typography";
import { useOwnerListings } from "@/features/listings/api/listings";
import { ListingCard } from "@/features/listings/components/listing-card";
import { useGo } from "@/hooks/use-go";

/** What a storefront's address opens on a phone that has the app. */
export function Shop({ shop: { owner, city, bio } }: { shop: RouteOutput<typeof storefrontRoutes.find> }) {
  const go = useGo();
  return (
    <PagedList
      query={useOwnerListings(owner.id)}
      header={
        <Column>
          <PersonLine person={owner}>
            <StarsTag {...owner} />
          </PersonLine>
          {city ? <Muted>{city}</Muted> : null}
          {bio ? <Text variant="bodyLarge">{bio}</Text> : null}
        </Column>
      }
      renderItem={(listing) => (
        <ListingCard
          listing={{ ...listing, instantBook: false }}
          onPress={() => go.push("Listing", { id: listing.id })}
        />
      )}
      empty={{ icon: "storefront-outline", title: "Nothing is listed just now", message: "Check back soon." }}
    />
  );
}
