import { DAY_MS } from "@peer-rental/core/time";

import type { Effort } from "./effort.ts";

// A day is kept here as its number since January 1, 1970, a Thursday.

type Part<T = number> = T | T[];

/** An `RRULE` as ical.js parses it. `wkst` counts from 1 for Sunday. */
export interface Rule {
  freq?: string;
  until?: string;
  count?: number;
  interval?: number;
  wkst?: number;
  bymonth?: Part;
  byweekno?: Part;
  byyearday?: Part;
  bymonthday?: Part;
  byday?: Part<string>;
  byhour?: Part;
  byminute?: Part;
  bysecond?: Part;
  bysetpos?: Part;
}

const WEEKDAYS = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const [MONDAY, THURSDAY] = [1, 4];

export const dayOf = (reading: number) => Math.floor(reading / DAY_MS);
export const modulo = (value: number, by: number) => ((value % by) + by) % by;
export const setOf = <T>(part?: Part<T>) => (part === undefined ? undefined : new Set([part].flat() as T[]));

const weekdayOf = (day: number) => modulo(day + THURSDAY, 7);
const firstOf = (year: number, month = 0) => Date.UTC(year, month) / DAY_MS;

function monthAround(day: number) {
  const date = new Date(day * DAY_MS);
  const [year, index] = [date.getUTCFullYear(), date.getUTCMonth()];
  return {
    year,
    index,
    days: { from: firstOf(year, index), until: firstOf(year, index + 1) },
    yearDays: { from: firstOf(year), until: firstOf(year + 1) },
  };
}

type Days = { from: number; until: number };

/** Numbers the years, months, weeks or days that a rule's interval counts. */
interface Periods {
  numberOf: (day: number) => number;
  firstDay: (period: number) => number;
}

function weeksOf({ wkst = MONDAY + 1 }: Rule): Periods {
  const shift = THURSDAY - (wkst - 1);
  return { numberOf: (day) => Math.floor((day + shift) / 7), firstDay: (week) => week * 7 - shift };
}

export function periodsOf(rule: Rule): Periods {
  switch (rule.freq) {
    case "YEARLY":
      return { numberOf: (day) => monthAround(day).year, firstDay: (year) => firstOf(year) };
    case "MONTHLY":
      return {
        numberOf: (day) => (monthAround(day).year - 1970) * 12 + monthAround(day).index,
        firstDay: (month) => firstOf(1970, month),
      };
    case "WEEKLY":
      return weeksOf(rule);
    default:
      return { numberOf: (day) => day, firstDay: (day) => day };
  }
}

/** Whether a day's place among some days is wanted, counted from either end in strides of a day or a week. */
const isAt = (places: Set<number>, day: number, { from, until }: Days, stride = 1) =>
  places.has(Math.floor((day - from) / stride) + 1) || places.has(Math.floor((day - until) / stride));

/** What a rule leaves unsaid comes from its first day. */
function withDefaults(rule: Rule, startDay: number): Rule {
  if ((rule.byday ?? rule.bymonthday ?? rule.byyearday) !== undefined) return rule;
  if (rule.freq === "WEEKLY" || rule.byweekno) return { ...rule, byday: WEEKDAYS[weekdayOf(startDay)] };
  const { index, days } = monthAround(startDay);
  const bymonthday = startDay - days.from + 1;
  if (rule.freq === "YEARLY") return { bymonth: index + 1, ...rule, bymonthday };
  return rule.freq === "MONTHLY" ? { ...rule, bymonthday } : rule;
}

/** Gives the days within a period that a rule picks, by RFC 5545, section 3.3.10. */
export function dayPicker(given: Rule, startDay: number, effort: Effort): (period: Days) => number[] {
  const rule = withDefaults(given, startDay);
  const [months, weekNumbers, yearDays, monthDays] = [rule.bymonth, rule.byweekno, rule.byyearday, rule.bymonthday].map(
    setOf,
  );
  const weeks = weeksOf(rule);
  const countsWeekdays = rule.freq === "MONTHLY" || rule.freq === "YEARLY";
  const countsInMonth = rule.freq === "MONTHLY" || months !== undefined;
  // For each weekday, which of them are wanted: 2 for the second, -1 for the last, 0 for all.
  const weekdays = new Map<number, Set<number>>();
  for (const code of setOf(rule.byday) ?? []) {
    const weekday = WEEKDAYS.indexOf(code.slice(-2));
    weekdays.set(weekday, (weekdays.get(weekday) ?? new Set()).add(countsWeekdays ? Number(code.slice(0, -2)) : 0));
  }

  let month = monthAround(startDay);
  function isOnWeekday(day: number) {
    const places = weekdays.get(weekdayOf(day));
    return places && (places.has(0) || isAt(places, day, countsInMonth ? month.days : month.yearDays, 7));
  }
  function isInWeek(day: number, places: Set<number>) {
    effort.spend("date");
    // A week belongs to the year that has its middle day.
    const middle = weeks.firstDay(weeks.numberOf(day)) + 3;
    return isAt(places, middle, monthAround(middle).yearDays, 7);
  }
  const isPicked = (day: number) =>
    (weekdays.size === 0 || isOnWeekday(day)) &&
    (!monthDays || isAt(monthDays, day, month.days)) &&
    (!yearDays || isAt(yearDays, day, month.yearDays)) &&
    (!weekNumbers || isInWeek(day, weekNumbers));

  return ({ from, until }) => {
    const picked = [];
    for (let day = from; day < until; day = month.days.until) {
      effort.spend("period");
      if (day < month.days.from || day >= month.days.until) month = monthAround(day);
      if (months && !months.has(month.index + 1)) continue;
      const end = Math.min(until, month.days.until);
      effort.spend("candidate", end - day);
      for (; day < end; day++) if (isPicked(day)) picked.push(day);
    }
    return picked;
  };
}
