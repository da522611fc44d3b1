import { sql } from "kysely";

import { invalid, notFound } from "@peer-rental/core/api";
import {
  type Block,
  DEFAULT_CALENDAR_DAYS,
  type DayRange,
  type Fleet,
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
import type { Category } from "@peer-rental/core/listings";
import { type Interval, type WallTime, addDays, dateOf, overlaps, toInterval } from "@peer-rental/core/time";

import { pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { firstOf, idsOf, lookupBy } from "../../kernel/rows.ts";
import { readListing } from "../listings/index.ts";
import { type NamedBlock, readNamedBlocks } from "./blocks.ts";
import { readOpenRequests } from "./collisions.ts";
import { readTariffs } from "./date-prices.ts";
import { readHandovers } from "./handovers.ts";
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
  viewerId: string | undefined,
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

/** The same few queries, however many listings there are. */
export async function readFleet(
  ctx: Context,
  ownerId: string,
  { cursor, category, q, ...range }: DayRange & { cursor?: string; category?: Category; q?: string },
): Promise<Fleet> {
  const rentals = ctx.db
    .selectFrom("listings")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("archivedAt", "is", null)
    .where(
      // A listing that is no longer for rent keeps its row until its last rental is back.
      sql<boolean>`(for_rent or exists (
        select from blocks where listing_id = listings.id and stage in ('reserved', 'out') offset 0
      ))`,
    );
  const isNamed = (word: string) => sql<boolean>`(strpos(lower(title), lower(${word})) > 0 or quantity > 1 and exists (
    select from units where listing_id = listings.id and not removed and strpos(lower(name), lower(${word})) > 0
  ))`;
  const wanted = rentals.where((where) =>
    where.and([...(q?.split(" ") ?? []).map(isNamed), ...(category ? [where("category", "=", category)] : [])]),
  );
  const page = await pageById(wanted, { cursor, limit: MAX_FLEET_LISTINGS }, { oldestFirst: true });
  const ids = page.items.map(({ id }) => id);
  const today = dateOf(nowAt(ctx, page.items[0] ?? { timeZone: "UTC" }));
  const { from, to, window } = resolveRange(range, today, MAX_FLEET_DAYS);

  const outlines = await readOutlines(ctx, page.items);
  const gapHours = Math.max(0, ...outlines.map(({ rules }) => rules.turnaroundHours));
  const blocksOf = lookupBy("listingId", await readNamedBlocks(ctx, ids, widen(window, gapHours * 60)));
  const requestsOf = lookupBy("listingId", await readOpenRequests(ctx, ids));
  const tariffOf = await readTariffs(ctx, page.items, { start: from, end: to });
  const items = outlines.map((outline) => {
    const { id, title, category, photos, active, rateHour } = outline.listing;
    const facts = {
      title,
      category,
      photo: photos[0] ?? null,
      active,
      hourly: rateHour !== null,
      rules: outline.rules,
    };
    return {
      listingId: id,
      ...facts,
      tariff: tariffOf(id),
      ...ownersView({ ...outline, window, blocks: blocksOf(id) }, requestsOf(id)),
    };
  });
  return { today, from, to, handovers: await readHandovers(ctx, page.items), items, nextCursor: page.nextCursor };
}
