import { DEFAULT_RULES } from "@peer-rental/core/calendar";

import { withDrafts } from "./drafts";
import { entriesOf } from "./entries";
import { layDays } from "./lanes";

const june = (start: number, end = start) => ({ start: `2027-06-${start}`, end: `2027-06-${end}` });
const block = (reason, span, more = {}) => ({ id: reason, listingId: "a", reason, note: "", ...span, ...more });
const scheduleOf = (parts) => ({
  listingId: "a",
  rules: DEFAULT_RULES,
  units: [],
  blocks: [],
  requests: [],
  turnarounds: [],
  ...parts,
});
const drawn = (schedule) =>
  entriesOf(schedule).map(({ kind, days }) => `${kind} ${days.start.slice(8)}-${days.end.slice(8)}`);

test("freeing splits the owner's block and leaves other kinds alone", () => {
  const schedule = scheduleOf({ blocks: [block("owner", june(10, 16)), block("service", june(12))] });
  const freed = withDrafts(schedule, [{ listingIds: ["a"], span: june(12, 13) }], "2027-06-30");
  expect(drawn(freed)).toEqual(["service 12-12", "owner 10-11", "owner 14-16"]);
});

test("a weekly draft repeats to its end, and is not doubled once the server has it too", () => {
  const plan = { ...june(10), note: "", weekly: true, repeatUntil: "2027-06-17" };
  const draft = { listingIds: ["a"], span: plan, plan };
  expect(drawn(withDrafts(scheduleOf({}), [draft, draft], "2027-06-30"))).toEqual(["owner 10-10", "owner 17-17"]);
});

test("a draft is not drawn on a listing that the server will skip", () => {
  const schedule = scheduleOf({ blocks: [block("booking", june(11), { booking: { renterName: "Sample renter" } })] });
  const plan = { ...june(10, 12), note: "", weekly: false };
  expect(withDrafts(schedule, [{ listingIds: ["a"], span: plan, plan }], "2027-06-30")).toBe(schedule);
});

test("a turnaround is drawn only on days whose opening hours it takes", () => {
  const turnarounds = [
    { from: "2027-06-12T09:00", until: "2027-06-13T09:00" },
    { from: "2027-06-15T18:00", until: "2027-06-16T18:00" },
    { from: "2027-06-20T18:00", until: "2027-06-20T22:00" },
  ];
  expect(drawn(scheduleOf({ turnarounds }))).toEqual(["turnaround 12-12", "turnaround 16-16"]);
});

test("a booking keeps its lane on a crowded day, and what doesn't fit is counted", () => {
  const blocks = [block("owner", june(14)), block("imported", june(10, 14)), block("booking", june(14, 25))];
  const { bars, hidden } = layDays(entriesOf(scheduleOf({ blocks })), "2027-06-13", "2027-06-19", 2);
  expect(bars).toMatchObject([
    { entry: { kind: "booking" }, lane: 0, first: 1, last: 6, runsOut: true },
    { entry: { kind: "imported" }, lane: 1, first: 0, last: 1, runsIn: true },
  ]);
  expect(hidden).toEqual([0, 1, 0, 0, 0, 0, 0]);
});
