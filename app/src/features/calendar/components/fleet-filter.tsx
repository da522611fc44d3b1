import { useState } from "react";

import { CATEGORY_LABELS, type Category, MAX_TITLE_LENGTH } from "@peer-rental/core/listings";

import { ButtonPair } from "@/components/ui/action-bar";
import { ChoiceGroup } from "@/components/ui/form/choices";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { SearchPill } from "@/components/ui/search-pill";
import { CATEGORY_CHOICES } from "@/features/listings/labels";

export interface FleetFilterValues {
  text: string;
  category?: Category;
}

export const NO_FILTER: FleetFilterValues = { text: "" };

const CHOICES = [{ value: undefined, label: "All" }, ...CATEGORY_CHOICES];

/** Narrows the fleet by category and by name. Its button says what it is narrowed to. */
export function FleetFilter({
  filter,
  onChange,
}: {
  filter: FleetFilterValues;
  onChange: (filter: FleetFilterValues) => void;
}) {
  const [typed, setTyped] = useState<FleetFilterValues>();
  const summary = [filter.category && CATEGORY_LABELS[filter.category], filter.text && `“${filter.text}”`]
    .filter(Boolean)
    .join(" · ");

  function apply(chosen: FleetFilterValues) {
    setTyped(undefined);
    onChange({ ...chosen, text: chosen.text.trim() });
  }

  return (
    <>
      <PillButton
        kind={summary ? "tonal" : "outlined"}
        icon="filter-variant"
        label={summary || "Filter"}
        spokenLabel={summary ? `Filter: ${summary}` : undefined}
        onPress={() => setTyped(filter)}
      />
      {typed && (
        <BottomSheet
          title="Filter the fleet"
          onClose={() => setTyped(undefined)}
          footer={
            <ButtonPair
              secondary={{ label: "Show all", onPress: () => apply(NO_FILTER) }}
              primary={{ label: "Show these", onPress: () => apply(typed) }}
            />
          }
        >
          <SearchPill
            label="Title or unit"
            value={typed.text}
            onChange={(text) => setTyped({ ...typed, text: text.slice(0, MAX_TITLE_LENGTH) })}
          />
          <ChoiceGroup
            label="Category"
            choices={CHOICES}
            value={typed.category}
            onChange={(category) => setTyped({ ...typed, category })}
          />
        </BottomSheet>
      )}
    </>
  );
}
