import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Text } from "react-native-paper";

import { Row } from "@/components/ui/stack";
import { useWholeWindow } from "@/hooks/use-whole-window";
import { GAP, useColors } from "@/lib/theme";

const NARROWEST_TABLE = 1100;

/** Takes the whole window, and says whether a table of a dozen columns fits in it. */
export function useHasTableRoom(): boolean {
  useWholeWindow();
  const { width, fontScale } = useWindowDimensions();
  return width >= NARROWEST_TABLE * fontScale;
}

export interface FigureColumn<Figures> {
  label: string;
  valueOf: (figures: Figures) => string;
}

interface FigureTableProps<Figures> {
  /** What each row is, such as "Month". */
  subject: string;
  columns: FigureColumn<Figures>[];
  rows: { key: string; name: string; figures: Figures }[];
  total?: Figures;
}

function TableRow({ cells, kind }: { cells: string[]; kind: "head" | "body" | "total" }) {
  const colors = useColors();
  return (
    <Row role="row" style={[styles.row, kind !== "head" && { ...styles.ruled, borderColor: colors.outlineVariant }]}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={kind === "head" ? "columnheader" : column === 0 ? "rowheader" : "cell"}
          variant={kind === "body" ? "bodyMedium" : "titleSmall"}
          style={[column === 0 ? styles.name : styles.figure, kind === "head" && { color: colors.muted }]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export function FigureTable<Figures>({ subject, columns, rows, total }: FigureTableProps<Figures>) {
  const cellsOf = (name: string, figures: Figures) => [name, ...columns.map(({ valueOf }) => valueOf(figures))];
  return (
    <View role="table" aria-label={`Figures by ${subject.toLowerCase()}`}>
      <TableRow kind="head" cells={[subject, ...columns.map(({ label }) => label)]} />
      {rows.map(({ key, name, figures }) => (
        <TableRow key={key} kind="body" cells={cellsOf(name, figures)} />
      ))}
      {total && <TableRow kind="total" cells={cellsOf("Total", total)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: GAP },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  name: { flex: 2 },
  figure: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
