import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import type { Tables } from "../../db/schema.ts";
import { defineChore, defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { removeFiles } from "./files.ts";

/** Long enough for a half-written listing, or a message queued offline, to keep its photos. */
const LOOSE_FOR_MS = 7 * DAY_MS;
const PRUNED_AT_ONCE = 2000;

export const removeErasedFiles = defineJob("media.remove-files", removeFiles);

const erase = (ctx: Context, which: (where: ExpressionBuilder<Tables, "photos">) => Expression<SqlBool>) =>
  inTransaction(ctx, async (ctx) => {
    const erased = await ctx.db.deleteFrom("photos").where(which).returning("id").execute();
    await schedule(ctx, ...erased.map(({ id }) => ({ job: removeErasedFiles, subject: id })));
  });

/** Photos from handovers and claims stay, as they are the other side's evidence too. */
export const erasePersonalPhotos = (ctx: Context, uploaderId: string): Promise<void> =>
  erase(ctx, (where) =>
    where("uploaderId", "=", uploaderId).and(where("isPersonal", "=", true).or("isAttached", "=", false)),
  );

export const pruneLoosePhotos = defineChore("media.prune", HOUR_MS, async (ctx) => {
  // The demo's clock jumps, and a jump must not empty a form that is being filled in.
  if (ctx.settings.mode === "demo") return;
  const oldest = ctx.db
    .selectFrom("photos")
    .select("id")
    .where("isAttached", "=", false)
    .where("createdAt", "<", after(ctx.clock.now(), -LOOSE_FOR_MS))
    .limit(PRUNED_AT_ONCE);
  await erase(ctx, (where) => where("id", "in", oldest).and("isAttached", "=", false));
});
