import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays } from "../time/index.ts";
import { placeTogether } from "./placing.ts";

const UNITS = [0, 1, 2];
const day = (number: number) => addDays("2027-06-01", number);

const wish = fc.record({ first: fc.nat(6), length: fc.nat(3), choices: fc.shuffledSubarray(UNITS, { minLength: 1 }) });

/** With a day's turnaround, rentals on one unit need a whole day between them. */
const fits = (wishes, units: number[], gapDays: number) =>
  wishes.every(
    (a, i) =>
      a.choices.includes(units[i]) &&
      wishes
        .slice(0, i)
        .every(
          (b, j) =>
            units[i] !== units[j] || a.first > b.first + b.length + gapDays || b.first > a.first + a.length + gapDays,
        ),
  );

const everyWay = (count: number): number[][] =>
  count === 0 ? [[]] : everyWay(count - 1).flatMap((units) => UNITS.map((unit) => [...units, unit]));

test("rentals are placed exactly when some way of giving out the units fits", () => {
  const outcomes = new Set();
  const agrees = fc.property(fc.array(wish, { minLength: 1, maxLength: 6 }), fc.nat(1), (wishes, gapDays) => {
    const rentals = wishes.map(({ first, length, choices }) => {
      const [start, end] = [day(first), day(first + length)];
      return { start, end, pickup: `${start}T09:00`, due: `${end}T18:00`, choices };
    });
    const placed = placeTogether(gapDays * 24, rentals);
    outcomes.add(placed !== null);
    expect(placed !== null).toBe(everyWay(wishes.length).some((units) => fits(wishes, units, gapDays)));
    if (placed) expect(fits(wishes, placed, gapDays)).toBe(true);
  });
  fc.assert(agrees, { seed: 15, numRuns: 300 });
  expect(outcomes.size).toBe(2);
});
