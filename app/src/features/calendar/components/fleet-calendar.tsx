import { useMemo, useRef, useState } from "react";

import type { Fleet, FleetRow } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { type LocalDate, describeSpan } from "@peer-rental/core/time";

import { DateSheet } from "@/components/dates/date-sheets";
import { oneDay } from "@/components/dates/selection";
import type { TwoWayScrollHandle } from "@/components/dates/two-way-scroll";
import { CardSkeletons } from "@/components/screens/card-skeletons";
import { Loaded } from "@/components/screens/loaded";
import { NothingHere } from "@/components/screens/states";
import { PillButton } from "@/components/ui/pill-button";
import { Muted } from "@/components/ui/typography";
import { useGo } from "@/hooks/use-go";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { toggled } from "@/utils/toggled";

import { useFleet } from "../api/calendars";
import { useCalendarEdits } from "../api/edits";
import { withDrafts } from "../drafts";
import { entriesDuring, entriesOf, opensOnTap } from "../entries";
import { type FleetCell, type FleetSelection, dragFleetCells, tapFleetCell } from "../fleet-selection";
import { useSelection } from "../use-selection";
import { AttentionChips, CONCERNS, type Concern } from "./attention-chips";
import { CalendarHeader } from "./calendar-header";
import { CalendarToolbar } from "./calendar-toolbar";
import { EditPanel, type RenderServiceSheet } from "./edit-panel";
import { EntrySheet, type ShownEntry } from "./entry-sheet";
import { FleetTable } from "./fleet-table";
import { HandoverChip, mostUrgentFirst } from "./handover-chip";

interface FleetQuery {
  from?: LocalDate;
  cursor?: string;
}

interface EditorProps {
  fleet: Fleet;
  asked: FleetQuery;
  /** What was asked for has not come yet, and `fleet` is still what was on show. */
  isTurning: boolean;
  onAsk: (query: FleetQuery) => void;
  renderServiceSheet: RenderServiceSheet;
}

const titledEntries = (row: FleetRow): ShownEntry[] =>
  entriesOf(row).map((entry) => ({ ...entry, listingTitle: row.title }));

function Editor({ fleet, asked, isTurning, onAsk, renderServiceSheet }: EditorProps) {
  const go = useGo();

  const { items, from, to, today, handovers, nextCursor } = fleet;
  const edits = useCalendarEdits();
  const { selection, select, clear, removeRepeats } = useSelection<FleetSelection>(edits);
  const [opened, setOpened] = useState<FleetSelection | Concern | null>(null);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const table = useRef<TwoWayScrollHandle>(null);

  const rows = useMemo(() => items.map((row) => withDrafts(row, edits.drafts, to)), [items, edits.drafts, to]);
  const entries = useMemo(() => new Map(rows.map((row) => [row.listingId, titledEntries(row)])), [rows]);
  const everyEntry = useMemo(() => [...entries.values()].flat(), [entries]);
  const allIds = [...entries.keys()];
  const entriesIn = (area: FleetSelection) =>
    entriesDuring(
      area.listingIds.flatMap((id) => entries.get(id) ?? []),
      area,
    );

  const pressCell = useStableCallback((cell: FleetCell) => {
    const next = tapFleetCell(allIds, selection, cell);
    const held =
      cell.listingId && next.isOpen ? entriesDuring(entries.get(cell.listingId) ?? [], oneDay(cell.date)) : [];
    if (held.some(opensOnTap)) setOpened(next);
    else select(next);
  });

  const pressTitle = useStableCallback((id: string) => {
    if (selection) select({ ...selection, listingIds: toggled(selection.listingIds, id) });
    else go.navigate("Calendar", { id });
  });

  function pressCorner() {
    if (selection) select({ ...selection, listingIds: selection.listingIds.length === allIds.length ? [] : allIds });
    else setIsChoosingDate(true);
  }

  function ask(change: FleetQuery) {
    select(null);
    onAsk({ ...asked, ...change });
    table.current?.scrollToStart();
  }

  const goToToday = useStableCallback(() => ask({ from: undefined }));

  function sheetContent(target: NonNullable<typeof opened>) {
    if (typeof target === "string")
      return { title: CONCERNS[target].title, entries: everyEntry.filter(CONCERNS[target].holds) };
    const startHere = () => {
      setOpened(null);
      select(target);
    };
    return {
      title: describeSpan(target),
      entries: entriesIn(target),
      select: target === selection ? undefined : { label: "Select this day", onPress: startHere },
    };
  }

  const count = selection?.listingIds.length ?? 0;
  return (
    <>
      <CalendarHeader onToday={goToToday} />
      <CalendarToolbar>
        <AttentionChips entries={everyEntry} onOpen={setOpened} />
        {mostUrgentFirst(handovers).map((handover) => (
          <HandoverChip key={`${handover.lineId} ${handover.kind}`} handover={handover} today={today} />
        ))}
        {handovers.length === 0 && <Muted>No pickups or returns today.</Muted>}
        {asked.cursor && (
          <PillButton kind="outlined" label="First listings" onPress={() => ask({ cursor: undefined })} />
        )}
        {nextCursor && <PillButton kind="outlined" label="More listings" onPress={() => ask({ cursor: nextCursor })} />}
      </CalendarToolbar>
      <FleetTable
        ref={table}
        {...{ rows, from, to, today, selection }}
        onPressCell={pressCell}
        onPressTitle={pressTitle}
        onPressCorner={pressCorner}
        onDrag={(first, last) => select(dragFleetCells(allIds, first, last))}
      />
      <EditPanel
        {...{ edits, selection, renderServiceSheet }}
        listingIds={selection?.listingIds ?? []}
        entries={selection ? entriesIn(selection) : []}
        rules={items.map((row) => row.rules)}
        tariffs={items.filter((row) => selection?.listingIds.includes(row.listingId)).map((row) => row.tariff)}
        hint={isTurning ? "Loading…" : "Tap two days, or two dates on top for every row."}
        scope={count === allIds.length && count > 1 ? `All ${count} listings` : countOf(count, "listing")}
        onClear={clear}
        onShowEntries={() => setOpened(selection)}
      />
      {opened && (
        <EntrySheet {...sheetContent(opened)} onRemoveRepeats={removeRepeats} onClose={() => setOpened(null)} />
      )}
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

/** The calendars of all the owner's listings, with today's pickups and returns on top. */
export function FleetCalendar({ renderServiceSheet }: Pick<EditorProps, "renderServiceSheet">) {
  const go = useGo();
  const [asked, setAsked] = useState<FleetQuery>({});
  const query = useFleet(asked);
  return (
    <Loaded query={query} skeleton={<CardSkeletons count={8} lines={1} />}>
      {(fleet) =>
        fleet.items.length > 0 ? (
          <Editor {...{ fleet, asked, renderServiceSheet }} isTurning={query.isPlaceholderData} onAsk={setAsked} />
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
