import { afterEach, describe, expect, test } from "vitest";

import { databaseLineForSuite } from "../server/test/support/database-line.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { fillCart } from "../server/test/support/projects.ts";
import { hasPostgres, serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium || !hasPostgres)("while the database is out of reach", () => {
  const line = databaseLineForSuite();
  const server = serverForSuite({ database: "embedded", environment: line.environment });
  const openPhone = phonesForSuite(server);
  afterEach(() => {
    line.mend();
    server.errors = server.errors.filter(({ msg }) => msg !== "the database is unavailable");
  });

  test("the app says so, keeps its session, and carries on afterwards", async () => {
    await createListing(await server.user({ owner: true }));
    const renter = await server.user();
    line.cut();
    const phone = await openPhone(renter);
    await phone.see("The service is unavailable for now. Try again in a minute.");
    await phone.inspect("outage-start");

    line.mend();
    await phone.tap("Try again");
    await phone.see("Utility trailer");
  });

  test("an order is shown as unconfirmed, and its retry has the same key", async () => {
    const listing = await createListing(await server.user({ owner: true }));
    const renter = await server.user();
    await addMethod(renter);
    const project = await fillCart(renter, [{ listingId: listing.id }]);
    const phone = await openPhone(renter, `/projects/checkout/${project.id}`);
    const keys = [];
    phone.page.on("request", (request) => {
      if (request.url().endsWith("/checkout")) keys.push(request.headers()["idempotency-key"]);
    });
    await phone.tap("Continue to payment");
    await phone.control(/^Request for \$/).click({ trial: true });

    line.cut();
    await phone.tap(/^Request for \$/);
    await phone.seeRefusal("Your order isn't confirmed yet");
    await phone.see("nobody is charged twice");
    await phone.inspect("outage-checkout");
    line.mend();
    await phone.tap("Retry");
    await phone.see("Waiting for Sample owner");
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect((await providerTotals(server, renter)).held).toBe(14_160);
  });
});
