import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { type Cents, formatPrice } from "@peer-rental/core/money";
import { DAY_MS, type LocalDate, wall } from "@peer-rental/core/time";

import { TARGET, useColors } from "@/lib/theme";

import { arrowCell } from "./arrow-keys";
import { DayPrice } from "./day-price";
import { nameDay } from "./months";

/** Seven columns must fit the narrowest phone, so text in a grid grows only this much. */
export const GRID_TEXT_SCALE = 1.3;

export interface DayLook {
  /** What a screen reader says after the date. */
  state?: string;
  disabled?: boolean;
  /** On a tinted disc, among days that are not worth a tap. */
  live?: boolean;
  faded?: boolean;
  struck?: boolean;
  dotted?: boolean;
  /** The day's price, shown under its number and read after its state. */
  price?: Cents;
}

interface DayCellProps extends DayLook {
  date: LocalDate;
  isToday: boolean;
  isTabStop: boolean;
  isSelected: boolean;
  isStart: boolean;
  isEnd: boolean;
  /** Set where bars are drawn under the number. The cell is then a ruled box. */
  height?: number;
  onPress?: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, state, disabled, live, faded, struck, dotted, price } = props;
  const { isToday, isTabStop, isSelected, isStart, isEnd, height, onPress } = props;
  const colors = useColors();
  const label = [nameDay(date), isToday && "today", state, price && formatPrice(price), isSelected && "selected"]
    .filter(Boolean)
    .join(", ");
  const isMarked = isStart || isEnd;
  const ink = disabled ? colors.onSurfaceDisabled : faded ? colors.muted : live ? colors.primary : colors.onSurface;
  const color = isMarked ? colors.onPrimary : ink;
  const band = { backgroundColor: colors.primaryContainer };

  const frame = height ? [styles.box, { height, borderTopColor: colors.surfaceVariant }] : styles.plain;
  const face = (
    <>
      {/* Not the ripple's own background, which fades in on the web and would make a selection feel late. */}
      {isSelected && height ? <View style={[StyleSheet.absoluteFill, band]} /> : null}
      {isSelected && !height && (
        <View style={[styles.band, band, isStart && styles.fromMiddle, isEnd && styles.toMiddle]} />
      )}
      <View
        style={[
          styles.disc,
          height ? styles.smallDisc : null,
          live && !isSelected && { backgroundColor: colors.elevation.level2 },
          isToday && { borderColor: colors.primary },
          isMarked && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={disabled || faded ? "bodyMedium" : "titleSmall"}
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          style={[{ color }, struck && styles.struck, price && !height ? styles.abovePrice : null]}
        >
          {wall(date).date()}
        </Text>
        {dotted && <View style={[styles.dot, price ? styles.dotAbove : styles.dotBelow, { backgroundColor: color }]} />}
      </View>
    </>
  );

  const cell = onPress ? (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[styles.cell, frame]}
      {...arrowCell(wall(date).valueOf() / DAY_MS, isTabStop)}
    >
      {face}
    </TouchableRipple>
  ) : (
    <View accessible role="img" aria-label={label} style={[styles.cell, frame]}>
      {face}
    </View>
  );
  // The price lies over the button and not inside it, as a button's name must hold its visible words in their order.
  return (
    <View style={styles.column}>
      {cell}
      {price ? (
        <DayPrice
          price={price}
          color={height ? colors.muted : color}
          style={[styles.price, { bottom: height ? 4 : 8 }]}
        />
      ) : null}
    </View>
  );
});

const DISC = 40;
const SMALL_DISC = 28;

const styles = StyleSheet.create({
  column: { width: `${100 / 7}%` },
  cell: { alignItems: "center" },
  plain: { height: TARGET, justifyContent: "center" },
  box: { borderTopWidth: 1, paddingTop: 2 },
  band: { position: "absolute", left: 0, right: 0, top: (TARGET - DISC) / 2, height: DISC },
  fromMiddle: { left: "50%" },
  toMiddle: { right: "50%" },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderWidth: 1.5,
    borderColor: "transparent",
    alignItems: "center",
    justifyContent: "center",
  },
  smallDisc: { width: SMALL_DISC, height: SMALL_DISC },
  abovePrice: { lineHeight: 16, marginBottom: 12 },
  struck: { textDecorationLine: "line-through" },
  dot: { position: "absolute", width: 5, height: 5, borderRadius: 3 },
  dotBelow: { bottom: 3 },
  dotAbove: { top: -1 },
  price: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
