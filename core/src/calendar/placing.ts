import { type Interval, type Span, overlaps, toInterval } from "../time/index.ts";
import type { RentalTimes } from "./hours.ts";
import { DAY_MINUTES, earlier, firstEndingAfter, later, minutesBetween, widen } from "./intervals.ts";
import { type Availability, checkTaken } from "./obstacles.ts";

export type Rental = Span & RentalTimes;

/** Gaps longer than this all count the same, so choosing a unit needs only the blocks this near. */
export const GAP_REACH_MINUTES = 90 * DAY_MINUTES;
/** A search that has failed this often is almost surely one for more units than are free. */
const MAX_PLACING_STEPS = 2000;

const timeOutOf = ({ pickup, due }: RentalTimes): Interval => ({ from: pickup, until: due });

/** The idle minutes that a rental would leave before and after it, among lists of taken time that it fits between. */
function gapsAround(taken: Interval, lists: Interval[][], now: string): number {
  let { from, until } = widen(taken, GAP_REACH_MINUTES);
  from = later(from, earlier(now, taken.from));
  for (const busy of lists) {
    const next = firstEndingAfter(busy, taken.from);
    from = later(from, busy[next - 1]?.until ?? from);
    until = earlier(until, busy[next]?.from ?? until);
  }
  return minutesBetween(from, taken.from) + minutesBetween(taken.until, until);
}

/**
 * The positions of the units that are free for a rental. The one that it leaves the smallest gaps on comes first, which
 * keeps long stretches free on the others. A listing of one item has only position 0.
 */
export function freeUnits(availability: Availability, rental: Rental): number[] {
  const { rules, units, busy, now } = availability;
  const [taken, out] = [toInterval(rental), timeOutOf(rental)];
  if (checkTaken(rules, availability, taken, out)) return [];
  if (!units) return [0];
  return units
    .flatMap((unit, position) =>
      checkTaken(rules, unit, taken, out) ? [] : { position, gaps: gapsAround(taken, [busy, unit.busy], now) },
    )
    .sort((a, b) => a.gaps - b.gaps)
    .map(({ position }) => position);
}

/**
 * Gives each rental one of its `choices` of unit, the earlier the better, so that no two that meet share one. Returns
 * the units in the rentals' order, or null if they don't all fit.
 */
export function placeTogether(turnaroundHours: number, rentals: (Rental & { choices: number[] })[]): number[] | null {
  const placings = rentals.map((rental) => ({
    choices: rental.choices,
    taken: toInterval(rental),
    out: timeOutOf(rental),
    kept: widen(timeOutOf(rental), turnaroundHours * 60),
    unit: 0,
  }));
  // Those with the fewest choices go first, and equals in order of time, so that a choice is seldom taken back.
  const queue = [...placings].sort(
    (a, b) => a.choices.length - b.choices.length || minutesBetween(b.taken.from, a.taken.from),
  );
  const onUnit = new Map(rentals.flatMap(({ choices }) => choices.map((unit) => [unit, [] as typeof placings])));

  let stepsLeft = MAX_PLACING_STEPS;
  function placeFrom(index: number): boolean {
    const next = queue[index];
    if (!next) return true;
    for (const unit of next.choices) {
      const others = onUnit.get(unit) ?? [];
      if (others.some(({ taken, kept }) => overlaps(taken, next.taken) || overlaps(kept, next.out))) continue;
      next.unit = unit;
      others.push(next);
      if (placeFrom(index + 1)) return true;
      others.pop();
      if (--stepsLeft <= 0) break;
    }
    return false;
  }
  return placeFrom(0) ? placings.map(({ unit }) => unit) : null;
}
