import { expect, test } from "vitest";

import { loadSampleData } from "../../src/sample/index.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { START, serverForSuite } from "../support/server.ts";

const server = serverForSuite({ clock: { now: () => new Date(START) } });
const distinct = async (table, column) =>
  (await server.ctx.db.selectFrom(table).select(column).distinct().orderBy(column).execute()).map((row) => row[column]);

test("the sample data has every category and every state of a booking, with sound books, and loads once", async () => {
  await loadSampleData(server.marketplace);
  await loadSampleData(server.marketplace);

  expect(await distinct("listings", "id")).toHaveLength(60);
  expect(await distinct("listings", "category")).toHaveLength(6);
  expect(await distinct("bookings", "status")).toEqual([
    "active",
    "approved",
    "cancelled",
    "completed",
    "declined",
    "expired",
    "requested",
    "returned",
  ]);
  expect(await distinct("listings", "quantity")).toEqual([1, 3]);
  expect(await distinct("listings", "rateMonth")).toContain(120_000);
  expect(await distinct("rentalRules", "instantBook")).toContain(true);
  expect(await distinct("outsideRentals", "id")).toHaveLength(1);
  expect(await distinct("bookingChanges", "id")).toHaveLength(2);
  expect(await distinct("extraCharges", "status")).toEqual(["requested"]);
  expect((await distinct("users", "displayName")).filter((name) => !name.startsWith("Sample "))).toEqual([]);
  await expectSoundBooks(server);
});
