import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { GAP, GUTTER, RADIUS, useColors } from "@/lib/theme";

import { Heading } from "./typography";

interface TintedCardProps {
  children: ReactNode;
  title?: string;
  /** A picture that fills the top of the card. */
  cover?: ReactNode;
  /** Makes the card's body one button. */
  onPress?: () => void;
  spokenLabel?: string;
  /** Controls of their own. They go here and not in the body, as a button must not hold another. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TintedCard({ children, title, cover, onPress, spokenLabel, footer, style }: TintedCardProps) {
  const body = (
    <View>
      {cover}
      <View style={styles.body}>
        {title ? <Heading>{title}</Heading> : null}
        {children}
      </View>
    </View>
  );
  return (
    <View style={[styles.card, { backgroundColor: useColors().card }, style]}>
      {onPress ? (
        <TouchableRipple role="button" aria-label={spokenLabel} onPress={() => onPress()}>
          {body}
        </TouchableRipple>
      ) : (
        body
      )}
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden", boxShadow: "0 1px 3px rgba(0, 0, 0, 0.22)" },
  body: { padding: GUTTER, gap: GAP },
  footer: { paddingTop: 0 },
});
