import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { z } from "zod";

dayjs.extend(utc);

/** `2027-06-03`, in a listing's zone. */
export type LocalDate = string;
/** `2027-06-03T09:00`, in a listing's zone. Like dates, these sort as text. */
export type WallTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_FORMAT = "YYYY-MM-DD";
const WALL_TIME_FORMAT = "YYYY-MM-DD[T]HH:mm";

/** Wall-clock values are computed as if in UTC, where no day is longer than another, whatever the device's zone. */
export const wall = (value: LocalDate | WallTime): Dayjs => dayjs.utc(value);
export const toLocalDate = (moment: Dayjs): LocalDate => moment.format(DATE_FORMAT);
export const toWallTime = (moment: Dayjs): WallTime => moment.format(WALL_TIME_FORMAT);

export const hasTime = (value: LocalDate | WallTime): boolean => value.includes("T");
export const dateOf = (value: LocalDate | WallTime): LocalDate => value.slice(0, DATE_FORMAT.length);

// These run for every block and every candidate day, where a dayjs object each would cost ten times as much.
export const toMillis = (value: LocalDate | WallTime): number =>
  Date.parse(hasTime(value) ? `${value}:00Z` : `${value}T00:00:00Z`);
export const fromMillis = (milliseconds: number): WallTime =>
  new Date(milliseconds).toISOString().slice(0, "2027-06-03T09:00".length);
export const addDays = (date: LocalDate, days: number): LocalDate => dateOf(fromMillis(toMillis(date) + days * DAY_MS));
export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  Math.trunc((toMillis(to) - toMillis(from)) / DAY_MS);

/** `9:00 AM`. */
export const describeTime = (time: WallTime): string => wall(time).format("h:mm A");
/** Lets a time of day, such as `09:00`, be used where a wall time is expected. */
export const onAnyDay = (time: string): WallTime => `2000-01-01T${time}`;
export const describeClock = (time: string): string => describeTime(onAnyDay(time));

const wallClockSchema = (shape: RegExp, message: string) =>
  z
    .string(message)
    .trim()
    .regex(shape, { error: message, abort: true })
    .refine((value) => toWallTime(wall(value)).startsWith(value), { error: "That date doesn't exist.", abort: true });

export const clockSchema = z
  .string("Write the time like 09:00.")
  .trim()
  .overwrite((time) => time.padStart("09:00".length, "0"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: "Write the time like 09:00.", abort: true });

export const localDateSchema = wallClockSchema(/^2\d{3}-\d\d-\d\d$/, "Write the date like 2027-06-03.");
export const dateOrWallTimeSchema = wallClockSchema(
  /^2\d{3}-\d\d-\d\d(T\d\d:\d\d)?$/,
  "Write a date like 2027-06-03, or a time like 2027-06-03T09:00.",
);
