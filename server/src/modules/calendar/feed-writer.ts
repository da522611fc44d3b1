import { setImmediate as nextTurn } from "node:timers/promises";

import { ICalCalendar, type ICalEventData, ICalEventRepeatingFreq, foldLines } from "ical-generator";

import {
  DAY_MINUTES,
  type RentalRules,
  type UnitLabel,
  addMinutes,
  daysTouched,
  hoursOn,
  lastRepeat,
  startOfDay,
  toSpan,
} from "@peer-rental/core/calendar";
import { type Interval, type WallTime, addDays, describeWhen, hasTime } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { toInstant } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { selectBlocks } from "./blocks.ts";
import { occurrencesIn, seriesOf, shareUnit } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { BlockRow } from "./tables.ts";

const PAST_DAYS = 90;
/** How far past the horizon a weekly block is written out. */
const REPEAT_MARGIN_DAYS = 31;
/** Some rental sites ignore repeat rules, so up to this many weekly blocks are written out week by week. */
const MOST_WRITTEN_OUT = 50;
const EVENTS_PER_TURN = 100;
const END_OF_TIME = "3000-01-02T00:00";
const LABELS = { booking: "Booked", owner: "Blocked", service: "Service", lost: "Lost" };
const FOOT = "END:VCALENDAR";
/** RFC 5545 requires at least one component, so a feed with no events defines UTC. */
const UTC_ZONE = [
  ...["BEGIN:VTIMEZONE", "TZID:UTC", "BEGIN:STANDARD", "DTSTART:19700101T000000"],
  ...["TZOFFSETFROM:+0000", "TZOFFSETTO:+0000", "END:STANDARD", "END:VTIMEZONE", ""],
].join("\r\n");

export interface FeedListing extends Pick<ListingRow, "id" | "title" | "timeZone"> {
  units: UnitLabel[];
}

function titleOf({ title, units }: FeedListing, { unitId }: BlockRow): string {
  const unit = units.length > 1 && units.find(({ id }) => id === unitId);
  return unit ? `${title} (${unit.name})` : title;
}

const isTimed = (taken: Interval) => hasTime(toSpan(taken).start);
const asIfUtc = (time: WallTime) => new Date(`${time}Z`);

function timesOf(taken: Interval, timeZone: string): Pick<ICalEventData, "start" | "end" | "allDay"> {
  if (isTimed(taken)) return { start: toInstant(taken.from, timeZone), end: toInstant(taken.until, timeZone) };
  const { start, end } = daysTouched(taken);
  return { allDay: true, start: new Date(start), end: new Date(addDays(end, 1)) };
}

/** The address is handed to other services, so an event carries no note and no renter's name. */
const eventOf = (listing: FeedListing, block: BlockRow, taken: Interval): ICalEventData => ({
  id: `${block.weekly ? `${block.originId}-${taken.from.replace(/\D/g, "")}` : block.id}@peer-rental`,
  summary: `${LABELS[block.reason as keyof typeof LABELS]}: ${titleOf(listing, block)}`,
  ...timesOf(taken, listing.timeZone),
});

/**
 * A rental by the day stays an all-day event, so that other sites block the days that it takes. Where its times are
 * not simply the opening hours, its description gives them.
 */
function describeTimes(rules: RentalRules, { pickup, due, stage }: BlockRow, taken: Interval): string | undefined {
  if (!pickup || !due || stage === "returned" || isTimed(taken)) return undefined;
  const isUsual = pickup === hoursOn(rules, pickup).from && due === hoursOn(rules, due).until;
  return isUsual ? undefined : `Goes out ${describeWhen(pickup)}. Due back ${describeWhen(due)}.`;
}

/** A weekly block as one event with a rule. Its times name no zone, so that they keep their hour when the clocks change. */
function repeatingEventOf(listing: FeedListing, block: BlockRow): ICalEventData {
  const first = seriesOf(block);
  const count = block.reach ? lastRepeat(first) + 1 : undefined;
  return {
    ...eventOf(listing, block, first),
    ...(isTimed(first) && { floating: true, start: asIfUtc(first.from), end: asIfUtc(first.until) }),
    repeating: { freq: ICalEventRepeatingFreq.WEEKLY, count },
  };
}

/** Sending imported events back out would make two linked calendars echo each other. */
async function* eventsOf(ctx: Context, listings: FeedListing[], unitId?: string): AsyncGenerator<ICalEventData> {
  const ids = listings.map(({ id }) => id);
  const from = addMinutes(startOfDay(nowAt(ctx, { timeZone: "UTC" })), -PAST_DAYS * DAY_MINUTES);
  const ownBlocks = (ids: string[]) => selectBlocks(ctx, ids, { from, until: null }).where("reason", "!=", "imported");
  const rulesOf = await readRules(ctx, ids);
  const weekly = await ownBlocks(ids)
    .where("weekly", "=", true)
    .limit(MOST_WRITTEN_OUT + 1)
    .execute();

  for (const listing of listings) {
    const now = nowAt(ctx, listing);
    const repeatsEnd = addMinutes(now, (rulesOf(listing.id).horizonDays + REPEAT_MARGIN_DAYS) * DAY_MINUTES);
    await nextTurn();
    for (const block of await ownBlocks([listing.id]).orderBy("starts").execute()) {
      if (!shareUnit(block, { unitId: unitId ?? null })) continue;
      if (block.weekly && weekly.length > MOST_WRITTEN_OUT) {
        yield repeatingEventOf(listing, block);
        continue;
      }
      const window = { from, until: block.weekly ? repeatsEnd : END_OF_TIME };
      for (const taken of occurrencesIn(block, window, now)) {
        yield { ...eventOf(listing, block, taken), description: describeTimes(rulesOf(listing.id), block, taken) };
      }
    }
  }
}

/** The feed in pieces, with a turn for other requests after each, so that a large fleet takes little memory. */
export async function* writeFeed(
  ctx: Context,
  name: string,
  listings: FeedListing[],
  unitId?: string,
): AsyncGenerator<string> {
  const calendar = new ICalCalendar({
    // ical-generator escapes an event's text, but not the calendar's name.
    name: name.replace(/[\s\p{Cc}\\;,]+/gu, " "),
    prodId: { company: "Peer Peer Equipment Rental", product: "Calendar" },
  });
  let piece = calendar.toString().slice(0, -FOOT.length);
  let count = 0;
  for await (const event of eventsOf(ctx, listings, unitId)) {
    piece += foldLines(
      calendar
        .clear()
        .createEvent({ ...event, stamp: ctx.clock.now() })
        .toString(),
    );
    if (++count % EVENTS_PER_TURN > 0) continue;
    yield piece;
    piece = "";
    await nextTurn();
  }
  yield `${piece}${count === 0 ? UTC_ZONE : ""}${FOOT}\r\n`;
}
