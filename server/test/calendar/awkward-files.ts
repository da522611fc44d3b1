import { MAX_FEED_BYTES } from "@peer-rental/core/calendar";

import { calendarFile } from "../support/calendar.ts";

const listOf = <T>(count: number, make: (index: number) => T) => Array.from({ length: count }, (_, i) => make(i));
const numbers = (count: number, from = 0) => listOf(count, (index) => from + index).join();
const stamp = (from: string, minutes: number) =>
  new Date(Date.parse(from) + minutes * 60_000).toISOString().replace(/[-:]|\..*/g, "");
const dayAfter = (from: string, days: number) => stamp(from, days * 1440);
const event = (...lines: string[]) => ["BEGIN:VEVENT", ...lines, "END:VEVENT", ""].join("\n");
const repeat = (start: string, rule: string, ...more: string[]) =>
  event(`DTSTART:${start}`, "DURATION:PT1M", `RRULE:FREQ=${rule}`, ...more);
const fileOf = (...parts: string[]) => `BEGIN:VCALENDAR\n${parts.join("")}END:VCALENDAR\n`;

/** As many parts as the largest file has room for, between `before` and `after`. */
function filled(part: (index: number) => string, before = "", after = "") {
  const parts = [before];
  for (let room = MAX_FEED_BYTES - fileOf(before, after).length; ;) {
    const next = part(parts.length - 1);
    if ((room -= next.length) < 0) return fileOf(parts.join(""), after);
    parts.push(next);
  }
}

const many = (part: (index: number) => string, before = "") => fileOf(before, listOf(25_000, part).join(""));
const inOneEvent = (part: (index: number) => string, lead = "") =>
  filled(part, `BEGIN:VEVENT\nDTSTART:20270603\n${lead}`, "\nEND:VEVENT\n");
const ownZone = (name: string, pairs = 1) =>
  `BEGIN:VTIMEZONE\nTZID:${name}\n${listOf(pairs, () => SUMMER_AND_WINTER).join("")}END:VTIMEZONE\n`;
const SUMMER_AND_WINTER = [
  "BEGIN:STANDARD\nDTSTART:16010101T020000\nTZOFFSETFROM:-0700\nTZOFFSETTO:-0800",
  "RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11\nEND:STANDARD",
  "BEGIN:DAYLIGHT\nDTSTART:16010101T020000\nTZOFFSETFROM:-0800\nTZOFFSETTO:-0700",
  "RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3\nEND:DAYLIGHT\n",
].join("\n");
const REGIONS = Intl.supportedValuesOf("timeZone").slice(0, 99);
const hourIn = (zone: string, start: string, ...more: string[]) =>
  event(`DTSTART;TZID=${zone}:${start}`, `DTEND;TZID=${zone}:${start.replace("T00", "T01")}`, ...more);

/**
 * As Google exports it: 9,000 past events, 40 weekly series that ended, and 24 that go on from January 2017. Those fall
 * on Monday to Saturday at 8, 10, 12 and 14, have had 100 occurrences removed and 20 moved, and skip June 7–12, 2027.
 */
export function tenYearExport(): string {
  const at = (name: string, time: string) => `${name};TZID=America/Chicago:${time}`;
  const meeting = (uid: string, minutes: number, ...more: string[]) => [
    at("DTSTART", stamp("2017-01-02", minutes)),
    at("DTEND", stamp("2017-01-02", minutes + 60)),
    ...[`UID:${uid}@example.com`, "DTSTAMP:20270503T120000Z", "SEQUENCE:0", "STATUS:CONFIRMED", "TRANSP:OPAQUE"],
    ...["SUMMARY:Sample meeting", `DESCRIPTION:${"Notes. ".repeat(9)}`, ` ${"More. ".repeat(12)}`, ...more],
  ];
  const WEEK = 7 * 1440;
  const going = listOf(24, (n) => {
    const minutes = (n % 6) * 1440 + (8 + 2 * Math.floor(n / 6)) * 60;
    const inWeek = (name: string, week: number) => at(name, stamp("2017-01-02", minutes + week * WEEK));
    const removed = [...listOf(100, (i) => 5 * i), 544].map((week) => inWeek("EXDATE", week));
    const moved = listOf(20, (i) =>
      meeting(`on-${n}`, minutes + (5 * i + 1) * WEEK + 30, inWeek("RECURRENCE-ID", 5 * i + 1)),
    );
    return [meeting(`on-${n}`, minutes, "RRULE:FREQ=WEEKLY", ...removed), ...moved];
  });
  const ended = listOf(40, (n) =>
    meeting(`over-${n}`, n * 9 * WEEK + 1080, `RRULE:FREQ=WEEKLY;${n % 2 ? "COUNT=150" : "UNTIL=20261231T055959Z"}`),
  );
  return calendarFile(...listOf(9000, (n) => meeting(`once-${n}`, n * 600)), ...ended, ...going.flat());
}

const EVERY_SECOND = `BYHOUR=${numbers(24)};BYMINUTE=${numbers(60)};BYSECOND=${numbers(60)}`;
const TOO_MANY = /At most 20,000 occurrences/;
const TOO_INTRICATE = /than we can follow/;
/** Such a file would take minutes, and is stopped by the time limit. */
export const TOO_SLOW = /than we can follow/;

