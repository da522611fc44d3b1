import { StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { countOf } from "@peer-rental/core/text";

import { Row } from "./stack";
import { type Tone, useTone } from "./tone";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: string;
  spokenLabel?: string;
}

/** A chip that only informs: a category or a status. */
export function Tag({ label, tone = "info", icon, spokenLabel }: TagProps) {
  const { background, text } = useTone(tone);
  return (
    <Row
      gap={4}
      role={spokenLabel ? "img" : undefined}
      accessible={Boolean(spokenLabel)}
      aria-label={spokenLabel}
      style={[styles.tag, { backgroundColor: background }]}
    >
      {icon ? <Icon source={icon} size={14} color={text} /> : null}
      <Text variant="labelLarge" style={{ color: text, flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}

export const StarsTag = ({ rating, reviewCount }: { rating: number; reviewCount: number }) =>
  reviewCount === 0 ? (
    <Tag tone="neutral" label="New" spokenLabel="No reviews yet" />
  ) : (
    <Tag
      tone="warning"
      icon="star"
      label={rating.toFixed(1)}
      spokenLabel={`${rating.toFixed(1)} stars from ${countOf(reviewCount, "review")}`}
    />
  );

const styles = StyleSheet.create({
  tag: { alignSelf: "flex-start", maxWidth: "100%", borderRadius: 8, paddingHorizontal: 10, paddingVertical: 4 },
});
