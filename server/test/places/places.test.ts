import { sql } from "kysely";
import { expect, test } from "vitest";

import upgrade from "../../src/db/migrations/0041-listing-zones.ts";
import { placeOfZip, timeZoneAt } from "../../src/modules/places/index.ts";
import { newRental } from "../support/bookings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test.each([
  ["04730", "Houlton, ME", "America/New_York"],
  ["04619", "Calais, ME", "America/New_York"],
  ["86442", "Bullhead City, AZ", "America/Phoenix"],
  ["89029", "Laughlin, NV", "America/Los_Angeles"],
  ["00901", "San Juan, PR", "America/Puerto_Rico"],
  ["96799", "Pago Pago, AS", "Pacific/Pago_Pago"],
  ["96910", "Hagatna, GU", "Pacific/Guam"],
  ["09086", "APO (military mail)", "Europe/Berlin"],
])("%s is %s, in %s", async (zip, city, zone) => {
  const place = await placeOfZip(zip);
  expect([place.city, timeZoneAt(place)]).toEqual([city, zone]);
});

test("an upgrade mends a listing's zone, and its booking keeps its local times", async () => {
  const { lat, lng } = await placeOfZip("04730");
  const { renter, listing, path } = await newRental(server, {
    stage: "approved",
    listing: { pickupLat: lat, pickupLng: lng },
    start: "2027-06-03",
    end: "2027-06-03",
  });
  const booking = await renter.get(path);
  // As 0.1.0 stored them.
  const { db } = server.ctx;
  await db.updateTable("listings").set({ timeZone: "America/Moncton" }).where("id", "=", listing.id).execute();
  await sql`
    update booking_lines
    set time_zone = 'America/Moncton', pickup_at = pickup_at - interval '1 hour', due_at = due_at - interval '1 hour'
  `.execute(db);
  expect((await renter.get(path)).deadlines).not.toEqual(booking.deadlines);

  await db.transaction().execute((transaction) => sql.raw(upgrade).execute(transaction));
  await server.sweep();
  const { deadlines, lines } = await renter.get(path);
  expect({ deadlines, lines }).toEqual({ deadlines: booking.deadlines, lines: booking.lines });

  // Pickup is at 9:00 in Maine, which is 13:00 UTC, so this is 48.5 hours ahead.
  await server.setClock("2027-06-01T12:30Z");
  await renter.post(`${path}/cancel`, { expectedRefund: 4720 });
  expect((await server.stranger.get(`/sandbox/provider/${renter.id}`)).refunded).toBe(4720);
});
