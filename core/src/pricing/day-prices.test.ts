import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays, toWallTime, wall } from "../time/index.ts";
import { type DatePrice, type Tariff, dayPriceOn, priceSpan, replacePrices, tariffForChange } from "./index.ts";

const SEEDED = { seed: 20270605, numRuns: 300 };
const TARIFF: Tariff = {
  rateHour: 800,
  rateDay: 4000,
  rateWeek: 15_000,
  rateMonth: 45_000,
  weekdayRates: { 0: 5500, 6: 5500 },
  datePrices: [],
};
const june = (first: number, last: number) => ({
  start: addDays("2027-05-31", first),
  end: addDays("2027-05-31", last),
});
const priced = (first: number, last: number, rateDay: number) => ({ ...june(first, last), rateDay });

describe("with a weekend price and a monthly rate", () => {
  it.each([
    ["2027-06-03", "2027-06-05", 13_500, "2 days at $40, and 1 weekend day at $55"],
    ["2027-06-03", "2027-06-06", 18_000, "1 week $150, and 2 weekend days at $15 more"],
    ["2027-06-07", "2027-06-10", 15_000, "1 week"],
    ["2027-06-05T09:00", "2027-06-05T12:00", 2400, "3 hours"],
    ["2027-06-05T09:00", "2027-06-05T18:00", 5500, "1 weekend day at $55"],
    ["2027-06-07", "2027-06-30", 54_000, "1 month $450, and 6 weekend days at $15 more"],
    ["2027-06-04T18:00", "2027-06-05T09:00", 4000, "1 day"],
    ["2027-06-07T09:00", "2027-06-12T10:00", 15_800, "1 week and 1 hour"],
  ])("%s to %s is %i: %s", (start, end, subtotal, chargedAs) => {
    expect(priceSpan(TARIFF, { start, end })).toMatchObject({ subtotal, chargedAs });
  });

  it("says why a month is charged for less than one", () => {
    expect(priceSpan(TARIFF, june(7, 30)).reason).toBe("A month is cheaper than 24 days");
  });

  it("charges cheap dates at their own price", () => {
    const tariff = { ...TARIFF, datePrices: [priced(7, 10, 2500)] };
    expect(priceSpan(tariff, june(7, 10))).toEqual({ subtotal: 10_000, chargedAs: "4 days at $25", reason: null });
  });

  it("lets a date's price win over its weekday's", () => {
    const tariff = { ...TARIFF, datePrices: [priced(4, 5, 7000)] };
    expect([3, 4, 5, 6].map((day) => dayPriceOn(tariff, june(day, day).start))).toEqual([4000, 7000, 7000, 5500]);
  });

  it("gives the sum of many different prices", () => {
    const tariff = { ...TARIFF, datePrices: [7, 8, 9, 10].map((day) => priced(day, day, day * 100)) };
    expect(priceSpan(tariff, june(7, 10)).chargedAs).toBe("4 days at $34 in all");
  });
});

const anyPrice = fc.integer({ min: 1, max: 12_000 });
const anyTariff = fc.record({
  rateHour: fc.option(fc.integer({ min: 1, max: 1500 }), { freq: 3 }),
  rateDay: anyPrice,
  rateWeek: fc.option(fc.integer({ min: 1, max: 50_000 }), { freq: 4 }),
  rateMonth: fc.option(fc.integer({ min: 1, max: 150_000 }), { freq: 4 }),
  weekdayRates: fc.dictionary(fc.constantFrom(..."0123456"), anyPrice),
  datePrices: fc
    .array(fc.tuple(fc.nat(40), fc.nat(9), anyPrice), { maxLength: 6 })
    .map((edits) =>
      edits
        .map(([first, more, rateDay]) => priced(first, first + more, rateDay))
        .reduce<DatePrice[]>((prices, next) => replacePrices(prices, next, [next]), []),
    ),
});
const START = wall("2027-06-03T09:00");
const lasting = (hours: number) => ({ start: toWallTime(START), end: toWallTime(START.add(hours, "hour")) });

/** Tries a week and a month on every period, and on the days before the first, with every way to pay for each period. */
function bruteForce(tariff: Tariff, hours: number): number {
  const periods = Array.from({ length: Math.ceil(hours / 24) }, (_, index) => {
    const day = START.add(index, "day");
    const date = day.format("YYYY-MM-DD");
    const dated = tariff.datePrices.find(({ start, end }) => start <= date && date <= end);
    const price = dated?.rateDay ?? tariff.weekdayRates[day.day()] ?? tariff.rateDay;
    return { price, hourly: Math.min(24, hours - index * 24) * (tariff.rateHour ?? Infinity) };
  });
  // The least that has been paid so far, for each number of periods that a week or a month still covers.
  let least = new Map([[0, 0]]);
  for (const { price, hourly } of periods) {
    const next = new Map<number, number>();
    for (const [covered, paid] of least) {
      const ways = [[covered, 0]];
      for (let days = 1; days <= 28; days++) {
        if (tariff.rateWeek !== null && days <= 7) ways.push([days, tariff.rateWeek]);
        if (tariff.rateMonth !== null) ways.push([days, tariff.rateMonth]);
      }
      for (const [left, rate] of ways) {
        const own = Math.min(price, hourly, left > 0 ? Math.max(0, price - tariff.rateDay) : Infinity);
        const after = Math.max(0, left - 1);
        next.set(after, Math.min(next.get(after) ?? Infinity, paid + rate + own));
      }
    }
    least = next;
  }
  return Math.min(...least.values());
}

describe("any tariff", () => {
  const anyHours = fc.integer({ min: 1, max: 24 * 45 });

  it("costs the least that a search of every way to pay finds", () => {
    const property = fc.property(anyTariff, anyHours, (tariff, hours) => {
      expect(priceSpan(tariff, lasting(hours)).subtotal).toBe(bruteForce(tariff, hours));
    });
    fc.assert(property, SEEDED);
  });

  it("never costs less for a later end", () => {
    const property = fc.property(anyTariff, anyHours, fc.nat(60), (tariff, hours, more) => {
      const [shorter, longer] = [hours, hours + more].map((length) => priceSpan(tariff, lasting(length)).subtotal);
      expect(longer).toBeGreaterThanOrEqual(shorter);
    });
    fc.assert(property, SEEDED);
  });

  it("never costs less for an earlier first day", () => {
    const property = fc.property(anyTariff, fc.nat(20), fc.nat(30), (tariff, first, more) => {
      const [shorter, longer] = [first + 1, first].map(
        (day) => priceSpan(tariff, june(day, first + 1 + more)).subtotal,
      );
      expect(longer).toBeGreaterThanOrEqual(shorter);
    });
    fc.assert(property, SEEDED);
  });
});

describe("a change to a booked line", () => {
  it("keeps the prices of the dates that it has, and takes today's for those that it adds", () => {
    const booked = { ...TARIFF, ...june(7, 9), datePrices: [priced(8, 8, 2500)] };
    expect(tariffForChange(booked, [priced(1, 30, 9000)], june(8, 11)).datePrices).toEqual([
      priced(8, 8, 2500),
      priced(10, 11, 9000),
    ]);
  });
});
