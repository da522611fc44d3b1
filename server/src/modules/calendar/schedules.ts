import {
  type Availability,
  DAY_MINUTES,
  type RentalRules,
  addMinutes,
  mergeIntervals,
  startOfDay,
  widen,
} from "@peer-rental/core/calendar";
import { type Interval, type Span, type WallTime, overlaps, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { selectBlocks } from "./blocks.ts";
import { hullOf, occurrencesIn, timeOut } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { BlockRow } from "./tables.ts";

/** One listing's rules, and every block that bears on a window of time. */
export interface Schedule {
  listing: ListingRow;
  rules: RentalRules;
  now: WallTime;
  window: Interval;
  blocks: BlockRow[];
}

/** From today to the end of the longest rental that could start at the horizon. */
export const bookableWindow = (now: WallTime, { horizonDays, maxDays }: RentalRules): Interval => ({
  from: startOfDay(now),
  until: addMinutes(startOfDay(now), (horizonDays + maxDays + 1) * DAY_MINUTES),
});

/** Reads any number of schedules in two queries. Each covers the bookable time and the spans given for its listing. */
export async function readSchedules(
  ctx: Context,
  listings: ListingRow[],
  spans: (Span & { listingId: string })[] = [],
): Promise<(listingId: string) => Schedule> {
  const ids = [...new Set(idsOf(listings))];
  const rulesOf = await readRules(ctx, ids);
  const spansOf = lookupBy("listingId", spans);
  const outlines = listings.map((listing) => {
    const [rules, now] = [rulesOf(listing.id), nowAt(ctx, listing)];
    const window = hullOf([bookableWindow(now, rules), ...spansOf(listing.id).map(toInterval)]);
    return { listing, rules, now, window };
  });

  const reaches = outlines.map(({ window, rules }) => widen(window, rules.turnaroundHours * 60));
  const blocksOf = lookupBy(
    "listingId",
    ids.length === 0 ? [] : await selectBlocks(ctx, ids, hullOf(reaches)).execute(),
  );
  const schedules = new Map(outlines.map((outline) => [outline.listing.id, outline]));
  return (listingId) => {
    const outline = schedules.get(listingId);
    if (!outline) throw new Error(`The schedule of listing ${listingId} was not read.`);
    return { ...outline, blocks: blocksOf(listingId) };
  };
}

export const toAvailability = (
  { listing, rules, now, window, blocks }: Schedule,
  counts: (block: BlockRow) => boolean = () => true,
): Availability => {
  const counted = blocks.filter(counts);
  const rentals = rules.turnaroundHours > 0 ? counted.flatMap((block) => timeOut(block, now) ?? []) : [];
  const turnarounds = rentals.map((rental) => widen(rental, rules.turnaroundHours * 60));
  return {
    now,
    offered: listing.active && listing.forRent,
    hourly: listing.rateHour !== null,
    rules,
    busy: mergeIntervals(counted.flatMap((block) => occurrencesIn(block, window, now))),
    turnarounds: mergeIntervals(turnarounds.filter((turnaround) => overlaps(turnaround, window))),
  };
};
