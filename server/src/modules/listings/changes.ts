import { type Updateable, sql } from "kysely";

import { notFound } from "@peer-rental/core/api";

import { type Tables, jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { listingChanged } from "./hooks.ts";
import { lockListings } from "./reads.ts";
import type { ListingRow } from "./tables.ts";

export type Columns = Updateable<Tables["listings"]>;

export async function publishChange(ctx: Context, before: ListingRow | null, after: ListingRow): Promise<void> {
  await listingChanged.run(ctx, { before, after });
  announceChange(ctx, [after.ownerId], ["listings", "search", "calendar"]);
}

/** The one way in which a listing is changed: under its lock, with the modules above told. */
export function changeListing(
  ctx: Context,
  id: string,
  decide: (ctx: Context, before: ListingRow) => Columns | Promise<Columns>,
): Promise<ListingRow> {
  return inTransaction(ctx, async (ctx) => {
    const [before] = await lockListings(ctx, [id]);
    if (!before) throw notFound("listing");
    const { deliveryOptions, ...columns } = await decide(ctx, before);
    if (!deliveryOptions && Object.keys(columns).length === 0) return before;

    const after = await ctx.db
      .updateTable("listings")
      .set({ ...columns, deliveryOptions: deliveryOptions && jsonb(deliveryOptions) })
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishChange(ctx, before, after);
    return after;
  });
}

export const setListingBadge = (ctx: Context, id: string, badge: string | null) =>
  changeListing(ctx, id, () => ({ badge }));

export const setListingRating = (ctx: Context, id: string, score: Pick<ListingRow, "rating" | "reviewCount">) =>
  changeListing(ctx, id, () => score);

export async function countListingView(ctx: Context, listingId: string): Promise<void> {
  await ctx.db
    .insertInto("listingViews")
    .values({ listingId, views: 1 })
    .onConflict((conflict) => conflict.column("listingId").doUpdateSet({ views: sql`listing_views.views + 1` }))
    .execute();
}
