import { sql } from "kysely";

import { type PageQuery, notFound } from "@peer-rental/core/api";

import { toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { accountDeleted } from "../accounts/index.ts";
import { readListing } from "../listings/index.ts";
import { readCards } from "./cards.ts";

const savedBy = (ctx: Context, userId: string) => ctx.db.selectFrom("savedListings").where("userId", "=", userId);

export async function isSaved(ctx: Context, userId: string, listingId: string): Promise<boolean> {
  return (await savedBy(ctx, userId).select("id").where("listingId", "=", listingId).execute()).length > 0;
}

export async function saveListing(ctx: Context, userId: string, listingId: string): Promise<void> {
  const { takedownReason, archivedAt } = await readListing(ctx, listingId);
  if (takedownReason !== null || archivedAt) throw notFound("listing");
  await ctx.db
    .insertInto("savedListings")
    .values({ id: ctx.newId(), userId, listingId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  announceChange(ctx, [userId], ["search"]);
}

export async function forgetListing(ctx: Context, userId: string, listingId: string): Promise<void> {
  await ctx.db.deleteFrom("savedListings").where("userId", "=", userId).where("listingId", "=", listingId).execute();
  announceChange(ctx, [userId], ["search"]);
}

/** One that is turned off stays in the list, since it may come back. One that was deleted or taken down is left out. */
export async function pageSavedListings(ctx: Context, userId: string, { cursor, limit }: PageQuery) {
  const saved = savedBy(ctx, userId)
    .innerJoin("listings", "listings.id", "savedListings.listingId")
    .select(["listingId", "savedListings.id"])
    .where("takedownReason", "is", null)
    .where("archivedAt", "is", null)
    .$if(cursor !== undefined, (rest) => rest.where("savedListings.id", "<", cursor ?? ""))
    .orderBy("savedListings.id", "desc")
    .limit(limit + 1);
  return toPage(await readCards<string>(ctx, sql`${saved}`, "desc"), limit, ({ place }) => place);
}

export const eraseSavedListings = accountDeleted.on(async ({ db }, { userId }) => {
  await db.deleteFrom("savedListings").where("userId", "=", userId).execute();
});
