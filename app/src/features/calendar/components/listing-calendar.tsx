import { useMemo, useRef, useState } from "react";

import type { ListingCalendar as Calendar } from "@peer-rental/core/calendar";
import { type LocalDate, type Span, dateOf, describeSpan, hasTime } from "@peer-rental/core/time";

import type { MonthScrollerHandle } from "@/components/dates/month-scroller";
import { type Selection, oneDay, selectBetween, selectByTap } from "@/components/dates/selection";
import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { NotYours } from "@/components/screens/states";
import { ChoiceChip } from "@/components/ui/form/choices";
import { PillButton } from "@/components/ui/pill-button";
import { Row } from "@/components/ui/stack";
import { Tag } from "@/components/ui/tag";
import { useGo } from "@/hooks/use-go";
import { useStableCallback } from "@/hooks/use-stable-callback";

import { useOwnerCalendar } from "../api/calendars";
import { useCalendarEdits } from "../api/edits";
import { withDrafts } from "../drafts";
import { entriesDuring, entriesOf, entriesOfListing, entriesOfUnit, opensOnTap } from "../entries";
import { MonthSkeleton } from "../skeleton/month-skeleton";
import { useSelection } from "../use-selection";
import { AttentionChips, CONCERNS, type Concern } from "./attention-chips";
import { CalendarHeader } from "./calendar-header";
import { CalendarToolbar } from "./calendar-toolbar";
import { DayView } from "./day-view";
import { EditPanel, type RenderServiceSheet } from "./edit-panel";
import { EntrySheet } from "./entry-sheet";
import { MonthView } from "./month-view";
import { UnitChip } from "./unit-chip";

interface EditorProps {
  /** The day to open at, if not today. */
  date?: LocalDate;
  /** The unit to open at, if not all of them. */
  unitId?: string;
  renderServiceSheet: RenderServiceSheet;
}

