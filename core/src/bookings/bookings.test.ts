import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { FEE_RATES, priceBooking } from "../pricing/index.ts";
import { endCovering, refundForDroppedLine, splitForCancellation } from "./index.ts";

const SEEDED = { seed: 20270603, numRuns: 500 };
const anyLine = fc.record({ subtotal: fc.nat(5_000_000), deliveryFee: fc.nat(20_000) });

describe("a cancellation", () => {
  it("that is late gives the odd cent to the renter", () => {
    const bill = priceBooking([{ subtotal: 1005, deliveryFee: 0 }]);
    expect(splitForCancellation(bill, { late: true })).toEqual({ refund: 503, ownerShare: 502, fees: 181 });
  });

  it("splits the total exactly", () => {
    const property = fc.property(anyLine, fc.boolean(), (line, late) => {
      const bill = priceBooking([line]);
      const { refund, ownerShare, fees } = splitForCancellation(bill, { late });
      expect(refund + ownerShare + fees).toBe(bill.total);
      if (late) expect(refund + ownerShare).toBe(line.subtotal + line.deliveryFee);
    });
    fc.assert(property, SEEDED);
  });
});

it("a dropped line leaves the rest costing what it would have alone", () => {
  const property = fc.property(anyLine, anyLine, (kept, dropped) => {
    const bill = priceBooking([kept, dropped]);
    expect(bill.total - refundForDroppedLine(bill, dropped, FEE_RATES)).toBe(priceBooking([kept]).total);
  });
  fc.assert(property, SEEDED);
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
