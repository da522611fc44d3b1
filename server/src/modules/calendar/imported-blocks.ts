import { setImmediate as nextTurn } from "node:timers/promises";

import { sql } from "kysely";

import type { Interval } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { deleteBlocks } from "./blocks.ts";
import type { SourceRow } from "./tables.ts";

const BATCH_SIZE = 1000;

/** The embedded database works on this thread, so a long write is cut up, with a turn for others after each part. */
async function inBatches<T>(items: T[], write: (batch: T[]) => Promise<unknown>): Promise<void> {
  for (let from = 0; from < items.length; from += BATCH_SIZE) {
    await write(items.slice(from, from + BATCH_SIZE));
    await nextTurn();
  }
}

/** Makes a source's blocks these intervals. Most reads differ little from the last, so only the difference is written. */
export async function syncImportedBlocks(ctx: Context, source: SourceRow, intervals: Interval[]): Promise<void> {
  const stored = await ctx.db
    .selectFrom("blocks")
    .select(["id", "starts", "ends"])
    .where("originId", "=", source.id)
    .execute();
  const missing = new Map(intervals.map((interval) => [interval.from + interval.until, interval]));
  const gone = stored.filter(({ starts, ends }) => !missing.delete(starts + ends)).map(({ id }) => id);

  await inBatches(gone, (ids) => deleteBlocks(ctx, "id", ids));
  await inBatches([...missing.values()], (batch) =>
    sql`
      insert into blocks (id, listing_id, reason, origin_id, note, starts, ends, reach)
      select id, ${source.listingId}::uuid, 'imported', ${source.id}::uuid, ${source.name}::text, starts, ends, ends
      from jsonb_to_recordset(${jsonb(batch.map(({ from, until }) => ({ id: ctx.newId(), starts: from, ends: until })))})
        as given (id uuid, starts timestamp, ends timestamp)
    `.execute(ctx.db),
  );
}
