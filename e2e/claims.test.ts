import { describe, expect, test } from "vitest";

import { uploadPhoto } from "../server/test/support/media.ts";
import { providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickPhotos } from "./support/photos.ts";
import { stageRental } from "./support/rentals.ts";

describe.skipIf(!hasChromium)("claims and problems", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("acceptance 8: $12,000 is refused, and $500 is paid by the deposit and the plan", async () => {
    const { id, owner, renter, path } = await stageRental(server, ["approve"], { inDays: 0, deposit: 20_000 });
    for (const move of ["handover", "return"])
      await owner.post(`/bookings/${id}/${move}`, { photos: [await uploadPhoto(owner)] });

    const phone = await openPhone(owner, path);
    await phone.tap("File a claim");
    await phone.type("What happened", "The ramp is bent.");
    await phone.type("Amount", "$12,000");
    await pickPhotos(phone);
    await phone.tap("File claim");
    await phone.seeRefusal("A claim can be at most $10,000.");
    await phone.inspect("claim-capped");
    await phone.type("Amount", "600");
    await phone.tap("File claim");
    await phone.tap("Change claim");
    await phone.type("Amount", "550");
    await phone.tap("Save claim");
    await phone.see("$550.00");

    const renters = await openPhone(renter, path);
    await renters.tap(/Claim for \$550\.00/);
    await renters.see("At most your $200.00 deposit");
    await renters.inspect("claim-renter");
    await renters.tap("Give your side");
    await renters.type("Your answer", "It was bent at pickup.");
    await renters.tap("Send answer");
    await phone.see("It was bent at pickup.");

    const admin = await openPhone(await server.user({ admin: true }), "/bookings/claim-queue");
    await admin.see("$550.00");
    await admin.inspect("claim-queue");
    await admin.tap(/Utility trailer/);
    await admin.control(/^Photo 1 at return/).scrollIntoViewIfNeeded();
    await admin.control(/^Photo 1 at handover/).waitFor();
    await admin.inspect("claim-case");
    await admin.tap("Approve");
    await admin.type("Amount", "500");
    await admin.type("Reason", "The handover photo shows it straight.");
    await admin.see("$200.00", "$300.00");
    await admin.inspect("claim-approval");
    await admin.tap("Approve $500.00");

    await phone.see("The handover photo shows it straight.", "From the protection plan", "$300.00");
    await phone.inspect("claim-decided");
    expect((await providerTotals(server, renter)).captured).toBe(14_160 + 20_000);
  });

  test("a claim that is raised needs a new answer, and the renter accepts and pays it", async () => {
    const moves = ["approve", "handover", "return"];
    const { id, owner, renter, path } = await stageRental(server, moves, { deposit: 20_000 });
    const claim = await owner.post(`/bookings/${id}/claims`, { description: "A dent.", amount: 10_000 });
    await renter.put(`/claims/${claim.id}/answer`, { answer: "I agree" });
    await owner.put(`/claims/${claim.id}`, { description: "A dent and a bent axle.", amount: 45_000 });

    const phone = await openPhone(renter, `/bookings/claim/${id}`, { viewport: { width: 375, height: 667 } });
    await phone.see("The owner changed this claim", "None yet to this version.", "Earlier version: $100.00");
    await phone.inspect("claim-changed");
    await phone.tap("Accept and pay");
    await phone.see("From your deposit", "$200.00");
    await phone.inspect("claim-accept");
    await phone.tap("Pay $250.00");
    await phone.see("Accepted by the renter");
    await (await openPhone(owner, path)).see("Claim accepted by the renter");
    expect((await providerTotals(server, renter)).captured).toBe(14_160 + 45_000);
  });

  test("an item that never comes back is reported lost, and support can deny the claim", async () => {
    const { owner, path, booking } = await stageRental(server, ["approve", "handover"]);
    await server.setClock(new Date(Date.parse(booking.lines[0].dueAt) + 74 * 3_600_000));
    const phone = await openPhone(owner, path);
    await phone.tap("Report lost");
    await phone.type("What happened", "No word for three days.");
    await phone.type("Amount", "2,400");
    await phone.inspect("claim-lost");
    await phone.tap("Report lost");
    await phone.see("Claim for $2,400.00", "Waiting for support");

    const { claim } = await owner.get(`/bookings/${booking.id}`);
    const admin = await openPhone(await server.user({ admin: true }), `/bookings/claim-decision/${claim.id}`);
    await admin.tap("Deny");
    await admin.type("Reason", "The trailer turned up.");
    await admin.tap("Deny claim");
    await phone.see("Denied");
  });

  test("support refunds part of a reported booking, then settles it", async () => {
    const { id, renter, path } = await stageRental(server, ["approve"]);
    const phone = await openPhone(renter, path);
    await phone.tap("More for This booking");
    await phone.tap("Report a problem");
    await phone.type("What happened", "Nobody was home.");
    await phone.inspect("claim-problem");
    await phone.tap("Send to support");
    await phone.see("Support is looking into a problem");

    const admin = await openPhone(await server.user({ admin: true }), `/bookings/admin-booking/${id}`);
    await admin.see("Nobody was home.", "Processor cash");
    await admin.inspect("claim-admin-booking");
    await admin.tap("Refund");
    await admin.type("Amount", "200");
    await admin.type("Reason", "For the wasted trip");
    await admin.tap("Send refund");
    await admin.seeRefusal("At most $141.60 is left to refund.");
    await admin.type("Amount", "20");
    await admin.tap("Send refund");
    await admin.see("$121.60");

    await admin.tap("Settle the problem");
    await admin.page.getByRole("radio", { name: /Owner's cancellation/ }).click();
    await admin.type("Reason", "The owner did not show.");
    await admin.inspect("claim-settle");
    await admin.tap("Settle");
    await phone.see("This booking was cancelled", "The owner did not show.");
    expect((await providerTotals(server, renter)).refunded).toBe(14_160);
  });
});
