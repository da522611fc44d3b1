import { sql } from "kysely";

import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import type { Listing } from "@peer-rental/core/listings";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { addressViewers } from "./hooks.ts";
import { todayIn } from "./switching.ts";
import type { ListingRow } from "./tables.ts";
import { noteVisit } from "./views.ts";

type ShownRow = ListingRow & Pick<Listing, "owner" | "views">;

const selectShown = (ctx: Context) =>
  ctx.db
    .selectFrom("listings")
    .leftJoin("listingViews", "listingViews.listingId", "listings.id")
    .selectAll("listings")
    .select([personIn("listings.ownerId").as("owner"), sql<number>`coalesce(listing_views.views, 0)`.as("views")]);

function publicView(ctx: Context, row: ShownRow): Listing {
  return {
    ...row,
    pickupLat: row.publicLat,
    pickupLng: row.publicLng,
    pickupAddress: undefined,
    pickupInstructions: undefined,
    pickupZip: undefined,
    trackerId: undefined,
    takedownReason: undefined,
    today: todayIn(ctx, row.timeZone),
    createdAt: row.createdAt.toISOString(),
  };
}

const addressOf = ({ pickupAddress, pickupInstructions, pickupLat, pickupLng }: ListingRow) => ({
  pickupAddress,
  pickupInstructions,
  pickupLat,
  pickupLng,
});

function ownerView(ctx: Context, row: ShownRow): Listing {
  const { pickupZip, trackerId, takedownReason } = row;
  return { ...publicView(ctx, row), ...addressOf(row), pickupZip, trackerId, takedownReason };
}

/** With no viewer, it is what a visitor who has not signed in sees. */
export async function showListing(ctx: Context, viewer: Actor | undefined, id: string): Promise<Listing> {
  const row = await selectShown(ctx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("listing"));
  if (row.archivedAt && !viewer?.isAdmin) throw notFound("listing");
  if (!viewer) {
    if (row.takedownReason !== null) throw notFound("listing");
    return publicView(ctx, row);
  }
  if (row.ownerId === viewer.id) return ownerView(ctx, row);

  const seesAddress = (await addressViewers.run(ctx, { listingId: id, viewerId: viewer.id })).includes(true);
  if (row.takedownReason !== null && !seesAddress && !viewer.isAdmin) throw notFound("listing");
  if (row.active) await noteVisit(ctx, id, viewer.id);
  return {
    ...publicView(ctx, row),
    ...(seesAddress && addressOf(row)),
    ...(viewer.isAdmin && { takedownReason: row.takedownReason }),
  };
}

export async function pageOwnListings(
  ctx: Context,
  ownerId: string,
  query: PageQuery & { q?: string },
): Promise<Page<Listing>> {
  const words = query.q?.split(/\s+/) ?? [];
  const found = selectShown(ctx)
    .where("ownerId", "=", ownerId)
    .where("archivedAt", "is", null)
    .where((where) => where.and(words.map((word) => sql<boolean>`strpos(lower(title), lower(${word})) > 0`)));
  return mapPage(await pageById(found, query), (row) => ownerView(ctx, row));
}

/** An owner's active listings, as a stranger sees them. */
export async function pageActiveListings(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<Listing>> {
  const active = selectShown(ctx).where("ownerId", "=", ownerId).where("active", "=", true);
  return mapPage(await pageById(active, query), (row) => publicView(ctx, row));
}
