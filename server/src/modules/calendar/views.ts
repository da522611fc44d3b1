import { sql } from "kysely";

import { invalid, notFound } from "@peer-rental/core/api";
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
  type UnitTrouble,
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
import { firstOf, idsOf, lookupBy } from "../../kernel/rows.ts";
import { type ListingRow, readListing } from "../listings/index.ts";
import { type NamedBlock, readNamedBlocks, selectNamedBlocks } from "./blocks.ts";
import { readOpenRequests } from "./collisions.ts";
import { readTariffs } from "./date-prices.ts";
import { hullOf, isLive, isOverdue, occurrencesIn, timeOut } from "./occurrences.ts";
import { nowAt } from "./own-listings.ts";
import { type Schedule, bookableWindow, onUnits, readOutlines, toAvailability, withoutBlocks } from "./schedules.ts";
import type { BlockRow } from "./tables.ts";
import { troubleWith } from "./trouble.ts";

function resolveRange(range: DayRange, now: WallTime, maxDays: number) {
  const from = range.from ?? dateOf(now);
  const to = range.to ?? addDays(from, DEFAULT_CALENDAR_DAYS - 1);
  const problem = rangeProblem(from, to, maxDays);
  if (problem) throw invalid("to", problem);
  return { from, to, window: toInterval({ start: from, end: to }) };
}

type NamedSchedule = Omit<Schedule, "blocks"> & { blocks: NamedBlock[] };

function toBlock(block: NamedBlock, taken: Interval, now: WallTime, clash: boolean, trouble?: UnitTrouble): Block {
  const { id, listingId, unitId, reason, weekly, originId, renterId, renterName, stage, pickup, due } = block;
  return {
    id,
    listingId,
    unitId,
    ...toSpan(taken),
    reason,
    note: stage ? "" : block.note,
    weekly,
    clash,
    serviceId: reason === "service" ? originId : undefined,
    booking:
      stage && pickup && due
        ? {
            id: originId,
            renterName,
            stage: isOverdue(block, now) ? "overdue" : stage,
            pickup,
            due,
            outside: renterId ? undefined : true,
            trouble,
          }
        : undefined,
  };
}

/** Gives a test of whether some time, on a unit or on them all, is taken by any of these blocks. */
function overlapTest(blocks: BlockRow[], { window, now }: Pick<Schedule, "window" | "now">) {
  const timeOf = (wanted: BlockRow[]) => mergeIntervals(wanted.flatMap((block) => occurrencesIn(block, window, now)));
  const blocksOn = lookupBy("unitId", blocks);
  const timeOn = new Map([...new Set(blocks.map(({ unitId }) => unitId))].map((id) => [id, timeOf(blocksOn(id))]));
  return (unitId: string | null, taken: Interval) =>
    (unitId ? [timeOn.get(unitId), timeOn.get(null)] : [...timeOn.values()]).some(
      (time) => time && firstOverlap(time, taken),
    );
}

function turnaroundsOf(rentals: BlockRow[], { rules, now, window }: NamedSchedule): Interval[] {
  const gaps = rentals.flatMap((block) => {
    const out = timeOut(block, now);
    if (!out || rules.turnaroundHours === 0) return [];
    const { from, until } = widen(out, rules.turnaroundHours * 60);
    return [
      { from, until: out.from },
      { from: out.until, until },
    ];
  });
  return mergeIntervals(gaps).filter((gap) => overlaps(gap, window));
}

function ownersView(schedule: NamedSchedule, requests: OpenRequest[]) {
  const { now, window, blocks, units } = schedule;
  const isImported = ({ reason }: BlockRow) => reason === "imported";
  const meetsImported = overlapTest(blocks.filter(isImported), schedule);
  const meetsRental = overlapTest(blocks.filter(isLive), schedule);
  const clashes = (block: BlockRow, taken: Interval) =>
    isImported(block) ? meetsRental(block.unitId, taken) : isLive(block) && meetsImported(block.unitId, taken);

  const blocksOn = lookupBy("unitId", blocks);
  const hasSeveral = units.length > 1;
  const troubleOf = (block: BlockRow) => (hasSeveral ? troubleWith(block, blocksOn(block.unitId), now) : undefined);
  return {
    units,
    blocks: blocks.flatMap((block) =>
      occurrencesIn(block, window, now).map((taken) =>
        toBlock(block, taken, now, clashes(block, taken), troubleOf(block)),
      ),
    ),
    requests: requests.filter((request) => overlaps(toInterval(request), window)),
    turnarounds: units.flatMap(({ id }) =>
      turnaroundsOf(blocksOn(id), schedule).map((gap) => (hasSeveral ? { ...gap, unitId: id } : gap)),
    ),
  };
}

