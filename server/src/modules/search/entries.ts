import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { sql } from "kysely";

import { readState, writeState } from "../../db/app-state.ts";
import { type Db, anyId, jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { type ListingRow, listingChanged, lockListings } from "../listings/index.ts";
import { cellOf, nearnessAt, unitVector } from "./cells.ts";
import { isHeading, lexemesOf, spellingsOf } from "./language/lexemes.ts";
import * as vocabulary from "./language/vocabulary.ts";
import type { SearchEntry } from "./tables.ts";
import { prefixOf, toTsvector } from "./text-search.ts";

/** Raise this when a change to the code gives a listing another entry. A change to the vocabulary needs no such step. */
const ENTRY_FORMAT = 3;
const INDEX_VERSION = createHash("sha256")
  .update(JSON.stringify([ENTRY_FORMAT, vocabulary]))
  .digest("hex");
const LISTINGS_PER_BATCH = 500;

const pointOf = (listing: ListingRow) => ({ lat: listing.publicLat, lng: listing.publicLng });

function entryFor(listing: ListingRow): Omit<SearchEntry, "words"> & { lexemes: string[] } {
  const ranges = listing.deliveryOptions.map(({ maxMiles }) => maxMiles);
  return {
    listingId: listing.id,
    ...unitVector(pointOf(listing)),
    cell: cellOf(pointOf(listing)),
    price: listing.forRent ? listing.rateDay : (listing.salePrice ?? 0),
    forRent: listing.forRent,
    salePrice: listing.forSale ? listing.salePrice : null,
    deliveryNearness: ranges.length > 0 ? nearnessAt(Math.max(...ranges)) : null,
    category: listing.category,
    lexemes: lexemesOf(listing),
  };
}

async function replaceEntries(db: Db, listings: ListingRow[]): Promise<void> {
  const ids = listings.map(({ id }) => id);
  await db.deleteFrom("searchEntries").where("listingId", "=", anyId(ids)).execute();
  await db.deleteFrom("searchHeadings").where("listingId", "=", anyId(ids)).execute();
  const active = listings.filter((listing) => listing.active);
  if (active.length === 0) return;
  const entries = active.map(entryFor);
  const rows = entries.map(({ lexemes, ...entry }) => ({ ...entry, words: toTsvector(prefixOf(entry.cell), lexemes) }));
  await db.insertInto("searchEntries").values(rows).execute();

  const headings = entries.flatMap(({ listingId, lexemes }) =>
    lexemes.filter(isHeading).map((heading) => ({ listingId, heading })),
  );
  await sql`
    insert into search_headings
    select listing_id, heading, x, y, z, cell, price, for_rent, sale_price, delivery_nearness, category
    from jsonb_to_recordset(${jsonb(headings)}) as given ("listingId" uuid, heading text),
      lateral (select * from search_entries where listing_id = given."listingId" offset 0) entry`.execute(db);

  const spellings = active.flatMap((listing) =>
    spellingsOf(listing.title).map((word) => ({ cell: cellOf(pointOf(listing)), word })),
  );
  // In order, so that two new titles with the same new words can't wait for each other.
  await sql`
    insert into search_spellings
    select distinct * from unnest(${spellings.map(({ cell }) => cell)}::integer[], ${spellings.map(({ word }) => word)}::text[])
    order by 1, 2 on conflict do nothing`.execute(db);
}

export const keepEntriesCurrent = listingChanged.on(async ({ db }, { before, after }) => {
  const [old, entry] = [before, after].map((listing) => (listing?.active ? entryFor(listing) : null));
  if (!isDeepStrictEqual(old, entry)) await replaceEntries(db, [after]);
});

/** Indexes every listing again if the entries were made by another release. It is safe beside a running server. */
export async function refreshSearchIndex(ctx: Context): Promise<void> {
  if ((await readState(ctx.db, "search-index")) === INDEX_VERSION) return;
  const active = ctx.db.selectFrom("listings").select("id").where("active", "=", true).orderBy("id");
  let batch = await active.limit(LISTINGS_PER_BATCH).execute();
  if (batch.length > 0) ctx.log.info("Indexing the listings for search. This is done once after an upgrade.");
  while (batch.length > 0) {
    const ids = batch.map(({ id }) => id);
    await inTransaction(ctx, async (ctx) => replaceEntries(ctx.db, await lockListings(ctx, ids)));
    batch = await active
      .where("id", ">", ids.at(-1) ?? "")
      .limit(LISTINGS_PER_BATCH)
      .execute();
  }
  await writeState(ctx.db, "search-index", INDEX_VERSION);
}
