import { describe, expect, test } from "vitest";

import { addDays } from "@peer-rental/core/time";

import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { fillCart } from "../server/test/support/projects.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { addTestMethod } from "./support/payments.ts";
import { stageRental } from "./support/rentals.ts";

describe.skipIf(!hasChromium)("paying again after a refusal", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("a declined deposit is held on another card", async () => {
    const owner = await server.user({ owner: true });
    const renter = await server.user();
    const { id: listingId, today } = await createListing(owner, { deposit: 20_000 });
    const project = await fillCart(renter, [{ listingId, start: today, end: today }]);
    const { bookings } = await renter.post("/checkout", {
      projectId: project.id,
      paymentMethodId: await addMethod(renter, "bank_ok"),
      depositMethodId: await addMethod(renter, "card_declined"),
      expectedTotal: project.total,
    });
    await owner.post(`/bookings/${bookings[0].id}/approve`);

    const phone = await openPhone(renter, `/bookings/booking/${bookings[0].id}`);
    await phone.tap("Use another card for the deposit");
    await phone.see("Declined last time");
    await phone.tap("Hold $200.00");
    await phone.page.getByRole("dialog").getByText("declined the payment").waitFor();
    await phone.inspect("again-deposit");
    await addTestMethod(phone, "Debit card", "Add a card");
    await phone.tap("Hold $200.00");
    await phone.see("Held on a card, not charged, until the booking completes");
    await phone.seeNo("Give another card for it");
    expect((await owner.get(`/bookings/${bookings[0].id}`)).actions).toContain("handover");
  });

  test("an extension whose charge was refused is asked for again with another method", async () => {
    const { id, owner, renter, booking, path } = await stageRental(server, ["approve", "handover"]);
    const newEnd = addDays(booking.end, 1);
    const approve = async () => {
      const open = (await owner.get(`/bookings/${id}`)).extensions.find(({ status }) => status === "requested");
      return (await owner.try.post(`/extensions/${open.id}/approve`)).status;
    };
    await renter.post(`/bookings/${id}/extensions`, {
      newEnd,
      paymentMethodId: await addMethod(renter, "card_declined"),
    });
    expect(await approve()).toBe(402);

    const phone = await openPhone(renter, path);
    await phone.see("Request the extension again with another method.");
    await phone.tap("Request extension");
    await phone.see("Declined last time", "$35.40");
    await phone.inspect("again-extension");
    await phone.tap("Send request");
    await phone.see("You are charged $35.40 if the owner approves");
    expect(await approve()).toBe(200);
    await phone.see("$177.00");
    expect((await providerTotals(server, renter)).captured).toBe(17_700);
  });

  test("a debt is shown at checkout, and once it is paid there the order goes through", async () => {
    const { owner, renter } = await stageRental(server, ["approve", "handover", "return"], { token: "bank_returned" });
    await server.skip({ days: 10 });
    const project = await fillCart(renter, [{ listingId: (await createListing(owner)).id }]);
    const phone = await openPhone(renter, `/projects/project/${project.id}`);
    await phone.tap("Check out");
    await phone.see("You owe $141.60 for Utility trailer", "Pay what you owe first.");
    await phone.inspect("again-debt");
    await phone.tap("Pay now for Utility trailer");
    await addTestMethod(phone, "Debit card", "Add a card");
    await phone.tap("Pay $141.60");
    await phone.tap("OK");
    await phone.tap("Continue to payment");
    await phone.see("Declined last time");
    await phone.tap("Request for $141.60");
    await phone.see("Waiting for Sample owner");
  });
});
