import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, pickDays, turnTo } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("the renter's picker", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function listingWith(block: object, rules = {}) {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { rateHour: 1000 });
    await owner.post(`/listings/${id}/blocks`, { ...block, note: "Private matter" });
    await owner.patch(`/listings/${id}/rules`, rules);
    return id;
  }

  test("after the first tap only valid ends are live, and a refusal offers the next free dates", async () => {
    const id = await listingWith({ start: "2027-06-03", end: "2027-06-05" }, { minDays: 2 });
    const phone = await openPhone(await server.user(), `/explore/add/${id}`, { viewport: { width: 320, height: 844 } });
    await pickDays(phone, "2027-06-01");
    await expectState(day(phone, "2027-06-02"), "available");
    await expectState(day(phone, "2027-06-07"), "unavailable");

    await pickDays(phone, "2027-06-04");
    await phone.see("Booked Jun 3–5. Next free: Jun 6");
    await phone.inspect("picker-refused");
    await phone.tap("Use Jun 6–9");
    await phone.see("Jun 6–9 · 4 days", "$160.00");
    await phone.inspect("picker-chosen");
  });

  test("an hourly rental can start as a block ends", async () => {
    const id = await listingWith({ start: "2027-05-05T09:00", end: "2027-05-05T12:00" });
    const phone = await openPhone(await server.user(), `/explore/add/${id}`);
    await phone.tap("By the hour");
    await pickDays(phone, "2027-05-05");
    await phone.tap("11:00 AM, unavailable");
    await phone.see(/Next free: May 5, 12:00 PM/);
    await phone.tap("12:00 PM");
    await phone.tap("3:00 PM");
    await phone.see("May 5, 12:00 PM – 3:00 PM", "$30.00");
    await phone.inspect("picker-hours");
  });

  test("a listing's page tells free days from taken ones, and nothing more", async () => {
    const id = await listingWith({ start: "2027-06-03T13:00", end: "2027-06-05T18:00" });
    const phone = await openPhone(await server.user(), `/explore/listing/${id}`);
    await turnTo(phone, "2027-06-01");
    await expectState(day(phone, "2027-06-02"), "available");
    await expectState(day(phone, "2027-06-03"), "only by the hour");
    await expectState(day(phone, "2027-06-04"), "unavailable");
    await day(phone, "2027-06-30").scrollIntoViewIfNeeded();
    await phone.inspect("picker-availability");
    expect(await phone.page.content()).not.toContain("Private matter");
  });
});
