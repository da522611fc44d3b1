import { describe, expect, test } from "vitest";

import { expectSoundBooks } from "../server/test/support/invariants.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";
import { seeAmounts } from "./support/trial.ts";

const TRAILER = "Utility trailer";
const MENU = "More for This booking";
const SMALL = { viewport: { width: 375, height: 667 } };

describe.skipIf(!hasChromium)("trial: an owner and a renter whose weekend doesn't go to plan", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  let owners: Phone, renters: Phone;

  async function offerTwoAtOnce() {
    await owners.tap(`More for ${TRAILER}`);
    await owners.tap("Edit");
    await owners.type("Weekend price", " $55 ");
    await owners.type("Quantity", "0");
    await owners.tap(/^Save/);
    await owners.seeRefusal("Enter a whole number from 1 to 100.");
    await owners.type("Quantity", "2");
    await owners.tap(/^Save/);
    await owners.tap(`Calendar of ${TRAILER}`);
    await owners.tap("Rules");
    await owners.tap("Instant booking");
    await owners.tap("Save rules");
    await owners.see("Rules saved");
  }

  async function bookAtOnce() {
    await renters.tap("Filters");
    await renters.tap("Instant booking");
    await renters.tap("Show results");
    await renters.seeNo("Tile saw");
    await renters.tap(new RegExp(`^${TRAILER}`));
    await pickDays(renters, "2027-05-07", "2027-05-08");
    await renters.inspect("weekend-listing");
    await renters.tap("Add to project");
    await renters.type("Project name", "Moving house");
    await renters.tap("Add to project");
    // Friday is $40 and Saturday is $55.
    await seeAmounts(renters, { Subtotal: "$95.00", Total: "$119.94" });
    await renters.see("Sales tax", "$7.84");
    await renters.inspect("weekend-cart");
    await renters.tap("Check out");
    await renters.tap("Continue to payment");
    await renters.tap("Book and pay $119.94");
    await renters.control("Change").waitFor();
  }

  async function moveForRain() {
    await renters.tap("Change");
    await pickDays(renters, "2027-05-08", "2027-05-09");
    await renters.see("$18.94 more");
    await renters.inspect("weekend-change");
    await renters.tap("Send to the owner");

    await owners.tap("Bookings");
    await owners.tap(/proposes a change/);
    await seeAmounts(owners, { "Your share": "+$15.00" });
    await owners.inspect("weekend-answer");
    await owners.tap("Accept change");
    await renters.see("$138.88");
  }

  async function handOverFromToday() {
    await server.setClock("2027-05-08T09:00:00-05:00");
    await owners.goTo("/my-listings");
    await owners.tap("Today");
    await owners.tap(`Hand over: Sample renter, ${TRAILER} · #1`);
    await owners.tap("Mark handed over");
    await owners.see("Picked up");
    await owners.inspect("weekend-today");
    await owners.tap(/Picked up.*Sample renter/);
  }

  async function giveSomeBack() {
    const openRefund = () => owners.tap(MENU).then(() => owners.tap("Refund part of it"));
    await openRefund();
    await owners.type("Amount to take off", "200");
    await owners.type("Reason", "The ramp stuck.");
    await owners.tap("Refund");
    await owners.seeRefusal("You can take off at most $110.00");
    await owners.inspect("weekend-refund-refused");

    await owners.page.reload();
    await openRefund();
    await expect.poll(() => owners.field("Reason").inputValue()).toBe("The ramp stuck.");
    await owners.type("Amount to take off", "$20");
    await owners.tap("Refund $25.25");
    await renters.see("The ramp stuck.", "$113.63");
  }

  async function chargeForCleaning() {
    await owners.tap(MENU);
    await owners.tap("Add an extra charge");
    await owners.type("Amount", "$1,200");
    await owners.type("What it is for", "It came back full of gravel.");
    await owners.tap(/^(Ask for|Send the charge)/);
    await owners.seeRefusal(/^The amount .*\$1,000/);
    await owners.inspect("weekend-charge-refused");
    await owners.type("Amount", "30");
    await owners.tap("Ask for $30.00");
    await owners.see("Withdraw the charge");
  }

  /** The rental that is under way still has to be settled. */
  async function blockAndPay() {
    await owners.tap(/^Sample renter Renter/);
    await owners.tap("More for Sample renter");
    await owners.tap("Block");
    await owners.see("Block Sample renter?");
    await owners.tap("Block");
    await owners.see("Sample renter is blocked.");
    await owners.inspect("weekend-blocked");

    await renters.tap("Pay $30.00");
    await renters.see("Pay the extra charge");
    await renters.tap("Pay $30.00");
    await renters.see("Extra charge paid");
    await renters.tap(MENU);
    await renters.tap("Receipt");
    await seeAmounts(renters, { "You paid": "$143.63" });
    await renters.inspect("weekend-receipt");
  }

  test("books at once, moves, refunds, charges and blocks, and the books agree", { timeout: 400_000 }, async () => {
    const admin = await server.user({ admin: true });
    const owner = await server.user({ owner: true, displayName: "Sample owner" });
    const renter = await server.user({ displayName: "Sample renter" });
    await admin.put("/admin/tax-rates", { rates: [{ place: "TX", percent: 8.25 }] });
    await addMethod(renter);
    await createListing(owner, { title: TRAILER });
    await createListing(owner, { title: "Tile saw", category: "tools" });

    owners = await openPhone(owner, "/my-listings", SMALL);
    await offerTwoAtOnce();
    renters = await openPhone(renter, "/", SMALL);
    await bookAtOnce();
    await moveForRain();
    await handOverFromToday();
    await giveSomeBack();
    await chargeForCleaning();
    await blockAndPay();
    expect(await providerTotals(server, renter)).toMatchObject({ captured: 16_888, refunded: 2525 });
    await expectSoundBooks(server);
  });
});
