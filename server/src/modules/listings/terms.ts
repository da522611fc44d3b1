import { sql } from "kysely";

import { jsonb } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import type { ListingRow } from "./tables.ts";

/**
 * Saves the weekday prices and rental terms of an owner's locked listings, in one statement for a whole fleet. No
 * module above keeps a copy of either, so none is told.
 */
export async function saveListingTerms(
  ctx: Context,
  ownerId: string,
  listings: Pick<ListingRow, "id" | "weekdayRates" | "rentalTerms">[],
): Promise<void> {
  const terms = listings.map(({ id, weekdayRates, rentalTerms }) => ({ id, weekdayRates, rentalTerms }));
  await sql`
    update listings set weekday_rates = terms."weekdayRates", rental_terms = terms."rentalTerms"
    from jsonb_to_recordset(${jsonb(terms)}) as terms (id uuid, "weekdayRates" jsonb, "rentalTerms" text)
    where listings.id = terms.id`.execute(ctx.db);
  announceChange(ctx, [ownerId], ["listings"]);
}
