import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";

import { MAX_PAGE_SIZE } from "@peer-rental/core/api";
import type { Point } from "@peer-rental/core/places";
import { type SearchResult, describeSearched } from "@peer-rental/core/search";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { PagedList } from "@/components/screens/paged-list";
import { ScrollBody } from "@/components/screens/scroll-body";
import { Callout } from "@/components/ui/callout";
import { Muted } from "@/components/ui/typography";
import { ListingCard } from "@/features/listings/components/listing-card";
import { useCardColumns } from "@/hooks/use-card-columns";
import { useGo } from "@/hooks/use-go";
import { isUnreachable } from "@/lib/api-client";
import { GAP, GUTTER } from "@/lib/theme";

import { useSearchListings } from "../api/search";
import type { Filters } from "../filters";
import { useLastResults } from "../use-last-results";
import { ResultsMap } from "./results-map";

export const ResultsSkeleton = () => <CardSkeletons coverHeight={170} />;

interface ResultsProps {
  origin: Point;
  filters: Filters;
  asMap: boolean;
  empty: ReactElement;
}

export function Results({ origin, filters, asMap, empty }: ResultsProps) {
  const go = useGo();
  const columns = useCardColumns();
  const { search, searched } = useSearchListings(origin, filters, asMap ? MAX_PAGE_SIZE : undefined);
  const saved = useLastResults(search.data, !search.data && isUnreachable(search.error));

  const { start, end, forSale } = filters;
  const card = (listing: SearchResult, { compact = false, onOpen = () => {} } = {}) => (
    <ListingCard
      listing={listing}
      from={origin}
      toBuy={forSale}
      compact={compact}
      onPress={() => {
        onOpen();
        go.navigate("Listing", { id: listing.id, ...(start && { start, end }) });
      }}
    />
  );
  const mapOf = (listings: SearchResult[]) => (
    <ResultsMap listings={listings} origin={origin} filters={filters} renderCard={card} />
  );

  if (saved && asMap) return mapOf(saved);
  if (saved) {
    return (
      <ScrollBody gap={GAP}>
        <Callout
          tone="neutral"
          icon="history"
          message="These are your last results. A new search needs a connection."
          action={{ kind: "text", label: "Try again", onPress: () => void search.refetch() }}
        />
        <View style={styles.grid}>
          {saved.map((listing) => (
            <View key={listing.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              {card(listing)}
            </View>
          ))}
        </View>
      </ScrollBody>
    );
  }

  const map = (listings: SearchResult[]) =>
    listings.length === 0 ? (
      empty
    ) : (
      <>
        {mapOf(listings)}
        {search.hasNextPage && (
          <Muted style={styles.note}>Showing the {listings.length} cheapest. Narrow the search to see others.</Muted>
        )}
      </>
    );

  return (
    <View style={styles.results}>
      {searched && (
        <Text role="status" variant="bodyMedium" style={styles.searched}>
          {describeSearched(searched)}
        </Text>
      )}
      {asMap ? (
        <Loaded query={search} skeleton={<CardSkeletons count={1} lines={1} coverHeight={400} />}>
          {map}
        </Loaded>
      ) : (
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify([origin, filters])}
          query={search}
          columns={columns}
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
  searched: { paddingHorizontal: GUTTER, paddingBottom: GAP, fontWeight: "500" },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  note: { padding: GAP, textAlign: "center" },
  progress: { position: "absolute", top: 0, left: 0, right: 0, height: 4 },
});
