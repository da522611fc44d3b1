import { conflict, invalid, notFound } from "@peer-rental/core/api";
import {
  type BlockPlan,
  type CalendarEdit,
  MAX_BLOCKS_PER_LISTING,
  type SkippedListing,
} from "@peer-rental/core/calendar";
import { type Interval, type Span, toInterval } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import type { ListingRow } from "../listings/index.ts";
import { deleteBlocks, newBlock, saveBlocks, selectBlocks, selectNamedBlocks } from "./blocks.ts";
import { assertNoneSkipped, declineRequests, findCollisions } from "./collisions.ts";
import { describeBooking } from "./describe.ts";
import { firstOccurrenceIn, reachOfRepeats, remainderOf } from "./occurrences.ts";
import { announceCalendars, lockOwnListings, nowAt, readOwnListings } from "./own-listings.ts";
import type { BlockRow } from "./tables.ts";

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

function plannedBlock(ctx: Context, listingId: string, { note, weekly, repeatUntil, ...span }: BlockPlan): BlockRow {
  const [id, first] = [ctx.newId(), toInterval(span)];
  const lastRepeatEnds = repeatUntil ? reachOfRepeats(first, `${repeatUntil}T23:59`) : null;
  const reach = weekly ? lastRepeatEnds : first.until;
  return newBlock({ id, listingId, reason: "owner", originId: id, note, weekly, reach }, first);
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

export async function previewBlocks(ctx: Context, ownerId: string, listingIds: string[], plan: BlockPlan) {
  const listings = await readOwnListings(ctx, ownerId, listingIds);
  return findCollisions(
    ctx,
    listings,
    listings.map(({ id }) => plannedBlock(ctx, id, plan)),
  );
}

/** Blocks the same time on each listing, except those that are booked then. */
export const addBlocks = (ctx: Context, ownerId: string, listingIds: string[], plan: BlockPlan) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    await assertRoomForBlocks(ctx, listings);
    const planned = listings.map(({ id }) => plannedBlock(ctx, id, plan));
    const { allowed, skipped, declined } = await findCollisions(ctx, listings, planned);

    // A block takes the place of those that it repeats, so blocking twice leaves one. Another note is not lost.
    const alike = await selectBlocks(
      ctx,
      allowed.map(({ listingId }) => listingId),
      toInterval(plan),
    )
      .where("reason", "=", "owner")
      .where("weekly", "=", plan.weekly)
      .where("note", "in", ["", plan.note])
      .execute();
    const replaced = plan.weekly
      ? { added: [], removed: alike.filter((block) => allowed.some((other) => isSameSeries(block, other))) }
      : carve(ctx, alike, toInterval(plan));

    await declineRequests(ctx, declined);
    const edit = await commit(ctx, ownerId, { ...replaced, added: [...replaced.added, ...allowed] });
    return { ...edit, skipped, declined };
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

export const freeBlocks = (ctx: Context, ownerId: string, listingIds: string[], span: Span) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    const cut = toInterval(span);
    const blocks = await selectNamedBlocks(ctx, listingIds, cut).execute();
    const own = blocks.filter(({ reason }) => reason === "owner");
    const keptOf = lookupBy(
      "listingId",
      blocks.filter((block) => block.reason !== "owner" && firstOccurrenceIn(block, cut)),
    );

    const skipped = listings.flatMap(({ id, title }): SkippedListing[] => {
      const [kept] = keptOf(id);
      if (!kept) return [];
      const reason =
        kept.reason === "booking"
          ? `${describeBooking(kept)} stays.`
          : kept.reason === "service"
            ? `The service "${kept.note}" stays until you move or delete it.`
            : `Dates from "${kept.note}" stay until they leave that calendar.`;
      return [{ listingId: id, title, reason }];
    });
    return { ...(await commit(ctx, ownerId, carve(ctx, own, cut))), skipped };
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

export const undoEdit = (ctx: Context, ownerId: string, editId: string) =>
  inTransaction(ctx, async (ctx): Promise<CalendarEdit> => {
    const tooLate = () => conflict("Only your last edit can be undone, and only once.");
    const edit = await ctx.db
      .selectFrom("calendarEdits")
      .select(["added", "removed"])
      .where("ownerId", "=", ownerId)
      .where("id", "=", editId)
      .executeTakeFirstOrThrow(tooLate);
    const listings = await lockOwnListings(ctx, ownerId, listingIdsOf(edit));

    const { skipped, declined } = await findCollisions(ctx, listings, edit.removed);
    assertNoneSkipped(skipped);
    await declineRequests(ctx, declined);

    // Another edit may have come in while this one waited for the listings.
    await ctx.db
      .deleteFrom("calendarEdits")
      .where("ownerId", "=", ownerId)
      .where("id", "=", editId)
      .returning("id")
      .executeTakeFirstOrThrow(tooLate);
    const changed = await apply(ctx, ownerId, { added: edit.removed, removed: edit.added });
    return { editId: null, changed, skipped: [], declined };
  });
