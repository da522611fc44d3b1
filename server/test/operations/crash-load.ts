import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { addDays } from "@peer-rental/core/time";

import { orderFor } from "../support/bookings.ts";
import type { Client } from "../support/client.ts";

/** One rental's way through the load: `status` is the last that the server confirmed. */
export interface Rental {
  renter: Client & { id: string };
  start: string;
  id?: string;
  status?: string;
  /** A request whose answer never came, and where it leads if it took effect. */
  unanswered?: { status: string; send: () => Promise<void> };
}

export interface Lane {
  owner: Client;
  renter: Rental["renter"];
  listingId: string;
  methodId: string;
}

const FIRST_DAY = "2027-07-01";
const STORIES = [["approve"], ["approve", "cancel"], ["cancel"], []];
const STATUS_AFTER = { checkout: "requested", approve: "approved", cancel: "cancelled" };

async function act(rental: Rental, status: string, user: Client, path: string, body: unknown) {
  const headers = { "idempotency-key": randomUUID() };
  async function send() {
    const answer = await user.post(path, body, headers);
    const booking = answer.bookings?.[0] ?? answer;
    expect(booking.status).toBe(status);
    Object.assign(rental, { id: booking.id, status, unanswered: undefined });
  }
  rental.unanswered = { status, send };
  await send();
}

/** Books, approves and cancels without a pause, until a request fails or `isOver` says so. */
export async function rentWithoutPause(
  { owner, renter, listingId, methodId }: Lane,
  load: { rentals: Rental[]; pick: (below: number) => number; onConfirmed: () => void; isOver: () => boolean },
) {
  for (let count = 0; !load.isOver(); count++) {
    const start = addDays(FIRST_DAY, count * 3);
    const order = await orderFor(renter, [{ listingId, start, end: addDays(start, 1) }], methodId);
    const rental: Rental = { renter, start };
    load.rentals.push(rental);
    await act(rental, STATUS_AFTER.checkout, renter, "/checkout", order);
    load.onConfirmed();
    for (const move of STORIES[load.pick(STORIES.length)]) {
      await act(rental, STATUS_AFTER[move], move === "approve" ? owner : renter, `/bookings/${rental.id}/${move}`, {});
      load.onConfirmed();
    }
  }
}

/** Every confirmed action is there, nothing was booked twice, and the provider holds and keeps just what it should. */
export async function expectNothingLost(stranger: Client, rentals: Rental[]) {
  for (const renter of new Set(rentals.map((rental) => rental.renter))) {
    const { items } = await renter.get("/bookings?limit=100");
    for (const { start, status, unanswered } of rentals.filter((rental) => rental.renter === renter)) {
      const found = items.filter((booking) => booking.lines[0].start === start).map((booking) => booking.status);
      expect([status ? [status] : [], ...(unanswered ? [[unanswered.status]] : [])]).toContainEqual(found);
    }
    const totalOf = (status: string) =>
      items.filter((booking) => booking.status === status).reduce((sum, { total }) => sum + total, 0);
    const { held, captured, refunded } = await stranger.get(`/sandbox/provider/${renter.id}`);
    expect({ held, kept: captured - refunded }).toEqual({ held: totalOf("requested"), kept: totalOf("approved") });
  }
}
