import { conflict, invalid, notFound } from "@peer-rental/core/api";
import {
  type BlockPlan,
  type CalendarEdit,
  MAX_BLOCKS_PER_LISTING,
  type SkippedListing,
  earlier,
  later,
  weeklyFrom,
} from "@peer-rental/core/calendar";
import { type Interval, type Span, toInterval } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { type NamedBlock, deleteBlocks, newBlock, saveBlocks, selectBlocks, selectNamedBlocks } from "./blocks.ts";
import { assertNoneSkipped, findCollisions, makeRoom } from "./collisions.ts";
import { describeBooking } from "./describe.ts";
import { firstOccurrenceIn, occurrencesIn, remainderOf } from "./occurrences.ts";
import { announceCalendars, lockOwnListings, nowAt, readOwnListings } from "./own-listings.ts";
import type { BlockRow } from "./tables.ts";
import { readUnits, unknownUnit } from "./units.ts";

interface Change {
  added: BlockRow[];
  removed: BlockRow[];
}

const listingIdsOf = ({ added, removed }: Change) => [...new Set([...added, ...removed].map((row) => row.listingId))];

async function apply(ctx: Context, ownerId: string, change: Change): Promise<string[]> {
  await deleteBlocks(ctx, "id", idsOf(change.removed));
  await saveBlocks(ctx, change.added);
  announceCalendars(ctx, [{ ownerId }]);
  return listingIdsOf(change);
}

/** Applies a change and keeps it as the one that undo reverses. */
async function commit(ctx: Context, ownerId: string, change: Change): Promise<CalendarEdit> {
  const changed = await apply(ctx, ownerId, change);
  if (changed.length === 0) return { editId: null, changed, skipped: [], declined: [] };

  const edit = { id: ctx.newId(), added: jsonb(change.added), removed: jsonb(change.removed) };
  await ctx.db
    .insertInto("calendarEdits")
    .values({ ownerId, ...edit })
    .onConflict((existing) => existing.column("ownerId").doUpdateSet(edit))
    .execute();
  return { editId: edit.id, changed, skipped: [], declined: [] };
}

/** A listing that has any of the named units is edited on them only. */
interface OnUnits {
  unitIds?: string[];
}

/** Gives a lookup of the units that an edit is for, and those that it spares. `[null]` stands for the whole listing. */
async function readTargets(ctx: Context, listingIds: string[], { unitIds = [] }: OnUnits) {
  const unitsOf = unitIds.length > 0 ? await readUnits(ctx, listingIds) : () => [];
  const known = new Set(listingIds.flatMap((id) => idsOf(unitsOf(id))));
  if (!unitIds.every((id) => known.has(id))) throw unknownUnit();
  const named = new Set(unitIds);
  return (listingId: string): { chosen: (string | null)[]; spared: string[] } => {
    const all = idsOf(unitsOf(listingId));
    const chosen = all.filter((id) => named.has(id));
    return chosen.length > 0 ? { chosen, spared: all.filter((id) => !named.has(id)) } : { chosen: [null], spared: [] };
  };
}

async function planBlocks(ctx: Context, listings: ListingRow[], plan: BlockPlan & OnUnits) {
  const { note, weekly, repeatUntil, moveRentals } = plan;
  const first = toInterval(plan);
  const reach = weekly ? weeklyFrom(first, repeatUntil).reach : first.until;
  const targetsOf = await readTargets(ctx, idsOf(listings), plan);
  const planned = listings.flatMap(({ id: listingId }) =>
    targetsOf(listingId).chosen.map((unitId) => {
      const id = ctx.newId();
      return newBlock({ id, listingId, unitId, reason: "owner", originId: id, note, weekly, reach }, first);
    }),
  );
  return findCollisions(ctx, listings, planned, { moveRentals });
}

function carve(ctx: Context, blocks: BlockRow[], cut: Interval): Change {
  const removed = blocks.filter((block) => firstOccurrenceIn(block, cut));
  const added = removed.flatMap((block) =>
    remainderOf(block, cut).map((piece) => {
      const id = ctx.newId();
      return { ...piece, id, originId: block.weekly ? block.originId : id };
    }),
  );
  return { added, removed };
}

export const previewBlocks = async (ctx: Context, ownerId: string, listingIds: string[], plan: BlockPlan & OnUnits) =>
  planBlocks(ctx, await readOwnListings(ctx, ownerId, listingIds), plan);

/** Blocks the same time on each listing, except those that are booked then. */
export const addBlocks = (ctx: Context, ownerId: string, listingIds: string[], plan: BlockPlan & OnUnits) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    await assertRoomForBlocks(ctx, listings);
    const collisions = await planBlocks(ctx, listings, plan);
    const { allowed, skipped, declined, moved } = collisions;

    // A block takes the place of those that it repeats, so blocking twice leaves one. Another note is not lost.
    const newOn = lookupBy("listingId", allowed);
    const nearby = await selectBlocks(
      ctx,
      allowed.map(({ listingId }) => listingId),
      toInterval(plan),
    )
      .where("reason", "=", "owner")
      .where("weekly", "=", plan.weekly)
      .where("note", "in", ["", plan.note])
      .execute();
    const alike = nearby.filter((old) =>
      newOn(old.listingId).some(
        (block) => (!block.unitId || block.unitId === old.unitId) && (!plan.weekly || isSameSeries(old, block)),
      ),
    );
    const replaced = plan.weekly ? { added: [], removed: alike } : carve(ctx, alike, toInterval(plan));

    await makeRoom(ctx, collisions);
    const edit = await commit(ctx, ownerId, { ...replaced, added: [...replaced.added, ...allowed] });
    return { ...edit, skipped, declined, ...(moved.length > 0 && { moved }) };
  });

