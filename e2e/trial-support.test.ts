import { describe, expect, test } from "vitest";

import { referenceOf } from "@peer-rental/core/text";

import { expectSoundBooks } from "../server/test/support/invariants.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { AUSTIN_TIME, demoForSuite, sampleAccount, seeAmounts } from "./support/trial.ts";

const SEARCH = "Name, email, phone or reference";

describe.skipIf(!hasChromium)("trial: support staff", () => {
  const server = demoForSuite();
  const openPhone = phonesForSuite(server);

  async function startShift() {
    const phone = await openPhone(undefined, "/", AUSTIN_TIME);
    await phone.tap("Admin");
    await phone.see("Queues");
    return phone;
  }

  test("tell an owner why a payout is held, and find a renter's refund from their receipt", async () => {
    const phone = await startShift();
    await phone.tap(/Find a person or booking/);
    await phone.see("Sample camera locker");
    await phone.type(SEARCH, " OWNER@Example.com");
    await phone.seeNo("Sample camera locker");
    await phone.tap(/Sample owner/);
    await phone.see("Not paid out yet");
    await phone.inspect("support-owner");
    // Four days of the trailer are priced as its $394 week.
    await phone.tap(/^5×10 dump trailer A claim is open\. \$394\.00/);
    await phone.see("Claim for $480.00", "Money timeline");
    await phone.tap("Back");
    await phone.tap("Back");

    const renter = await sampleAccount(server, "renter");
    const cancelled = (await renter.get("/bookings?segment=past")).items.find(({ status }) => status === "cancelled");
    await phone.type(SEARCH, "Ref. 00000000");
    await phone.see("No booking has the reference 00000000");
    await phone.type(SEARCH, `ref. ${referenceOf(cancelled).toLowerCase()}`);
    await phone.see("Tandem kayak");
    await phone.inspect("support-reference");
    await phone.tap(/Tandem kayak/);
    await phone.see("Cancelled by the renter · Debit card ending");
    await seeAmounts(phone, { "Can still be refunded": "$0.00" });
    await phone.text("Money timeline").scrollIntoViewIfNeeded();
    await phone.inspect("support-refund");
  });

  test("clear the identity, claim and flag queues", async () => {
    const phone = await startShift();
    await phone.tap(/Identity queue/);
    await phone.see("Sample renter 3");
    await phone.tap("Approve Sample Renter Three");
    await phone.tap("Verify");
    await phone.seeNo("Sample renter 3");
    await phone.inspect("support-identities-clear");
    await phone.tap("Back");

    await phone.tap(/Claims queue/);
    await phone.tap(/5×10 dump trailer/);
    await phone.tap("Approve");
    await phone.type("Amount", "$1,200");
    await phone.type("Reason", "The return photo shows the bend.");
    await phone.tap("Approve $1,200.00");
    await phone.see("The claim is for $480.00. Approve that or less.");
    await phone.type("Amount", "$420.50");
    await phone.tap("Approve $420.50");
    await seeAmounts(phone, {
      "From the renter's deposit": "$300.00",
      "From the protection plan": "$120.50",
      "To the owner": "$420.50",
    });
    await phone.tap("Back");
    await phone.tap("Back");

    await phone.tap(/Flag queue/);
    await phone.tap(/Cinema camera rig/);
    await phone.tap("Take down the listing");
    await phone.type("Reason", "The photos are of another item.");
    await phone.tap("Take down");
    await phone.see("Taken down: The photos are of another item.", "Restore the listing");
    await phone.tap("Back");
    await phone.tap("Back");
    await expect.poll(() => phone.text(/^Clear$/).count()).toBe(3);
    await phone.inspect("support-clear");

    await phone.tap(/Audit log/);
    await phone.see("The return photo shows the bend.", "The photos are of another item.");
    await phone.inspect("support-audit");
    const renter = await sampleAccount(server, "renter");
    expect((await renter.get("/listings?lat=30.24&lng=-97.77&q=cinema")).items).toEqual([]);
    await expectSoundBooks(server);
  });

  test("decide a disputed extra charge after a break, and start collecting sales tax", async () => {
    const [owner, renter] = await Promise.all(["owner", "renter"].map((name) => sampleAccount(server, name)));
    const { id } = (await renter.get("/bookings?segment=active")).items.find(({ status }) => status === "active");
    const charge = await owner.post(`/bookings/${id}/charges`, { amount: 4000, note: "Diesel" });
    await renter.post(`/charges/${charge.id}/dispute`, { note: "I put half a tank in." });

    const phone = await startShift();
    await phone.tap(/Flag queue/);
    await phone.tap(/Disputed extra charge/);
    await phone.tap("Open the charge");
    await phone.see("I put half a tank in.");
    await phone.inspect("support-charge");
    await phone.tap("Decide the charge");
    await phone.type("Amount allowed", "$45");
    await phone.type("Reason", "The photo shows half a tank.");
    await phone.tap("Charge the renter $45.00");
    await phone.seeRefusal("Allow at most the $40.00 that was asked for.");
    await phone.page.reload();
    await phone.tap("Decide the charge");
    await phone.type("Amount allowed", "20");
    await phone.tap("Charge the renter $20.00");
    await phone.see("Support allowed this much of $40.00", "The photo shows half a tank.");
    expect((await renter.get(`/bookings/${id}`)).charges).toMatchObject([{ amount: 2000, status: "paid" }]);

    await phone.goTo("/explore/admin");
    await phone.tap(/Sales tax/);
    await phone.tap("Add a rate");
    await phone.type("State or ZIP code", " tx ");
    await phone.type("Rate in percent", "82.5");
    await phone.tap("Save rate");
    await phone.seeRefusal("Enter a percentage from 0 to 30");
    await phone.type("Rate in percent", "8.25%");
    await phone.tap("Save rate");
    await phone.see("Texas", "8.25%");
    await phone.inspect("support-tax");
    expect((await renter.get(`/bookings/${id}`)).tax).toBe(0);
    await expectSoundBooks(server);
  });
});
