import { invalid } from "@peer-rental/core/api";
import {
  type Block,
  DEFAULT_CALENDAR_DAYS,
  type DayRange,
  type Fleet,
  type Handover,
  type ListingCalendar,
  MAX_CALENDAR_DAYS,
  MAX_FLEET_DAYS,
  MAX_FLEET_LISTINGS,
  type OpenRequest,
  dayStates,
  firstOverlap,
  mergeIntervals,
  rangeProblem,
  toSpan,
  widen,
} from "@peer-rental/core/calendar";
import { type Interval, type WallTime, addDays, dateOf, overlaps, toInterval } from "@peer-rental/core/time";

import { pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import { type ListingRow, readListing } from "../listings/index.ts";
import { type NamedBlock, readNamedBlocks, selectNamedBlocks } from "./blocks.ts";
import { readOpenRequests } from "./collisions.ts";
import { hullOf, isOverdue, occurrencesIn, timeOut } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import { type Schedule, bookableWindow, toAvailability } from "./schedules.ts";

function resolveRange(range: DayRange, now: WallTime, maxDays: number) {
  const from = range.from ?? dateOf(now);
  const to = range.to ?? addDays(from, DEFAULT_CALENDAR_DAYS - 1);
  const problem = rangeProblem(from, to, maxDays);
  if (problem) throw invalid("to", problem);
  return { from, to, window: toInterval({ start: from, end: to }) };
}

type NamedSchedule = Omit<Schedule, "blocks"> & { blocks: NamedBlock[] };

function toBlock(block: NamedBlock, taken: Interval, now: WallTime, clash: boolean): Block {
  const { id, listingId, reason, note, weekly, originId, renterName, stage, pickup, due } = block;
  return {
    id,
    listingId,
    ...toSpan(taken),
    reason,
    note,
    weekly,
    clash,
    serviceId: reason === "service" ? originId : undefined,
    booking:
      stage && pickup && due
        ? { id: originId, renterName, stage: isOverdue(block, now) ? "overdue" : stage, pickup, due }
        : undefined,
  };
}

function ownersView({ rules, now, window, blocks }: NamedSchedule, requests: OpenRequest[]) {
  const timeOf = (wanted: NamedBlock[]) => mergeIntervals(wanted.flatMap((block) => occurrencesIn(block, window, now)));
  const isLive = ({ stage }: NamedBlock) => stage === "reserved" || stage === "out";
  const imported = timeOf(blocks.filter(({ reason }) => reason === "imported"));
  const booked = timeOf(blocks.filter(isLive));
  const rivalsOf = (block: NamedBlock) => (block.reason === "imported" ? booked : isLive(block) ? imported : []);

  const gaps = blocks.flatMap((block) => {
    const out = timeOut(block, now);
    if (!out || rules.turnaroundHours === 0) return [];
    const { from, until } = widen(out, rules.turnaroundHours * 60);
    return [
      { from, until: out.from },
      { from: out.until, until },
    ];
  });
  return {
    blocks: blocks.flatMap((block) =>
      occurrencesIn(block, window, now).map((taken) =>
        toBlock(block, taken, now, Boolean(firstOverlap(rivalsOf(block), taken))),
      ),
    ),
    requests: requests.filter((request) => overlaps(toInterval(request), window)),
    turnarounds: mergeIntervals(gaps).filter((gap) => overlaps(gap, window)),
  };
}

export async function readCalendar(
  ctx: Context,
  viewerId: string,
  listingId: string,
  { extending, ...range }: DayRange & { extending?: string },
): Promise<ListingCalendar> {
  const listing = await readListing(ctx, listingId);
  const isOwner = viewerId === listing.ownerId;
  const [rules, now] = [(await readRules(ctx, [listingId]))(listingId), nowAt(ctx, listing)];
  const { from, to, window } = resolveRange(range, now, MAX_CALENDAR_DAYS);
  const bookable = bookableWindow(now, rules);
  const both = widen(hullOf([window, bookable]), rules.turnaroundHours * 60);
  const shown = { listing, rules, now, window, blocks: await readNamedBlocks(ctx, [listingId], both) };

  return {
    listingId,
    title: isOwner || listing.takedownReason === null ? listing.title : "",
    timeZone: listing.timeZone,
    days: dayStates(toAvailability(shown), from, to),
    availability: toAvailability(
      { ...shown, window: bookable },
      ({ id, originId, renterId }) =>
        !((id === extending || originId === extending) && (isOwner || renterId === viewerId)),
    ),
    ...(isOwner && ownersView(shown, await readOpenRequests(ctx, [listingId]))),
  };
}

function handoversOf(listing: ListingRow, rental: NamedBlock, now: WallTime): Handover[] {
  const { id: lineId, originId: bookingId, listingId, renterName, stage, pickup, due } = rental;
  if (!pickup || !due) return [];
  const shared = { bookingId, lineId, listingId, title: listing.title, renterName };
  const handovers: Handover[] = [];
  if (dateOf(pickup) === dateOf(now) || (stage === "reserved" && pickup < now && now < rental.ends)) {
    handovers.push({ ...shared, kind: "pickup", at: pickup, state: stage === "reserved" ? "waiting" : "done" });
  }
  if (isOverdue(rental, now)) handovers.push({ ...shared, kind: "return", at: due, state: "overdue" });
  else if (dateOf(due) === dateOf(now)) {
    handovers.push({ ...shared, kind: "return", at: due, state: stage === "returned" ? "done" : "waiting" });
  }
  return handovers;
}

/** The same few queries, however many listings there are. */
export async function readFleet(
  ctx: Context,
  ownerId: string,
  { cursor, ...range }: DayRange & { cursor?: string },
): Promise<Fleet> {
  const rentals = ctx.db.selectFrom("listings").selectAll().where("ownerId", "=", ownerId).where("forRent", "=", true);
  const page = await pageById(rentals, { cursor, limit: MAX_FLEET_LISTINGS }, { oldestFirst: true });
  const ids = page.items.map(({ id }) => id);
  const today = dateOf(nowAt(ctx, page.items[0] ?? { timeZone: "UTC" }));
  const { from, to, window } = resolveRange(range, today, MAX_FLEET_DAYS);

  const rulesOf = await readRules(ctx, ids);
  const gapHours = Math.max(0, ...ids.map((id) => rulesOf(id).turnaroundHours));
  const blocksOf = lookupBy("listingId", await readNamedBlocks(ctx, ids, widen(window, gapHours * 60)));
  const requestsOf = lookupBy("listingId", await readOpenRequests(ctx, ids));
  // A day either side, as the listings may be in different zones.
  const aroundToday = toInterval({ start: addDays(today, -1), end: addDays(today, 1) });
  const currentOf = lookupBy(
    "listingId",
    await selectNamedBlocks(ctx, ids, aroundToday).where("reason", "=", "booking").execute(),
  );

  const rows = page.items.map((listing) => {
    const { id, title, photos, active, rateHour } = listing;
    const [rules, now] = [rulesOf(id), nowAt(ctx, listing)];
    const view = ownersView({ listing, rules, now, window, blocks: blocksOf(id) }, requestsOf(id));
    return {
      item: { listingId: id, title, photo: photos[0] ?? null, active, hourly: rateHour !== null, rules, ...view },
      handovers: currentOf(id).flatMap((rental) => handoversOf(listing, rental, now)),
    };
  });
  const handovers = rows.flatMap((row) => row.handovers).sort((a, b) => a.at.localeCompare(b.at));
  return { today, from, to, handovers, items: rows.map(({ item }) => item), nextCursor: page.nextCursor };
}
