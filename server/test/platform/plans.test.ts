import { sql } from "kysely";
import { beforeAll, describe, expect, test } from "vitest";

import { inTransaction } from "../../src/kernel/context.ts";
import { showBookings } from "../../src/modules/bookings/index.ts";
import { readProjectItems } from "../../src/modules/projects/index.ts";
import { newRental } from "../support/bookings.ts";
import { fillCart } from "../support/projects.ts";
import { hasPostgres, serverForSuite } from "../support/server.ts";

/** PostgreSQL settles on a prepared plan after five runs. */
const RUNS_TO_SETTLE = 6;
const COPIES = 1000;

async function indexEntriesRead({ db }, table: string): Promise<number> {
  const { rows } = await sql`select sum(pg_stat_get_xact_tuples_returned(indexrelid)) as entries
    from pg_index where indrelid = ${table}::regclass`.execute(db);
  return rows[0].entries;
}

describe.skipIf(!hasPostgres)("a plan that was prepared while its table was small", () => {
  const server = serverForSuite({ database: "postgres" });
  let wanted, other;

  async function rentalAndCart() {
    const { owner, renter, listing, booking, path } = await newRental(server, { stage: "approved" });
    const extension = await renter.post(`${path}/extensions`, { newEnd: "2027-06-06" });
    await owner.post(`/extensions/${extension.id}/decline`);
    const cart = await fillCart(renter, [{ listingId: listing.id }]);
    return { renterId: renter.id, bookingId: booking.id, projectId: cart.id };
  }
  beforeAll(async () => {
    [wanted, other] = [await rentalAndCart(), await rentalAndCart()];
  });

  const readCart = (ctx) => readProjectItems(ctx, wanted.projectId);
  const readBooking = (ctx) => showBookings(ctx, [wanted.bookingId], wanted.renterId);

  test.each([
    ["project_items", "projectId", readCart],
    ["booking_lines", "bookingId", readBooking],
    ["booking_events", "bookingId", readBooking],
    ["extensions", "bookingId", readBooking],
  ])("reads little of %s once it has grown", (table, parent, read) =>
    inTransaction(server.ctx, async (ctx) => {
      const name = sql.table(table);
      await sql`analyze ${name}`.execute(ctx.db);
      for (let run = 0; run < RUNS_TO_SETTLE; run++) await read(ctx);
      const { numAffectedRows } = await sql`
        insert into ${name} select copy.* from ${name} original, generate_series(1, ${COPIES}) number,
          jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || number))) copy
        where original.${sql.ref(parent)} = ${other[parent]}`.execute(ctx.db);
      expect(numAffectedRows).toBeGreaterThanOrEqual(COPIES);

      const before = await indexEntriesRead(ctx, table);
      expect(await read(ctx)).toHaveLength(1);
      const entries = (await indexEntriesRead(ctx, table)) - before;
      expect(entries).toBeGreaterThan(0);
      expect(entries).toBeLessThan(20);
    }),
  );
});
