import { describe, expect, test } from "vitest";

import { openDeal } from "../server/test/payments/harness.ts";
import { processorForSuite } from "../server/test/payments/remote/launch.ts";
import { addMethod } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium)("with the local provider", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("a refund that can't go back is sent where the renter says, once that account is verified", async () => {
    const deal = await openDeal(server, { token: "bank_ok" });
    await deal.charge(5000);
    await server.skip({ days: 100 });
    await deal.refund(2000);
    await addMethod(deal.payer, "bank_unverified");

    const phone = await openPhone(deal.payer, "/bookings/payment-history");
    await phone.see("Where should we send $20.00?", "Choose where it goes");
    await phone.inspect("processors-waiting");
    await phone.tap(/^Choose where the refund/);
    await phone.tap(/Waiting to be verified/);
    await phone.inspect("processors-choosing");
    await phone.tap("Receive $20.00");
    await phone.seeRefusal(/still being verified/);

    await server.skip({ days: 3 });
    await phone.tap("Receive $20.00");
    await phone.see("Refund sent");
    expect((await deal.totals()).refunded).toBe(2000);
  });
});

describe.skipIf(!hasChromium)("with an adapter", () => {
  const { environment } = processorForSuite();
  const server = serverForSuite({ environment });
  const openPhone = phonesForSuite(server);

  test("a card is entered on the processor's own page", async () => {
    const phone = await openPhone(await server.user(), "/explore/payment-methods");
    await phone.tap("Add a payment method");
    const [page] = await Promise.all([phone.page.context().waitForEvent("page"), phone.tap("Open the secure page")]);
    await page.getByText("A sample page for entering a card.").waitFor();
    await page.close();
    await phone.inspect("processors-entry-page");
    await phone.tap("Save");
    await phone.see(/^Debit card ending/);
  });
});
