import { useMemo, useRef, useState } from "react";

import type { Fleet } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { type LocalDate, describeSpan } from "@peer-rental/core/time";

import { DateSheet } from "@/components/dates/date-sheets";
import { oneDay } from "@/components/dates/selection";
import type { TwoWayScrollHandle } from "@/components/dates/two-way-scroll";
import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { PillButton } from "@/components/ui/pill-button";
import { useGo } from "@/hooks/use-go";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { useWholeWindow } from "@/hooks/use-whole-window";

import { useFleet } from "../api/calendars";
import { useCalendarEdits } from "../api/edits";
import { withDrafts } from "../drafts";
import { entriesDuring, opensOnTap } from "../entries";
import { type FleetLine, linesIn, linesOf, targetOf, toggleLine } from "../fleet-lines";
import { type FleetCell, type FleetSelection, dragFleetCells, tapFleetCell } from "../fleet-selection";
import { useSelection } from "../use-selection";
import { AttentionChips, CONCERNS, type Concern } from "./attention-chips";
import { CalendarHeader } from "./calendar-header";
import { CalendarToolbar } from "./calendar-toolbar";
import { EditPanel, type RenderServiceSheet } from "./edit-panel";
import { EntrySheet } from "./entry-sheet";
import { FleetFilter, type FleetFilterValues, NO_FILTER } from "./fleet-filter";
import { FleetGeometry, useFittingGeometry, useGeometry } from "./fleet-geometry";
import { FleetTable } from "./fleet-table";

interface Asked {
  filter: FleetFilterValues;
  from?: LocalDate;
  cursor?: string;
}

interface EditorProps {
  fleet: Fleet;
  asked: Asked;
  /** What was asked for has not come yet, and `fleet` is still what was on show. */
  isTurning: boolean;
  onAsk: (query: Asked) => void;
  renderServiceSheet: RenderServiceSheet;
}

function describeScope(checked: FleetLine[], listingCount: number): string {
  const { unitIds } = targetOf(checked);
  const whole = checked.filter(({ unit }) => !unit).length;
  if (whole === listingCount && whole > 1) return `All ${whole} listings`;
  const parts = [
    (whole > 0 || unitIds.length === 0) && countOf(whole, "listing"),
    unitIds.length > 0 && countOf(unitIds.length, "unit"),
  ];
  return parts.filter(Boolean).join(" and ");
}

