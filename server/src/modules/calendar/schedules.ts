import {
  type Availability,
  DAY_MINUTES,
  type RentalRules,
  type TakenTime,
  type UnitLabel,
  addMinutes,
  mergeIntervals,
  startOfDay,
  widen,
} from "@peer-rental/core/calendar";
import { type Interval, type Span, type WallTime, overlaps, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { readBlocksWithin } from "./blocks.ts";
import { hullOf, occurrencesIn, timeOut } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { BlockRow } from "./tables.ts";
import { readUnits } from "./units.ts";

interface Outline {
  listing: ListingRow;
  rules: RentalRules;
  now: WallTime;
  units: UnitLabel[];
}

/** One listing's rules and units, and the blocks that bear on a window of time. */
export interface Schedule extends Outline {
  window: Interval;
  blocks: BlockRow[];
}

export interface WantedSpan extends Span {
  listingId: string;
}

/** From today to the end of the longest rental that could start at the horizon. */
export const bookableWindow = ({ now, rules: { horizonDays, maxDays } }: Pick<Outline, "now" | "rules">): Interval => ({
  from: startOfDay(now),
  until: addMinutes(startOfDay(now), (horizonDays + maxDays + 1) * DAY_MINUTES),
});

export async function readOutlines(ctx: Context, listings: ListingRow[]): Promise<Outline[]> {
  const ids = idsOf(listings);
  const [rulesOf, unitsOf] = await Promise.all([readRules(ctx, ids), readUnits(ctx, ids)]);
  return listings.map((listing) => ({
    listing,
    rules: rulesOf(listing.id),
    now: nowAt(ctx, listing),
    units: unitsOf(listing.id),
  }));
}

interface Reading {
  /** The time to read, given the stretch that a listing's spans cover. */
  around?: (wanted: Interval, outline: Outline) => Interval;
  /** At most this many blocks are read for a listing, so one that has this many may have more. */
  limit?: number;
}

/** Reads, in three queries, only the blocks that bear on the spans. Listings without a span are left out. */
export async function readSchedules(
  ctx: Context,
  listings: ListingRow[],
  spans: WantedSpan[],
  { around = (wanted) => wanted, limit }: Reading = {},
): Promise<(listingId: string) => Schedule> {
  const spansOf = lookupBy("listingId", spans);
  const wanted = [...new Map(listings.map((listing) => [listing.id, listing])).values()].filter(
    ({ id }) => spansOf(id).length > 0,
  );
  const outlines = (wanted.length === 0 ? [] : await readOutlines(ctx, wanted)).map((outline) => ({
    ...outline,
    window: around(hullOf(spansOf(outline.listing.id).map(toInterval)), outline),
  }));

  const reaches = outlines.map(({ listing, window, rules }) => ({
    listingId: listing.id,
    ...widen(window, rules.turnaroundHours * 60),
  }));
  const blocksOf = lookupBy(
    "listingId",
    wanted.length === 0 ? [] : await readBlocksWithin(ctx, reaches, limit ?? null),
  );
  const schedules = new Map(outlines.map((outline) => [outline.listing.id, outline]));
  return (listingId) => {
    const outline = schedules.get(listingId);
    if (!outline) throw new Error(`The schedule of listing ${listingId} was not read.`);
    return { ...outline, blocks: blocksOf(listingId) };
  };
}

/** The schedule with these blocks in it, in place of any with their ids. */
export function withBlocks(schedule: Schedule, added: BlockRow[]): Schedule {
  const { blocks } = withoutBlocks(schedule, idsOf(added));
  return { ...schedule, blocks: [...blocks, ...added] };
}

export function withoutBlocks(schedule: Schedule, ids: string[]): Schedule {
  const gone = new Set(ids);
  return { ...schedule, blocks: schedule.blocks.filter(({ id }) => !gone.has(id)) };
}

/** The schedule as if the listing had only these of its units. */
export const onUnits = (schedule: Schedule, isKept: (unit: UnitLabel) => boolean): Schedule => ({
  ...schedule,
  units: schedule.units.filter(isKept),
});

/** Positions in the availability's `units` are those in the schedule's. */
export function toAvailability({ listing, rules, now, units, window, blocks }: Schedule): Availability {
  function timeOf(counted: BlockRow[]): TakenTime {
    const rentals = rules.turnaroundHours > 0 ? counted.flatMap((block) => timeOut(block, now) ?? []) : [];
    const turnarounds = rentals.map((rental) => widen(rental, rules.turnaroundHours * 60));
    return {
      busy: mergeIntervals(counted.flatMap((block) => occurrencesIn(block, window, now))),
      turnarounds: mergeIntervals(turnarounds.filter((turnaround) => overlaps(turnaround, window))),
    };
  }
  const blocksOn = lookupBy("unitId", blocks);
  const taken =
    units.length > 1
      ? { ...timeOf(blocksOn(null)), units: units.map(({ id }) => timeOf(blocksOn(id))) }
      : timeOf([...blocksOn(null), ...units.flatMap(({ id }) => blocksOn(id))]);
  const offered = listing.active && listing.forRent;
  return { now, offered, hourly: listing.rateHour !== null, rules, ...taken, knownUntil: window.until };
}
