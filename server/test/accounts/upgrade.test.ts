import { sql } from "kysely";
import { expect, test } from "vitest";

import archiveMigration from "../../src/db/migrations/0042-listing-archive.ts";
import contactsMigration from "../../src/db/migrations/0046-contacts.ts";
import safetyMigration from "../../src/db/migrations/0047-personal-safety.ts";
import { newRental } from "../support/bookings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

/** Runs a migration's changes to rows again, on rows that a test has put back as 0.1.0 stored them. */
async function mendRows(migration: string) {
  for (const [statement] of migration.matchAll(/^(update|insert|delete) [^;]+/gm))
    await sql.raw(statement).execute(server.ctx.db);
}
const titlesOf = async (user) => (await user.get("/notices")).items.map(({ title }) => title);

test("a stored title loses its control characters", async () => {
  const { owner, listing } = await newRental(server);
  await server.ctx.db.updateTable("listings").set({ title: "Table\r\nsaw\u0007\u001b" }).execute();
  await mendRows(archiveMigration);
  expect((await owner.get(`/listings/${listing.id}`)).title).toBe("Table saw");
});

test("stored notices that name a person go with that person's account", async () => {
  const { owner, renter, path } = await newRental(server, { stage: "returned" });
  await renter.patch("/me", { displayName: "Sample leaver" });
  await server.skip({ hours: 48 });
  for (const side of [owner, renter]) await side.post(`${path}/reviews`, { stars: 5 });
  await renter.post("/quotes", { ownerId: owner.id, request: "A trailer, please." });
  await server.ctx.db.updateTable("notices").set({ namedId: null }).execute();

  await mendRows(safetyMigration);
  await renter.delete("/me");
  expect(JSON.stringify(await owner.get("/notices"))).not.toContain("Sample leaver");
  expect(await titlesOf(owner)).toContain("New request: Utility trailer");
});

test("a booking that was approved before there were pickup reminders gets one", async () => {
  const { renter, booking } = await newRental(server, { stage: "approved" });
  const [{ pickupAt, dueAt }] = booking.lines;
  await server.ctx.db
    .updateTable("jobs")
    .set({ runAt: new Date(dueAt) })
    .where("subject", "=", booking.id)
    .execute();
  await mendRows(contactsMigration);
  await server.setClock(pickupAt);
  expect(await titlesOf(renter)).toContain("Pickup soon: Utility trailer");
});
