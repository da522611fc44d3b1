import { addDays } from "@peer-rental/core/time";

import { orderFor } from "../../server/test/support/bookings.ts";
import { createListing } from "../../server/test/support/listings.ts";
import { addMethod } from "../../server/test/support/payments.ts";
import type { TestServer } from "../../server/test/support/server.ts";

/**
 * A new owner and renter with a three-day booking at $40 a day, taken through `moves`. It starts `inDays` from the
 * server's today, so that tests which move the clock can share a server.
 */
export async function stageRental(
  server: TestServer,
  moves: string[] = [],
  { inDays = moves.includes("handover") ? 0 : 10, titles = ["Utility trailer"], deposit = 0, token = "card_ok" } = {},
) {
  const owner = await server.user({ owner: true, displayName: "Sample owner" });
  const renter = await server.user({ displayName: "Sample renter" });
  const items = [];
  for (const title of titles) {
    const { id, today } = await createListing(owner, { title, deposit, rateWeek: 15_000 });
    items.push({ listingId: id, start: addDays(today, inDays), end: addDays(today, inDays + 2) });
  }
  const { bookings } = await renter.post("/checkout", await orderFor(renter, items, await addMethod(renter, token)));
  const [{ id }] = bookings;
  for (const move of moves) await owner.post(`/bookings/${id}/${move}`);
  return { id, owner, renter, booking: bookings[0], path: `/bookings/booking/${id}` };
}
