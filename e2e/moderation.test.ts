import { describe, expect, test } from "vitest";

import { formatCents } from "@peer-rental/core/money";

import { newRental } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { addTestMethod } from "./support/payments.ts";
import { pickPhotos } from "./support/photos.ts";

describe.skipIf(!hasChromium)("support staff", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("refuse an ID with a reason, then approve the next one", async () => {
    const owner = await openPhone(await server.user(), "/my-listings/become-owner");
    await owner.type("Legal name", "Sample owner");
    await pickPhotos(owner, /^Add photos/, 3);
    await owner.tap("Remove photo 3");
    await owner.inspect("moderation-owner-form");
    await owner.tap("Send for review");
    await owner.see("In review");
    await addTestMethod(owner, "Checking account", "Add bank details");
    await owner.see("Ready for payouts");

    const admin = await openPhone(await server.user({ admin: true }), "/bookings/account");
    await admin.tap(/^Admin/);
    await admin.see("1 waiting");
    await admin.inspect("moderation-home");
    await admin.tap(/^Identity queue/);
    await admin.control("ID photo 2 of 2").locator("img").waitFor();
    await admin.inspect("moderation-identities");
    await admin.tap("ID photo 2 of 2");
    const document = admin.page.getByRole("img", { name: "ID photo 2 of 2" });
    await expect.poll(() => document.evaluate((image) => image.naturalWidth)).toBe(320);
    await admin.inspect("moderation-document");
    await admin.tap("Close");
    await admin.tap("Refuse Sample owner");
    await admin.type("Reason", "The expiry date is cut off.");
    await admin.inspect("moderation-refuse");
    await admin.tap("Refuse documents");
    await admin.see("Nobody is waiting");

    await owner.see("The expiry date is cut off.");
    await pickPhotos(owner);
    await owner.tap("Send for review");
    await admin.tap("Approve Sample owner");
    await admin.tap("Verify");
    await owner.see("You can list equipment.", "List an item");
    await owner.inspect("moderation-owner-verified");
  });

  test("follow a reported listing to its owner, suspend them and close the flag", async () => {
    const owner = await server.user({ owner: true, displayName: "Sample owner 2" });
    const listing = await createListing(owner);
    const renter = await openPhone(await server.user(), `/bookings/report/listing/${listing.id}`);
    await renter.type("What happened?", "The photo is of another trailer.");
    await renter.inspect("moderation-report");
    await renter.tap("Send report");
    await renter.see("Report sent");

    const admin = await openPhone(await server.user({ admin: true }), "/bookings/flag-queue");
    await admin.see("The photo is of another trailer.");
    await admin.inspect("moderation-flags");
    await admin.tap(/another trailer/);
    await admin.see("Raised by");
    await admin.inspect("moderation-flag");
    await admin.tap("Sample owner 2");
    await admin.tap("Suspend account");
    await admin.type("Reason", "Lists what they don't own.");
    await admin.tap("Suspend account");
    await admin.see("Reinstate account");
    await admin.inspect("moderation-account");
    expect((await owner.try.get("/me")).status).toBe(401);

    await admin.tap("Back");
    await admin.tap("Close flag");
    await admin.type("Reason", "Owner suspended.");
    await admin.tap("Close flag");
    await admin.see("No open flags");
    await admin.inspect("moderation-flags-empty");

    await admin.goTo("/bookings/audit-log");
    await admin.see("Suspended an account", "Lists what they don't own.", "Owner suspended.");
    await admin.inspect("moderation-audit");
  });

  test("find a person's money and bookings, and follow a dispute to its booking", async () => {
    const { renter, listing, booking, path } = await newRental(server, { stage: "approved" });
    await renter.patch("/me", { displayName: "Sample deck builder" });
    await renter.post(`${path}/problem`, { description: "Nobody was home." });
    const admin = await openPhone(await server.user({ admin: true }), "/bookings/admin-search");
    await admin.see("Sample admin");
    await admin.type("Name, email, phone or reference", "DECK");
    await admin.seeNo("Sample admin");
    await admin.inspect("moderation-search");
    await admin.tap(/Sample deck builder/);
    await admin.see("Latest payments", listing.title, formatCents(booking.total));
    await admin.inspect("moderation-money");

    await admin.goTo("/bookings/flag-queue");
    await admin.tap(/Nobody was home/);
    await admin.see("The payout is held");
    await admin.inspect("moderation-dispute");
    await admin.tap("Settle the booking");
    await expect.poll(() => admin.page.url()).toContain(`/admin-booking/${booking.id}`);
  });

  test("a queue shows that it is loading, and tells a user who is not staff why it failed", async () => {
    const phone = await openPhone(await server.user(), "/bookings/admin");
    await phone.see("Only support staff can do that.");
    await phone.inspect("moderation-failed");
    const stalled = [];
    await phone.page.route("**/admin/identities*", (route) => void stalled.push(route));
    await phone.goTo("/bookings/identity-queue");
    await expect.poll(() => stalled.length).toBeGreaterThan(0);
    await phone.page.getByRole("progressbar", { name: "Loading" }).last().waitFor();
    await phone.inspect("moderation-loading");
  });
});
