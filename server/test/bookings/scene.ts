import { afterEach, beforeEach } from "vitest";

import { addDays } from "@peer-rental/core/time";

import { toInstant, wallTimeAt } from "../../src/kernel/zones.ts";
import { newRental } from "../support/bookings.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { providerTotals } from "../support/payments.ts";
import { type ServerOptions, type TestUser, serverForSuite } from "../support/server.ts";

const ZONE = "America/Chicago";
export const HOURLY_AND_WEEKLY = { rateHour: 800, rateWeek: 15_000 };
export const key = (value: string) => ({ "idempotency-key": value });

/**
 * The clock only moves on, so each test starts at 10:00 on a day of its own, day 0, and counts from there. Every test
 * ends by checking the money invariants and reconciling with the provider.
 */
export function sceneForSuite(options?: ServerOptions) {
  const server = serverForSuite(options);
  let today = "";
  const day = (offset: number) => addDays(today, offset);
  const goTo = (offset: number, time = "10:00") => server.setClock(toInstant(`${day(offset)}T${time}`, ZONE));
  /** Moves the clock without running the sweep. */
  const outrunSweep = (offset: number, time: string) => {
    (server.ctx.clock as any).heldAt = toInstant(`${day(offset)}T${time}`, ZONE);
  };

  beforeEach(async () => {
    today = addDays(wallTimeAt(server.ctx.clock.now(), ZONE).slice(0, 10), 1);
    await goTo(0);
  });
  afterEach(() => expectSoundBooks(server));

  return {
    server,
    day,
    goTo,
    outrunSweep,
    /** Three days, from day 5 to day 7: $120, and $141.60 in all. */
    rental: (options: Parameters<typeof newRental>[1] = {}) =>
      newRental(server, { start: day(5), end: day(7), ...options }),
    item: (listing: { id: string }, from = 5, to = 7) => ({ listingId: listing.id, start: day(from), end: day(to) }),
    money: (user: TestUser) => providerTotals(server, user),
    payouts: async (owner: TestUser) => (await owner.get("/payouts")).items,
    notices: async (user: TestUser) => (await user.get("/notices")).items.map((notice) => notice.title.split(":")[0]),
    flags: (bookingId: string) =>
      server.ctx.db
        .selectFrom("flags")
        .select(["kind", "status"])
        .where("bookingId", "=", bookingId)
        .orderBy("id")
        .execute(),
    dayStates: async (user: TestUser, listing: { id: string }, from: number, to: number) =>
      (await user.get(`/listings/${listing.id}/calendar?from=${day(from)}&to=${day(to)}`)).days.map(
        ({ state }) => state,
      ),
  };
}
