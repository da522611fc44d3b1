import { describe, expect, test } from "vitest";

import { sendMessage } from "../server/src/modules/messages/index.ts";
import { newRental } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium)("contact and safety", () => {
  const outside = { send: async () => undefined };
  const server = serverForSuite({
    environment: { SUPPORT_CONTACT: "help@example.com" },
    providers: () => ({ mail: outside, sms: outside }),
  });
  const open = phonesForSuite(server);

  test("a person reports a message, blocks its sender and lifts the block", async () => {
    const owner = await server.user({ owner: true });
    const [renter, admin] = [await server.user(), await server.user({ admin: true })];
    const { id } = await renter.post("/conversations", { listingId: (await createListing(owner)).id });
    await sendMessage(server.ctx, renter.id, { conversationId: id, text: "Pay me outside the app.", photoUrls: [] });

    const phone = await open(owner, `/messages/conversation/${id}`);
    await phone.tap("More for Sample renter");
    await phone.tap("Report a message");
    await phone.see("Choose the message to report.");
    await phone.inspect("safety-choose-message");
    await phone.tap("Report this");
    await phone.type("What happened?", "A scam.");
    await phone.tap("Send report");
    await phone.tap("OK");
    expect((await admin.get("/admin/flags")).items[0].reason).toContain("Pay me outside the app.");

    await phone.tap("More for Sample renter");
    await phone.tap("Block");
    await phone.see("Block Sample renter?");
    await phone.tap("Block");
    await phone.see("You have blocked this person.");
    expect(await phone.field("Message").count()).toBe(0);
    await phone.inspect("safety-blocked-conversation");

    await phone.goTo("/messages/blocked");
    await phone.see("Sample renter");
    await phone.inspect("safety-blocked-list");
    await phone.tap("Unblock Sample renter");
    await phone.see("You haven't blocked anyone");
  });

  test("an owner is told why a booked listing can't be archived, and archives it once it is free", async () => {
    const { owner, path } = await newRental(server);
    const phone = await open(owner, "/my-listings");
    async function archive() {
      await phone.tap("More for Utility trailer");
      await phone.tap("Archive");
      await phone.see("Archive Utility trailer?");
      await phone.tap("Archive");
    }
    await archive();
    await phone.see("has an open request or booking");
    await phone.shot("safety-not-archived");
    await phone.tap("OK");
    await owner.post(`${path}/decline`);
    await archive();
    await phone.control("More for Utility trailer").waitFor({ state: "detached" });
  });

  test("a person adds a phone number, chooses what it gets, and agrees to the terms", async () => {
    const user = await server.user();
    await user.put("/me/contacts", { contact: "sample@example.com", code: "any" });
    const phone = await open(user, "/explore/account", { viewport: { width: 375, height: 667 } });
    await phone.control("I agree").scrollIntoViewIfNeeded();
    await phone.inspect("safety-account");
    await phone.tap("I agree");
    await phone.seeNo("You haven't yet agreed");

    await phone.tap("Email and phone");
    await phone.tap("Add phone number");
    await phone.type("Phone number", "555");
    await phone.tap("Send code");
    await phone.seeRefusal("US phone number with its area code");
    await phone.inspect("safety-add-contact");
    await phone.type("Phone number", "512 555 0123");
    await phone.tap("Send code");
    await phone.type("Code", "123456");
    await phone.tap("Save");
    await phone.control("Remove phone number").waitFor();
    await phone.inspect("safety-contacts");

    await phone.tap("Back");
    await phone.tap("Notifications");
    await phone.tap("Reminders, by text message");
    await expect.poll(async () => (await user.get("/me/notice-choices")).sms.reminder).toBe(true);
    await phone.inspect("safety-notifications");

    await phone.goTo("/explore/verify-identity");
    await phone.see("Photos of your ID");
    await phone.inspect("safety-identity");
    await phone.page.goto(`${server.url}/privacy`);
    await phone.see("help@example.com");
    await phone.shot("safety-privacy");
  });
});
