import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { toWallTime, wall } from "../time/index.ts";
import { deliveryRangeProblem, extraSubtotal, priceBooking, priceChange, priceLine, priceSpan } from "./index.ts";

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
const billOf = (subtotal: number) => priceBooking([{ subtotal, deliveryFee: 0 }]);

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
    const line = { subtotal: 1005, deliveryFee: 500 };
    expect(priceBooking([line, line])).toMatchObject({ serviceFee: 201, protectionFee: 161, total: 3372 });
  });

  it("uses the percentages that it is given", () => {
    const fees = { servicePercent: 5, protectionPercent: 0 };
    expect(priceBooking([{ subtotal: 1010, deliveryFee: 0 }], fees).total).toBe(1061);
  });

  it("delivers up to the option's range and no further", () => {
    const option = { label: "In town", maxMiles: 10, fee: 1500 };
    expect(deliveryRangeProblem(option, 10)).toBeNull();
    expect(deliveryRangeProblem(option, 10.01)).toContain("reaches 10 miles");
  });
});

describe("a change to a bill", () => {
  it("charges an extension the difference, with its fees", () => {
    const subtotal = extraSubtotal(RATES, JUNE_3_TO_5, "2027-06-06");
    expect(priceChange(billOf(12_000), { subtotal })).toMatchObject({
      serviceFee: 300,
      protectionFee: 240,
      total: 3540,
    });
  });

  it("charges nothing for time that is already covered", () => {
    expect(extraSubtotal(RATES, { start: "2027-06-03", end: "2027-06-06" }, "2027-06-09")).toBe(0);
  });

  it("gives back a dropped line with its fees", () => {
    const booked = { subtotal: 2010, deliveryFee: 500 };
    expect(priceChange(booked, { subtotal: -1005, deliveryFee: -500 }).total).toBe(-1686);
  });

  it("costs the same in steps as all at once", () => {
    const property = fc.property(anyRates, anyHours, fc.array(anyHours, { maxLength: 5 }), (rates, first, steps) => {
      let length = first;
      let { subtotal, total: paid } = billOf(priceSpan(rates, lasting(length)).subtotal);
      for (const step of steps) {
        const extra = extraSubtotal(rates, lasting(length), lasting(length + step).end);
        expect(extra).toBeGreaterThanOrEqual(0);
        paid += priceChange({ subtotal, deliveryFee: 0 }, { subtotal: extra }).total;
        subtotal += extra;
        length += step;
      }
      expect(paid).toBe(billOf(priceSpan(rates, lasting(length)).subtotal).total);
    });
    fc.assert(property, SEEDED);
  });
});
