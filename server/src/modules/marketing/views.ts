import { HOUR_MS, type LocalDate } from "@peer-rental/core/time";

import { defineChore } from "../../jobs/job.ts";
import { utcToday } from "../../kernel/clock.ts";
import { countListingView, listingViewed } from "../listings/index.ts";

declare module "../../db/schema.ts" {
  interface Tables {
    listingVisits: { day: LocalDate; listingId: string; viewerId: string };
  }
}

/** One person counts once a day, however often their app fetches the listing. */
export const countViews = listingViewed.on(async (ctx, { listing, viewerId }) => {
  const firstToday = await ctx.db
    .insertInto("listingVisits")
    .values({ day: utcToday(ctx.clock), listingId: listing.id, viewerId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("day")
    .executeTakeFirst();
  if (firstToday) await countListingView(ctx, listing.id);
});

export const forgetVisitors = defineChore("marketing.forget-visitors", HOUR_MS, async (ctx) => {
  await ctx.db.deleteFrom("listingVisits").where("day", "<", utcToday(ctx.clock)).execute();
});
