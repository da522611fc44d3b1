import { useState } from "react";
import { StyleSheet } from "react-native";

import { filtersIn } from "@peer-rental/core/search";
import { describeSpan } from "@peer-rental/core/time";

import { HeaderActions, HeaderShelf } from "@/components/screens/screen";
import { NothingHere } from "@/components/screens/states";
import { Callout } from "@/components/ui/callout";
import { IconAction } from "@/components/ui/icon-action";
import { PillButton } from "@/components/ui/pill-button";
import { SearchPill } from "@/components/ui/search-pill";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useWholeWindow } from "@/hooks/use-whole-window";
import { GAP, GUTTER, useColors } from "@/lib/theme";

import { useIsSearchRestored } from "../kept-search";
import { useOrigin } from "../use-origin";
import { useSearch } from "../use-search";
import { CategoryChips } from "./category-chips";
import { FilterSheet } from "./filter-sheet";
import { NoResults } from "./no-results";
import { Results, ResultsSkeleton } from "./results";
import { ZipSheet } from "./zip-sheet";

function RestoredExplorer() {
  const { onHeader } = useColors();
  const { origin, other } = useOrigin({ asks: true });
  const { text, q, category, refinements, asMap, passed, isCheckingDates, change } = useSearch();
  const [isFiltering, setIsFiltering] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const go = useGo();

  const { radius, start, end } = refinements;
  const filters = { ...refinements, q, category };
  const count = filtersIn(refinements).length;
  const dates = start && end && describeSpan({ start, end });

  const zipSheet = isMoving && (
    <ZipSheet onChoose={(elsewhere) => change({ elsewhere })} onClose={() => setIsMoving(false)} />
  );
  if (!origin) {
    return (
      <>
        <NothingHere
          icon="map-search-outline"
          title="Where do you need it?"
          message="We show the equipment near there, cheapest first."
          action={{ label: "Enter a ZIP code", onPress: () => setIsMoving(true) }}
          otherAction={other}
        />
        {zipSheet}
      </>
    );
  }

  return (
    <>
      <HeaderActions>
        <IconAction icon="heart-outline" label="Saved listings" color={onHeader} onPress={() => go.navigate("Saved")} />
      </HeaderActions>
      <HeaderShelf>
        <SearchPill label="Search equipment" value={text} onChange={(typed) => change({ text: typed })} />
        <IconAction icon="filter" label="Filters" count={count} color={onHeader} onPress={() => setIsFiltering(true)} />
        <IconAction
          icon={asMap ? "view-list" : "map"}
          label={asMap ? "Show the list" : "Show the map"}
          color={onHeader}
          onPress={() => change({ asMap: !asMap })}
        />
      </HeaderShelf>
      <CategoryChips value={category} onChange={(chosen) => change({ category: chosen })} />
      <Row gap={0} style={styles.scope}>
        <Fill>
          <Row gap={0}>
            <Muted style={styles.place}>
              Within {radius} mi of {origin.name}
              {dates ? `\nFree ${dates}` : ""}
            </Muted>
            <IconAction icon="pencil-outline" label="Search from another ZIP code" onPress={() => setIsMoving(true)} />
          </Row>
        </Fill>
        {other && <PillButton kind="text" {...other} style={styles.other} />}
      </Row>
      {passed && (
        <Column style={styles.notice}>
          <Callout
            icon="calendar-remove-outline"
            message={`It is too late to book ${describeSpan(passed)}, so this search is for any dates.`}
          />
        </Column>
      )}
      {isCheckingDates ? (
        <ResultsSkeleton />
      ) : (
        <Results
          origin={origin}
          filters={filters}
          asMap={asMap}
          empty={<NoResults origin={origin} filters={filters} onMove={() => setIsMoving(true)} />}
        />
      )}
      {zipSheet}
      {isFiltering && (
        <FilterSheet
          value={refinements}
          onChange={(chosen) => change({ refinements: chosen })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}

export function Explorer() {
  useWholeWindow();
  return useIsSearchRestored() ? <RestoredExplorer /> : <ResultsSkeleton />;
}

const styles = StyleSheet.create({
  scope: { paddingLeft: GUTTER },
  place: { flexShrink: 1 },
  other: { maxWidth: "50%" },
  notice: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
