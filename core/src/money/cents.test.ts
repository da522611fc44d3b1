import fc from "fast-check";
import { expect, test } from "vitest";

import { MAX_AMOUNT, formatCents, formatPrice, readDollars } from "./cents.ts";

test.each([
  ["40", 4000],
  ["40.5", 4050],
  ["$1,200.00", 120000],
  [" 40 ", 4000],
  ["$ .99", 99],
  ["19.99", 1999],
  ["", null],
])("%j is read as %j cents", (typed, cents) => {
  expect(readDollars(typed)).toEqual({ cents });
});

test.each(["40,50", "1.200,00", "0,500", "12,34,567"])("%j is not guessed at", (typed) => {
  expect(readDollars(typed).problem).toMatch(/point for cents/);
});

test.each(["1.200", "-5", "forty", ".", "1e3"])("%j is refused with an example", (typed) => {
  expect(readDollars(typed).problem).toMatch(/like 40/);
});

test("every amount reads back from both of its written forms", () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT), (cents) => {
      expect(readDollars(formatCents(cents))).toEqual({ cents });
      expect(readDollars(formatPrice(cents))).toEqual({ cents });
    }),
    { seed: 1 },
  );
});