function Editor({ calendar, date, unitId, renderServiceSheet }: EditorProps & { calendar: Calendar }) {
  const go = useGo();

  const { listingId: id, title, days, availability, units = [] } = calendar;
  const { rules } = availability;
  const today = dateOf(availability.now);
  const range = { start: days[0]?.date ?? today, end: days.at(-1)?.date ?? today };

  const edits = useCalendarEdits();
  const { selection, select, clear, blockActions } = useSelection<Selection>(edits);
  const [view, setView] = useState<"Month" | "Day">("Month");
  const [day, setDay] = useState(date ?? today);
  const [opened, setOpened] = useState<{ span: Span; isTapped: boolean } | Concern | null>(null);
  const months = useRef<MonthScrollerHandle>(null);

  const [shownId, setShownId] = useState(unitId ?? null);
  const hasSeveral = units.length > 1;
  const unit = hasSeveral ? units.find((unit) => unit.id === shownId) : undefined;

  const everyEntry = useMemo(() => {
    const schedule = { units: [], blocks: [], requests: [], turnarounds: [], ...calendar, rules };
    return entriesOf(withDrafts(schedule, edits.drafts, range.end));
  }, [calendar, rules, edits.drafts, range.end]);
  const entries = useMemo(() => (unit ? entriesOfUnit(everyEntry, unit.id) : everyEntry), [everyEntry, unit]);

  function press(cell: Span) {
    // Among several units, almost every day has a rental, so only what is drawn on a day opens on a tap.
    const drawn = unit || view === "Day" ? entries : entriesOfListing(entries);
    if (!selection?.isOpen && entriesDuring(drawn, cell).some(opensOnTap)) setOpened({ span: cell, isTapped: true });
    else select(selectByTap(selection, cell));
  }
  const pressDay = useStableCallback((tapped: LocalDate) => press(oneDay(tapped)));

  function show(nextView: typeof view, nextDay: LocalDate) {
    select(null);
    setOpened(null);
    setView(nextView);
    setDay(nextDay);
  }

  const goToToday = useStableCallback(() => {
    if (view === "Day") show("Day", today);
    else months.current?.scrollTo(today);
  });

  function sheetContent(target: NonNullable<typeof opened>) {
    if (typeof target === "string")
      return { title: CONCERNS[target].title, entries: everyEntry.filter(CONCERNS[target].holds) };
    const { span, isTapped } = target;
    const startHere = () => {
      setOpened(null);
      select(selectByTap(null, span));
    };
    return {
      title: describeSpan(span),
      entries: entriesDuring(entries, span),
      select: isTapped
        ? { label: `Select this ${hasTime(span.start) ? "time" : "day"}`, onPress: startHere }
        : undefined,
    };
  }

  return (
    <>
      <CalendarHeader listingId={id} title={title} hasUnits={hasSeveral} onToday={goToToday} />
      <CalendarToolbar>
        {!availability.offered && (
          <Row>
            <Tag tone="warning" icon="eye-off-outline" label="Off" spokenLabel="This listing can't be booked now" />
          </Row>
        )}
        {hasSeveral && <UnitChip units={units} shown={unit} onShow={setShownId} />}
        {availability.hourly && (
          <Row gap={4} role="radiogroup" aria-label="View">
            {(["Month", "Day"] as const).map((choice) => (
              <ChoiceChip
                key={choice}
                label={choice}
                selected={view === choice}
                onPress={() => show(choice, selection ? dateOf(selection.start) : day)}
              />
            ))}
          </Row>
        )}
        <AttentionChips entries={everyEntry} onOpen={setOpened} />
        <PillButton
          kind="outlined"
          icon="tune-variant"
          label="Rules"
          onPress={() => go.navigate("CalendarRules", { id })}
        />
        <PillButton
          kind="outlined"
          icon="link-variant"
          label="Linked"
          spokenLabel="Linked calendars"
          onPress={() => go.navigate("LinkedCalendars", { id })}
        />
      </CalendarToolbar>
      {view === "Month" ? (
        <MonthView
          // The weeks are taller with counts in them, so it is laid out afresh.
          key={unit ? "one" : "all"}
          ref={months}
          {...{ entries, range, today, selection }}
          opensAt={selection?.start ?? day}
          units={hasSeveral && !unit ? units : undefined}
          tariff={calendar.tariff}
          handoverDays={rules.handoverDays}
          onPressDay={pressDay}
          onDrag={(from, to) => select(selectBetween(oneDay(from), oneDay(to)))}
        />
      ) : (
        <DayView
          {...{ entries, range, rules, selection }}
          date={day}
          onTurn={(next) => show("Day", next)}
          onPressSlot={press}
          onDrag={(from, to) => select(selectBetween(from, to))}
        />
      )}
      <EditPanel
        {...{ edits, selection, renderServiceSheet }}
        target={{ listingIds: [id], unitIds: unit ? [unit.id] : [] }}
        scope={hasSeveral ? (unit?.name ?? `All ${units.length} units`) : undefined}
        entries={selection ? entriesDuring(entries, selection) : []}
        rules={[rules]}
        tariffs={[calendar.tariff]}
        hint={`Tap the first and last ${view === "Day" ? "half hour" : "day"}, or hold and drag.`}
        onClear={clear}
        onShowEntries={() => selection && setOpened({ span: selection, isTapped: false })}
      />
      {opened && <EntrySheet {...sheetContent(opened)} actions={blockActions} onClose={() => setOpened(null)} />}
    </>
  );
}

/** The owner's calendar of one listing. */
export function ListingCalendar({ listingId, ...editor }: EditorProps & { listingId: string }) {
  const query = useOwnerCalendar(listingId);
  return (
    <Screen title={query.data?.title ?? "Calendar"}>
      <Loaded query={query} skeleton={<MonthSkeleton />}>
        {(calendar) =>
          calendar.blocks ? (
            <Editor {...editor} calendar={calendar} />
          ) : (
            <NotYours message="Only its owner can edit this calendar." />
          )
        }
      </Loaded>
    </Screen>
  );
}
