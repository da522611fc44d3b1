import { expect, test } from "vitest";

import { compose } from "../../src/compose.ts";
import { orderFor } from "../support/bookings.ts";
import { expectSoundBooks } from "../support/invariants.ts";
import { createListing } from "../support/listings.ts";
import { providerTotals } from "../support/payments.ts";
import { runCommand } from "../support/process.ts";
import { WEB_DIR, serverForSuite } from "../support/server.ts";
import { processorForSuite } from "./remote/launch.ts";

const { environment, tell } = processorForSuite();
const server = serverForSuite({ environment });

test.each(["before", "after"])(
  "a booking is paid and refunded once, when each call's connection is cut %s it takes effect",
  async (when) => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const { page } = await renter.post("/payment-entry-pages", { purpose: "payment" });
    const method = await renter.post("/payment-methods", { token: page.token });
    const order = await orderFor(renter, [{ listingId: (await createListing(owner)).id }], method.id);
    await tell("cut", when);

    const checkOut = () => renter.try.post("/checkout", order, { "idempotency-key": when });
    expect((await checkOut()).status).toBe(504);
    const path = `/bookings/${(await checkOut()).body.bookings[0].id}`;
    expect((await owner.try.post(`${path}/approve`)).status).toBe(504);
    await server.skip({ minutes: 5 });
    expect((await renter.post(`${path}/cancel`)).status).toBe("cancelled");

    await server.skip({ minutes: 5 });
    await tell("cut", null);
    expect(await providerTotals(server, renter)).toMatchObject({ held: 0, captured: 14_160, refunded: 14_160 });
    await expectSoundBooks(server);
  },
);

test("a database that holds an adapter's payments doesn't start without it", async () => {
  await server.marketplace.close();
  const place = { mode: "demo", dataDir: server.dataDir, webDir: WEB_DIR } as const;
  const start = (more) => compose(place, { environment: { DATABASE_URL: server.databaseUrl, ...more } });
  await expect(start({})).rejects.toThrow(/Set PAYMENTS_ADAPTER/);
  await expect(start({ PAYMENTS_ADAPTER: "nowhere.js" })).rejects.toThrow(/could not be loaded/);
  server.marketplace = await start(environment);
});

test("the command checks an adapter against the contract, and names the rule that a faulty one breaks", async () => {
  const good = runCommand(["check-adapter"], { environment });
  expect([await good.exitCode, good.output]).toEqual([0, expect.stringMatching(/^\d\d passed, 0 failed$/m)]);

  const bad = runCommand(["check-adapter"], { environment: { ...environment, BROKEN_TOKEN: "card_disputed" } });
  expect([await bad.exitCode, bad.output]).toEqual([1, expect.stringMatching(/^FAILED {2}a disputed charge/m)]);
});
