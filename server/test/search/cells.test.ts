import fc from "fast-check";
import { expect, test } from "vitest";

import { pointAway } from "@peer-rental/core/places";

import { cellOf, cellsAround } from "../../src/modules/search/cells.ts";

const between = (min: number, max: number) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const centres = fc.record({
  lat: fc.oneof(between(-89.9, 89.9), between(88, 89.99), fc.constantFrom(0, 30, 30.5)),
  lng: fc.oneof(between(-180, 180), between(179, 180), fc.constantFrom(-180, 180, -97.5)),
});

test("every point of a circle, up to its rim, lies in one of its cells, and no cell comes twice", () => {
  const shares = fc.oneof(between(0, 1), fc.constant(1));
  fc.assert(
    fc.property(centres, between(5, 100), shares, between(0, 360), (centre, miles, share, bearing) => {
      const cells = cellsAround(centre, miles);
      expect(cells.includes(cellOf(pointAway(centre, miles * share, bearing)))).toBe(true);
      expect(new Set(cells).size).toBe(cells.length);
    }),
    { seed: 7, numRuns: 5000 },
  );
});

test("a circle takes only the cells that it touches", () => {
  expect(cellsAround({ lat: 30.25, lng: -97.75 }, 5)).toHaveLength(1);
  expect(cellsAround({ lat: 30.25, lng: -97.75 }, 20)).toHaveLength(5);
  expect(cellsAround({ lat: 90, lng: 0 }, 5)).toHaveLength(720);
});
