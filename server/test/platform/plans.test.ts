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
const COPIES = 5000;

/** Rows and index entries that this transaction has read. */
async function entriesRead({ db }, table: string): Promise<number> {
  const { rows } = await sql`
    select pg_stat_get_xact_tuples_returned(${table}::regclass) + sum(pg_stat_get_xact_tuples_returned(indexrelid)) as entries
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
    return { renterId: renter.id, booking_id: booking.id, project_id: cart.id };
  }
  beforeAll(async () => {
    [wanted, other] = [await rentalAndCart(), await rentalAndCart()];
  });

  const readCart = (ctx) => readProjectItems(ctx, wanted.project_id);
  const readBooking = (ctx) => showBookings(ctx, [wanted.booking_id], wanted.renterId);

  test.each([
    ["project_items", "project_id", readCart],
    ["booking_lines", "booking_id", readBooking],
    ["booking_events", "booking_id", readBooking],
    ["booking_changes", "booking_id", readBooking],
  ])("reads little of %s once it has grown and been analysed", (table, parent, read) =>
    inTransaction(server.ctx, async (ctx) => {
      const name = sql.table(table);
      await sql`analyze ${name}`.execute(ctx.db);
      for (let run = 0; run < RUNS_TO_SETTLE; run++) await read(ctx);
      // The copies belong to parents that don't exist, so foreign keys must not be checked.
      await sql`set local session_replication_role = replica`.execute(ctx.db);
      const { numAffectedRows } = await sql`
        insert into ${name} select copy.* from ${name} original, generate_series(1, ${COPIES}) number,
          jsonb_populate_record(original, jsonb_build_object(
            'id', md5(original.id::text || number), ${sql.lit(parent)}, md5(number::text)
          )) copy
        where original.${sql.ref(parent)} = ${other[parent]}`.execute(ctx.db);
      expect(numAffectedRows).toBeGreaterThanOrEqual(COPIES);
      // Autovacuum does this within a minute, and PostgreSQL then plans the statement again.
      await sql`analyze ${name}`.execute(ctx.db);

      const before = await entriesRead(ctx, table);
      expect(await read(ctx)).toHaveLength(1);
      const entries = (await entriesRead(ctx, table)) - before;
      expect(entries).toBeGreaterThan(0);
      expect(entries).toBeLessThan(20);
    }),
  );
});
