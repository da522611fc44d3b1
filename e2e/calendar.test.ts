import type { Route } from "playwright-core";
import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, dragWithMouse, expectState, fleetDay, pickDays, swipe, tapDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("the owner's calendar", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function ownerWith(...titles: string[]) {
    const owner = await server.user({ owner: true });
    const listings = [];
    for (const title of titles) listings.push(await createListing(owner, { title, rateHour: 1000 }));
    const blocksOf = async ({ id } = listings[0]) =>
      (await owner.get(`/listings/${id}/calendar?from=2027-05-01&to=2028-04-30`)).blocks.map(
        ({ start, end }) => `${start} ${end}`,
      );
    return { owner, listings, blocksOf, id: listings[0]?.id, path: `/my-listings/calendar/${listings[0]?.id}` };
  }

  test("a week is blocked in four taps from My Listings, split by freeing its middle, and mended by undo", async () => {
    const { owner, blocksOf } = await ownerWith("Utility trailer");
    const phone = await openPhone(owner, "/my-listings");
    await phone.tap("Calendar of Utility trailer");
    await tapDays(phone, "2027-05-10", "2027-05-16");
    await phone.inspect("calendar-selected");
    await phone.tap("Block");
    await phone.see("Blocked May 10–16.");
    expect(await blocksOf()).toEqual(["2027-05-10 2027-05-16"]);

    await tapDays(phone, "2027-05-13", "2027-05-12");
    await phone.tap("Free");
    await phone.see("Freed May 12–13.");
    expect(await blocksOf()).toEqual(["2027-05-10 2027-05-11", "2027-05-14 2027-05-16"]);
    await expectState(day(phone, "2027-05-12"), "free");

    await phone.tap("Undo");
    await expectState(day(phone, "2027-05-12"), "blocked");
    expect(await blocksOf()).toEqual(["2027-05-10 2027-05-16"]);
  });

  test("a week is blocked on every listing in four taps from My Listings", async () => {
    const { owner, listings, blocksOf } = await ownerWith("Trailer", "Saw", "Auger");
    const phone = await openPhone(owner, "/my-listings");
    await phone.tap("Fleet");
    await tapDays(phone, "2027-05-04", "2027-05-10");
    await phone.see("All 3 listings");
    await phone.tap("Block");
    await phone.see("Blocked May 4–10 on 3 listings.");
    for (const listing of listings) expect(await blocksOf(listing)).toEqual(["2027-05-04 2027-05-10"]);

    await phone.tap("Undo");
    await expectState(fleetDay(phone, "2027-05-05", "Saw"), "free");
  });

  test("a drag across fleet rows selects them, and a title takes its row out", async () => {
    const { owner, listings, blocksOf } = await ownerWith("Trailer", "Saw", "Auger", "Tent");
    const phone = await openPhone(owner, "/my-listings/fleet");
    await dragWithMouse(phone, fleetDay(phone, "2027-05-07", "Auger"), fleetDay(phone, "2027-05-05", "Trailer"));
    await phone.tap("Saw");
    await phone.inspect("fleet-selected");
    await phone.tap("Block");
    await phone.see("Blocked May 5–7 on 2 listings.");
    const blocked = ["2027-05-05 2027-05-07"];
    expect(await Promise.all(listings.map((listing) => blocksOf(listing)))).toEqual([blocked, [], blocked, []]);
  });

  test("a mouse drags at once, a held finger drags, and a swipe only scrolls", async () => {
    const { owner, path } = await ownerWith("Trailer");
    const phone = await openPhone(owner, path, { hasTouch: true });
    await dragWithMouse(phone, day(phone, "2027-05-11"), day(phone, "2027-05-19"));
    await phone.see("May 11–19 · 9 days");
    await phone.tap("Clear the selection");

    const heightOf = async () => (await day(phone, "2027-05-20").boundingBox()).y;
    const resting = await heightOf();
    await swipe(phone, day(phone, "2027-05-27"), day(phone, "2027-05-12"), () => phone.see("May 27 · 1 day"));
    await phone.see("May 12–27 · 16 days");
    expect(await heightOf()).toBe(resting);
    await phone.tap("Clear the selection");

    await swipe(phone, day(phone, "2027-05-27"), day(phone, "2027-05-13"));
    await expect.poll(heightOf).toBeLessThan(resting - 50);
    expect(await phone.control("Block").count()).toBe(0);
  });

  test("the keyboard alone blocks days, across the end of a month", async () => {
    const { owner, path, blocksOf } = await ownerWith("Trailer");
    const phone = await openPhone(owner, path);
    await day(phone, "2027-05-03").focus();
    const keys = [
      "ArrowDown",
      "ArrowDown",
      "ArrowDown",
      "ArrowDown",
      "ArrowLeft",
      "Enter",
      "ArrowDown",
      "ArrowRight",
      "Space",
    ];
    for (const key of keys) await phone.page.keyboard.press(key);
    await phone.control("Block").press("Enter");
    await phone.see("Blocked May 30 – Jun 7.");
    expect(await blocksOf()).toEqual(["2027-05-30 2027-06-07"]);
  });

  test("an edit shows before the server answers, and is rolled back with the reason", async () => {
    const { owner, path, blocksOf } = await ownerWith("Trailer");
    const phone = await openPhone(owner, path);
    const held = new Promise<Route>((resolve) => void phone.page.route("**/blocks", resolve, { times: 1 }));
    await tapDays(phone, "2027-05-10", "2027-05-11");
    await phone.tap("Block with a note or weekly");
    await phone.type("Private note", "Moving house");
    await phone.tap("Block");
    await expectState(day(phone, "2027-05-10"), "blocked: Moving house");

    await (await held).abort();
    await phone.seeRefusal("We can't reach the server.");
    await expectState(day(phone, "2027-05-10"), "free, selected");
    await phone.inspect("calendar-refused");

    await phone.tap("Block with a note or weekly");
    expect(await phone.field("Private note").inputValue()).toBe("Moving house");
    await phone.tap("Block");
    await phone.see("Blocked May 10–11.");
    expect(await blocksOf()).toEqual(["2027-05-10 2027-05-11"]);
  });

  test("another device follows over the socket", async () => {
    const { owner, path } = await ownerWith("Trailer");
    const [phone, tablet] = [await openPhone(owner, path), await openPhone(owner, "/my-listings/fleet")];
    await expectState(fleetDay(tablet, "2027-05-06", "Trailer"), "free");
    await tapDays(phone, "2027-05-06");
    await phone.tap("Block");
    await expectState(fleetDay(tablet, "2027-05-06", "Trailer"), "blocked");
  });

  test("a weekly block takes a note and an end, and is removed whole", async () => {
    const { owner, path, blocksOf } = await ownerWith("Trailer");
    const phone = await openPhone(owner, path);
    await tapDays(phone, "2027-05-08", "2027-05-09");
    await phone.tap("Block with a note or weekly");
    await phone.tap("Repeat weekly");
    await phone.tap(/^Last repeat/);
    await pickDays(phone, "2027-05-22");
    await phone.inspect("calendar-block-sheet");
    await phone.tap("Block every week");
    await phone.see(/^Blocked May 8–9/);
    expect(await blocksOf()).toEqual(["2027-05-08 2027-05-09", "2027-05-15 2027-05-16", "2027-05-22 2027-05-23"]);

    await tapDays(phone, "2027-05-15");
    await phone.tap("What is in the selection");
    await phone.tap("Add a note");
    await phone.type("Private note", "Lake weekends");
    await phone.tap("Save note");
    await expectState(day(phone, "2027-05-23"), "blocked: Lake weekends");
    await phone.tap("Remove all repeats");
    await expectState(day(phone, "2027-05-23"), "free");
    expect(await blocksOf()).toEqual([]);
  });

  test("the day view blocks hours", async () => {
    const { owner, path, blocksOf } = await ownerWith("Trailer");
    const phone = await openPhone(owner, path);
    await tapDays(phone, "2027-05-05");
    await phone.tap("Day");
    await dragWithMouse(phone, phone.control(/^10:00 AM to/), phone.control(/^11:30 AM to/));
    await phone.tap("Block");
    await phone.see("Blocked May 5, 10:00 AM – 12:00 PM.");
    await phone.tap(/^11:00 AM to/);
    await phone.inspect("calendar-day");
    await phone.tap("Free");
    await phone.see(/^Freed/);
    expect(await blocksOf()).toEqual(["2027-05-05T10:00 2027-05-05T11:00", "2027-05-05T11:30 2027-05-05T12:00"]);
  });

  test.each([
    ["the clocks going back", "2027-11-06", "2027-11-08", "Nov 6–8 · 3 days"],
    ["February 29", "2028-02-28", "2028-03-01", "Feb 28 – Mar 1 · 3 days"],
    ["the clocks going forward", "2028-03-11", "2028-03-13", "Mar 11–13 · 3 days"],
  ])("days across %s are the same in Honolulu and in New York", async (_, start, end, summary) => {
    for (const timezoneId of ["Pacific/Honolulu", "America/New_York"]) {
      const { owner, path, blocksOf } = await ownerWith("Trailer");
      const phone = await openPhone(owner, `${path}?date=${start}`, { timezoneId });
      await tapDays(phone, start, end);
      await phone.see(summary);
      await phone.tap("Block");
      await phone.see(/^Blocked .*\.$/);
      expect(await blocksOf()).toEqual([`${start} ${end}`]);
    }
  });

  test("the fleet scrolls both ways with its titles and dates in view, and goes to any date", async () => {
    const { owner, listings, blocksOf } = await ownerWith(...Array.from({ length: 24 }, (_, row) => `Item ${row + 1}`));
    const phone = await openPhone(owner, "/my-listings/fleet");
    await fleetDay(phone, "2027-05-04", "Item 1").hover();
    expect(await phone.text("Item 24").count()).toBe(0);
    await phone.page.mouse.wheel(26 * 44, 2000);
    await phone.see("Item 24");
    await fleetDay(phone, "2027-05-31", "Item 23").click();
    await fleetDay(phone, "2027-06-02", "Item 24").click();
    await phone.inspect("fleet-scrolled");
    await phone.tap("Block");
    await phone.see("Blocked May 31 – Jun 2 on 2 listings.");
    expect(await blocksOf(listings[23])).toEqual(["2027-05-31 2027-06-02"]);

    await phone.tap(/Go to a date$/);
    await pickDays(phone, "2027-09-06");
    await expectState(fleetDay(phone, "2027-09-06", "Item 24"), "free");
    await phone.tap("Go to today");
    await expectState(fleetDay(phone, "2027-05-03"), "today, all listings");
  });

  test("the fleet marks each listing's weekdays without pickups or returns, which can still be selected", async () => {
    const { owner, listings, id, path } = await ownerWith("Trailer", "Saw", "Kayak");
    const phone = await openPhone(owner, "/my-listings/fleet");
    const legend = "Closed for pickups and returns";
    await expectState(fleetDay(phone, "2027-05-05", "Trailer"), "free");
    expect(await phone.text(legend).count()).toBe(0);

    await owner.post(`/listings/${id}/blocks`, { start: "2027-05-05", end: "2027-05-06", note: "Lent out" });
    await owner.patch(`/listings/${id}/rules`, { handoverDays: [1, 2, 4, 5] });
    await owner.patch(`/listings/${listings[2].id}/rules`, { handoverDays: [0, 5, 6] });
    await expectState(fleetDay(phone, "2027-05-05", "Trailer"), "blocked: Lent out, no handovers");
    await expectState(fleetDay(phone, "2027-05-05", "Saw"), "free");
    await expectState(fleetDay(phone, "2027-05-05", "Kayak"), "free, no handovers");
    await expectState(fleetDay(phone, "2027-05-07", "Kayak"), "free");
    const struck = (number: string) =>
      phone.page
        .getByText(number, { exact: true })
        .evaluateAll((texts) => texts.filter((text) => getComputedStyle(text).textDecorationLine !== "none").length);
    expect([await struck("4"), await struck("5"), await struck("7")]).toEqual([1, 2, 0]);
    await phone.see(legend);
    await phone.inspect("fleet-closed-days");

    await fleetDay(phone, "2027-05-05", "Kayak").click();
    await expectState(fleetDay(phone, "2027-05-05", "Kayak"), "free, no handovers, selected");
    await phone.inspect("fleet-closed-day-selected");
    await phone.goTo(path);
    await phone.see(legend);
    await phone.inspect("calendar-closed-days");
  });

  test("in the fleet, removing a weekly block's repeats closes the sheet and drops the selection", async () => {
    const { owner, listings, id, blocksOf } = await ownerWith("Trailer", "Saw");
    const span = { start: "2027-05-05", end: "2027-05-05" };
    await owner.post(`/listings/${id}/blocks`, { ...span, weekly: true });
    await owner.post(`/listings/${listings[1].id}/blocks`, span);
    const phone = await openPhone(owner, "/my-listings/fleet");
    await fleetDay(phone, "2027-05-05", "Trailer").click();
    await fleetDay(phone, "2027-05-05", "Saw").click();
    await phone.tap("What is in the selection");
    await phone.tap("Remove all repeats");
    await phone.page.getByRole("dialog").waitFor({ state: "detached" });
    await expectState(fleetDay(phone, "2027-05-05", "Trailer"), "free");
    await expectState(fleetDay(phone, "2027-05-05", "Saw"), "blocked");
    expect(await blocksOf()).toEqual([]);
  });

  test("rules reach several listings, and the others can take only what changed", async () => {
    const { owner, listings, path } = await ownerWith("Trailer", "Saw");
    await owner.patch(`/listings/${listings[1].id}/rules`, { turnaroundHours: 12 });
    const phone = await openPhone(owner, path);
    await phone.tap("Rules");
    await phone.tap("Sun");
    await phone.tap(/^Return by/);
    await phone.inspect("rules-time");
    await phone.tap("8:00 AM");
    await phone.tap("Save rules");
    await phone.seeRefusal("The return time must be later");
    await phone.tap(/^Return by/);
    await phone.tap("5:00 PM");
    await phone.inspect("rules");
    await phone.tap(/^Also apply to/);
    await phone.tap("All my listings");
    await phone.tap("Done");
    await phone.tap("Only what I changed");
    await phone.tap("Save rules");

    await expectState(day(phone, "2027-05-09"), "free, no handovers");
    expect(await owner.get(`/listings/${listings[1].id}/rules`)).toMatchObject({
      handoverDays: [1, 2, 3, 4, 5, 6],
      returnTime: "17:00",
      turnaroundHours: 12,
    });
  });

  test("the calendar and the fleet hold up at 320 points, and say when they are loading, failed or empty", async () => {
    const { owner, path } = await ownerWith("Heavy duty tandem axle dump trailer with a tarp and ramps");
    const phone = await openPhone(owner, path, { viewport: { width: 320, height: 568 } });
    await tapDays(phone, "2027-05-04", "2027-05-06");
    await phone.inspect("calendar-narrow");
    await phone.goTo("/my-listings/fleet");
    await tapDays(phone, "2027-05-04");
    await phone.inspect("fleet-narrow");

    const held = new Promise<Route>((resolve) => void phone.page.route("**/calendar?*", resolve, { times: 1 }));
    await phone.goTo(path);
    const request = await held;
    await phone.inspect("calendar-loading");
    await request.abort();
    await phone.see("This didn't load");
    await phone.tap("Try again");
    await expectState(day(phone, "2027-05-03"), "today, free");

    const newcomer = await openPhone(await server.user({ owner: true }), "/my-listings/fleet");
    await newcomer.see("Nothing for rent yet");
    await newcomer.goTo(path);
    await newcomer.see("Only its owner can edit this calendar");
  });
});
