import type { Client } from "./client.ts";

/** `days("06-03", "06-05")`, in 2027. */
export const days = (start: string, end = start) => ({ start: `2027-${start}`, end: `2027-${end}` });

export const readCalendar = (user: Client, listingId: string, from = "2027-06-01", to = "2027-06-30") =>
  user.get(`/listings/${listingId}/calendar?from=${from}&to=${to}`);

/** The dates that are not free. */
export const busyDates = async (...args: Parameters<typeof readCalendar>): Promise<string[]> =>
  (await readCalendar(...args)).days.filter(({ state }) => state !== "free").map(({ date }) => date);

/** The days of June 2027 that are not free. */
export const busyInJune = async (user: Client, listingId: string) =>
  (await busyDates(user, listingId)).map((date) => Number(date.slice(8)));

/** An iCalendar file. Each event is given as its lines. */
export const calendarFile = (...events: string[][]) =>
  [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    ...events.flatMap((lines) => (lines[0].startsWith("BEGIN:") ? lines : ["BEGIN:VEVENT", ...lines, "END:VEVENT"])),
    "END:VCALENDAR",
    "",
  ].join("\r\n");

/** An all-day event from one date to its checkout day, written as `20270603`. */
export const stay = (start: string, checkout: string, ...more: string[]) => [
  "UID:stay@example.com",
  `DTSTART;VALUE=DATE:${start}`,
  `DTEND;VALUE=DATE:${checkout}`,
  ...more,
];

export const importCalendar = (owner: Client, listingId: string, file: string | Buffer) =>
  owner.try.post(`/listings/${listingId}/calendar/import`, file, { "content-type": "text/calendar" });
