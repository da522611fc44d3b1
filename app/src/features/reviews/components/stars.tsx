import { StyleSheet } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { MAX_STARS } from "@peer-rental/core/reviews";
import { countOf } from "@peer-rental/core/text";

import { Labelled } from "@/components/ui/form/labelled";
import { Row } from "@/components/ui/stack";
import { TARGET, useColors } from "@/lib/theme";

const SCALE = Array.from({ length: MAX_STARS }, (_, below) => below + 1);
const MEANINGS = ["Poor", "Not great", "All right", "Good", "Excellent"];

const Star = ({ isLit, size }: { isLit: boolean; size: number }) => (
  <Icon source={isLit ? "star" : "star-outline"} size={size} color={useColors().tertiary} />
);

export const Stars = ({ stars }: { stars: number }) => (
  <Row gap={0} accessible role="img" aria-label={`${stars} out of ${MAX_STARS} stars`}>
    {SCALE.map((step) => (
      <Star key={step} isLit={step <= stars} size={18} />
    ))}
  </Row>
);

interface StarChooserProps {
  label: string;
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  problem?: string;
}

export const StarChooser = ({ label, value, onChange, problem }: StarChooserProps) => (
  <Labelled label={label} problem={problem} hint={MEANINGS[value - 1] ?? "Tap a star."}>
    <Row role="radiogroup" aria-label={label}>
      {SCALE.map((step) => (
        <TouchableRipple
          key={step}
          role="radio"
          aria-label={countOf(step, "star")}
          aria-checked={step === value}
          borderless
          onPress={() => onChange(step)}
          style={styles.target}
        >
          <Star isLit={step <= value} size={32} />
        </TouchableRipple>
      ))}
    </Row>
  </Labelled>
);

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: "center", justifyContent: "center" },
});
