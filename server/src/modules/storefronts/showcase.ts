import { idSchema } from "@peer-rental/core/api";

import { pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { showListing } from "../listings/index.ts";
import { nearestZip, placeOfZip } from "../places/index.ts";

const PAGE_SIZE = 60;

/** A storefront and its owner as the public sees them, by any address that it has had. A suspended owner has none. */
export const findShop = (ctx: Context, slug: string) =>
  ctx.db
    .selectFrom("storefronts")
    .innerJoin("storefrontAddresses as address", "address.ownerId", "storefronts.ownerId")
    .innerJoin("users", "users.id", "storefronts.ownerId")
    .selectAll("storefronts")
    .select(["users.displayName", "users.avatarUrl", "users.city", "users.rating", "users.reviewCount"])
    .select(personIn("storefronts.ownerId").as("owner"))
    .where("address.slug", "=", slug.toLowerCase())
    .where("users.suspendedAt", "is", null)
    .executeTakeFirst();

export type Shop = NonNullable<Awaited<ReturnType<typeof findShop>>>;

/** An active listing as a visitor sees it, with its town and its owner's storefront. */
export async function findShowpiece(ctx: Context, typedId: string) {
  const id = idSchema.safeParse(typedId).data;
  if (!id) return undefined;
  const found = await ctx.db
    .selectFrom("listings")
    .leftJoin("storefronts", "storefronts.ownerId", "listings.ownerId")
    .select("storefronts.slug")
    .where("listings.id", "=", id)
    .where("active", "=", true)
    .executeTakeFirst();
  if (!found) return undefined;
  const listing = await showListing(ctx, undefined, id);
  const area = await nearestZip({ lat: listing.pickupLat, lng: listing.pickupLng });
  return { listing, slug: found.slug, city: area && (await placeOfZip(area.zip)).city };
}

export type Showpiece = NonNullable<Awaited<ReturnType<typeof findShowpiece>>>;

export async function readShelves(ctx: Context, ownerId: string, cursor?: string) {
  const active = ctx.db
    .selectFrom("listings")
    .leftJoin("featuredListings", "featuredListings.listingId", "listings.id")
    .select([
      "id",
      "title",
      "category",
      "photos",
      "badge",
      "rateHour",
      "rateDay",
      "rateWeek",
      "salePrice",
      "forRent",
      "forSale",
    ])
    .where("listings.ownerId", "=", ownerId)
    .where("active", "=", true);
  const featured = cursor
    ? []
    : await active.where("featuredListings.ownerId", "=", ownerId).orderBy("id", "desc").execute();
  return {
    featured,
    others: await pageById(active.where("featuredListings.listingId", "is", null), { cursor, limit: PAGE_SIZE }),
  };
}

export type Shelves = Awaited<ReturnType<typeof readShelves>>;
