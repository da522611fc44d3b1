import { z } from "zod";

export const WEEKDAY_PROBLEM = "Weekdays run from 0 (Sunday) to 6.";

/** A value for some weekdays, as in `{ "6": 5500 }`. */
export const byWeekday = <Value extends z.ZodType>(value: Value) =>
  z.record(z.string().regex(/^[0-6]$/), value.nullable(), {
    error: ({ code }) => (code === "invalid_key" ? WEEKDAY_PROBLEM : undefined),
  });

export const withoutBlanks = <Value>(values: Record<string, Value | null> | null | undefined): Record<string, Value> =>
  Object.fromEntries(Object.entries(values ?? {}).filter((entry): entry is [string, Value] => entry[1] !== null));
