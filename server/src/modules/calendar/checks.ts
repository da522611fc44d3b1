import {
  type Availability,
  type Refusal,
  type Rental,
  type RentalTimes,
  freeUnits,
  placeTogether,
  rentalTimes,
  whyNotBookable,
} from "@peer-rental/core/calendar";
import { type TimedSpan, describeSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import { toInstant } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { hullOf } from "./occurrences.ts";
import { type Schedule, type WantedSpan, bookableWindow, readSchedules, toAvailability } from "./schedules.ts";

/** Enough blocks to settle almost any question, and few enough that a cart of crowded calendars holds nobody up. */
const QUICK_READ_BLOCKS = 500;

export interface SpanVerdict extends RentalTimes {
  pickupAt: Date;
  dueAt: Date;
  refusal: Refusal | null;
}

function crowdedOut({ units }: Availability, rental: Rental, free: number): Refusal {
  const message = units
    ? `Only ${free} ${free === 1 ? "is" : "are"} free for ${describeSpan(rental)}, and your other items take ${free === 1 ? "it" : "them"}.`
    : `${describeSpan(rental)} is too close to your other dates for this item.`;
  return { code: "taken", message, nextFree: null };
}

/** Judges one listing's spans as one order: each needs a unit beside those before it. */
function judgeOrder(schedule: Schedule, availability: Availability, spans: WantedSpan[]): SpanVerdict[] {
  const { rules, listing, now } = schedule;
  const accepted: (Rental & { choices: number[] })[] = [];
  return spans.map((span) => {
    const times = rentalTimes(rules, span, now);
    let refusal = whyNotBookable(availability, span);
    if (!refusal) {
      const rental = { ...span, ...times, choices: freeUnits(availability, { ...span, ...times }) };
      if (placeTogether(rules.turnaroundHours, [...accepted, rental])) accepted.push(rental);
      else refusal = crowdedOut(availability, rental, rental.choices.length);
    }
    const [pickupAt, dueAt] = [toInstant(times.pickup, listing.timeZone), toInstant(times.due, listing.timeZone)];
    return { ...times, pickupAt, dueAt, refusal };
  });
}

const isWhole = ({ blocks }: Schedule) => blocks.length < QUICK_READ_BLOCKS;
const isRefused = ({ refusal }: SpanVerdict) => refusal !== null;

/** Reads more of a listing's calendar only if the first read can't give the whole answer. */
async function judgeListing(ctx: Context, schedule: Schedule, spans: WantedSpan[]): Promise<SpanVerdict[]> {
  const { listing } = schedule;
  const judge = (read: Schedule) => judgeOrder(read, toAvailability(read), spans);

  if (!isWhole(schedule)) {
    // More blocks can't free a span that these refuse. They could take any other, so none is offered in its place.
    const verdicts = judgeOrder(schedule, { ...toAvailability(schedule), knownUntil: schedule.window.from }, spans);
    return verdicts.every(isRefused) ? verdicts : judge((await readSchedules(ctx, [listing], spans))(listing.id));
  }

  const verdicts = judge(schedule);
  if (!verdicts.some(isRefused)) return verdicts;
  // A refusal names the next free dates, which may be far off.
  const ahead = await readSchedules(ctx, [listing], spans, {
    around: (wanted, outline) => hullOf([wanted, bookableWindow(outline)]),
    limit: QUICK_READ_BLOCKS,
  });
  return isWhole(ahead(listing.id)) ? judge(ahead(listing.id)) : verdicts;
}

/**
 * Whether a renter may request each span. The spans are one order, so a line is refused if earlier ones leave it no
 * unit. An order that can be booked takes three queries, whatever its size.
 */
export async function checkAvailability(
  ctx: Context,
  listings: ListingRow[],
  spans: (WantedSpan & TimedSpan)[],
): Promise<SpanVerdict[]> {
  const scheduleOf = await readSchedules(ctx, listings, spans, { limit: QUICK_READ_BLOCKS });
  const spansOf = lookupBy("listingId", spans);
  const verdicts = new Map<string, SpanVerdict[]>();
  for (const { listingId } of spans) {
    if (!verdicts.has(listingId))
      verdicts.set(listingId, await judgeListing(ctx, scheduleOf(listingId), spansOf(listingId)));
  }
  return spans.map(({ listingId }) => verdicts.get(listingId)?.shift() as SpanVerdict);
}
