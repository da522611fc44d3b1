import { notFound } from "@peer-rental/core/api";
import type { WallTime } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { announceChange } from "../../realtime/publish.ts";
import { type ListingRow, lockListings, readListings } from "../listings/index.ts";

export async function readOwnListings(ctx: Context, ownerId: string, ids: string[]): Promise<ListingRow[]> {
  const listings = await readListings(ctx, ids);
  if (listings.filter((listing) => listing.ownerId === ownerId && !listing.archivedAt).length < ids.length)
    throw notFound("listing");
  return listings;
}

/** Ownership is checked first, so that a stranger can't hold up another's listing. */
export async function lockOwnListings(ctx: Context, ownerId: string, ids: string[]): Promise<ListingRow[]> {
  await readOwnListings(ctx, ownerId, ids);
  return lockListings(ctx, ids);
}

export const lockOwnListing = async (ctx: Context, ownerId: string, id: string): Promise<ListingRow> =>
  (await lockOwnListings(ctx, ownerId, [id]))[0] as ListingRow;

export const nowAt = (ctx: Context, listing: Pick<ListingRow, "timeZone">): WallTime =>
  wallTimeAt(ctx.clock.now(), listing.timeZone);

export function announceCalendars(ctx: Context, listings: Pick<ListingRow, "ownerId">[]): void {
  announceChange(ctx, [...new Set(listings.map((listing) => listing.ownerId))], ["calendar"]);
}
