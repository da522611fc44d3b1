import fs from "node:fs";

import { describe, expect, test } from "vitest";

import { openDeal } from "../server/test/payments/harness.ts";
import { book, bringTo, newRental } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { addTestMethod } from "./support/payments.ts";

describe.skipIf(!hasChromium)("payments", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("a renter saves methods, changes the default, and can remove only one that is not in use", async () => {
    const payer = await server.user();
    const phone = await openPhone(payer, "/projects/payment-methods");
    await phone.see("No payment method yet");
    await phone.inspect("payments-methods-empty");
    await phone.tap("Add a payment method");
    await phone.see("Test mode");
    await phone.inspect("payments-methods-sheet");
    await phone.tap("Save");
    await phone.see("Debit card ending");
    await addTestMethod(phone, "Checking account");

    await phone.tap(/^More for Checking/);
    await phone.tap("Make default");
    await expect.poll(async () => (await payer.get("/payment-methods")).items[0].kind).toBe("bank");
    await phone.tap(/^More for Debit card/);
    await phone.tap("Remove");
    await phone.see("Refunds of earlier payments");
    await phone.tap("Remove");
    await phone.seeNo("Debit card ending");

    await (await openDeal(server, { payer })).hold(5000);
    await phone.tap(/^More for Debit card/);
    await phone.tap("Remove");
    await phone.see("Refunds of earlier payments");
    await phone.tap("Remove");
    await phone.see("This method is in use for Utility trailer");
    await phone.seeNo("Refunds of earlier payments");
    await phone.inspect("payments-methods");
  });

  test("a renter sees every hold, charge and refund, and pays a debt once through a timeout", async () => {
    const deal = await openDeal(server, { token: "bank_returned", title: "Plate compactor" });
    await deal.charge(11800);
    await server.skip({ days: 10 });
    const rental = await openDeal(server, { payer: deal.payer });
    await rental.capture(await rental.hold(1186));
    await rental.hold(20000, { purpose: "deposit" });
    await rental.refund(503);

    const phone = await openPhone(deal.payer, "/bookings/payment-history");
    await phone.see("You owe $118.00 for Plate compactor", "Deposit hold", "On hold", "$5.03");
    await phone.inspect("payments-history");
    await phone.tap("Pay now for Plate compactor");
    await addTestMethod(phone, "Card with a slow bank", "Add a card");
    await phone.tap("Pay $118.00");
    await phone.seeRefusal("The bank didn't answer in time");
    await phone.inspect("payments-pay-sheet");
    await Promise.all([phone.page.waitForResponse(/\/pay$/), phone.tap("Pay $118.00")]);
    await phone.tap("Pay $118.00");
    await phone.see("You no longer owe anything");
    await phone.tap("OK");
    await phone.seeNo("You owe");
    expect((await deal.totals()).captured).toBe(11800 + 1186);
  });

  test("an owner mends a failed payout and downloads the statement", async () => {
    const owner = await server.user({ owner: true });
    const earn = async (title: string, amount: number, thenDays: number) => {
      const deal = await openDeal(server, { owner, title });
      await deal.charge(amount + 1800);
      await deal.earn(amount);
      await server.skip({ days: thenDays });
    };
    await earn("Mini excavator", 124000, 31);
    await earn("Utility trailer", 48000, 60);
    await owner.put("/me/payout-account", { token: "bank_closed" });
    await earn("Tandem axle dump trailer with a very long name", 12000, 2);

    const phone = await openPhone(owner, "/my-listings/payouts", { viewport: { width: 320, height: 1500 } });
    await phone.see("We couldn't pay into", "Failed", "$1,240.00");
    await phone.inspect("payments-payouts-failed");
    await phone.page.setViewportSize({ width: 390, height: 844 });
    await phone.tap("Update bank details");
    await phone.inspect("payments-bank-sheet");
    await phone.tap("Save");
    await phone.see("Ready for payouts");
    await server.sweep();
    await phone.seeNo("Waiting to be sent");
    await phone.inspect("payments-payouts");
    await server.skip({ days: 2 });
    await phone.see("$1,840.00");
    expect((await providerTotals(server, owner)).paidOut).toBe(184000);

    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("2027 statement (CSV)")]);
    expect(download.suggestedFilename()).toBe("statement-2027.csv");
    expect(fs.readFileSync(await download.path(), "utf8")).toMatch(/^\uFEFF"Date.*Rental: Mini excavator/s);
  });

  test("an owner sees what is coming and what is held, and opens the booking", async () => {
    const dates = { start: "2028-06-03", end: "2028-06-05" };
    await server.setClock("2028-06-02T15:00:00Z");
    const { owner, renter, path } = await newRental(server, { stage: "returned", ...dates });
    await renter.post(`${path}/problem`, { description: "The hitch was bent." });
    const listing = await createListing(owner, { title: "Pressure washer" });
    const coming = await bringTo("approved", owner, await book(renter, { listingId: listing.id, ...dates }));

    const phone = await openPhone(owner, "/my-listings/payouts");
    await phone.see("A reported problem is open.", "Payout on Jun 7, 2028", "$240.00");
    await phone.inspect("payments-payouts-upcoming");
    await phone.tap(/^Pressure washer/);
    await expect.poll(() => phone.page.url()).toContain(`/booking/${coming.id}`);

    const admin = await openPhone(await server.user({ admin: true }), `/bookings/admin-booking/${coming.id}`);
    await admin.see("Not earned yet");
    await admin.text("$141.60 credit").scrollIntoViewIfNeeded();
    await admin.inspect("payments-ledger");
    await admin.goTo(`/bookings/admin-user/${renter.id}`);
    await admin.text("Latest payouts").scrollIntoViewIfNeeded();
    await admin.inspect("payments-admin-user");
  });

  test("a new owner is asked for bank details, and a failed load can be tried again", async () => {
    const phone = await openPhone(await server.user(), "/bookings/payment-history", { colorScheme: "dark" });
    await phone.see("No payments yet");
    await phone.inspect("payments-history-empty");

    const stalled = [];
    await phone.page.route("**/payouts/summary", (route) => void stalled.push(route));
    await phone.goTo("/my-listings/payouts");
    await expect.poll(() => stalled.length).toBeGreaterThan(0);
    await phone.inspect("payments-payouts-loading");
    const json = { code: "wrong_state", message: "Payouts can't be read just now.", errors: [] };
    await phone.page.route("**/payouts/summary", (route) => route.fulfill({ status: 409, json }));
    await phone.page.reload();
    await phone.see("This didn't load");
    await phone.inspect("payments-payouts-error");

    await phone.page.unrouteAll();
    await phone.tap("Try again");
    await phone.see("No payouts yet");
    await phone.inspect("payments-payouts-empty");
    await phone.tap("Add bank details");
    await phone.tap("Save");
    await phone.see("Ready for payouts");
  });

  test("support sees that the books agree, and then a charge made behind our back", async () => {
    const phone = await openPhone(await server.user({ admin: true }), "/explore/reconciliation");
    await phone.see("The books agree to the cent");
    await phone.inspect("payments-reconciliation");

    const payer = await server.user();
    await addMethod(payer);
    const provider = server.ctx.providers.payments;
    const [{ id: instrumentId }] = await provider.listMethods(payer.id);
    await provider.hold({ key: "stray-hold", instrumentId, amount: 700 });
    await provider.capture({ key: "stray-capture", holdKey: "stray-hold", amount: 700 });
    await phone.tap("Check again");
    await phone.see("3 differences", "$7.00 capture, succeeded");
    await phone.inspect("payments-reconciliation-differs");
  });
});
