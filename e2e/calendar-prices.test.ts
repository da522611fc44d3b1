import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, fleetDay, tapDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("prices on the calendar", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const SMALL = { viewport: { width: 375, height: 667 } };

  test("from My Listings, a holiday on every item takes five taps and one number, and can be undone", async () => {
    const owner = await server.user({ owner: true });
    const listings = [await createListing(owner), await createListing(owner, { title: "Ladder", rateDay: 1000 })];
    const holidayPrices = () =>
      Promise.all(
        listings.map(
          async ({ id }) => (await owner.get(`/listings/${id}/price?start=2027-05-06&end=2027-05-06`)).subtotal,
        ),
      );
    const phone = await openPhone(owner, "/my-listings");
    await phone.see("Ladder");
    await phone.page.evaluate(() =>
      addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true),
    );

    await phone.tap("Fleet");
    await tapDays(phone, "2027-05-05", "2027-05-07");
    await phone.tap("Set price");
    await expect.poll(() => phone.page.evaluate(() => document.activeElement.tagName)).toBe("INPUT");
    await phone.page.keyboard.type("50");
    await phone.see("This makes it $15 to $60.");
    await phone.inspect("prices-sheet");
    await phone.tap("Save price");
    await phone.see("Priced May 5–7 on 2 listings.");

    expect(await phone.page.evaluate(() => window.taps)).toBe(5);
    expect(await holidayPrices()).toEqual([6000, 1500]);
    await expectState(fleetDay(phone, "2027-05-06", "Ladder"), "free, $15");
    await phone.inspect("prices-fleet");
    await phone.tap("Undo");
    await phone.see("Undone.");
    expect(await holidayPrices()).toEqual([4000, 1000]);
  });

  test("one listing's weekends are priced every week, and the editor shows that price", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);
    const phone = await openPhone(owner, `/my-listings/calendar/${id}`, SMALL);
    await tapDays(phone, "2027-05-08", "2027-05-09");
    await phone.inspect("prices-selection");
    await phone.tap("Set price");
    await phone.tap("Save price");
    await phone.seeRefusal("The price is required.");
    await phone.type("Price for each day", "$55");
    await phone.tap("Repeat weekly");
    await phone.tap("Save price");
    await expectState(day(phone, "2027-05-15"), "free, $55");
    await phone.inspect("prices-month");

    await phone.goTo(`/my-listings/listing-editor/${id}`);
    await expect.poll(() => phone.field("Weekend price").inputValue()).toBe("55");
    await phone.type("Weekend price", "60");
    await phone.type("Monthly rate", "450");
    await phone.inspect("prices-editor");
    await phone.tap(/^Save/);
    await expect
      .poll(() => owner.get(`/listings/${id}`))
      .toMatchObject({ rateMonth: 45_000, weekdayRates: { 0: 6000, 6: 6000 } });
  });

  test("an owner sets Saturday's hours, instant booking and terms", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);
    const phone = await openPhone(owner, `/my-listings/calendar-rules/${id}`, SMALL);
    await phone.tap("Other hours on some days");
    await phone.tap("Sat");
    await phone.tap("Saturday until: 6:00 PM");
    await phone.tap("8:00 AM");
    await phone.tap("Instant booking");
    await phone.type("Rental terms (optional)", "Sweep it out.");
    await phone.inspect("rules-terms");
    await phone.tap("Save rules");
    await phone.seeRefusal("The return time must be later");
    await phone.inspect("rules-weekday-hours");
    await phone.tap("Saturday until: 8:00 AM");
    await phone.tap("1:00 PM");
    await phone.tap("Save rules");
    await expect
      .poll(() => owner.get(`/listings/${id}/rules`))
      .toMatchObject({
        weekdayHours: { 6: { from: "09:00", until: "13:00" } },
        instantBook: true,
        rentalTerms: "Sweep it out.",
      });
  });
});
