// The model's own reading of dates and of the wall clock in Austin, where every listing is.

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const WALL_CLOCK = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "America/Chicago",
  dateStyle: "short",
  timeStyle: "short",
});

export const isByHour = (when: string) => when.includes("T");

/** A date or a wall time as milliseconds on a clock that never changes for summer. */
export const reading = (when: string) => Date.parse(isByHour(when) ? `${when}Z` : when);

/** A date, or a wall time, so much later. */
export const later = (when: string, milliseconds: number) =>
  new Date(reading(when) + milliseconds).toISOString().slice(0, when.length);

export const wallTimeOf = (instant: number) => WALL_CLOCK.format(instant).replace(" ", "T");

/** For opening hours only, which are far from the hour when the clocks change. */
export const instantOf = (wallTime: string) => 2 * reading(wallTime) - reading(wallTimeOf(reading(wallTime)));