/** The schedule that a rental's new dates must fit: without the rental itself, and on its own unit once it is out. */
function forChanging(schedule: Schedule, rentals: BlockRow[]): Schedule {
  const outOn = rentals.find(({ stage }) => stage === "out")?.unitId;
  return onUnits(withoutBlocks(schedule, idsOf(rentals)), ({ id }) => !outOn || id === outOn);
}

export async function readCalendar(
  ctx: Context,
  viewerId: string,
  listingId: string,
  { extending, ...range }: DayRange & { extending?: string },
): Promise<ListingCalendar> {
  const listing = await readListing(ctx, listingId);
  const isOwner = viewerId === listing.ownerId;
  const outline = firstOf(await readOutlines(ctx, [listing]), () => notFound("listing"));
  const { from, to, window } = resolveRange(range, outline.now, MAX_CALENDAR_DAYS);
  const bookable = bookableWindow(outline);
  const both = widen(hullOf([window, bookable]), outline.rules.turnaroundHours * 60);
  const shown = { ...outline, window, blocks: await readNamedBlocks(ctx, [listingId], both) };
  const changing = shown.blocks.filter(
    ({ id, originId, stage, renterId }) =>
      stage && (id === extending || originId === extending) && (isOwner || renterId === viewerId),
  );

  return {
    listingId,
    title: isOwner || listing.takedownReason === null ? listing.title : "",
    timeZone: listing.timeZone,
    days: dayStates(toAvailability(shown), from, to),
    availability: toAvailability(forChanging({ ...shown, window: bookable }, changing)),
    tariff: (await readTariffs(ctx, [listing], toSpan(both)))(listingId),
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
  const rentals = ctx.db
    .selectFrom("listings")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where(
      // A listing that is no longer for rent keeps its row until its last rental is back.
      sql<boolean>`(for_rent or exists (
        select from blocks where listing_id = listings.id and stage in ('reserved', 'out') offset 0
      ))`,
    );
  const page = await pageById(rentals, { cursor, limit: MAX_FLEET_LISTINGS }, { oldestFirst: true });
  const ids = page.items.map(({ id }) => id);
  const today = dateOf(nowAt(ctx, page.items[0] ?? { timeZone: "UTC" }));
  const { from, to, window } = resolveRange(range, today, MAX_FLEET_DAYS);

  const outlines = await readOutlines(ctx, page.items);
  const gapHours = Math.max(0, ...outlines.map(({ rules }) => rules.turnaroundHours));
  const blocksOf = lookupBy("listingId", await readNamedBlocks(ctx, ids, widen(window, gapHours * 60)));
  const requestsOf = lookupBy("listingId", await readOpenRequests(ctx, ids));
  const tariffOf = await readTariffs(ctx, page.items, { start: from, end: to });
  // A day either side, as the listings may be in different zones.
  const aroundToday = toInterval({ start: addDays(today, -1), end: addDays(today, 1) });
  const currentOf = lookupBy(
    "listingId",
    await selectNamedBlocks(ctx, ids, aroundToday).where("reason", "=", "booking").execute(),
  );

  const rows = outlines.map((outline) => {
    const { listing, rules, now } = outline;
    const { id, title, category, photos, active, rateHour } = listing;
    const view = ownersView({ ...outline, window, blocks: blocksOf(id) }, requestsOf(id));
    return {
      item: {
        listingId: id,
        title,
        category,
        photo: photos[0] ?? null,
        active,
        hourly: rateHour !== null,
        rules,
        tariff: tariffOf(id),
        ...view,
      },
      handovers: currentOf(id).flatMap((rental) => handoversOf(listing, rental, now)),
    };
  });
  const handovers = rows.flatMap((row) => row.handovers).sort((a, b) => a.at.localeCompare(b.at));
  return { today, from, to, handovers, items: rows.map(({ item }) => item), nextCursor: page.nextCursor };
}
