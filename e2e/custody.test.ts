import { describe, expect, test } from "vitest";

import { HOUR_MS, addDays } from "@peer-rental/core/time";

import { book, bringTo } from "../server/test/support/bookings.ts";
import { providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { stageRental } from "./support/rentals.ts";

const SMALL = { viewport: { width: 375, height: 667 } };

describe.skipIf(!hasChromium)("who has the item", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const hoursPastDue = ({ lines }, hours: number) =>
    server.setClock(new Date(Date.parse(lines[0].dueAt) + hours * HOUR_MS));

  async function bookNext({ owner, booking }) {
    const day = addDays(booking.end, 2);
    const request = await book(await server.user(), { listingId: booking.listingId, start: day, end: day });
    return `/bookings/booking/${(await bringTo("approved", owner, request)).id}`;
  }

  test("a forgotten return is marked, on time, along with the next handover", async () => {
    const first = await stageRental(server, ["approve", "handover"]);
    const next = await bookNext(first);
    await hoursPastDue(first.booking, 40);

    const phone = await openPhone(first.owner, next, SMALL);
    await phone.tap("Mark handed over");
    await phone.see("Utility trailer is still out with Sample renter");
    await phone.tap("On time");
    await phone.inspect("custody-both");
    await phone.tap("Mark returned and hand over");
    await phone.see("Mark it returned once you have it.");

    const renters = await openPhone(first.renter, first.path);
    await renters.see(/Utility trailer returned on .*6:00 PM/);
    await renters.seeNo("Late time:");
  });

  test("an early handover is in the menu, warns first, and shows the server's refusal", async () => {
    const first = await stageRental(server, ["approve"]);
    const phone = await openPhone(first.owner, await bookNext(first), SMALL);
    await phone.see("Nothing is needed until then");
    expect(await phone.control("Mark handed over").count()).toBe(0);
    await phone.tap("More for This booking");
    await phone.tap("Mark handed over");
    await phone.see("free cancellation ends");
    await phone.tap("Hand over early");
    await phone.seeRefusal("has this item before then");
    await phone.inspect("custody-early");
  });

  test("a return is dated, and its late time is lowered and billed", async () => {
    const { owner, renter, path, booking } = await stageRental(server, ["approve", "handover"]);
    await hoursPastDue(booking, 40);
    const phone = await openPhone(owner, path, SMALL);
    await phone.tap("Mark returned");
    await phone.tap("Another time");
    await phone.tap(/^Your time/);
    await phone.tap("11:30 PM");
    await phone.inspect("custody-return");
    await phone.tap("Mark returned");
    await phone.see("Late time: $35.40", "Completes");
    await phone.inspect("custody-late");
    await phone.tap("Bill the late time");
    await phone.type("Your share", "10");
    await phone.control("Bill $11.80").waitFor();
    await phone.inspect("custody-lowered");
    await phone.tap("Bill $11.80");
    await (await openPhone(renter, path)).see("The renter was charged $11.80.");
    expect((await providerTotals(server, renter)).captured).toBe(14_160 + 1180);
  });

  test("a dent leads the owner from the problem form to a claim, and support can date the return", async () => {
    const { id, owner, renter } = await stageRental(server, ["approve", "handover"]);
    await renter.post(`/bookings/${id}/report-returned`);
    const phone = await openPhone(owner, `/bookings/problem/${id}`);
    await phone.see("Is it damaged?", "The item isn't back");
    await phone.inspect("custody-problem");
    await phone.tap("File a claim");
    await phone.field("Amount").waitFor();

    await owner.post(`/bookings/${id}/problem`, { description: "It isn't here.", notBack: true });
    await server.skip({ hours: 1 });
    const admin = await openPhone(await server.user({ admin: true }), "/bookings/flag-queue");
    await admin.see("Sample renter", "Sample owner");
    await admin.inspect("custody-flags");
    await admin.tap(/It isn't here/);
    await admin.tap("Settle the booking");
    await admin.tap("Settle the problem");
    await admin.tap(/^No change/);
    await admin.tap("Another time");
    await admin.type("Reason", "The camera shows it back.");
    await admin.inspect("custody-settle");
    await admin.tap("Settle");
    await admin.see("Support recorded Utility trailer returned");
  });
});
