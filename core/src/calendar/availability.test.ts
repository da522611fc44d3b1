import { describe, expect, test } from "vitest";

import { toInterval } from "../time/index.ts";
import { canStartOn, whyNotBookable, whyNotFree, withWorkableTimes } from "./availability.ts";
import { dayStates } from "./days.ts";
import { openingSlots, rentalTimes } from "./hours.ts";
import { mergeIntervals, widen } from "./intervals.ts";
import { whyNotExtendable } from "./moves.ts";
import { DEFAULT_RULES } from "./rules.ts";

const span = (start, end = start) => ({ start: `2027-${start}`, end: `2027-${end}` });

/** Monday, May 3, at 10:00. */
function listing({ rentals = [], now = "2027-05-03T10:00", hourly = true, offered = true, ...changes } = {}) {
  const rules = { ...DEFAULT_RULES, ...changes };
  const gaps = rentals
    .map((rental) => rentalTimes(rules, rental))
    .map(({ pickup, due }) => widen({ from: pickup, until: due }, rules.turnaroundHours * 60));
  const turnarounds = rules.turnaroundHours ? mergeIntervals(gaps) : [];
  return { now, hourly, offered, rules, busy: mergeIntervals(rentals.map(toInterval)), turnarounds };
}

const JUNE = { rentals: [span("06-03", "06-05")] };
const MORNING = { rentals: [span("06-03T09:00", "06-03T12:00")] };
const DAY_BETWEEN = { ...JUNE, turnaroundHours: 24 };
const WEEKDAYS = { handoverDays: [1, 2, 3, 4, 5] };

test.each([
  [JUNE, span("06-06", "06-08")],
  [JUNE, span("06-01", "06-02")],
  [MORNING, span("06-03T12:00", "06-03T15:00")],
  [DAY_BETWEEN, span("06-07")],
  [DAY_BETWEEN, span("06-01")],
  [WEEKDAYS, span("06-04", "06-07")],
  [{}, span("05-03")],
  [{ now: "2027-05-03T17:59" }, span("05-03")],
  [{}, span("06-03T09:00", "06-04T10:00")],
  [{ noticeHours: 23 }, span("05-04")],
  [{ horizonDays: 30 }, span("06-02", "07-02")],
  [{ minDays: 3, maxDays: 3 }, span("06-03", "06-05")],
])("with %j, %j can be booked", (setting, wanted) => {
  expect(whyNotBookable(listing(setting), wanted)).toBeNull();
});

test.each([
  [JUNE, span("06-05", "06-07"), "Booked Jun 3–5. Next free: Jun 6"],
  [JUNE, span("06-01", "06-09"), "Booked Jun 3–5. Next free: Jun 6"],
  [MORNING, span("06-03"), "Booked Jun 3, 9:00 AM – 12:00 PM. Next free: Jun 4"],
  [MORNING, span("06-03T11:00", "06-03T13:00"), "Booked Jun 3, 9:00 AM – 12:00 PM. Next free: Jun 3, 12:00 PM"],
  [DAY_BETWEEN, span("06-06"), "The owner needs 24 hours between rentals. Next free: Jun 7"],
  [DAY_BETWEEN, span("06-02"), "The owner needs 24 hours between rentals. Next free: Jun 7"],
  [WEEKDAYS, span("06-05", "06-07"), "Pickup isn't offered on Saturdays. Next free: Jun 7"],
  [WEEKDAYS, span("06-04", "06-06"), "Return isn't offered on Sundays. Next free: Jun 7"],
  [{ now: "2027-05-03T18:00" }, span("05-03"), "It's too late to pick this up today. Next free: May 4"],
  [{}, span("01-02"), "Jan 2 has passed. Next free: May 3"],
  [{ noticeHours: 24 }, span("05-04"), "The owner needs 24 hours of notice. Next free: May 5"],
  [{ horizonDays: 30 }, span("06-03"), "Rentals can start at most 30 days ahead."],
  [{ minDays: 2 }, span("06-03"), "The shortest rental is 2 days."],
  [{ minDays: 1 }, span("06-03T09:00", "06-03T12:00"), "The shortest rental is 1 day."],
  [{ maxDays: 2 }, span("06-03", "06-05"), "The longest rental is 2 days."],
  [{}, span("06-03T08:00", "06-03T10:00"), "Pickup is offered from 9:00 AM to 6:00 PM. Next free: Jun 3, 9:00 AM"],
  [{}, span("06-03T17:00", "06-03T19:00"), "Return is offered from 9:00 AM to 6:00 PM. Next free: Jun 4, 9:00 AM"],
  [{ hourly: false }, span("06-03T09:00", "06-03T12:00"), "This item is rented by the day."],
  [{ offered: false }, span("06-03"), "This item isn't available to rent right now."],
  [{}, span("06-05", "06-03"), "The end must come after the start."],
])("with %j, %j is refused: %s", (setting, wanted, message) => {
  expect(whyNotBookable(listing(setting), wanted).message).toBe(message);
});