/** Files at the edge of what is allowed, each with its count of blocks or its refusal, in Chicago on 2027-05-03. */
export const AWKWARD_FILES: [name: string, make: () => string, outcome: number | RegExp][] = [
  ["a ten-year export", tenYearExport, 3736],
  ["the most occurrences", () => fileOf(repeat("20270601T000000", "MINUTELY;INTERVAL=20;COUNT=20000")), 20_000],
  ["repeats beyond the horizon", () => fileOf(repeat("20280601T000000", "MINUTELY;INTERVAL=13")), 20_001],
  ["too many repeats", () => fileOf(repeat("20280601T000000", "MINUTELY")), TOO_MANY],
  ["tiny events", () => filled(() => event("DTSTART:20200101")), /more than 30,000 events/],
  ["coming events", () => many((n) => hourIn("America/Denver", dayAfter("2027-06-01", 9 * n))), 20_001],
  ["past events in 99 zones", () => many((n) => hourIn(REGIONS[n % 99], dayAfter("1850-01-01", n))), 0],
  [
    "repeats in 99 zones",
    () =>
      fileOf(
        ...REGIONS.map((zone, n) =>
          event(`DTSTART;TZID=${zone}:20270601T120000`, `DURATION:PT${n + 1}H`, "RRULE:FREQ=WEEKLY;COUNT=150"),
        ),
      ),
    99 * 150,
  ],
  [
    "daily repeats since 1900",
    () => fileOf(...listOf(1000, () => repeat("19000101T090000", "DAILY;UNTIL=20270504"))),
    2,
  ],
  ["counted repeats since 1900", () => many(() => repeat("19000101T090000", "DAILY;COUNT=46000")), TOO_SLOW],
  ["repeats that never match", () => many(() => repeat("20000101T090000", "DAILY;BYMONTH=2;BYMONTHDAY=30")), TOO_SLOW],
  [
    "repeats that seldom match",
    () => many(() => repeat("20000101T090000", "MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=24")),
    TOO_SLOW,
  ],
  [
    "seconds that never match",
    () => fileOf(repeat("20270101T090000", "SECONDLY;COUNT=9;INTERVAL=2;BYSECOND=1")),
    TOO_INTRICATE,
  ],
  [
    "every second of a year",
    () => fileOf(repeat("20270101T090000", `YEARLY;BYDAY=MO,TU,WE;${EVERY_SECOND}`)),
    TOO_INTRICATE,
  ],
  ["repeats that take no time", () => fileOf(event("DTSTART:20270601T000000", "RRULE:FREQ=MINUTELY")), TOO_INTRICATE],
  [
    "a week number within months",
    () => fileOf(repeat("20270101T090000", "YEARLY;BYMONTH=4,5;BYWEEKNO=20;BYDAY=MO")),
    3,
  ],
  [
    "long lists of exceptions",
    () =>
      filled((n) =>
        repeat(
          "20270603T000000",
          "DAILY;COUNT=2",
          `EXDATE;TZID=${REGIONS[n]}:${listOf(4990, (i) => dayAfter("2030-01-01", i))}`,
        ),
      ),
    2,
  ],
  [
    "long lists of past dates",
    () =>
      filled(() => event("DTSTART:20270603", `RDATE:${listOf(4990, (i) => dayAfter("2000-01-01", i).slice(0, 8))}`)),
    1,
  ],
  ["one endless list", () => inOneEvent(() => ",20270604", "EXDATE:20270604"), /too long/],
  [
    "many moved occurrences",
    () =>
      many(
        (n) => event("UID:a", `RECURRENCE-ID:${dayAfter("1900-01-01", n)}`, "DTSTART:20200101"),
        repeat("19000101T000000", "DAILY;UNTIL=20270101", "UID:a"),
      ),
    0,
  ],
  [
    "moved occurrences of many series",
    () => many((n) => event("UID:a", `${n % 2 ? "RECURRENCE-ID" : "DTSTART"}:${stamp("2027-06-01", n)}`)),
    TOO_SLOW,
  ],
  [
    "99 zones of the file's own",
    () => fileOf(...listOf(99, (n) => ownZone(`Own ${n}`, 5) + hourIn(`Own ${n}`, "20270603T000000"))),
    1,
  ],
  [
    "a zone whose clocks never get to change",
    () =>
      fileOf(
        ownZone("Own", 400).replaceAll(/BYDAY=.*/g, "COUNT=1;BYYEARDAY=1;BYMONTHDAY=2"),
        hourIn("Own", "20270603T000000"),
      ),
    TOO_SLOW,
  ],
  ["unused zones", () => filled((n) => ownZone(`Own ${n}`), "", hourIn("Own 9", "20270603T000000")), 1],
  ["a long description", () => inOneEvent(() => "Sample text. ", "DESCRIPTION:"), 1],
  ["a fold after each letter", () => inOneEvent(() => "a\n ", "DESCRIPTION:"), 1],
  ["short lines", () => inOneEvent(() => "a\r"), 1],
  ["one line over and over", () => filled(() => event("DTSTART:20270603", "UID:\n".repeat(40_000))), 1],
  ["many parameters", () => filled(() => event(`DTSTART${";A=b".repeat(120)}:20270603`)), 1],
  ["deep nesting", () => fileOf("BEGIN:VALARM\n".repeat(200_000), "END:VALARM\n".repeat(200_000)), 0],
];
