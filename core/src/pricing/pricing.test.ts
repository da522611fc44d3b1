import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { toWallTime, wall } from "../time/index.ts";
import { billDifference, deliveryRangeProblem, extraSubtotal, priceBooking, priceLine, priceSpan } from "./index.ts";

const PLAIN = { rateMonth: null, weekdayRates: {}, datePrices: [] };
const RATES = { ...PLAIN, rateHour: 800, rateDay: 4000, rateWeek: 15_000 };
const JUNE_3_TO_5 = { start: "2027-06-03", end: "2027-06-05" };
const SEEDED = { seed: 20270603, numRuns: 500 };

const anyRates = fc
  .record({
    rateHour: fc.option(fc.integer({ min: 1, max: 3000 }), { freq: 3 }),
    rateDay: fc.integer({ min: 1, max: 30_000 }),
    rateWeek: fc.option(fc.integer({ min: 1, max: 200_000 }), { freq: 3 }),
  })
  .map((rates) => ({ ...PLAIN, ...rates }));
const anyHours = fc.integer({ min: 1, max: 900 });
const lasting = (hours: number) => ({
  start: "2027-06-03T09:00",
  end: toWallTime(wall("2027-06-03T09:00").add(hours, "hour")),
});
const billOf = (subtotal: number) => priceBooking([{ subtotal, deliveryFee: 0, taxPercent: 0 }]);

describe("a span's price", () => {
  it.each([
    ["2027-06-03T09:00", "2027-06-03T12:00", 2400, "3 hours", null],
    ["2027-06-03T09:00", "2027-06-03T11:01", 2400, "3 hours", null],
    ["2027-06-03T09:00", "2027-06-03T14:00", 4000, "5 hours", null],
    ["2027-06-03T09:00", "2027-06-03T15:00", 4000, "1 day", "A day is cheaper than 6 hours"],
    ["2027-06-03T09:00", "2027-06-04T10:00", 4800, "1 day and 1 hour", null],
    ["2027-11-06T09:00", "2027-11-07T09:00", 4000, "1 day", null],
    ["2027-06-03T09:00", "2027-06-11T10:00", 19_800, "1 week, 1 day and 1 hour", null],
    ["2027-06-03", "2027-06-05", 12_000, "3 days", null],
    ["2027-06-03", "2027-06-06", 15_000, "1 week", "A week is cheaper than 4 days"],
    ["2027-06-03", "2027-06-12", 27_000, "1 week and 3 days", null],
    ["2027-06-03", "2027-06-13", 30_000, "2 weeks", "A week is cheaper than 4 days"],
  ])("from %s to %s is %i", (start, end, subtotal, chargedAs, reason) => {
    expect(priceSpan(RATES, { start, end })).toEqual({ subtotal, chargedAs, reason });
  });

  it("counts part of a day as a day where there is no hourly rate", () => {
    expect(priceSpan({ ...RATES, rateHour: null }, lasting(27))).toEqual({
      subtotal: 8000,
      chargedAs: "2 days",
      reason: "Part of a day counts as a day",
    });
  });

  it("is the least that trying every count of weeks and days finds", () => {
    const property = fc.property(anyRates, anyHours, (rates, length) => {
      let least = Infinity;
      for (let weeks = 0; weeks <= (rates.rateWeek ? 6 : 0); weeks++) {
        for (let days = 0; days <= 38; days++) {
          const hours = length - weeks * 168 - days * 24;
          const rest = hours > 0 ? hours * (rates.rateHour ?? Infinity) : 0;
          least = Math.min(least, weeks * (rates.rateWeek ?? 0) + days * rates.rateDay + rest);
        }
      }
      expect(priceSpan(rates, lasting(length)).subtotal).toBe(least);
    });
    fc.assert(property, SEEDED);
  });

  it("gives way to a quoted price, even one of zero", () => {
    expect(priceLine(RATES, JUNE_3_TO_5, 9900).subtotal).toBe(9900);
    expect(priceLine(RATES, JUNE_3_TO_5, 0).subtotal).toBe(0);
  });
});

describe("a booking's bill", () => {
  it.each([
    [12_000, 1200, 960, 14_160],
    [1005, 101, 80, 1186],
    [56_496, 5650, 4520, 66_666],
  ])("adds fees to a subtotal of %i", (subtotal, serviceFee, protectionFee, total) => {
    expect(billOf(subtotal)).toEqual({ subtotal, serviceFee, protectionFee, deliveryFee: 0, tax: 0, total });
  });

  it("rounds each fee once, and takes none on delivery", () => {
    const line = { subtotal: 1005, deliveryFee: 500, taxPercent: 0 };
    expect(priceBooking([line, line])).toMatchObject({ serviceFee: 201, protectionFee: 161, total: 3372 });
  });

  it("uses the percentages that it is given", () => {
    const fees = { servicePercent: 5, protectionPercent: 0 };
    expect(priceBooking([{ subtotal: 1010, deliveryFee: 0, taxPercent: 0 }], fees).total).toBe(1061);
  });

  it("delivers up to the option's range and no further", () => {
    const option = { label: "In town", maxMiles: 10, fee: 1500 };
    expect(deliveryRangeProblem(option, 10)).toBeNull();
    expect(deliveryRangeProblem(option, 10.01)).toContain("reaches 10 miles");
  });
});

describe("sales tax", () => {
  const taxOn = (...lines: [subtotal: number, taxPercent: number, deliveryFee?: number][]) =>
    priceBooking(lines.map(([subtotal, taxPercent, deliveryFee = 0]) => ({ subtotal, taxPercent, deliveryFee }))).tax;

  it("is taken on the subtotal and the delivery, and not on the fees", () => {
    expect(taxOn([12_000, 8.25])).toBe(990);
    expect(taxOn([12_000, 8.25, 2000])).toBe(1155);
  });

  it("is rounded half up, once for each rate", () => {
    expect(taxOn([200, 8.25])).toBe(17);
    expect(taxOn([50_000, 1.005])).toBe(503);
    expect(taxOn([200, 8.25], [200, 8.25])).toBe(33);
    expect(taxOn([200, 8.25], [200, 6.25])).toBe(30);
  });
});

describe("a change to a bill", () => {
  it("charges an extension the difference, with its fees", () => {
    const subtotal = extraSubtotal(RATES, JUNE_3_TO_5, "2027-06-06");
    expect(billDifference(billOf(12_000), billOf(12_000 + subtotal))).toMatchObject({
      serviceFee: 300,
      protectionFee: 240,
      total: 3540,
    });
  });

  it("charges nothing for time that is already covered", () => {
    expect(extraSubtotal(RATES, { start: "2027-06-03", end: "2027-06-06" }, "2027-06-09")).toBe(0);
  });
});
