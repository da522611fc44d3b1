import { expect, test } from "vitest";

import { describeSpan, overlaps, spanSchema, toInterval } from "./span.ts";
import { addDays, daysBetween } from "./wall-clock.ts";

test.each([
  ["2027-06-03", "2027-06-03", "Jun 3"],
  ["2027-06-03", "2027-06-05", "Jun 3–5"],
  ["2027-06-30", "2027-07-02", "Jun 30 – Jul 2"],
  ["2027-06-03T09:00", "2027-06-03T12:00", "Jun 3, 9:00 AM – 12:00 PM"],
])("%s to %s reads as %s", (start, end, text) => {
  expect(describeSpan({ start, end })).toBe(text);
});

test.each([
  ["2027-02-29", "2027-03-01", "That date doesn't exist."],
  ["2027-06-03T24:30", "2027-06-04T09:00", "That date doesn't exist."],
  ["2027-06-05", "2027-06-03", "The end must come after the start."],
  ["2027-06-03", "2027-06-03T12:00", "Give two dates or two times, not one of each."],
])("%s to %s is refused", (start, end, message) => {
  expect(spanSchema.safeParse({ start, end }).error.issues[0].message).toBe(message);
});

test("dates take their last day, and times stop at their end", () => {
  const clash = (a, b, c, d) => overlaps(toInterval({ start: a, end: b }), toInterval({ start: c, end: d }));
  expect(clash("2027-06-03", "2027-06-05", "2027-06-06", "2027-06-08")).toBe(false);
  expect(clash("2027-06-03", "2027-06-05", "2027-06-05", "2027-06-07")).toBe(true);
  expect(clash("2027-06-03T09:00", "2027-06-03T12:00", "2027-06-03T12:00", "2027-06-03T15:00")).toBe(false);
});

test("days are counted across leap days, and from times as well as dates", () => {
  expect([addDays("2028-02-28", 2), addDays("2027-01-01T23:30", -1)]).toEqual(["2028-03-01", "2026-12-31"]);
  expect([daysBetween("2028-03-01", "2028-02-28"), daysBetween("2027-06-03", "2027-06-04T23:30")]).toEqual([-2, 1]);
});
