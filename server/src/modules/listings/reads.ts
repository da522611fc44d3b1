import { notFound } from "@peer-rental/core/api";

import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { firstOf } from "../../kernel/rows.ts";
import type { ListingRow } from "./tables.ts";

const selectListings = ({ db }: Context, ids: string[]) =>
  db.selectFrom("listings").selectAll().where("id", "=", anyId(ids));

export const readListing = async (ctx: Context, id: string): Promise<ListingRow> =>
  firstOf(await readListings(ctx, [id]), () => notFound("listing"));

export async function readOwnListing(ctx: Context, ownerId: string, id: string): Promise<ListingRow> {
  const listing = await readListing(ctx, id);
  if (listing.ownerId !== ownerId || listing.archivedAt) throw notFound("listing");
  return listing;
}

export const readListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : selectListings(ctx, ids).execute();

/** The listings that these lines name, each once. */
export const listingsOf = (ctx: Context, lines: { listingId: string }[]): Promise<ListingRow[]> =>
  readListings(ctx, [...new Set(lines.map(({ listingId }) => listingId))]);

/**
 * The first lock of every transaction that takes or frees dates. Taking them all at once, in id order, is what keeps
 * racing bookings from deadlocking.
 */
export const lockListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : selectListings(ctx, ids).orderBy("id").forNoKeyUpdate().execute();
