import { createListing } from "./listings.ts";
import { addMethod } from "./payments.ts";
import { fillCart } from "./projects.ts";
import type { TestServer, TestUser } from "./server.ts";

type Items = Parameters<typeof fillCart>[1];

/** Fills a cart, and gives the body for `POST /checkout`. */
export async function orderFor(renter: TestUser, items: Items, paymentMethodId?: string) {
  const project = await fillCart(renter, items);
  return {
    projectId: project.id,
    paymentMethodId: paymentMethodId ?? (await addMethod(renter)),
    expectedTotal: project.total,
  };
}

/** Requests one listing, for Jun 3–5 unless told otherwise, and gives the booking. */
export async function book(renter: TestUser, item: Items[number], paymentMethodId?: string) {
  const { bookings } = await renter.post("/checkout", await orderFor(renter, [item], paymentMethodId));
  return bookings[0];
}

const STAGES = {
  requested: [],
  approved: ["approve"],
  active: ["approve", "handover"],
  returned: ["approve", "handover", "return"],
};

/** Has the owner take a request as far as `stage`, without moving the clock. */
export async function bringTo(stage: keyof typeof STAGES, owner: TestUser, booking: any) {
  for (const move of STAGES[stage]) booking = await owner.post(`/bookings/${booking.id}/${move}`);
  return booking;
}

interface RentalOptions {
  stage?: keyof typeof STAGES;
  listing?: Record<string, unknown>;
  start?: string;
  end?: string;
  token?: string;
}

/** A new owner, renter and listing, and a booking between them. */
export async function newRental(server: TestServer, options: RentalOptions = {}) {
  const { stage = "requested", listing: fields, token, ...span } = options;
  const owner = await server.user({ owner: true });
  const renter = await server.user();
  const listing = await createListing(owner, fields);
  const methodId = await addMethod(renter, token);
  const booking = await bringTo(stage, owner, await book(renter, { listingId: listing.id, ...span }, methodId));
  return { owner, renter, listing, methodId, booking, path: `/bookings/${booking.id}` };
}
