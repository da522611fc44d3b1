import fc from "fast-check";
import ICAL from "ical.js";
import { expect, test } from "vitest";

import { repeatsOf } from "../../src/modules/calendar/ical/repeats.ts";

function repeats(start: string, rule: string, first = start, last = "2040-01-01T00:00") {
  const [from, begin, end] = [start, first, last].map((time) => Date.parse(`${time}Z`));
  const parsed = ICAL.parse.property(`RRULE:FREQ=${rule}`)[3];
  const readings = repeatsOf({ start: from }, parsed, { first: begin, last: end });
  return readings.map((reading) => new Date(reading).toISOString().slice(0, 16));
}

// Each starts on its first date. The dates agree with python-dateutil 2.9.
test.each([
  ["DAILY;INTERVAL=10", "2027-02-20 2027-03-02 2027-03-12"],
  ["DAILY;BYDAY=MO,FR;BYMONTH=1,12", "2027-01-29 2027-12-03 2027-12-06"],
  ["WEEKLY;INTERVAL=2;BYDAY=TU,SU", "2027-06-01 2027-06-06 2027-06-15 2027-06-20"],
  ["WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU", "2027-06-01 2027-06-13 2027-06-15 2027-06-27"],
  ["MONTHLY", "2027-01-31 2027-03-31 2027-05-31"],
  ["MONTHLY;BYMONTHDAY=1,-1", "2028-01-31 2028-02-01 2028-02-29"],
  ["MONTHLY;INTERVAL=5;BYDAY=-1FR", "2027-06-25 2027-11-26 2028-04-28"],
  ["MONTHLY;BYDAY=5SA", "2027-05-29 2027-07-31 2027-10-30"],
  ["MONTHLY;BYDAY=FR;BYMONTHDAY=13", "2027-08-13 2028-10-13 2029-04-13"],
  ["MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "2027-01-30 2027-02-28 2027-03-30"],
  ["YEARLY", "2028-02-29 2032-02-29 2036-02-29"],
  ["YEARLY;BYMONTH=11;BYDAY=4TH", "2027-11-25 2028-11-23 2029-11-22"],
  ["YEARLY;BYDAY=20MO", "2027-05-17 2028-05-15 2029-05-14"],
  ["YEARLY;BYYEARDAY=60,-1", "2027-03-01 2027-12-31 2028-02-29"],
  ["YEARLY;BYWEEKNO=1;BYDAY=MO", "2029-01-01 2029-12-31 2030-12-30"],
  ["HOURLY;INTERVAL=7;BYDAY=MO", "2027-06-07T17:00 2027-06-14T03:00 2027-06-14T10:00"],
  ["MINUTELY;INTERVAL=40;BYHOUR=9", "2027-06-07T09:00 2027-06-07T09:40 2027-06-08T09:00"],
  ["DAILY;BYHOUR=17,9;BYMINUTE=30", "2027-06-07T17:30 2027-06-08T09:30 2027-06-08T17:30"],
])("%s", (rule, dates) => {
  const expected = dates.split(" ").map((date) => (date.includes("T") ? date : `${date}T09:00`));
  expect(repeats(expected[0], `${rule};COUNT=${expected.length}`)).toEqual(expected);
});

test("skipping the past gives what walking through it does", () => {
  const rules = fc.tuple(
    fc.constantFrom("HOURLY", "DAILY", "WEEKLY", "MONTHLY", "YEARLY"),
    fc.integer({ min: 1, max: 9 }).map((interval) => `;INTERVAL=${interval}`),
    fc.constantFrom("", ";BYDAY=MO,SU", ";BYDAY=SA,SU;WKST=SU", ";BYMONTHDAY=-1,3", ";BYDAY=TU,WE;BYSETPOS=-1"),
  );
  const starts = fc.date({ min: new Date("2020-01-01"), max: new Date("2027-06-01"), noInvalidDate: true });
  const agrees = fc.property(rules, starts, (parts, date) => {
    const [rule, start, first, last] = [
      parts.join(""),
      date.toISOString().slice(0, 16),
      "2027-05-05T12:00",
      "2029-01-01T00:00",
    ];
    expect(repeats(start, rule, first, last)).toEqual(repeats(start, `${rule};COUNT=999999`, first, last));
  });
  fc.assert(agrees, { seed: 7, numRuns: 100 });
});
