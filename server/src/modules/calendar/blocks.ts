import { sql } from "kysely";

import type { Interval, WallTime } from "@peer-rental/core/time";

import { anyId, hidden, jsonb, listOf } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import type { BlockRow } from "./tables.ts";

/** It has no end if `until` is null. */
interface Window {
  from: WallTime;
  until: WallTime | null;
}

/** Blocks that may matter within a window. */
export function selectBlocks({ db }: Context, listingIds: string[], { from, until }: Window) {
  // The offset makes the planner probe the index once a listing. Otherwise it reads every owner's blocks in the window.
  const found = sql<BlockRow>`(
    select found.* from unnest(${listOf([...new Set(listingIds)], "uuid")}) wanted (id), lateral (
      select * from blocks
      where listing_id = wanted.id and tsrange(starts, reach) && tsrange(${from}::timestamp, ${until}::timestamp)
      offset 0
    ) found
  )`;
  return db.selectFrom(found.as("blocks")).selectAll("blocks");
}

/** A rental made elsewhere has no renter's account, and keeps the customer's name as its note. */
export const renterNameOf = (block: string) =>
  sql<string>`coalesce(nullif(users.display_name, ''), nullif(${sql.ref(`${block}.note`)}, ''), 'A renter')`.as(
    "renterName",
  );
const RENTER_NAME = renterNameOf("blocks");

export const selectNamedBlocks = (...args: Parameters<typeof selectBlocks>) =>
  selectBlocks(...args)
    .leftJoin("users", "users.id", "blocks.renterId")
    .select(RENTER_NAME)
    .orderBy("starts");

export type NamedBlock = BlockRow & { renterName: string };

const SHARED_COLUMNS = (
  ["listingId", "unitId", "reason", "originId", "weekly", "note", "renterId", "pickup", "due", "stage"] as const
).map((column) => `blocks.${column}` as const);
const toMinute = (timestamp: string) => timestamp.slice(0, "2027-06-03T09:00".length);

/** In order. Decoding rows is most of the cost, so blocks that differ only in time, as an import's do, come as one row. */
export async function readNamedBlocks(...args: Parameters<typeof selectBlocks>): Promise<NamedBlock[]> {
  const groups = await selectBlocks(...args)
    .leftJoin("users", "users.id", "blocks.renterId")
    .clearSelect()
    .select(SHARED_COLUMNS)
    .select(RENTER_NAME)
    .select(
      sql<[string, string, string, string | null][]>`json_agg(json_build_array(blocks.id, starts, ends, reach))`.as(
        "times",
      ),
    )
    .groupBy([...SHARED_COLUMNS, "users.displayName"])
    .execute();
  return groups
    .flatMap(({ times, ...shared }) =>
      times.map(([id, starts, ends, reach]) => ({
        id,
        starts: toMinute(starts),
        ends: toMinute(ends),
        reach: reach && toMinute(reach),
        ...shared,
      })),
    )
    .sort((a, b) => ((a.starts === b.starts ? a.id < b.id : a.starts < b.starts) ? -1 : 1));
}

/** The blocks that bear on each listing's own window. A `limit` is for each listing, and leaves out any of them. */
export function readBlocksWithin(ctx: Context, windows: (Interval & { listingId: string })[], limit: number | null) {
  const column = (name: "listingId" | "from" | "until") => windows.map((window) => window[name]);
  const found = sql<BlockRow>`(
    select found.*
    from unnest(
      ${listOf(column("listingId"), "uuid")}, ${listOf(column("from"), "text")}, ${listOf(column("until"), "text")}
    ) wanted (id, starts, ends), lateral (
      select * from blocks
      where listing_id = wanted.id
        and tsrange(blocks.starts, reach) && tsrange(wanted.starts::timestamp, wanted.ends::timestamp)
      limit ${hidden(limit, "integer")}
    ) found
  )`;
  return ctx.db.selectFrom(found.as("blocks")).selectAll("blocks").execute();
}

export const readBlocksById = async (ctx: Context, ids: string[]): Promise<BlockRow[]> =>
  ids.length === 0 ? [] : ctx.db.selectFrom("blocks").selectAll().where("id", "=", anyId(ids)).execute();

export const newBlock = (
  fields: Pick<BlockRow, "id" | "listingId" | "reason" | "originId"> & Partial<BlockRow>,
  { from, until }: Interval,
): BlockRow => ({
  unitId: null,
  starts: from,
  ends: until,
  reach: until,
  weekly: false,
  note: "",
  renterId: null,
  pickup: null,
  due: null,
  stage: null,
  ...fields,
});

/** Adds blocks, or replaces those with the same ids. They go as one JSON value, as one edit may have thousands. */
export async function saveBlocks(ctx: Context, blocks: BlockRow[]): Promise<void> {
  if (blocks.length === 0) return;
  await sql`
    insert into blocks
      (id, listing_id, unit_id, reason, origin_id, starts, ends, reach, weekly, note, renter_id, pickup, due, stage)
    select * from jsonb_to_recordset(${jsonb(blocks)}) as given (
      id uuid, "listingId" uuid, "unitId" uuid, reason text, "originId" uuid, starts timestamp, ends timestamp,
      reach timestamp, weekly boolean, note text, "renterId" uuid, pickup timestamp, due timestamp, stage text
    )
    on conflict (id) do update set
      (listing_id, unit_id, starts, ends, reach, note, pickup, due, stage) = (
        excluded.listing_id, excluded.unit_id, excluded.starts, excluded.ends, excluded.reach, excluded.note,
        excluded.pickup, excluded.due, excluded.stage
      )
  `.execute(ctx.db);
}

export async function deleteBlocks(ctx: Context, column: "id" | "originId", ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await ctx.db.deleteFrom("blocks").where(column, "=", anyId(ids)).execute();
}
