import { describe, expect, test } from "vitest";

import { book } from "../server/test/support/bookings.ts";
import { expectSoundBooks } from "../server/test/support/invariants.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { layCable } from "./support/cable.ts";
import { fillDates, pickDays } from "./support/calendar.ts";
import { addTestMethod, saveTestMethod } from "./support/payments.ts";
import type { Phone } from "./support/phone.ts";
import { AUSTIN_TIME, demoForSuite, findListing, sampleAccount, seeAmounts, skipAhead } from "./support/trial.ts";

const [TRAILER, SAW, AUGER] = ["4×6 garden trailer", "10-inch compound miter saw", "One-person earth auger"];
const QUESTION = "Does it cut a 4×4 post? 🙏";

describe.skipIf(!hasChromium)("trial: a renter building a deck", () => {
  const server = demoForSuite();
  const openPhone = phonesForSuite(server);

  async function join(phone: Phone) {
    await phone.tap("Sign in or join");
    await phone.type("Email or phone", " Deck.Builder@Example.COM ");
    await phone.tap("Send code");
    await phone.type("Code", "123 456");
    await phone.type("Name", "Sample rénter 🔨");
    await phone.type("Home ZIP code", "78704-1234");
    await phone.tap("Continue");
  }

  async function addDeliveredTrailer(phone: Phone) {
    await phone.tap("Filters");
    await fillDates(phone, "Dates", "2027-05-08", "2027-05-09");
    await phone.tap("Show results");
    await phone.type("Search equipment", "zeppelin");
    await phone.see("Nothing nearby matches “zeppelin”.");
    await phone.inspect("deck-nothing-found");
    await findListing(phone, "Trailers ", TRAILER);
    await phone.tap("Read 1 review");
    await phone.see("(Sample review)");
    await phone.tap("Back");

    await phone.tap("Add to project");
    await phone.tap(/Drop-off/);
    await phone.type("Street address", "12 Peña Blvd #4");
    await phone.type("Project name", "Deck 🔨");
    await phone.type("ZIP code", "75201");
    await phone.seeRefusal("That address is too far");
    await phone.page.reload();
    await phone.seeRefusal("That address is too far");
    await phone.type("ZIP code", "78704-1234");
    await phone.see("$96.08");
    await phone.tap("Add to project");
    await phone.see("12 Peña Blvd #4, 78704");
  }

  async function askOffline(phone: Phone, cable) {
    await phone.tap("Add more");
    await phone.see("Free May 8–9");
    await phone.tap("Filters, 1");
    await phone.tap("Reset");
    await findListing(phone, "miter saws", SAW);
    await phone.see("Tap the pickup day.");
    cable.cut();
    await phone.tap("Message owner");
    await phone.see("Write now, send later");
    await phone.type("Message", QUESTION);
    await phone.tap("Send");
    await phone.see("Waiting for connection");
    await phone.type("Message", "And is the blade");
    await phone.inspect("deck-offline");
    cable.mend();
    await phone.see("· Sent", "Sample tool shed");
    expect(await phone.field("Message").inputValue()).toBe("And is the blade");
    await phone.tap("Back");
  }

  async function addTools(phone: Phone) {
    await phone.tap("Add to project");
    await phone.tap("Use the project's dates, May 8–9");
    await phone.see("$56.64");
    await phone.inspect("deck-same-dates");
    await phone.tap("Add to project");
    await phone.tap("Add more");
    await findListing(phone, "auger", AUGER);
    await phone.tap("Add to project");
    await phone.see("Choose a pickup and a return");
    await phone.tap("By the hour");
    await pickDays(phone, "2027-05-08");
    await phone.tap("9:00 AM");
    await phone.tap("12:00 PM");
    await phone.see("$49.56");
    await phone.tap("Add to project");
    // Two days at $28, two at $24 and three hours at $14.
    await seeAmounts(phone, { Subtotal: "$146.00", "Service fee (10%)": "$14.60", "Protection plan (8%)": "$11.68" });
    await seeAmounts(phone, { Delivery: "$30.00", Total: "$202.28" });
  }

  async function checkOut(phone: Phone, takeTheAuger: () => Promise<unknown>) {
    await phone.tap("Check out");
    await phone.tap("Continue to payment");
    await saveTestMethod(phone, "Card that is declined");
    await phone.tap("Request for $202.28");
    await phone.seeRefusal("The bank declined the payment");
    await phone.see("Declined last time");
    await addTestMethod(phone);
    await phone.seeNo("The bank declined the payment");
    await phone.inspect("deck-other-card");

    await takeTheAuger();
    await phone.tap("Request for $202.28");
    await phone.tap("Back to the cart");
    await phone.tap("Change dates");
    await phone.tap("Use May 8, 11:00 AM – 2:00 PM");
    await phone.tap("Save changes");
    await phone.tap("Check out");
    await phone.tap("Continue to payment");
    // The declined card is still the default, and is passed over.
    await phone.see("Declined last time");
    await phone.tap("Request for $202.28");
    await phone.see("2 requests sent");
    await phone.tap("OK");
    await phone.page.waitForURL("**/bookings/booking/*");
    await phone.tap("Back");
  }

  async function cancelTrailerLate(phone: Phone) {
    await skipAhead(phone, "2 days", "May 5, 10:00 AM");
    await skipAhead(phone, "2 days", "May 7, 10:00 AM");
    await phone.tap(new RegExp(TRAILER));
    await phone.tap("Cancel booking");
    // Half of $56 comes back. The owner keeps the other half and the $30 delivery.
    await seeAmounts(phone, { "Goes to the owner": "-$58.00", "Fees, not refunded": "-$10.08" });
    await phone.tap("Cancel and refund $28.00");
    await phone.see("This booking was cancelled");
    await phone.inspect("deck-cancelled");
    await openReceipt(phone);
    await seeAmounts(phone, { Delivery: "$30.00", Refunded: "-$28.00", "You paid": "$68.08" });
    await phone.tap("Back");
    await phone.tap("Back");
  }

  async function openReceipt(phone: Phone) {
    await phone.tap("More for This booking");
    await phone.tap(/Receipt$/);
    await phone.see("Renter's receipt");
  }

  test(
    "rents three things from two owners, through every hitch, and the receipts add up",
    { timeout: 600_000 },
    async () => {
      const [shed, yard, rival] = await Promise.all(
        ["tool.shed", "trailer.yard", "renter.2"].map((name) => sampleAccount(server, name)),
      );
      const cable = await layCable(server);
      const phone = await openPhone(undefined, "/", { ...AUSTIN_TIME, baseURL: cable.url });
      await join(phone);
      await addDeliveredTrailer(phone);
      await askOffline(phone, cable);
      expect((await shed.get("/conversations")).items[0]).toMatchObject({
        title: SAW,
        lastMessage: { text: QUESTION },
      });
      await addTools(phone);
      await checkOut(phone, async () => {
        const [auger] = (await rival.get("/listings?lat=30.24&lng=-97.77&q=earth+auger")).items;
        const { id } = await book(rival, { listingId: auger.id, start: "2027-05-08T09:00", end: "2027-05-08T11:00" });
        await shed.post(`/bookings/${id}/approve`);
      });

      const [[trailer], [tools]] = await Promise.all(
        [yard, shed].map(async (owner) => (await owner.get("/bookings")).items),
      );
      await yard.post(`/bookings/${trailer.id}/approve`);
      await shed.post(`/bookings/${tools.id}/approve`);
      await phone.see("Delivery May 8, 9:00 AM", "Pickup May 8, 9:00 AM");
      await cancelTrailerLate(phone);

      await phone.tap(new RegExp(SAW));
      await phone.tap("More for This booking");
      await phone.tap("Request extension");
      await phone.tap(AUGER);
      await phone.tap("4:00 PM");
      // Five hours are priced as a $55 day, which is $13 more, and $2.34 in fees.
      await phone.see("$15.34");
      await phone.tap("Send request");
      await phone.see(`For ${AUGER}. You are charged $15.34`);
      await phone.inspect("deck-extension");
      await shed.post(`/extensions/${(await shed.get(`/bookings/${tools.id}`)).extensions[0].id}/approve`);
      await phone.see("Due back May 8, 4:00 PM");

      await server.setClock("2027-05-08T16:00:00Z");
      await shed.post(`/bookings/${tools.id}/handover`);
      await shed.post(`/bookings/${tools.id}/return`);
      await server.skip({ hours: 48 });
      await phone.see("All done");
      await openReceipt(phone);
      await seeAmounts(phone, { [`${SAW}, May 8–9`]: "$48.00", [`${AUGER}, May 8, 11:00 AM – 4:00 PM`]: "$55.00" });
      await seeAmounts(phone, {
        "Service fee (10%)": "$10.30",
        "Protection plan (8%)": "$8.24",
        "You paid": "$121.54",
      });
      await phone.inspect("deck-receipt");
      await phone.tap("Back");

      await phone.tap("Write a review");
      await phone.tap("5 stars");
      await phone.type("Your review (optional)", "Très bien 👍");
      await phone.tap("Post review");
      await phone.see("Très bien 👍");
      await expectSoundBooks(server);
    },
  );
});
