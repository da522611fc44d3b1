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
    const phone = await openPhone(await server.user(), `/explore/add/${id}`, { viewport: { width: 320, height: 667 } });
    await pickDays(phone, "2027-06-01");
    await expectState(day(phone, "2027-06-02"), "available");
    await expectState(day(phone, "2027-06-07"), "unavailable");

    await pickDays(phone, "2027-06-04");
    await phone.seeRefusal("Booked Jun 3–5. Next free: Jun 6");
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
    await phone.seeRefusal(/Next free: May 5, 12:00 PM/);
    await phone.tap("12:00 PM");
    await phone.tap("3:00 PM");
    await phone.see("May 5, 12:00 PM – 3:00 PM", "$30.00");
    await phone.inspect("picker-hours");
  });

  test("a refused day on an hourly listing says why in view, each time that it is tapped", async () => {
    const id = await listingWith({ start: "2027-05-05", end: "2027-05-06" });
    const phone = await openPhone(await server.user(), `/explore/add/${id}`);
    await pickDays(phone, "2027-05-05");
    await phone.seeRefusal("Booked May 5–6. Next free: May 7");
    await phone.tap("By the hour");
    await pickDays(phone, "2027-05-06");
    await phone.seeRefusal(/^Booked May 5–6/);
  });

  test("an hourly rental can run overnight", async () => {
    const id = await listingWith({ start: "2027-06-03", end: "2027-06-05" });
    const phone = await openPhone(await server.user(), `/explore/add/${id}`);
    await phone.tap("By the hour");
    await pickDays(phone, "2027-05-05");
    await phone.tap("6:00 PM");
    await pickDays(phone, "2027-05-06");
    await phone.tap("9:00 AM");
    await phone.see("May 5, 6:00 PM – May 6, 9:00 AM", "A day is cheaper than 15 hours");
    await phone.inspect("picker-overnight");
  });

  test("days show their prices, and the chosen times go from the listing to the cart", async () => {
    const rules = { weekdayRates: { 0: 5500, 6: 5500 }, weekdayHours: { 6: { from: "10:00", until: "13:00" } } };
    const id = await listingWith({ start: "2027-06-10", end: "2027-06-11" }, { ...rules, instantBook: true });
    const phone = await openPhone(await server.user(), `/explore/listing/${id}`);
    await phone.see("Instant booking", "Per day, Sat, Sun");
    await phone.inspect("picker-rates");
    await pickDays(phone, "2027-06-03");
    await expectState(day(phone, "2027-06-05"), "available, $55");
    await pickDays(phone, "2027-06-05");
    await phone.tap("Pickup time: 9:00 AM");
    await phone.tap("2:30 PM");
    await phone.see("2 days at $40, and 1 weekend day at $55");
    await phone.inspect("picker-times");
    await phone.tap("Add to project");
    await phone.see("Project name");
    await phone.tap("Add to project");
    await phone.see("Pickup at 2:30 PM, back by 1:00 PM");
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
