import { type ReactElement, type ReactNode, isValidElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { FlashList } from "@shopify/flash-list";
import type { QueryKey, UseInfiniteQueryResult } from "@tanstack/react-query";

import { PillButton } from "@/components/ui/pill-button";
import { GAP, GUTTER } from "@/lib/theme";

import { Loaded } from "./loaded";
import { NothingHere, type NothingHereProps } from "./states";
import { useViewReport } from "./use-view-report";
import { WhileShown } from "./while-shown";

interface PagedListProps<Item> {
  /** From `useApiPages`. */
  query: UseInfiniteQueryResult<Item[]> & { queryKey?: QueryKey };
  renderItem: (item: Item) => ReactElement;
  empty: NothingHereProps | ReactElement;
  header?: ReactElement;
  skeleton?: ReactNode;
  /** Rows from edge to edge, in place of spaced cards. */
  flush?: boolean;
  /** With more than one, the cards form a grid. */
  columns?: number;
}

const Gap = () => <View style={styles.gap} />;

/** A list that pages as it scrolls and refreshes on a pull, with its loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  flush,
  columns = 1,
}: PagedListProps<Item>) {
  const [isPulled, setIsPulled] = useState(false);
  const isGrid = columns > 1;
  const reportView = useViewReport(query);

  function refresh() {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator accessible aria-label="Loading more" style={styles.footer} />
  ) : query.hasNextPage ? (
    <PillButton kind="text" label="Load more" onPress={loadMore} style={styles.footer} />
  ) : null;

  return (
    <Loaded query={query} skeleton={skeleton}>
      {(items) => (
        <WhileShown>
          <FlashList
            // It would otherwise keep the heights that it measured for another number of columns.
            key={columns}
            data={items}
            keyExtractor={(item) => item.id}
            numColumns={columns}
            renderItem={({ item }) => (isGrid ? <View style={styles.cell}>{renderItem(item)}</View> : renderItem(item))}
            ItemSeparatorComponent={flush || isGrid ? undefined : Gap}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={header && (isGrid ? styles.gridHeader : styles.header)}
            ListEmptyComponent={isValidElement(empty) ? empty : <NothingHere {...(empty as NothingHereProps)} />}
            ListFooterComponent={footer}
            contentContainerStyle={flush ? undefined : isGrid ? styles.grid : styles.content}
            // On by default, it would keep a newly added first item out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onViewableItemsChanged={reportView}
            onEndReached={loadMore}
            onRefresh={refresh}
            refreshing={isPulled}
          />
        </WhileShown>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  grid: { padding: GUTTER / 2 },
  cell: { flexGrow: 1, padding: GUTTER / 2 },
  gap: { height: GAP },
  header: { paddingBottom: GUTTER },
  gridHeader: { padding: GUTTER / 2 },
  footer: { marginTop: GUTTER },
});