const isSameSeries = (a: BlockRow, b: BlockRow) => a.starts === b.starts && a.ends === b.ends && a.reach === b.reach;

async function assertRoomForBlocks(ctx: Context, listings: ListingRow[]): Promise<void> {
  const [first] = listings;
  if (!first) return;
  const crowded = await selectBlocks(ctx, idsOf(listings), { from: nowAt(ctx, first), until: null })
    .clearSelect()
    .select("listingId")
    .where("reason", "=", "owner")
    .groupBy("listingId")
    .having(({ fn }) => fn.countAll(), ">=", MAX_BLOCKS_PER_LISTING)
    .executeTakeFirst();
  if (!crowded) return;
  const title = listings.find(({ id }) => id === crowded.listingId)?.title;
  throw invalid("start", `${title} already has ${MAX_BLOCKS_PER_LISTING} blocks. Free some, or block weekly.`);
}

/** The part of a whole listing's block that lies in `cut`, for each unit that is not being freed. */
const keepOnUnits = (ctx: Context, block: BlockRow, cut: Interval, unitIds: string[]): BlockRow[] =>
  occurrencesIn(block, cut, cut.from).flatMap(({ from, until }) =>
    unitIds.map((unitId) => {
      const id = ctx.newId();
      const part = { from: later(from, cut.from), until: earlier(until, cut.until) };
      return newBlock(
        { id, listingId: block.listingId, unitId, reason: "owner", originId: id, note: block.note },
        part,
      );
    }),
  );

function whyItStays(block: NamedBlock): string {
  if (block.reason === "booking") return `${describeBooking(block)} stays.`;
  if (block.reason === "service") return `The service "${block.note}" stays until you move or delete it.`;
  if (block.reason === "lost") return "A lost unit stays blocked until you mark it as found.";
  return `Dates from "${block.note}" stay until they leave that calendar.`;
}

export const freeBlocks = (ctx: Context, ownerId: string, listingIds: string[], span: Span & OnUnits) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    const cut = toInterval(span);
    const targetsOf = await readTargets(ctx, listingIds, span);
    const blocks = (await selectNamedBlocks(ctx, listingIds, cut).execute()).filter(
      ({ listingId, unitId }) => !unitId || !targetsOf(listingId).spared.includes(unitId),
    );
    const own = blocks.filter(({ reason }) => reason === "owner");
    const keptOf = lookupBy(
      "listingId",
      blocks.filter((block) => block.reason !== "owner" && firstOccurrenceIn(block, cut)),
    );

    const skipped = listings.flatMap(({ id, title }): SkippedListing[] => {
      const [kept] = keptOf(id);
      return kept ? [{ listingId: id, title, reason: whyItStays(kept) }] : [];
    });
    const { added, removed } = carve(ctx, own, cut);
    const spared = removed.flatMap((block) =>
      block.unitId ? [] : keepOnUnits(ctx, block, cut, targetsOf(block.listingId).spared),
    );
    return { ...(await commit(ctx, ownerId, { added: [...added, ...spared], removed })), skipped };
  });

/** The block, with the other pieces of its weekly series. */
async function lockSeries(ctx: Context, ownerId: string, blockId: string): Promise<BlockRow[]> {
  const ownBlocks = ctx.db.selectFrom("blocks").where("reason", "=", "owner");
  const block = await ownBlocks
    .innerJoin("listings", "listings.id", "blocks.listingId")
    .select(["listingId", "originId"])
    .where("blocks.id", "=", blockId)
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow(() => notFound("block"));
  await lockOwnListings(ctx, ownerId, [block.listingId]);
  return ownBlocks.selectAll().where("originId", "=", block.originId).execute();
}

export const removeBlock = (ctx: Context, ownerId: string, blockId: string) =>
  inTransaction(ctx, async (ctx) =>
    commit(ctx, ownerId, { added: [], removed: await lockSeries(ctx, ownerId, blockId) }),
  );

export const annotateBlock = (ctx: Context, ownerId: string, blockId: string, note: string) =>
  inTransaction(ctx, async (ctx) => {
    const removed = await lockSeries(ctx, ownerId, blockId);
    return commit(ctx, ownerId, { removed, added: removed.map((block) => ({ ...block, note })) });
  });

const tooLate = () => conflict("Only your last edit can be undone, and only once.");

const readLastEdit = (ctx: Context, ownerId: string, editId: string) =>
  ctx.db
    .selectFrom("calendarEdits")
    .select(["added", "removed"])
    .where("ownerId", "=", ownerId)
    .where("id", "=", editId)
    .executeTakeFirstOrThrow(tooLate);

export async function previewUndo(ctx: Context, ownerId: string, editId: string) {
  const edit = await readLastEdit(ctx, ownerId, editId);
  return findCollisions(ctx, await readOwnListings(ctx, ownerId, listingIdsOf(edit)), edit.removed);
}

export const undoEdit = (ctx: Context, ownerId: string, editId: string) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const edit = await readLastEdit(ctx, ownerId, editId);
    const listings = await lockOwnListings(ctx, ownerId, listingIdsOf(edit));

    const collisions = await findCollisions(ctx, listings, edit.removed);
    assertNoneSkipped(collisions.skipped);
    await makeRoom(ctx, collisions);

    // Another edit may have come in while this one waited for the listings.
    await ctx.db
      .deleteFrom("calendarEdits")
      .where("ownerId", "=", ownerId)
      .where("id", "=", editId)
      .returning("id")
      .executeTakeFirstOrThrow(tooLate);
    const changed = await apply(ctx, ownerId, { added: edit.removed, removed: edit.added });
    return { editId: null, changed, skipped: [], declined: collisions.declined };
  });
