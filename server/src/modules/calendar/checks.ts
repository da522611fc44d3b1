import {
  type Availability,
  type Refusal,
  type RentalTimes,
  extendedDue,
  isBookable,
  mergeIntervals,
  rentalTimes,
  whyNotBookable,
  whyNotExtendable,
  whyNotFree,
  widen,
} from "@peer-rental/core/calendar";
import { type Span, describeSpan, toInterval } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { toInstant } from "../../kernel/zones.ts";
import type { ListingRow } from "../listings/index.ts";
import { readSchedules, toAvailability } from "./schedules.ts";

interface WantedSpan extends Span {
  listingId: string;
}

/** A booking's line, with the pickup and due times that it was given when requested. */
export interface RentalLine extends WantedSpan, RentalTimes {
  id: string;
}

export interface SpanVerdict extends RentalTimes {
  pickupAt: Date;
  dueAt: Date;
  refusal: Refusal | null;
}

/** The same availability, once one more rental has its time. */
function withRental(availability: Availability, rental: Span & RentalTimes): Availability {
  const gap = availability.rules.turnaroundHours * 60;
  const turnaround = gap > 0 ? [widen({ from: rental.pickup, until: rental.due }, gap)] : [];
  return {
    ...availability,
    busy: mergeIntervals([...availability.busy, toInterval(rental)]),
    turnarounds: mergeIntervals([...availability.turnarounds, ...turnaround]),
  };
}

/**
 * Whether a renter may request each span, in two queries whatever their number. The spans are one order, so a line is
 * refused if it collides with an earlier one.
 */
export async function checkAvailability(
  ctx: Context,
  listings: ListingRow[],
  spans: WantedSpan[],
): Promise<SpanVerdict[]> {
  const scheduleOf = await readSchedules(ctx, listings);
  const known = new Map<string, { alone: Availability; withOrder: Availability }>();

  return spans.map((span) => {
    const schedule = scheduleOf(span.listingId);
    const alone = known.get(span.listingId)?.alone ?? toAvailability(schedule);
    const withOrder = known.get(span.listingId)?.withOrder ?? alone;
    const times = rentalTimes(schedule.rules, span);

    let refusal = whyNotBookable(withOrder, span);
    if (refusal && isBookable(alone, span)) {
      refusal = { ...refusal, message: `${describeSpan(span)} is too close to your other dates for this item.` };
    }
    known.set(span.listingId, { alone, withOrder: refusal ? withOrder : withRental(withOrder, { ...span, ...times }) });

    const { timeZone } = schedule.listing;
    return { ...times, pickupAt: toInstant(times.pickup, timeZone), dueAt: toInstant(times.due, timeZone), refusal };
  });
}

/** For requests already made, each taken by itself: whether its time is still free. */
export async function findClashes(
  ctx: Context,
  listings: ListingRow[],
  lines: RentalLine[],
  /** Rentals to count as approved, though they aren't yet. */
  supposed: RentalLine[] = [],
): Promise<(Refusal | null)[]> {
  if (lines.length === 0) return [];
  const scheduleOf = await readSchedules(ctx, listings, lines);
  const lineIds = new Set(lines.map(({ id }) => id));
  const known = new Map<string, Availability>();

  return lines.map((line) => {
    const availability =
      known.get(line.listingId) ??
      supposed
        .filter(({ listingId }) => listingId === line.listingId)
        .reduce(
          withRental,
          toAvailability(scheduleOf(line.listingId), (block) => !lineIds.has(block.id)),
        );
    known.set(line.listingId, availability);
    return whyNotFree(availability, line, line);
  });
}

export interface Lengthening extends Omit<RentalLine, "pickup"> {
  newEnd: Span["end"];
}

/** Whether each line may run on to its `newEnd`, and when it would then be due. */
export async function checkExtensions(
  ctx: Context,
  listings: ListingRow[],
  lines: Lengthening[],
): Promise<Pick<SpanVerdict, "due" | "dueAt" | "refusal">[]> {
  const longer = lines.map(({ listingId, start, newEnd }) => ({ listingId, start, end: newEnd }));
  const scheduleOf = await readSchedules(ctx, listings, [...lines, ...longer]);

  return lines.map((line) => {
    const schedule = scheduleOf(line.listingId);
    const others = toAvailability(schedule, (block) => block.id !== line.id);
    const due = extendedDue(line.due, line.newEnd);
    const refusal = whyNotExtendable(others, line, line.newEnd);
    return { due, dueAt: toInstant(due, schedule.listing.timeZone), refusal };
  });
}
