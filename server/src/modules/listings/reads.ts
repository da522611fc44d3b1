import { notFound } from "@peer-rental/core/api";

import { type Db, anyId } from "../../db/schema.ts";
import { type Slots, defineQuery } from "../../db/statements.ts";
import type { Context } from "../../kernel/context.ts";
import { firstOf } from "../../kernel/rows.ts";
import type { ListingRow } from "./tables.ts";

type Ids = Slots<{ ids: string[] }>;

const selectListings = (db: Db, { ids }: Ids) => db.selectFrom("listings").selectAll().where("id", "=", anyId(ids));
const read = defineQuery(selectListings);
const lock = defineQuery((db, ids: Ids) => selectListings(db, ids).orderBy("id").forNoKeyUpdate());

export const readListing = async (ctx: Context, id: string): Promise<ListingRow> =>
  firstOf(await readListings(ctx, [id]), () => notFound("listing"));

export async function readOwnListing(ctx: Context, ownerId: string, id: string): Promise<ListingRow> {
  const listing = await readListing(ctx, id);
  if (listing.ownerId !== ownerId) throw notFound("listing");
  return listing;
}

export const readListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : read(ctx.db, { ids });

/** The listings that these lines name, each once. */
export const listingsOf = (ctx: Context, lines: { listingId: string }[]): Promise<ListingRow[]> =>
  readListings(ctx, [...new Set(lines.map(({ listingId }) => listingId))]);

/**
 * The first lock of every transaction that takes or frees dates. Taking them all at once, in id order, is what keeps
 * racing bookings from deadlocking.
 */
export const lockListings = async (ctx: Context, ids: string[]): Promise<ListingRow[]> =>
  ids.length === 0 ? [] : lock(ctx.db, { ids });
