import { notFound } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import type { ListingRow } from "./tables.ts";

const selectListings = (ctx: Context) => ctx.db.selectFrom("listings").selectAll();

export const readListing = (ctx: Context, id: string): Promise<ListingRow> =>
  selectListings(ctx)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("listing"));

export async function readOwnListing(ctx: Context, ownerId: string, id: string): Promise<ListingRow> {
  const listing = await readListing(ctx, id);
  if (listing.ownerId !== ownerId) throw notFound("listing");
  return listing;
}

export const readListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : selectListings(ctx).where("id", "in", ids).execute();

/** The listings that these lines name, each once. */
export const listingsOf = (ctx: Context, lines: { listingId: string }[]): Promise<ListingRow[]> =>
  readListings(ctx, [...new Set(lines.map(({ listingId }) => listingId))]);

/**
 * The first lock of every transaction that takes or frees dates. Taking them all at once, in id order, is what keeps
 * racing bookings from deadlocking.
 */
export const lockListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : selectListings(ctx).where("id", "in", ids).orderBy("id").forNoKeyUpdate().execute();
