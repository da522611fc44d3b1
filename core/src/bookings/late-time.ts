import { type Span, type WallTime, hasTime, toLocalDate, toWallTime, wall } from "../time/index.ts";
import { OVERDUE_GRACE_MS } from "./terms.ts";

/**
 * The earliest end that a line could have had for a return at `backTime` not to be overdue. A rental by the day grows
 * by whole days, and one by the hour by whole hours.
 */
export function endCovering(
  { end, dueTime }: { end: Span["end"]; dueTime: WallTime },
  backTime: WallTime,
): Span["end"] {
  const due = wall(dueTime).add(OVERDUE_GRACE_MS, "millisecond");
  if (!wall(backTime).isAfter(due)) return end;
  return hasTime(end)
    ? toWallTime(wall(end).add(Math.ceil(wall(backTime).diff(wall(dueTime), "hour", true)), "hour"))
    : toLocalDate(wall(end).add(Math.ceil(wall(backTime).diff(due, "day", true)), "day"));
}