function Editor({ fleet, asked, isTurning, onAsk, renderServiceSheet }: EditorProps) {
  const go = useGo();
  const { isDense } = useGeometry();

  const { items, from, to, today, handovers, nextCursor } = fleet;
  const edits = useCalendarEdits();
  const { selection, select, clear, blockActions } = useSelection<FleetSelection>(edits);
  const [opened, setOpened] = useState<FleetSelection | Concern | null>(null);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const table = useRef<TwoWayScrollHandle>(null);

  const lines = useMemo(
    () => items.flatMap((row) => linesOf(withDrafts(row, edits.drafts, to))),
    [items, edits.drafts, to],
  );
  const everyEntry = useMemo(() => lines.flatMap(({ unit, entries }) => (unit ? [] : entries)), [lines]);
  const allKeys = lines.map(({ key }) => key);
  const checkedLines = linesIn(lines, selection?.keys ?? []);
  const target = targetOf(checkedLines);
  const entriesIn = (area: FleetSelection) =>
    entriesDuring([...new Set(linesIn(lines, area.keys).flatMap(({ entries }) => entries))], area);

  const pressCell = useStableCallback((cell: FleetCell) => {
    const next = tapFleetCell(allKeys, selection, cell);
    const drawn = next.isOpen ? lines.find(({ key }) => key === cell.lineKey)?.drawn : undefined;
    if (entriesDuring(drawn ?? [], oneDay(cell.date)).some(opensOnTap)) setOpened(next);
    else select(next);
  });

  const pressTitle = useStableCallback((line: FleetLine) => {
    if (selection) select({ ...selection, keys: toggleLine(lines, selection.keys, line) });
    else go.navigate("Calendar", { id: line.listing.listingId, ...(line.unit && { unitId: line.unit.id }) });
  });

  function pressCorner() {
    if (selection) select({ ...selection, keys: checkedLines.length === lines.length ? [] : allKeys });
    else setIsChoosingDate(true);
  }

  function ask(change: Partial<Asked>) {
    select(null);
    onAsk({ ...asked, ...change });
    table.current?.scrollTo({ x: 0, y: "from" in change ? undefined : 0 });
  }

  const goToToday = useStableCallback(() => ask({ from: undefined }));

  function sheetContent(shown: NonNullable<typeof opened>) {
    if (typeof shown === "string")
      return { title: CONCERNS[shown].title, entries: everyEntry.filter(CONCERNS[shown].holds) };
    const startHere = () => {
      setOpened(null);
      select(shown);
    };
    return {
      title: describeSpan(shown),
      entries: entriesIn(shown),
      select: shown === selection ? undefined : { label: "Select this day", onPress: startHere },
    };
  }

  const toDo = handovers.filter(({ state }) => state !== "done").length;
  return (
    <>
      <CalendarHeader onToday={goToToday} />
      <CalendarToolbar>
        <PillButton
          kind={toDo > 0 ? "tonal" : "outlined"}
          icon="clipboard-text-clock-outline"
          label={toDo > 0 ? `Today · ${toDo}` : "Today"}
          spokenLabel={toDo > 0 ? `Today: ${countOf(toDo, "pickup or return", "pickups and returns")}` : undefined}
          onPress={() => go.navigate("Today")}
        />
        <AttentionChips entries={everyEntry} onOpen={setOpened} />
        <FleetFilter filter={asked.filter} onChange={(filter) => ask({ filter, cursor: undefined })} />
        {asked.cursor && (
          <PillButton kind="outlined" label="First listings" onPress={() => ask({ cursor: undefined })} />
        )}
        {nextCursor && <PillButton kind="outlined" label="More listings" onPress={() => ask({ cursor: nextCursor })} />}
      </CalendarToolbar>
      <FleetTable
        ref={table}
        {...{ lines, checkedLines, from, to, today, selection }}
        onPressCell={pressCell}
        onPressTitle={pressTitle}
        onPressCorner={pressCorner}
        onDrag={(first, last) => select(dragFleetCells(allKeys, first, last))}
      />
      <EditPanel
        {...{ edits, selection, target, renderServiceSheet }}
        isWide={isDense}
        entries={selection ? entriesIn(selection) : []}
        rules={items.map((row) => row.rules)}
        tariffs={[...new Set(checkedLines.map(({ listing }) => listing))].map(({ tariff }) => tariff)}
        hint={isTurning ? "Loading…" : "Tap two days, or two dates on top for every row."}
        scope={describeScope(checkedLines, items.length)}
        onClear={clear}
        onShowEntries={() => setOpened(selection)}
      />
      {opened && <EntrySheet {...sheetContent(opened)} actions={blockActions} onClose={() => setOpened(null)} />}
      {isChoosingDate && (
        <DateSheet
          title="Go to a date"
          value={from}
          minDaysAhead={null}
          onChoose={(date) => ask({ from: date })}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}

/** The calendars of all the owner's listings. */
export function FleetCalendar({ renderServiceSheet }: Pick<EditorProps, "renderServiceSheet">) {
  const go = useGo();
  useWholeWindow();
  const geometry = useFittingGeometry();
  const [asked, setAsked] = useState<Asked>({ filter: NO_FILTER });
  const { filter, ...page } = asked;
  const query = useFleet({ ...page, category: filter.category, q: filter.text || undefined });
  return (
    <Loaded query={query} skeleton={<CardSkeletons count={8} lines={1} />}>
      {(fleet) =>
        fleet.items.length > 0 ? (
          <FleetGeometry value={geometry}>
            <Editor {...{ fleet, asked, renderServiceSheet }} isTurning={query.isPlaceholderData} onAsk={setAsked} />
          </FleetGeometry>
        ) : filter.category || filter.text || query.isPlaceholderData ? (
          <NothingHere
            icon="filter-variant"
            title="No listing matches"
            action={{ label: "Show all", onPress: () => setAsked({ from: asked.from, filter: NO_FILTER }) }}
          />
        ) : (
          <NothingHere
            icon="calendar-blank-multiple"
            title="Nothing for rent yet"
            message="Each item that you list for rent gets a row here."
            action={{ label: "New listing", onPress: () => go.navigate("ListingEditor") }}
          />
        )
      }
    </Loaded>
  );
}
