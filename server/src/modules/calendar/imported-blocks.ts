import { createHash } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";

import { sql } from "kysely";

import type { Interval } from "@peer-rental/core/time";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { lockListings } from "../listings/index.ts";
import { deleteBlocks, newBlock, saveBlocks } from "./blocks.ts";
import type { SourceRow } from "./tables.ts";

const BATCH_SIZE = 400;

/** Locks the listing and runs `work` on the source as it then is. Nothing runs if another request has removed it. */
export const withSource = <T>(
  ctx: Context,
  { id, listingId }: SourceRow,
  work: (ctx: Context, current: SourceRow) => Promise<T>,
): Promise<T | undefined> =>
  inTransaction(ctx, async (ctx) => {
    await lockListings(ctx, [listingId]);
    const current = await ctx.db.selectFrom("calendarSources").selectAll().where("id", "=", id).executeTakeFirst();
    return current && work(ctx, current);
  });

const batchesOf = <T>(items: T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, n) =>
    items.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  );

/** Most reads differ little from the last, so only the difference is written. New blocks come before old ones go. */
async function planWrites(ctx: Context, source: SourceRow, intervals: Interval[]) {
  // One JSON value, because decoding thousands of rows would hold up other requests.
  const { stored } = await ctx.db
    .selectFrom("blocks")
    .select(sql<[string, string, string][] | null>`json_agg(json_build_array(id, starts, ends))`.as("stored"))
    .where("originId", "=", source.id)
    .executeTakeFirstOrThrow();
  const missing = new Map(intervals.map((interval) => [`${interval.from}:00 ${interval.until}:00`, interval]));
  const gone = (stored ?? []).filter(([, starts, ends]) => !missing.delete(`${starts} ${ends}`)).map(([id]) => id);

  const { listingId, unitId, id: originId, name: note } = source;
  const toBlock = (interval: Interval) =>
    newBlock({ id: ctx.newId(), listingId, unitId, reason: "imported", originId, note }, interval);
  return [
    ...batchesOf([...missing.values()]).map((batch) => (ctx: Context) => saveBlocks(ctx, batch.map(toBlock))),
    ...batchesOf(gone).map((ids) => (ctx: Context) => deleteBlocks(ctx, "id", ids)),
  ];
}

/**
 * Makes a source's blocks these intervals, and then calls `finish` with the listing locked.
 *
 * The embedded database has one connection, so a large file is written in many short transactions. Meanwhile the
 * source's fingerprint holds a marker. A newer read replaces the marker, which stops this one.
 */
export async function syncImportedBlocks(
  ctx: Context,
  source: SourceRow,
  intervals: Interval[],
  finish: (ctx: Context, current: SourceRow) => Promise<void>,
): Promise<void> {
  const fingerprint = createHash("sha256").update(JSON.stringify(intervals)).digest("base64url");
  const setFingerprint = ({ db }: Context, fingerprint: string) =>
    db.updateTable("calendarSources").set({ fingerprint }).where("id", "=", source.id).execute();

  const marker = await withSource(ctx, source, async (ctx, current) => {
    const marker = current.fingerprint === fingerprint ? fingerprint : ctx.newId();
    await setFingerprint(ctx, marker);
    return marker;
  });
  const unlessOvertaken = (write: (ctx: Context, current: SourceRow) => Promise<void>) =>
    withSource(ctx, source, async (ctx, current) => current.fingerprint === marker && write(ctx, current));

  for (const write of marker === fingerprint ? [] : await planWrites(ctx, source, intervals)) {
    await nextTurn();
    await unlessOvertaken(write);
  }
  await unlessOvertaken(async (ctx, current) => {
    await setFingerprint(ctx, fingerprint);
    await finish(ctx, current);
  });
}
