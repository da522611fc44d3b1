import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Category } from "@peer-rental/core/listings";
import { MAX_SEARCH_LENGTH } from "@peer-rental/core/search";
import { describeSpan } from "@peer-rental/core/time";

import { HeaderShelf } from "@/components/screens/screen";
import type { NothingHereProps } from "@/components/screens/states";
import { IconAction } from "@/components/ui/icon-action";
import { PillButton } from "@/components/ui/pill-button";
import { SearchPill } from "@/components/ui/search-pill";
import { Fill, Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useSearchText } from "@/hooks/use-search-text";
import { GUTTER, useColors } from "@/lib/theme";

import { NO_REFINEMENTS, RADIUS_CHOICES, countRefinements } from "../filters";
import { useOrigin } from "../use-origin";
import { CategoryChips } from "./category-chips";
import { FilterSheet } from "./filter-sheet";
import { Results } from "./results";

export function Explorer() {
  const { onHeader } = useColors();
  const { origin, other } = useOrigin({ asks: true });
  const { text, setText, q } = useSearchText(MAX_SEARCH_LENGTH);
  const [category, setCategory] = useState<Category>();
  const [refinements, setRefinements] = useState(NO_REFINEMENTS);
  const [asMap, setAsMap] = useState(false);
  const [isFiltering, setIsFiltering] = useState(false);

  const { radius, start, end } = refinements;
  const count = countRefinements(refinements);
  const wider = RADIUS_CHOICES.find((miles) => miles > radius);

  function clearFilters() {
    setText("");
    setCategory(undefined);
    setRefinements({ radius });
  }

  const isNarrowed = count > 0 || q !== undefined || category !== undefined;
  const dates = start && end && describeSpan({ start, end });
  const hiddenBy = dates ? `What is booked on ${dates} is left out.` : "Your search and filters may be hiding some.";
  const empty: NothingHereProps = {
    icon: "map-search-outline",
    title: wider ? "No equipment nearby yet — widen the radius." : `No equipment within ${radius} mi yet.`,
    message: isNarrowed ? hiddenBy : undefined,
    action: wider
      ? { label: `Search within ${wider} mi`, onPress: () => setRefinements({ ...refinements, radius: wider }) }
      : other,
    otherAction: isNarrowed ? { label: "Clear filters", onPress: clearFilters } : undefined,
  };

  return (
    <>
      <HeaderShelf>
        <SearchPill label="Search equipment" value={text} onChange={setText} />
        <IconAction icon="filter" label="Filters" count={count} color={onHeader} onPress={() => setIsFiltering(true)} />
        <IconAction
          icon={asMap ? "view-list" : "map"}
          label={asMap ? "Show the list" : "Show the map"}
          color={onHeader}
          onPress={() => setAsMap(!asMap)}
        />
      </HeaderShelf>
      <CategoryChips value={category} onChange={setCategory} />
      <Row gap={0} style={styles.scope}>
        <Fill>
          <Muted>
            Within {radius} mi of {origin.name}
            {dates ? `\nFree ${dates}` : ""}
          </Muted>
        </Fill>
        <PillButton kind="text" {...other} style={styles.other} />
      </Row>
      <Results origin={origin} filters={{ ...refinements, q, category }} asMap={asMap} empty={empty} />
      {isFiltering && (
        <FilterSheet value={refinements} onChange={setRefinements} onClose={() => setIsFiltering(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ scope: { paddingLeft: GUTTER }, other: { maxWidth: "50%" } });
