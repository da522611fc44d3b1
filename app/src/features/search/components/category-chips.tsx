import { ScrollView, StyleSheet } from "react-native";

import type { Category } from "@peer-rental/core/listings";

import { ChoiceChip } from "@/components/ui/form/choices";
import { CATEGORY_CHOICES } from "@/features/listings/labels";
import { GAP, GUTTER } from "@/lib/theme";

const CHOICES = [{ value: undefined, label: "All" }, ...CATEGORY_CHOICES];

export const CategoryChips = ({ value, onChange }: { value?: Category; onChange: (category?: Category) => void }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Category"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.row}
  >
    {CHOICES.map((choice) => (
      <ChoiceChip
        key={choice.label}
        label={choice.label}
        selected={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
