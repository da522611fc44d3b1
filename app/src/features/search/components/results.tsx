import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import type { ListingSummary } from "@peer-rental/core/listings";
import type { Point } from "@peer-rental/core/places";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { PagedList } from "@/components/screens/paged-list";
import { ScrollBody } from "@/components/screens/scroll-body";
import { NothingHere, type NothingHereProps } from "@/components/screens/states";
import { Callout } from "@/components/ui/callout";
import { Muted } from "@/components/ui/typography";
import { ListingCard } from "@/features/listings/components/listing-card";
import { useGo } from "@/hooks/use-go";
import { isUnreachable } from "@/lib/api-client";
import { GAP } from "@/lib/theme";

import { useSearchListings } from "../api/search";
import type { Filters } from "../filters";
import { useLastResults } from "../use-last-results";
import { ResultsMap } from "./results-map";

export const ResultsSkeleton = () => <CardSkeletons coverHeight={170} />;

interface ResultsProps {
  origin: Point;
  filters: Filters;
  asMap: boolean;
  empty: NothingHereProps;
}

export function Results({ origin, filters, asMap, empty }: ResultsProps) {
  const go = useGo();
  const search = useSearchListings(origin, filters, asMap ? MAX_PAGE_SIZE : undefined);
  const saved = useLastResults(search.data, !search.data && isUnreachable(search.error));

  const { start, end, radius } = filters;
  const open = (id: string) => go.navigate("Listing", { id, ...(start && { start, end }) });
  const card = (listing: ListingSummary) => (
    <ListingCard listing={listing} from={origin} onPress={() => open(listing.id)} />
  );

  if (saved && asMap) return <ResultsMap listings={saved} origin={origin} radius={radius} onOpen={open} />;
  if (saved) {
    return (
      <ScrollBody gap={GAP}>
        <Callout
          tone="neutral"
          icon="history"
          message="These are your last results. A new search needs a connection."
          action={{ kind: "text", label: "Try again", onPress: () => void search.refetch() }}
        />
        {saved.map((listing) => (
          <View key={listing.id}>{card(listing)}</View>
        ))}
      </ScrollBody>
    );
  }

  const map = (listings: ListingSummary[]) =>
    listings.length === 0 ? (
      <NothingHere {...empty} />
    ) : (
      <>
        <ResultsMap listings={listings} origin={origin} radius={radius} onOpen={open} />
        {search.hasNextPage && (
          <Muted style={styles.note}>Showing the {listings.length} cheapest. Narrow the search to see others.</Muted>
        )}
      </>
    );

  return (
    <View style={styles.results}>
      {asMap ? (
        <Loaded query={search} skeleton={<CardSkeletons count={1} lines={1} coverHeight={400} />}>
          {map}
        </Loaded>
      ) : (
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify([origin, filters])}
          query={search}
          renderItem={card}
          skeleton={<ResultsSkeleton />}
          empty={empty}
        />
      )}
      {search.isPlaceholderData && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label="Searching" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  note: { padding: GAP, textAlign: "center" },
  progress: { position: "absolute", top: 0, left: 0, right: 0, height: 4 },
});
