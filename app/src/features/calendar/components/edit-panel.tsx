import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { type BlockPlan, type PricePlan, type RentalRules, daysTouched } from "@peer-rental/core/calendar";
import type { Tariff } from "@peer-rental/core/pricing";
import { type Span, describeSpan, hasTime, toInterval } from "@peer-rental/core/time";

import { describeDays } from "@/components/dates/date-sheets";
import { WEEK_LENGTH } from "@/components/dates/months";
import type { Selection } from "@/components/dates/selection";
import { IconAction } from "@/components/ui/icon-action";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { PillButton } from "@/components/ui/pill-button";
import { Column, Fill, Row } from "@/components/ui/stack";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { GAP, GUTTER, TARGET, useColors } from "@/lib/theme";

import type { CalendarEdits } from "../api/edits";
import type { Target } from "../drafts";
import type { Entry } from "../entries";
import { BlockSheet } from "./block-sheet";
import { Legend } from "./entry-bar";
import { PriceSheet } from "./price-sheet";

/** Service is a feature above this one, so the screen supplies its form. */
export type RenderServiceSheet = (props: {
  listingId: string;
  unitId?: string;
  span: Span;
  onSaved: () => void;
  onClose: () => void;
}) => ReactNode;

interface EditPanelProps {
  edits: CalendarEdits;
  selection: Selection | null;
  target: Target;
  /** Lays it out in one line, to leave a wide window its height. */
  isWide?: boolean;
  /** What the selection holds. */
  entries: Entry[];
  /** The rules of each listing on show. */
  rules: RentalRules[];
  /** The tariff of each selected listing. */
  tariffs: Tariff[];
  /** Says how to select, while nothing is. */
  hint: string;
  /** Which listings are selected, where there is a choice. */
  scope?: string;
  /** Drops the selection, and gives the way to bring it back. */
  onClear: () => () => void;
  onShowEntries: () => void;
  renderServiceSheet: RenderServiceSheet;
}

function Status({ edits: { drafts, report, undo }, hint }: Pick<EditPanelProps, "edits" | "hint">) {
  const isSaving = drafts.length > 0;
  const editId = report?.editId;
  return (
    <Row style={styles.head}>
      {isSaving && <ActivityIndicator aria-hidden size={16} />}
      <Fill aria-live="polite">
        {report?.isRefusal ? (
          <ProblemText>{report.message}</ProblemText>
        ) : report && !isSaving ? (
          <Text variant="titleSmall">{report.message}</Text>
        ) : (
          <Muted>{isSaving ? "Saving…" : hint}</Muted>
        )}
      </Fill>
      {editId && !isSaving && <PillButton kind="tonal" icon="undo" label="Undo" onPress={() => void undo(editId)} />}
    </Row>
  );
}

/** Pinned under a calendar: the legend and the last edit, or what can be done with the selection. */
export function EditPanel(props: EditPanelProps) {
  const { edits, selection, target, isWide, entries, rules, hint, scope, onClear, onShowEntries, renderServiceSheet } =
    props;
  const go = useGo();
  const colors = useColors();
  const [sheet, setSheet] = useState<"block" | "price" | "service" | null>(null);
  const [refused, setRefused] = useState<BlockPlan>();
  const frame = [
    styles.panel,
    isWide && styles.line,
    { borderTopColor: colors.outlineVariant, backgroundColor: colors.background },
  ];

  if (!selection) {
    return (
      <Column style={frame}>
        <View style={isWide && styles.rest}>
          <Status edits={edits} hint={hint} />
        </View>
        <Legend isInLine={isWide} hasClosedDays={rules.some(({ handoverDays }) => handoverDays.length < WEEK_LENGTH)} />
      </Column>
    );
  }

  const span = { start: selection.start, end: selection.end };
  const { listingIds, unitIds = [] } = target;
  const [[listingId], [unitId]] = [listingIds, unitIds];
  const closeSheet = () => setSheet(null);

  async function run(edit: Promise<boolean>, plan?: BlockPlan) {
    closeSheet();
    const restore = onClear();
    const tookEffect = await edit;
    setRefused(tookEffect ? undefined : plan);
    if (!tookEffect) restore();
  }
  const block = (plan: BlockPlan) => void run(edits.block(target, plan), plan);

  async function setPrice(plan: PricePlan) {
    await edits.setPrice(listingIds, plan);
    closeSheet();
    onClear();
  }

  function addRental() {
    onClear();
    go.navigate("OutsideRentalEditor", { listingId, ...span, ...(unitId && { unitId }) });
  }

  const nextTap = selection.isOpen && `Tap the last ${hasTime(span.start) ? "half hour" : "day"} for more`;
  return (
    <Column style={frame}>
      <Row gap={0} style={[styles.head, isWide && styles.rest]}>
        <Fill gap={0} aria-live="polite">
          <Text variant="titleSmall">{describeDays(span)}</Text>
          {nextTap || scope ? <Muted variant="bodySmall">{scope ?? nextTap}</Muted> : null}
        </Fill>
        {entries.some(({ kind }) => kind !== "turnaround") && (
          <IconAction icon="information-outline" label="What is in the selection" onPress={onShowEntries} />
        )}
        {listingIds.length === 1 && unitIds.length <= 1 && (
          <MoreMenu
            subject={describeSpan(span)}
            choices={[
              { icon: "wrench-outline", label: "Schedule service", onPress: () => setSheet("service") },
              { icon: "account-plus-outline", label: "Add a walk-in or phone rental", onPress: addRental },
            ]}
          />
        )}
        <IconAction
          icon="note-edit-outline"
          label="Block with a note or weekly"
          disabled={!listingId}
          onPress={() => setSheet("block")}
        />
        <IconAction icon="close" label="Clear the selection" onPress={onClear} />
      </Row>
      {edits.report?.isRefusal && <ProblemText>{edits.report.message}</ProblemText>}
      <Row wrap={!isWide} style={isWide && styles.buttons}>
        <PillButton
          kind="outlined"
          label="Set price"
          disabled={!listingId}
          onPress={() => setSheet("price")}
          style={styles.button}
        />
        <PillButton
          kind="outlined"
          label="Free"
          disabled={!entries.some(({ kind }) => kind === "owner")}
          onPress={() => void run(edits.free(target, span))}
          style={styles.button}
        />
        <PillButton
          label="Block"
          disabled={!listingId}
          onPress={() => block({ ...span, note: "", weekly: false })}
          style={styles.button}
        />
      </Row>
      {sheet === "block" && <BlockSheet span={span} refused={refused} onBlock={block} onClose={closeSheet} />}
      {sheet === "price" && (
        <PriceSheet
          span={daysTouched(toInterval(span))}
          tariffs={props.tariffs}
          onSave={setPrice}
          onClose={closeSheet}
        />
      )}
      {sheet === "service" &&
        listingId &&
        renderServiceSheet({ listingId, unitId, span, onSaved: onClear, onClose: closeSheet })}
    </Column>
  );
}

const styles = StyleSheet.create({
  // No taller with a selection than without, so that the first tap doesn't cover the day that is to be tapped next.
  panel: { minHeight: 2 * TARGET + 3 * GAP + 1, paddingHorizontal: GUTTER, paddingVertical: GAP, borderTopWidth: 1 },
  line: { minHeight: 0, flexDirection: "row", alignItems: "center", paddingVertical: 4 },
  rest: { flex: 1 },
  buttons: { width: 420 },
  head: { minHeight: TARGET },
  button: { flexGrow: 1, minWidth: "28%" },
});
