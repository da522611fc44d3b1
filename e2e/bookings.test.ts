import { describe, expect, test } from "vitest";

import { addDays } from "@peer-rental/core/time";

import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import { pickPhotos } from "./support/photos.ts";
import { stageRental } from "./support/rentals.ts";

const MENU = "More for This booking";

describe.skipIf(!hasChromium)("a booking's life", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("acceptance 6: an approved extension moves the end and is charged", async () => {
    await server.setClock("2027-06-03T14:00:00Z");
    const { owner, renter, path } = await stageRental(server, ["approve", "handover"]);
    const phone = await openPhone(renter, path);
    await phone.see("Due back Jun 5, 6:00 PM");
    await phone.inspect("booking-active");
    await phone.tap("Request extension");
    await pickDays(phone, "2027-06-06");
    await phone.see("$35.40");
    await phone.inspect("booking-extend");
    await phone.tap("Send request");
    await phone.see("Extension to Jun 6");

    const owners = await openPhone(owner, path);
    await owners.tap("Approve extension");
    await owners.see("Sample renter is charged $35.40");
    await owners.tap("Approve extension");
    await phone.see("Due back Jun 6, 6:00 PM", "Jun 3–6", "$177.00", "$35.40");
    await phone.tap(MENU);
    await phone.tap("Receipt");
    await phone.see("Renter's receipt", "Money timeline");
    await phone.inspect("booking-receipt");
    expect((await providerTotals(server, renter)).captured).toBe(17_700);
  });

  test("acceptance 9: a request is approved, handed over, returned and paid out", async () => {
    const { owner, renter } = await stageRental(server, [], { inDays: 0, deposit: 20_000 });
    const phone = await openPhone(owner, "/bookings");
    await phone.see("Nothing coming up");
    await phone.inspect("booking-none");
    await phone.tap("Requests, 1 waiting");
    await phone.see("$120.00 to you");
    await phone.page.reload();
    await phone.see("$120.00 to you");
    await phone.inspect("booking-requests");
    await phone.tap(/Utility trailer/);
    await phone.see("You earn $120.00 from this rental", "Your earnings");
    await phone.inspect("booking-request");
    await phone.tap("Approve");
    await phone.see("Sample renter is charged $141.60");
    await phone.tap("Approve");

    await phone.tap("Mark handed over");
    await pickPhotos(phone, /^Add photos/, 2);
    await phone.type("Note (optional)", "Spare tyre included");
    await phone.inspect("booking-handover");
    await phone.tap("Mark handed over");
    await phone.see("Due back", "Spare tyre included", "Held on a card");
    await phone.tap("Mark returned");
    await phone.see("Condition photos");
    await phone.tap("Mark returned");
    await phone.see("Your payout of $120.00 is made then");

    await server.skip({ hours: 48 });
    await phone.see("Completed", "All done");
    await phone.inspect("booking-completed");
    expect((await owner.get("/payouts")).items).toMatchObject([{ amount: 12_000, status: "pending" }]);
    expect((await providerTotals(server, renter)).held).toBe(0);
  });

  test("acceptance 4: an unanswered request expires, and its hold is released", async () => {
    const { renter, path } = await stageRental(server);
    const phone = await openPhone(renter, path);
    await phone.see("Waiting for Sample owner", "Your payment");
    await phone.inspect("booking-requested");
    await server.skip({ hours: 24 });
    await phone.see("Expired", "The hold was released, and you were not charged.");
    expect(await providerTotals(server, renter)).toMatchObject({ held: 0, captured: 0 });
    await phone.tap("Back");
    await phone.tap("Past");
    await phone.see("Utility trailer", "Purchases and sales");
  });

  test("acceptance 7: a cancellation that has become late shows its new refund first", async () => {
    const { renter, path, booking } = await stageRental(server, ["approve"]);
    const phone = await openPhone(renter, path);
    await phone.see("You can cancel for a full refund until");
    await phone.inspect("booking-approved");
    await phone.tap("Cancel booking");
    // The free time runs out while the request is on its way.
    const dayBefore = new Date(Date.parse(booking.lines[0].pickupAt) - 24 * 3_600_000);
    await phone.page.route("**/cancel", (route) => server.setClock(dayBefore).then(() => route.continue()), {
      times: 1,
    });
    await phone.tap("Cancel and refund $141.60");
    await phone.see("It was $141.60 and is now $60.00", "-$21.60");
    await phone.inspect("booking-cancel");
    expect((await providerTotals(server, renter)).refunded).toBe(0);

    expect(await phone.control("Cancel and refund $60.00").isDisabled()).toBe(true);
    await phone.tap("I understand");
    await phone.tap("Cancel and refund $60.00");
    await phone.see("This booking was cancelled", "$81.60");
    await phone.inspect("booking-cancelled");
    expect(await providerTotals(server, renter)).toMatchObject({ captured: 14_160, refunded: 6000 });
  });

  test("a failed capture is mended with another method, and a request is declined with a note", async () => {
    const { owner, renter, path } = await stageRental(server, [], { token: "card_capture_fails" });
    const owners = await openPhone(owner, path);
    await owners.tap("Approve");
    await owners.see("the dates are blocked");
    await owners.tap("Approve");
    await owners.seeRefusal("That didn't go through");
    await owners.tap("OK");

    await renter.post(`/payment-methods/${await addMethod(renter)}/default`);
    const phone = await openPhone(renter, path);
    await phone.see("The payment failed");
    await phone.inspect("booking-payment-failed");
    await phone.tap("Use another payment method");
    await phone.tap("Hold $141.60");
    await phone.see("Waiting for Sample owner");

    await owners.see("You earn $120.00");
    await owners.tap("Decline");
    await owners.type(/^Note to Sample renter/, "Away that week");
    await owners.tap("Decline request");
    await phone.see("The request was declined", "Away that week");
    expect((await providerTotals(server, renter)).held).toBe(0);
  });

  test("a declined deposit holds the handover until the owner waives it", async () => {
    const { owner, renter, path } = await stageRental(server, ["approve"], { inDays: 0, deposit: 66_666 });
    const phone = await openPhone(renter, path);
    await phone.see("The deposit was declined");
    await phone.tap("Use another card for the deposit");
    await phone.control("Hold $666.66").waitFor();

    const owners = await openPhone(owner, path);
    await owners.tap("Waive the deposit");
    await owners.see("Go ahead without the $666.66 deposit?");
    await owners.tap("Waive the deposit");
    await owners.control("Mark handed over").waitFor();
    await phone.see("Waived by the owner");
  });

  test("one item is handed over and the other is dropped, on a small phone", async () => {
    const titles = ["Utility trailer", "Wet tile saw with folding stand and two spare blades"];
    const { owner, renter, path } = await stageRental(server, ["approve"], { inDays: 0, titles });
    const phone = await openPhone(owner, path, { viewport: { width: 320, height: 640 }, colorScheme: "dark" });
    await phone.tap("Mark handed over");
    await phone.page.getByRole("checkbox", { name: /tile saw/ }).click();
    await phone.tap("Mark handed over");
    await phone.see("Not handed over");
    await phone.inspect("booking-part");
    await phone.page.getByRole("listitem").last().scrollIntoViewIfNeeded();
    await phone.shot("booking-timeline");
    await phone.tap(MENU);
    await phone.tap("Drop an uncollected item");
    await phone.tap("Drop and refund $141.60");
    await phone.see("Dropped and refunded");
    expect((await providerTotals(server, renter)).refunded).toBe(14_160);
  });

  test("two items are extended together, and the owner declines", async () => {
    const { owner, renter, path, booking } = await stageRental(server, ["approve"], { titles: ["Generator", "Tent"] });
    const phone = await openPhone(renter, `/bookings/extend/${booking.id}`);
    await pickDays(phone, addDays(booking.end, 1));
    await phone.see("$70.80");
    await phone.inspect("booking-extend-both");
    await phone.tap("Send request");
    await phone.see("You are charged $70.80 if the owner approves");

    const owners = await openPhone(owner, path);
    await owners.tap("Decline extension");
    await owners.see("The rental ends as booked");
    await owners.tap("Decline extension");
    await phone.control("Change").waitFor();
    expect((await providerTotals(server, renter)).captured).toBe(28_320);
  });

  test("a request is withdrawn, after which its forms say why they are closed", async () => {
    const { id, renter, path } = await stageRental(server);
    const phone = await openPhone(renter, path);
    await phone.tap("Withdraw request");
    await phone.tap("Withdraw");
    await phone.see("The hold was released, and you were not charged.");
    await phone.goTo(`/bookings/extend/${id}`);
    await phone.seeRefusal("That can't be done now");
    await phone.see("This booking was cancelled.");
  });

  test("late time is billed, and the renter's return stops the clock", async () => {
    const { owner, renter, path, booking } = await stageRental(server, ["approve", "handover"]);
    await server.setClock(new Date(Date.parse(booking.lines[0].dueAt) + 2 * 3_600_000));
    const owners = await openPhone(owner, path);
    await owners.see("Overdue since");
    await owners.inspect("booking-overdue");
    await owners.tap("Bill the late time");
    await owners.tap("Bill $35.40");
    await owners.see("Late time billed");

    const phone = await openPhone(renter, path);
    await phone.tap("I returned it");
    await phone.see("Late time stops counting");
    await phone.tap("I returned it");
    await owners.see("The renter says it's back");
    expect((await providerTotals(server, renter)).captured).toBe(17_700);
  });

  test("a booking shows that it is loading, that it failed, and leads to its conversation", async () => {
    const { id, renter, path } = await stageRental(server);
    const phone = await openPhone(renter, "/bookings");
    const held = [];
    await phone.page.route(`${server.url}/bookings/${id}`, (route) => held.push(route));
    await phone.goTo(path);
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await phone.inspect("booking-loading");
    await phone.page.route(`${server.url}/bookings/${id}`, (route) => route.fulfill({ status: 500 }));
    for (const route of held) await route.fulfill({ status: 500 });
    await phone.see("This didn't load");
    await phone.shot("booking-failed");
    await phone.page.unrouteAll();
    await phone.tap("Try again");
    await phone.tap("Message");
    await phone.page.waitForURL(/\/conversation\//);
  });
});
