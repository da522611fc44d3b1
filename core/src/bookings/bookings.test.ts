import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { FEE_RATES, priceBooking } from "../pricing/index.ts";
import { endCovering, splitForCancellation } from "./index.ts";

const SEEDED = { seed: 20270603, numRuns: 500 };
const anyLine = fc.record({
  subtotal: fc.nat(5_000_000),
  deliveryFee: fc.nat(20_000),
  taxPercent: fc.constantFrom(0, 6.25, 8.875),
});

describe("a cancellation", () => {
  const late = (subtotal: number, taxPercent: number) =>
    splitForCancellation([{ subtotal, deliveryFee: 0, taxPercent }], FEE_RATES, { late: true });

  it("that is late gives the odd cent to the renter", () => {
    expect(late(1005, 0)).toEqual({ refund: 503, ownerShare: 502, fees: 181, tax: 0 });
  });

  it("that is late gives back the tax on the refunded half", () => {
    expect(late(12_000, 8.25)).toEqual({ refund: 6495, ownerShare: 6000, fees: 2160, tax: 495 });
  });

  it("splits the total exactly", () => {
    const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 4 });
    const property = fc.property(anyLines, fc.nat(100_000), fc.boolean(), (lines, discount, late) => {
      const terms = { ...FEE_RATES, discount };
      const bill = priceBooking(lines, terms);
      const { refund, ownerShare, fees, tax } = splitForCancellation(lines, terms, { late });
      expect(refund + ownerShare + fees + tax).toBe(bill.total);
      expect(refund).toBeGreaterThanOrEqual(0);
      if (late) expect(ownerShare).toBe(Math.floor(bill.subtotal / 2) + bill.deliveryFee);
    });
    fc.assert(property, SEEDED);
  });
});

it.each([
  ["2027-06-05", "2027-06-05T19:00", "2027-06-05"],
  ["2027-06-05", "2027-06-05T19:01", "2027-06-06"],
  ["2027-06-05", "2027-06-06T19:00", "2027-06-06"],
  ["2027-06-05", "2027-06-06T19:01", "2027-06-07"],
  ["2027-06-05T18:00", "2027-06-05T19:00", "2027-06-05T18:00"],
  ["2027-06-05T18:00", "2027-06-05T19:01", "2027-06-05T20:00"],
])("late time on a line that ends %s, back at %s, runs to %s", (end, backTime, billedTo) => {
  expect(endCovering({ end, dueTime: "2027-06-05T18:00" }, backTime)).toBe(billedTo);
});
