import { type LocalDate, type Span, toLocalDate, wall } from "@peer-rental/core/time";

/** `2027-06`. Like dates, months sort as text. */
export type Month = string;

export const WEEK_LENGTH = 7;
export const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

/** One row of a month. The first and last rows may have fewer than seven dates. */
export interface Week {
  first: LocalDate;
  last: LocalDate;
  /** The column of `first`, where 0 is Sunday. */
  indent: number;
  dates: LocalDate[];
}

export const monthOf = (date: LocalDate): Month => date.slice(0, "YYYY-MM".length);
export const firstDayOf = (month: Month): LocalDate => `${month}-01`;
export const lastDayOf = (month: Month): LocalDate => toLocalDate(wall(firstDayOf(month)).endOf("month"));
export const addMonths = (month: Month, months: number): Month =>
  wall(firstDayOf(month)).add(months, "month").format("YYYY-MM");

export const nameMonth = (month: Month): string => wall(firstDayOf(month)).format("MMMM YYYY");
export const nameDay = (date: LocalDate): string => wall(date).format("dddd, MMMM D, YYYY");

export function weeksOf(month: Month): Week[] {
  const opening = wall(firstDayOf(month));
  const weeks: Week[] = [];
  for (let day = 1; day <= opening.daysInMonth(); day++) {
    const date = `${month}-${String(day).padStart(2, "0")}`;
    const column = (opening.day() + day - 1) % WEEK_LENGTH;
    const week = weeks.at(-1);
    if (week && column > 0) {
      week.dates.push(date);
      week.last = date;
    } else {
      weeks.push({ first: date, last: date, indent: column, dates: [date] });
    }
  }
  return weeks;
}

/** `Saturday`, or `Friday to Sunday`. */
export const describeWeekdays = ({ start, end }: Span): string =>
  [...new Set([start, end].map((value) => wall(value).format("dddd")))].join(" to ");
