import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { toSpan } from "@peer-rental/core/calendar";

import { readInWorker } from "../../src/modules/calendar/ical/read-in-worker.ts";
import { readBusyTimes } from "../../src/modules/calendar/ical/read.ts";
import { UnreadableCalendar } from "../../src/modules/calendar/ical/unreadable.ts";
import { calendarFile, stay } from "../support/calendar.ts";
import { AWKWARD_FILES, TOO_SLOW, tenYearExport } from "./awkward-files.ts";

const CHICAGO = { timeZone: "America/Chicago", today: "2027-05-03", horizonDays: 365 };

async function read(file: string) {
  const { intervals } = readBusyTimes(file, CHICAGO);
  return intervals
    .map(toSpan)
    .map(({ start, end }) => (start === end ? start : `${start} ${end}`).replaceAll("2027-", ""));
}

const zoned = (zone, start, end, ...more) => [
  "UID:a",
  `DTSTART;TZID=${zone}:${start}00`,
  `DTEND;TZID=${zone}:${end}00`,
  ...more,
];
const morning = (...more) => zoned("America/Chicago", "20270603T0900", "20270603T1000", ...more);
const oneDay = (...more) => stay("20270603", "20270604", ...more);

const FROM_THEN_ON = "RECURRENCE-ID;RANGE=THISANDFUTURE";

const CUSTOM_ZONE = [
  ["BEGIN:VTIMEZONE", "TZID:Customized Time Zone", "BEGIN:STANDARD", "DTSTART:16010101T020000"],
  ["TZOFFSETFROM:-0700", "TZOFFSETTO:-0800", "RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11", "END:STANDARD"],
  ["BEGIN:DAYLIGHT", "DTSTART:16010101T020000", "TZOFFSETFROM:-0800", "TZOFFSETTO:-0700"],
  ["RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3", "END:DAYLIGHT", "END:VTIMEZONE"],
].flat();

afterEach(() => void vi.unstubAllEnvs());

