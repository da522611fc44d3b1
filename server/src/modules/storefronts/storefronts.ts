import { invalid } from "@peer-rental/core/api";
import type { StorefrontChanges } from "@peer-rental/core/storefronts";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { accountDeleted, assertOwner } from "../accounts/index.ts";
import { attachPhotos, photosOnShow, withdrawPhotos } from "../media/index.ts";
import { claimAddress } from "./addresses.ts";

export interface StorefrontRow {
  ownerId: string;
  slug: string;
  bio: string;
  banner: string | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    storefronts: StorefrontRow;
    featuredListings: { listingId: string; ownerId: string };
  }
}

export const findOwnStorefront = (ctx: Context, ownerId: string): Promise<StorefrontRow | undefined> =>
  ctx.db.selectFrom("storefronts").selectAll().where("ownerId", "=", ownerId).executeTakeFirst();

export async function saveStorefront(ctx: Context, ownerId: string, entry: StorefrontChanges): Promise<StorefrontRow> {
  await assertOwner(ctx, ownerId, "open a storefront");
  return inTransaction(ctx, async (ctx) => {
    const before = await findOwnStorefront(ctx, ownerId);
    const slug = entry.slug ?? before?.slug;
    if (!slug) throw invalid("slug", "Choose a web address.");
    await claimAddress(ctx, ownerId, slug);
    if (entry.banner)
      await attachPhotos(ctx, {
        uploaderId: ownerId,
        urls: [entry.banner],
        path: "banner",
        audience: "public",
        personal: true,
      });
    announceChange(ctx, [ownerId], ["storefronts"]);
    const after = await ctx.db
      .insertInto("storefronts")
      .values({ ownerId, slug, bio: "", ...entry })
      .onConflict((conflict) => conflict.column("ownerId").doUpdateSet({ ownerId, ...entry }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (before?.banner !== after.banner) await withdrawPhotos(ctx, ownerId, [before?.banner]);
    return after;
  });
}

/** A featured listing leads its owner's storefront. */
export async function setFeatured(
  ctx: Context,
  listing: { listingId: string; ownerId: string },
  isFeatured: boolean,
): Promise<void> {
  await (isFeatured
    ? ctx.db
        .insertInto("featuredListings")
        .values(listing)
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    : ctx.db.deleteFrom("featuredListings").where("listingId", "=", listing.listingId).execute());
}

export const closeOnDeletion = accountDeleted.on(async (ctx, { userId }) => {
  await ctx.db.deleteFrom("storefronts").where("ownerId", "=", userId).execute();
});

export const bannerOnShow = photosOnShow.on(async (ctx, { uploaderId }) => [
  (await findOwnStorefront(ctx, uploaderId))?.banner ?? null,
]);
