import fs from "node:fs/promises";

import { describe, expect, test } from "vitest";

import { addDays, describeSpan } from "@peer-rental/core/time";

import { book } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";
import { stageRental } from "./support/rentals.ts";

const MENU = "More for This booking";

/** Counts every tap from now on, whichever helper makes it. */
async function countTaps({ page }: Phone) {
  await page.evaluate(() => {
    Object.assign(window, { taps: 0 });
    addEventListener("pointerdown", () => (window as any).taps++, true);
  });
  return () => page.evaluate(() => (window as any).taps);
}

describe.skipIf(!hasChromium)("when plans change", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("the renter moves a booking in at most 6 taps, and the owner accepts in 2", async () => {
    const { owner, renter, booking } = await stageRental(server, ["approve"]);
    const span = { start: addDays(booking.start, -1), end: booking.end };
    const phone = await openPhone(renter, "/bookings");
    await phone.see("Utility trailer");
    const renterTaps = await countTaps(phone);
    await phone.tap(/Utility trailer/);
    await phone.tap("Change");
    await pickDays(phone, span.start, span.end);
    await phone.see("$35.40 more", "Free cancellation then runs until");
    await phone.inspect("change-form");
    await phone.tap("Send to the owner");
    await phone.see("You proposed a change");
    expect(await renterTaps()).toBeLessThanOrEqual(6);

    const owners = await openPhone(owner, "/bookings/inbox");
    await owners.see("Change proposed");
    const ownerTaps = await countTaps(owners);
    await owners.tap(/Change proposed/);
    await owners.see(describeSpan(booking), describeSpan(span), "$35.40 more", "Free cancellation then runs until");
    await owners.inspect("change-answer");
    await owners.tap("Accept change");
    await phone.see("The renter was charged $35.40.", "$177.00");
    expect(await ownerTaps()).toBe(2);
    expect((await providerTotals(server, renter)).captured).toBe(17_700);
  });

  test("the owner offers another item and a day more, and the renter pays the difference", async () => {
    const { owner, renter, booking, path } = await stageRental(server, ["approve"]);
    await createListing(owner, { title: "Box trailer", rateDay: 9000 });
    const owners = await openPhone(owner, path);
    await owners.tap("Change");
    await owners.tap("Offer another item");
    await owners.see("Box trailer");
    await owners.inspect("change-substitutes");
    await owners.tap(/Box trailer/);
    await owners.see("In place of Utility trailer", "No extra cost");
    await pickDays(owners, booking.start, addDays(booking.end, 1));
    await owners.see("$35.40 more");
    await owners.tap("Send to the renter");
    await owners.see("You proposed a change");

    const phone = await openPhone(renter, path);
    await phone.see("Sample owner proposes a change", "See Box trailer");
    await phone.inspect("change-substitute");
    await phone.tap("Accept change");
    await phone.tap("Pay $35.40");
    await owners.see("The renter was charged $35.40.");
    expect((await renter.get(`/bookings/${booking.id}`)).lines).toMatchObject([{ title: "Box trailer" }]);
  });

  test("an item that is out is given back early, and approving over a waiting extension warns first", async () => {
    const { id, owner, renter, booking, path } = await stageRental(server, ["approve", "handover"]);
    const phone = await openPhone(renter, path);
    await phone.tap(MENU);
    await phone.tap("Change");
    await pickDays(phone, addDays(booking.end, -1));
    await phone.see("$47.20 back");
    await phone.inspect("change-out");
    await phone.tap("Send to the owner");
    await phone.see("You proposed a change");
    await phone.tap(MENU);
    await phone.tap("Withdraw change");
    await phone.see("no money moves");
    await phone.tap("Withdraw change");
    await phone.see("The renter withdrew the change.");

    const nextDay = addDays(booking.end, 1);
    await renter.post(`/bookings/${id}/extensions`, { newEnd: nextDay });
    const request = await book(await server.user(), { listingId: booking.listingId, start: nextDay, end: nextDay });
    const owners = await openPhone(owner, `/bookings/booking/${request.id}`);
    await owners.tap("Approve");
    await owners.see("wanted for Sample renter's extension");
  });

  test("the owner gives $20 back, and the renter saves a receipt made out to an employer", async () => {
    const { owner, renter, path } = await stageRental(server, ["approve", "handover"]);
    const owners = await openPhone(owner, path);
    await owners.tap(MENU);
    await owners.tap("Refund part of it");
    await owners.type("Amount to take off", "$20");
    await owners.type("Reason", "The ramp stuck.");
    await owners.see("$100.00");
    await owners.inspect("discount");
    await owners.tap("Refund $23.60");

    const phone = await openPhone(renter, path);
    await phone.see("Taken off by the owner", "$118.00", "The ramp stuck.");
    await phone.tap(MENU);
    await phone.tap("Receipt");
    await phone.tap("Bill to…");
    await phone.type("Bill to", "Sample Ltd");
    await phone.tap("Save");
    await phone.seeNo("Make the receipt out to");
    await phone.see("Sample Ltd", "Test mode");
    await phone.inspect("receipt");
    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("Save as PDF")]);
    expect(download.suggestedFilename()).toMatch(/^receipt-\w{8}\.pdf$/);
    expect(await fs.readFile(await download.path(), "latin1")).toMatch(/^%PDF.*%%EOF\s*$/s);
  });

  test("one extra charge is paid, and another is disputed and decided by support", async () => {
    const { id, owner, renter, path } = await stageRental(server, ["approve", "handover"]);
    const owners = await openPhone(owner, path);
    await owners.tap(MENU);
    await owners.tap("Add an extra charge");
    await owners.type("Amount", "40");
    await owners.type("What it is for", "Diesel");
    await owners.inspect("charge-form");
    await owners.tap("Ask for $40.00");

    const phone = await openPhone(renter, path);
    await phone.see("Waiting for you");
    await phone.inspect("charge-answer");
    await phone.tap("Pay $40.00");
    await phone.see("Pay the extra charge");
    await phone.tap("Pay $40.00");
    await owners.see("Extra charge: Diesel", "$160.00");

    await owner.post(`/bookings/${id}/charges`, { amount: 3000, note: "Cleaning" });
    await phone.tap("Dispute");
    await phone.type("Your reason", "I swept it.");
    await phone.tap("Send to support");
    await phone.see("With support");

    const support = await openPhone(await server.user({ admin: true }), "/explore/flag-queue");
    await support.tap(/Disputed extra charge/);
    await support.tap("Open the charge");
    await support.tap("Decide the charge");
    await support.type("Amount allowed", "10");
    await support.type("Reason", "A little mud.");
    await support.inspect("charge-decide");
    await support.tap("Charge the renter $10.00");
    await phone.see("Support allowed $10.00 of the extra charge of $30.00.", "$191.60");
  });

  test("support enters a tax rate, which is then on a booking's bill and in the report", async () => {
    const support = await openPhone(await server.user({ admin: true }), "/explore/admin");
    await support.tap(/Sales tax/);
    await support.see("No sales tax is charged");
    await support.tap("Add a rate");
    await support.type("State or ZIP code", "zz");
    await support.type("Rate in percent", "8.25");
    await support.tap("Save rate");
    await support.seeRefusal("ZZ isn't a state or a ZIP code we know.");
    await support.type("State or ZIP code", "tx");
    await support.tap("Save rate");
    await support.see("Texas");
    await support.inspect("tax-rates");

    const { renter, path } = await stageRental(server, ["approve"]);
    await (await openPhone(renter, path)).see("Sales tax (8.25%)", "$9.90", "$151.50");
    await support.tap("Monthly report");
    await support.see("TX at 8.25%", "On $120.00", "$9.90");
    await support.inspect("tax-report");
  });
});
