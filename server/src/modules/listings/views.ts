import { HOUR_MS, type LocalDate } from "@peer-rental/core/time";

import { defineChore } from "../../jobs/job.ts";
import { utcToday } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { countListingView } from "./changes.ts";

declare module "../../db/schema.ts" {
  interface Tables {
    listingVisits: { day: LocalDate; listingId: string; viewerId: string };
  }
}

/** One person counts once a day, however often their app fetches the listing. */
export async function noteVisit(ctx: Context, listingId: string, viewerId: string): Promise<void> {
  const firstToday = await ctx.db
    .insertInto("listingVisits")
    .values({ day: utcToday(ctx.clock), listingId, viewerId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("day")
    .executeTakeFirst();
  if (firstToday) await countListingView(ctx, listingId);
}

/** Its kind is stored in the database, so it keeps the name that it was released with. */
export const forgetVisitors = defineChore("marketing.forget-visitors", HOUR_MS, async (ctx) => {
  await ctx.db.deleteFrom("listingVisits").where("day", "<", utcToday(ctx.clock)).execute();
});
