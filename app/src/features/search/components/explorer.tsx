import { useState } from "react";
import { StyleSheet } from "react-native";

import { describeSpan } from "@peer-rental/core/time";

import { HeaderShelf } from "@/components/screens/screen";
import type { NothingHereProps } from "@/components/screens/states";
import { Callout } from "@/components/ui/callout";
import { IconAction } from "@/components/ui/icon-action";
import { PillButton } from "@/components/ui/pill-button";
import { SearchPill } from "@/components/ui/search-pill";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { GAP, GUTTER, useColors } from "@/lib/theme";

import { RADIUS_CHOICES, countRefinements } from "../filters";
import { useIsSearchRestored } from "../kept-search";
import { useOrigin } from "../use-origin";
import { useSearch } from "../use-search";
import { CategoryChips } from "./category-chips";
import { FilterSheet } from "./filter-sheet";
import { Results, ResultsSkeleton } from "./results";

function RestoredExplorer() {
  const { onHeader } = useColors();
  const { origin, other } = useOrigin({ asks: true });
  const { text, q, category, refinements, asMap, passed, startsToday, isCheckingDates, change } = useSearch();
  const [isFiltering, setIsFiltering] = useState(false);

  const { radius, start, end } = refinements;
  const count = countRefinements(refinements);
  const wider = RADIUS_CHOICES.find((miles) => miles > radius);

  const clearFilters = () => change({ text: "", category: undefined, refinements: { radius } });

  const isNarrowed = count > 0 || q !== undefined || category !== undefined;
  const dates = start && end && describeSpan({ start, end });
  const tooLate = startsToday ? " It may be too late for a pickup today." : "";
  const hiddenBy = dates
    ? `What is booked on ${dates} is left out.${tooLate}`
    : "Your search and filters may be hiding some.";
  const empty: NothingHereProps = {
    icon: "map-search-outline",
    title: wider ? "No equipment nearby yet — widen the radius." : `No equipment within ${radius} mi yet.`,
    message: isNarrowed ? hiddenBy : undefined,
    action: wider
      ? {
          label: `Search within ${wider} mi`,
          onPress: () => change({ refinements: { ...refinements, radius: wider } }),
        }
      : other,
    otherAction: isNarrowed ? { label: "Clear filters", onPress: clearFilters } : undefined,
  };

  return (
    <>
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
          <Muted>
            Within {radius} mi of {origin.name}
            {dates ? `\nFree ${dates}` : ""}
          </Muted>
        </Fill>
        <PillButton kind="text" {...other} style={styles.other} />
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
        <Results origin={origin} filters={{ ...refinements, q, category }} asMap={asMap} empty={empty} />
      )}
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

export const Explorer = () => (useIsSearchRestored() ? <RestoredExplorer /> : <ResultsSkeleton />);

const styles = StyleSheet.create({
  scope: { paddingLeft: GUTTER },
  other: { maxWidth: "50%" },
  notice: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});
