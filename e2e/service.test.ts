import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, fillDates, tapDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("service", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function ownerWithTrailer() {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);
    const blocks = async () => (await owner.get(`/listings/${id}/calendar`)).blocks;
    return { owner, id, blocks };
  }

  test("service scheduled on the calendar blocks its dates, moves them, and frees them when deleted", async () => {
    const { owner, id, blocks } = await ownerWithTrailer();
    const phone = await openPhone(owner, `/my-listings/calendar/${id}`);
    await tapDays(phone, "2027-05-11", "2027-05-12");
    await phone.tap("More for May 11–12");
    await phone.tap("Schedule service");
    await phone.type("Title", "New tyres");
    await phone.tap("Schedule and block");
    await expectState(day(phone, "2027-05-12"), "service: New tyres");

    await tapDays(phone, "2027-05-12");
    await phone.tap("Open in Service");
    await phone.tap("Edit or move New tyres");
    await fillDates(phone, "Dates", "2027-06-01", "2027-06-02");
    await phone.tap("Save");
    await phone.see("Jun 1–2, 2027");
    expect(await blocks()).toMatchObject([{ reason: "service", start: "2027-06-01", end: "2027-06-02" }]);

    await phone.tap("More for New tyres");
    await phone.tap("Delete");
    await phone.see("Delete New tyres?");
    await phone.tap("Delete");
    await phone.see("No service is due");
    expect(await blocks()).toEqual([]);
  });

  test("work that is due is marked done and kept in the history", async () => {
    const { owner } = await ownerWithTrailer();
    const phone = await openPhone(owner, "/my-listings/service");
    await phone.see("No service is due");
    await phone.inspect("service-empty");
    await phone.tap("Schedule service");
    await phone.tap("Schedule and block");
    await phone.seeRefusal("Choose an item.");
    await phone.see("Choose the dates.");
    await phone.inspect("service-form");

    await phone.tap(/^Item: /);
    await phone.tap("Utility trailer");
    await phone.type("Title", "Grease the bearings");
    await fillDates(phone, "Dates", "2027-05-03", "2027-05-04");
    await phone.type("Notes (optional)", "The left hub runs warm.");
    await phone.tap("Schedule and block");
    await phone.see("Due now");
    await phone.inspect("service-due");

    await phone.tap("Mark done: Grease the bearings");
    await phone.see("No service is due");
    await phone.tap("History");
    await phone.see("Grease the bearings", "The left hub runs warm.");
  });
});
