import { Readable } from "node:stream";

import { fillPath, notFound } from "@peer-rental/core/api";
import { type FeedAddresses, feedRoutes } from "@peer-rental/core/calendar";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { newSecret } from "../../kernel/secrets.ts";
import { readOwnListing } from "../listings/index.ts";
import { writeFeed } from "./feed-writer.ts";
import { announceCalendars } from "./own-listings.ts";
import { readUnits } from "./units.ts";

export async function readAddresses(
  ctx: Context,
  ownerId: string,
  listingId: string,
  origin: string,
): Promise<FeedAddresses> {
  await readOwnListing(ctx, ownerId, listingId);
  const rows = await ctx.db
    .insertInto("feedAddresses")
    .values([ownerId, listingId].map((subjectId) => ({ subjectId, ownerId, secret: newSecret() })))
    // Changing nothing, but so that a row that was there is returned too.
    .onConflict((existing) => existing.column("subjectId").doUpdateSet({ ownerId }))
    .returning(["subjectId", "secret"])
    .execute();
  const addressOf = (id: string) =>
    origin +
    fillPath(
      feedRoutes.feed.path,
      rows.find((row) => row.subjectId === id),
    );
  return { listing: addressOf(listingId), fleet: addressOf(ownerId) };
}

export async function dropAddress(ctx: Context, ownerId: string, listingId: string, scope: "listing" | "fleet") {
  const listing = await readOwnListing(ctx, ownerId, listingId);
  const subjectId = scope === "listing" ? listingId : ownerId;
  await ctx.db.deleteFrom("feedAddresses").where("subjectId", "=", subjectId).execute();
  announceCalendars(ctx, [listing]);
}

export async function openFeed(ctx: Context, secret: string, unitId?: string): Promise<Readable> {
  const { subjectId, ownerId } = await ctx.db
    .selectFrom("feedAddresses")
    .selectAll()
    .where("secret", "=", secret)
    .executeTakeFirstOrThrow(() => notFound("calendar"));
  const isFleet = subjectId === ownerId;
  const listings = await ctx.db
    .selectFrom("listings")
    .select(["id", "title", "timeZone"])
    .where(isFleet ? "ownerId" : "id", "=", subjectId)
    .where("archivedAt", "is", null)
    .execute();
  const name = isFleet ? "My rentals" : (listings[0]?.title ?? "");
  const unitsOf = await readUnits(ctx, idsOf(listings));
  const withUnits = listings.map((listing) => ({ ...listing, units: unitsOf(listing.id) }));
  return Readable.from(writeFeed(ctx, name, withUnits, unitId), { objectMode: false });
}
