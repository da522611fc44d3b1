import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, Text } from "react-native-paper";

import { GRID_TEXT_SCALE } from "@/components/dates/day-cell";
import { Row } from "@/components/ui/stack";
import { Muted } from "@/components/ui/typography";
import { useColors } from "@/lib/theme";

import { ENTRY_KINDS, type Entry, type EntryKind, TROUBLE_LABELS } from "../entries";
import type { Bar } from "../lanes";
import { StruckNumber } from "./closed-days";

export const MARKS: Record<EntryKind, { icon: string; label: string }> = {
  booking: { icon: "account", label: "Booked" },
  request: { icon: "help", label: "Request" },
  service: { icon: "wrench", label: "Service" },
  imported: { icon: "link-variant", label: "Imported" },
  lost: { icon: "map-marker-question", label: "Lost" },
  owner: { icon: "cancel", label: "Blocked" },
  turnaround: { icon: "timer-sand", label: "Turnaround" },
};

/** Each kind has its own icon as well as its own colour, and only requests and turnarounds are hollow. */
function useMark({ kind, trouble, block }: Pick<Entry, "kind" | "trouble" | "block">) {
  const colors = useColors();
  const [backgroundColor, ink, borderColor = backgroundColor] = trouble
    ? [colors.error, colors.onError]
    : (
        {
          booking: [colors.primary, colors.onPrimary],
          request: [colors.background, colors.primary, colors.primary],
          service: [colors.tertiaryContainer, colors.onTertiaryContainer],
          imported: [colors.successContainer, colors.onSuccessContainer],
          lost: [colors.errorContainer, colors.onErrorContainer],
          owner: [colors.outlineVariant, colors.onSurface],
          turnaround: [colors.background, colors.muted, colors.outline],
        } as const
      )[kind];
  const borderStyle: ViewStyle["borderStyle"] = kind === "turnaround" ? "dashed" : "solid";
  const icon = trouble ? "alert" : block?.weekly ? "repeat" : MARKS[kind].icon;
  return { icon, ink, fill: { backgroundColor, borderColor, borderStyle } };
}

interface EntryBarProps {
  entry: Entry;
  /** Too short for both an icon and words: a renter keeps the name, and the rest keep the icon. */
  isNarrow?: boolean;
  style: StyleProp<ViewStyle>;
}

export function EntryBar({ entry, isNarrow, style }: EntryBarProps) {
  const { icon, ink, fill } = useMark(entry);
  const isPerson = (entry.kind === "booking" || entry.kind === "request") && !entry.trouble;
  const name = entry.name || MARKS[entry.kind].label;
  return (
    <View style={[styles.bar, isNarrow && !isPerson && styles.centred, fill, style]}>
      {isNarrow && isPerson ? null : <Icon source={icon} size={13} color={ink} />}
      {isNarrow && !isPerson ? null : (
        <Text
          variant="labelSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_TEXT_SCALE}
          style={[styles.name, { color: ink }]}
        >
          {entry.trouble ? `${TROUBLE_LABELS[entry.trouble]}: ${name}` : name}
        </Text>
      )}
    </View>
  );
}

export const DAY_LANES = 2;
const LANE_GAP = 2;

interface DayBarsProps {
  bars: Bar[];
  hidden: number[];
  /** How many days the row is wide, and how many of them come before the track's first. */
  columns: number;
  indent?: number;
  top: number;
  laneHeight: number;
}

/** The bars of a row of days, laid over it. */
export function DayBars({ bars, hidden, columns, indent = 0, top, laneHeight }: DayBarsProps) {
  const cells = (first: number, last: number) => ({
    left: `${((indent + first) * 100) / columns}%` as const,
    right: `${((columns - indent - last - 1) * 100) / columns}%` as const,
  });
  const crowded = hidden.flatMap((count, cell) => (count > 0 ? { count, cell } : []));
  return (
    <>
      {bars.map(({ entry, first, last, lane, isAlone, runsIn, runsOut }) => (
        <EntryBar
          key={entry.key}
          entry={entry}
          isNarrow={first === last}
          style={[
            cells(first, last),
            isAlone
              ? { top: top + laneHeight / 4, height: laneHeight * 1.5 }
              : { top: top + lane * laneHeight, height: laneHeight - LANE_GAP },
            runsIn && styles.runsIn,
            runsOut && styles.runsOut,
          ]}
        />
      ))}
      {crowded.map(({ count, cell }) => (
        <Muted
          key={cell}
          variant="labelSmall"
          allowFontScaling={false}
          style={[styles.more, cells(cell, cell), { top: top - 14 }]}
        >
          +{count}
        </Muted>
      ))}
    </>
  );
}

const SWATCH_SIZE = 18;

export function Swatch({
  size = SWATCH_SIZE,
  ...entry
}: Pick<Entry, "kind" | "trouble" | "block"> & { size?: number }) {
  const { icon, ink, fill } = useMark(entry);
  return (
    <View style={[styles.swatch, fill, { width: size, height: size }]}>
      <Icon source={icon} size={size * 0.65} color={ink} />
    </View>
  );
}

export const Legend = ({ hasClosedDays, isInLine }: { hasClosedDays: boolean; isInLine?: boolean }) => (
  <Row wrap={!isInLine} gap={isInLine ? 16 : 4}>
    {ENTRY_KINDS.filter((kind) => kind !== "lost").map((kind) => (
      <Row key={kind} gap={6} style={!isInLine && styles.key}>
        <Swatch kind={kind} />
        <Muted variant="bodySmall">{MARKS[kind].label}</Muted>
      </Row>
    ))}
    {hasClosedDays && (
      <Row gap={6} style={styles.phrase}>
        <View style={styles.closed}>
          <StruckNumber day={14} />
        </View>
        <Muted variant="bodySmall" style={styles.phrase}>
          Closed for pickups and returns
        </Muted>
      </Row>
    )}
  </Row>
);

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginHorizontal: 2,
    paddingHorizontal: 3,
    borderRadius: 6,
    borderWidth: 1.5,
    overflow: "hidden",
  },
  centred: { justifyContent: "center" },
  runsIn: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  runsOut: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  name: { flexShrink: 1, letterSpacing: 0 },
  more: { position: "absolute", textAlign: "right", fontSize: 10, letterSpacing: 0 },
  swatch: { borderRadius: 5, borderWidth: 1.5, alignItems: "center", justifyContent: "center" },
  phrase: { flexShrink: 1 },
  closed: { width: SWATCH_SIZE },
  key: { minWidth: "32%", paddingRight: 6 },
});
