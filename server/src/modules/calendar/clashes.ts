import { sql } from "kysely";

import type { Context } from "../../kernel/context.ts";
import { renterNameOf } from "./blocks.ts";
import { spanOf } from "./describe.ts";

/** The bookings still to come, or under way, that an event from one of these sources overlaps. */
export async function readClashes(ctx: Context, sourceIds: string[]) {
  if (sourceIds.length === 0) return [];
  const rows = await ctx.db
    .selectFrom("calendarSources as source")
    .innerJoin("blocks as rental", "rental.listingId", "source.listingId")
    .leftJoin("users", "users.id", "rental.renterId")
    .select([
      "source.id as sourceId",
      "rental.originId as bookingId",
      "rental.starts",
      "rental.ends",
      renterNameOf("rental"),
    ])
    .where("source.id", "in", sourceIds)
    .where("rental.stage", "in", ["reserved", "out"])
    .where(
      sql<boolean>`exists (
        select from blocks event
        where event.listing_id = rental.listing_id and event.origin_id = source.id
          and coalesce(event.unit_id = rental.unit_id, true)
          and tsrange(event.starts, event.reach) && tsrange(rental.starts, rental.ends)
      )`,
    )
    .orderBy("rental.starts")
    .execute();
  return rows.map(({ starts, ends, ...clash }) => ({ ...clash, ...spanOf({ starts, ends }) }));
}
