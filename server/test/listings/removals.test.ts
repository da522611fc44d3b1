import { expect, test } from "vitest";

import { newRental } from "../support/bookings.ts";
import { listingFields } from "../support/listings.ts";
import { serverForSuite } from "../support/server.ts";

const server = serverForSuite();

test("a takedown declines waiting requests, releases their holds, and can't be undone by copying", async () => {
  const { owner, renter, listing, path } = await newRental(server);
  const admin = await server.user({ admin: true });
  await admin.post(`/admin/listings/${listing.id}/take-down`, { reason: "Stolen." });
  await server.sweep();
  expect((await renter.get(path)).status).toBe("declined");
  expect((await server.stranger.get(`/sandbox/provider/${renter.id}`)).held).toBe(0);

  const copy = await owner.try.post("/listings", await listingFields(owner, { copyOf: listing.id }));
  expect([copy.status, (await owner.get("/me/listings")).items.length]).toEqual([409, 1]);
});
