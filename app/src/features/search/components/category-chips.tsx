import { useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";

import type { Category } from "@peer-rental/core/listings";

import { ChoiceChip } from "@/components/ui/form/choices";
import { CATEGORY_CHOICES } from "@/features/listings/labels";
import { GAP, GUTTER } from "@/lib/theme";

const CHOICES = [{ value: undefined, label: "All" }, ...CATEGORY_CHOICES];
/** How much of the chips before the chosen one stays in view. */
const LEAD_IN = 160;

export function CategoryChips({ value, onChange }: { value?: Category; onChange: (category?: Category) => void }) {
  const strip = useRef<ScrollView>(null);
  const [opensAt] = useState(value);
  // A category that was kept from an earlier visit may lie past the edge of the screen.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(layout.x - LEAD_IN, 0), animated: false });

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {CHOICES.map((choice) => (
        <View
          key={choice.label}
          onLayout={opensAt && choice.value === opensAt && opensAt === value ? reveal : undefined}
        >
          <ChoiceChip label={choice.label} selected={choice.value === value} onPress={() => onChange(choice.value)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