describe.each(["Pacific/Kiritimati", "Pacific/Honolulu", "America/Santiago"])("read by a server in %s", (zone) => {
  test.each([
    ["the end date of an all-day event is exclusive", [stay("20271102", "20271105")], ["11-02 11-04"]],
    ["an all-day event with no end takes its day", [["DTSTART:20270905"]], ["09-05"]],
    ["an all-day event marked free still blocks", [oneDay("TRANSP:TRANSPARENT")], ["06-03"]],
    ["a timed event marked free is skipped", [morning("TRANSP:TRANSPARENT")], []],
    ["a cancelled event is skipped", [oneDay("STATUS:CANCELLED")], []],
    ["a past event is dropped", [stay("20270401", "20270403")], []],
    ["a UTC time", [["DTSTART:20270604T020000Z", "DURATION:PT90M"]], ["06-03T21:00 06-03T22:30"]],
    [
      "a time with no zone is the listing's",
      [["DTSTART:20270603T090000", "DTEND:20270603T095930"]],
      ["06-03T09:00 06-03T10:00"],
    ],
    [
      "a Windows zone name",
      [zoned("Pacific Standard Time", "20270603T0900", "20270603T1000")],
      ["06-03T11:00 06-03T12:00"],
    ],
    [
      "Outlook's label for a zone follows its summer time",
      [zoned('"(UTC-08:00) Pacific Time (US & Canada)"', "20270603T0900", "20270603T1000")],
      ["06-03T11:00 06-03T12:00"],
    ],
    [
      "Outlook's label of cities is the zone of one of them",
      [zoned('"(UTC+01:00) Amsterdam, Berlin, Bern"', "20270603T1600", "20270603T1700")],
      ["06-03T09:00 06-03T10:00"],
    ],
    ["a bare offset for a zone", [zoned("GMT-0730", "20270603T0900", "20270603T1000")], ["06-03T11:30 06-03T12:30"]],
    [
      "a zone that only the file defines",
      [CUSTOM_ZONE, zoned("Customized Time Zone", "20270603T0900", "20270603T1000")],
      ["06-03T11:00 06-03T12:00"],
    ],
    [
      "a repeat keeps its hour when the clocks go back",
      [zoned("America/Chicago", "20271106T0900", "20271106T1000", "RRULE:FREQ=DAILY;COUNT=2")],
      ["11-06T09:00 11-06T10:00", "11-07T09:00 11-07T10:00"],
    ],
    [
      "an event in the hour that is repeated",
      [["DTSTART:20271107T064500Z", "DTEND:20271107T071500Z"]],
      ["11-07T01:45 11-07T02:15"],
    ],
    ["February 29", [stay("20280228", "20280301")], ["2028-02-28 2028-02-29"]],
    [
      "a repeat with an exception and an extra date",
      [oneDay("RRULE:FREQ=WEEKLY;UNTIL=20270617", "EXDATE;VALUE=DATE:20270610", "RDATE;VALUE=DATE:20270620,20270622")],
      ["06-03", "06-17", "06-20", "06-22"],
    ],
    [
      "a repeat ends at an instant",
      [morning("RRULE:FREQ=DAILY;UNTIL=20270605T135959Z", "EXDATE:20270603T140000Z")],
      ["06-04T09:00 06-04T10:00"],
    ],
    [
      "a moved occurrence and a cancelled one",
      [
        stay("20270612", "20270613", "RECURRENCE-ID;VALUE=DATE:20270610"),
        oneDay("RRULE:FREQ=WEEKLY;COUNT=3"),
        stay("20270617", "20270618", "RECURRENCE-ID:20270616T220000Z", "STATUS:CANCELLED"),
      ],
      ["06-03", "06-12"],
    ],
    [
      "the last working day of each month",
      [stay("20270531", "20270601", "RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3")],
      ["05-31", "06-30", "07-30"],
    ],
    ["only an event's latest version counts", [stay("20270610", "20270611", "SEQUENCE:2"), oneDay()], ["06-10"]],
    ["stays that share an id all count", [oneDay(), stay("20270610", "20270611")], ["06-03", "06-10"]],
    [
      "an alarm's length is not the event's",
      [["DTSTART:20270603", "BEGIN:VALARM", "DURATION:P3D", "END:VALARM"]],
      ["06-03"],
    ],
    ["a description with raw line breaks", [oneDay("DESCRIPTION:Guest", "arrives late", "End: noon")], ["06-03"]],
    [
      "faults in events that are over do no harm",
      [zoned("Moon/Base", "20180603T0900", "20180603T1000"), stay("20180605", "20180603"), oneDay()],
      ["06-03"],
    ],
    [
      "a cancelled series takes its moved occurrences with it",
      [oneDay("RRULE:FREQ=WEEKLY", "STATUS:CANCELLED"), stay("20270612", "20270613", "RECURRENCE-ID:20270610")],
      [],
    ],
    [
      "an extra date with a length of its own",
      [morning("RDATE;VALUE=PERIOD:20270610T140000Z/PT2H,20270611T140000Z/20270611T143000Z")],
      ["06-03T09:00 06-03T10:00", "06-10T09:00 06-10T11:00", "06-11T09:00 06-11T09:30"],
    ],
    [
      "a zone that the file defines changes its clocks at the right minute",
      [CUSTOM_ZONE, zoned("Customized Time Zone", "20280312T0159", "20280312T0300")],
      ["2028-03-12T04:59 2028-03-12T05:00"],
    ],
    ["a repeat in lower case", [oneDay("rrule:freq=weekly;byday=th;count=2")], ["06-03", "06-10"]],
    ["a description that looks like a line", [oneDay("DESCRIPTION:a\u2028STATUS:CANCELLED")], ["06-03"]],
    ["empty lists of repeats and dates", [oneDay("RRULE:", "RDATE;VALUE=DATE:", "EXDATE: ")], ["06-03"]],
    ["a repeat that ends in a semicolon", [oneDay("RRULE:FREQ=WEEKLY;COUNT=2;")], ["06-03", "06-10"]],
    [
      "the busy periods of a free/busy export",
      [
        [
          ...["BEGIN:VFREEBUSY", "DTSTART:20270601T000000Z", "DTEND:20270701T000000Z"],
          "FREEBUSY:20270603T140000Z/20270603T150000Z,20270604T140000Z/PT2H",
          ...["FREEBUSY;FBTYPE=BUSY-TENTATIVE:20270605T140000Z/PT1H", "FREEBUSY;FBTYPE=free:20270606T140000Z/PT1H"],
          "END:VFREEBUSY",
        ],
      ],
      ["06-03T09:00 06-03T10:00", "06-04T09:00 06-04T11:00", "06-05T09:00 06-05T10:00"],
    ],
    [
      "a change to this and future occurrences moves and lengthens them, but not one that was moved alone",
      [
        morning("RRULE:FREQ=WEEKLY;COUNT=5"),
        zoned("America/Chicago", "20270611T1300", "20270611T1500", `${FROM_THEN_ON}:20270610T140000Z`),
        zoned("America/Chicago", "20270624T0700", "20270624T0800", "RECURRENCE-ID:20270624T140000Z"),
      ],
      [
        ...["06-03T09:00 06-03T10:00", "06-11T13:00 06-11T15:00", "06-18T13:00 06-18T15:00"],
        ...["06-24T07:00 06-24T08:00", "07-02T13:00 07-02T15:00"],
      ],
    ],
    [
      "a change made in the past still holds, until a later one cancels the rest",
      [
        stay("20270107", "20270108", "RRULE:FREQ=WEEKLY"),
        stay("20270206", "20270208", `${FROM_THEN_ON};VALUE=DATE:20270204`),
        stay("20270520", "20270521", `${FROM_THEN_ON};VALUE=DATE:20270520`, "STATUS:CANCELLED"),
      ],
      ["05-08 05-09", "05-15 05-16"],
    ],
    ["a repeat that never comes", [oneDay("RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30")], ["06-03"]],
  ])("%s", async (_name, events, expected) => {
    vi.stubEnv("TZ", zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    expect(await read(calendarFile(...events))).toEqual(expected);
  });
});

test.each([
  ["folded lines", (file) => file.replace("VALUE=DATE:2027", "VALUE=DATE:20\r\n 27")],
  ["a space before a fold", (file) => file.replace("VALUE=DATE:2027", "VALUE=DATE:20 \r\n 27")],
  ["lower case", (file) => file.toLowerCase()],
  ["blank lines and trailing spaces", (file) => file.replaceAll("\r\n", " \r\r\n\r\n")],
  ["two calendars in one file", (file) => calendarFile() + file],
])("%s change nothing", async (_name, rewrite) => {
  const file = calendarFile(oneDay());
  expect(rewrite(file)).not.toBe(file);
  expect(await read(rewrite(file))).toEqual(["06-03"]);
});

test.each([
  ["<html>Sign in</html>", /isn't a calendar/],
  ["", /isn't a calendar/],
  [calendarFile(oneDay()).slice(0, -20), /cut short/],
  [calendarFile(oneDay()).replace("END:VEVENT", ""), /damaged/],
  [calendarFile(["SUMMARY:Soon"]), /no start/],
  [calendarFile(stay("20270230", "20270303")), /date that we can't read: "2027-02-30"/],
  [calendarFile(stay("20270605", "20270603")), /ends before it starts/],
  [calendarFile(zoned("Moon/Base", "20270603T0900", "20270603T1000")), /time zone .* "Moon\/Base"/],
  [calendarFile(morning("RRULE:FREQ=DAILY;INTERVAL=999999999")), /repeat that we can't follow/],
  [calendarFile(morning("RRULE:FREQ=SECONDLY")), /At most 20,000/],
  [calendarFile(morning("RRULE:FREQ=MINUTELY")), /At most 20,000/],
  [calendarFile(morning(...Array(4).fill("RRULE:FREQ=DAILY"))), /than we can follow/],
  [calendarFile(morning(`EXDATE:${Array(30_000).fill("20270603")}`)), /list of dates is too long/],
  [
    calendarFile(["DTSTART:20000101T000000Z", "DURATION:PT1S", "RRULE:FREQ=SECONDLY;COUNT=999999999"]),
    /than we can follow/,
  ],
  [
    calendarFile(
      CUSTOM_ZONE.map((line) => line.replace("YEARLY", "SECONDLY")),
      zoned("Customized Time Zone", "20270603T0900", "20270603T1000"),
    ),
    /time zone/,
  ],
])("unreadable file %# is refused with its cause", async (file, message) => {
  await expect(read(file)).rejects.toThrow(message);
});

test("events that can't be read are named, and the others block", () => {
  const file = calendarFile(
    ["SUMMARY;LANGUAGE=en:Call the farm\\, soon"],
    ["UID:lunar", "DTSTART;TZID=Moon/Base:20270610T090000", "DURATION:PT1H"],
    ["DTSTART:20270612", "RRULE:FREQ=SOMETIMES"],
    ["BEGIN:VAVAILABILITY", "SUMMARY:Hours", "BEGIN:AVAILABLE", "END:AVAILABLE", "END:VAVAILABILITY"],
    oneDay(),
  );
  const { intervals, skipped } = readBusyTimes(file, CHICAGO);
  expect(intervals).toEqual([{ from: "2027-06-03T00:00", until: "2027-06-04T00:00" }]);
  expect(skipped).toMatch(/^We skipped 4 events/);
  for (const sentence of [
    '"Call the farm, soon" has no start.',
    `"lunar" uses a time zone that we don't know: "Moon/Base".`,
    "An event with no title has a line that we can't read.",
    '"Hours" gives working hours',
  ])
    expect(skipped).toContain(sentence);
});

test("20,000 occurrences within the horizon are taken, and one more is not", async () => {
  const every = (count) =>
    calendarFile(["DTSTART:20270601T000000Z", "DURATION:PT5M", `RRULE:FREQ=MINUTELY;INTERVAL=10;COUNT=${count}`]);
  expect(readBusyTimes(every(20_000), { ...CHICAGO, timeZone: "UTC" }).intervals).toHaveLength(20_000);
  await expect(read(every(20_001))).rejects.toThrow(/At most 20,000/);
});

test("beyond the horizon, occurrences after the 20,000th become one block", () => {
  const hourly = calendarFile(["DTSTART:20270503T000000Z", "DURATION:PT5M", "RRULE:FREQ=HOURLY"]);
  const { intervals } = readBusyTimes(hourly, { ...CHICAGO, timeZone: "UTC" });
  expect(intervals.slice(19_999)).toEqual([
    { from: "2029-08-13T07:00", until: "2029-08-13T07:05" },
    { from: "2029-08-13T08:00", until: "2030-05-03T00:05" },
  ]);
});

test("a ten-year export gives its weekly meetings, less those removed", async () => {
  const spans = await read(tenYearExport());
  const on = (day) => spans.filter((span) => span.startsWith(day));
  const meetings = (day) =>
    [8, 10, 12, 14].map((hour) => [hour, hour + 1].map((h) => `${day}T${`${h}`.padStart(2, "0")}:00`).join(" "));
  for (const day of ["05-03", "06-05", "06-14", "12-06"]) expect(on(day)).toEqual(meetings(day));
  for (const day of ["05-09", "06-07", "06-12"]) expect(on(day)).toEqual([]);
});

test.each(AWKWARD_FILES)("a file with %s is read or refused", async (_name, make, expected) => {
  // The limit is set for each outcome, so that neither depends on how busy this machine is.
  const reading = await readInWorker("an owner", make(), CHICAGO, expected === TOO_SLOW ? 300 : 120_000);
  if (expected instanceof RegExp) expect(reading.failure).toMatch(expected);
  else expect([reading.failure, reading.intervals?.length]).toEqual([undefined, expected]);
});

test("any repeat rule ends, with times or with a refusal", async () => {
  const part = (name, ...values) =>
    fc.option(
      fc.subarray(values, { minLength: 1 }).map((some) => `${name}=${some}`),
      { freq: 2 },
    );
  const rule = fc.tuple(
    fc.constantFrom("HOURLY", "DAILY", "WEEKLY", "MONTHLY", "YEARLY").map((frequency) => `FREQ=${frequency}`),
    fc.constantFrom(0, 1, 12, 999).map((interval) => `INTERVAL=${interval}`),
    part("BYDAY", "MO", "5FR", "-1SU", "53TU"),
    part("BYMONTH", 2, 4),
    part("BYMONTHDAY", 31, -31, 13),
    part("BYSETPOS", -1, 300),
    part("BYWEEKNO", 53, -1),
  );
  const ends = fc.asyncProperty(rule, async (parts) => {
    const outcome = await read(calendarFile(morning(`RRULE:${parts.filter(Boolean).join(";")}`))).catch(
      (error) => error,
    );
    if (!(outcome instanceof UnreadableCalendar)) expect(outcome[0]).toBe("06-03T09:00 06-03T10:00");
  });
  await fc.assert(ends, { seed: 4, numRuns: 40 });
});