test("the next free dates are as long as those wanted, and skip a gap that is too short", () => {
  const booked = listing({ rentals: [span("06-03", "06-05"), span("06-08", "06-09")] });
  expect(whyNotBookable(booked, span("06-04", "06-06")).nextFree).toEqual(span("06-10", "06-12"));
});

test("a request isn't stopped by notice or rules that came after it", () => {
  const stricter = listing({ noticeHours: 72, minDays: 5 });
  expect(whyNotFree(stricter, span("05-04"), rentalTimes(DEFAULT_RULES, span("05-04")))).toBeNull();
});

describe("an extension", () => {
  const rental = { ...span("06-03", "06-05"), pickup: "2027-06-03T08:00", due: "2027-06-05T18:00" };
  const whyNot = (setting, newEnd) => whyNotExtendable(listing(setting), rental, `2027-${newEnd}`)?.message;

  test("needs its whole added span", () => {
    expect(whyNot({}, "06-07")).toBeUndefined();
    expect(whyNot({ rentals: [span("06-06")] }, "06-07")).toBe("Booked Jun 6.");
  });

  test("keeps the turnaround before the next rental", () => {
    const next = { rentals: [span("06-08")], turnaroundHours: 24 };
    expect(whyNot(next, "06-06")).toBeUndefined();
    expect(whyNot(next, "06-07")).toBe("The owner needs 24 hours between rentals.");
  });

  test("ends later, on a handover day, within the longest rental", () => {
    expect(whyNot({}, "06-05")).toBe("Choose an end after Jun 5.");
    expect(whyNot(WEEKDAYS, "06-06")).toBe("Return isn't offered on Sundays.");
    expect(whyNot({ maxDays: 4 }, "06-07")).toBe("The longest rental is 4 days.");
  });
});

test("a day is blocked once its opening hours are gone", () => {
  const states = (setting) => dayStates(listing(setting), "2027-06-02", "2027-06-07").map(({ state }) => state);
  expect(states(MORNING)).toEqual(["free", "partial", "free", "free", "free", "free"]);
  expect(states(DAY_BETWEEN)).toEqual(["blocked", "blocked", "blocked", "blocked", "blocked", "free"]);
});

test("a picker offers only days and times that can start a rental", () => {
  const threeDays = listing({ ...JUNE, minDays: 3 });
  expect(["05-31", "06-01", "06-06"].map((day) => canStartOn(threeDays, `2027-${day}`))).toEqual([true, false, true]);
  const slots = openingSlots({ ...DEFAULT_RULES, pickupTime: "09:15", returnTime: "10:10" }, "2027-06-03");
  expect(slots.map((slot) => slot.slice(11))).toEqual(["09:15", "09:30", "10:00", "10:10"]);
});

test.each([
  [{}, span("05-04"), {}],
  [{ noticeHours: 26 }, span("05-04"), { pickupTime: "12:00" }],
  [{ ...JUNE, turnaroundHours: 20 }, span("06-06", "06-07"), { pickupTime: "14:00" }],
  [{ ...JUNE, turnaroundHours: 20 }, span("06-01", "06-02"), { returnTime: "13:00" }],
  [DAY_BETWEEN, span("06-06"), null],
  [JUNE, span("06-05"), null],
])("with %j, the times that work for %j are %j", (setting, wanted, times) => {
  expect(withWorkableTimes(listing(setting), wanted)).toEqual(times && { ...wanted, ...times });
});
