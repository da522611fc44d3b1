import { beforeAll, describe, expect, test } from "vitest";

import { pointAway } from "@peer-rental/core/places";

import { createListing } from "../server/test/support/listings.ts";
import { AUSTIN, serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { dayLabel, fillDates, pickDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("Explore", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const isSearch = (url: URL) => url.pathname === "/listings";
  let renter, trailer;

  beforeAll(async () => {
    renter = await server.user();
    const owner = await server.user({ owner: true, displayName: "Sample owner" });
    const list = (miles: number, fields) => {
      const { lat, lng } = pointAway(AUSTIN, miles, miles * 35);
      return createListing(owner, { pickupLat: lat, pickupLng: lng, ...fields });
    };
    const deliveryOptions = [{ label: "Local delivery", maxMiles: 15, fee: 2000 }];
    trailer = await list(3, { rateWeek: 20000, deposit: 15000, salePrice: 180000, deliveryOptions });
    const saw = await list(12, { title: "Mitre saw", category: "tools", rateDay: 2500 });
    await list(12, { title: "Table saw", category: "tools", rateDay: 3000 });
    await list(40, { title: "Mini excavator", category: "heavy", rateDay: 22000 });
    await owner.post(`/listings/${saw.id}/blocks`, { start: "2027-06-03", end: "2027-06-05" });
    await owner.post(`/listings/${trailer.id}/blocks`, { start: "2027-06-10", end: "2027-06-12" });
  });

  // A recycling list's order on screen is not its order in the page.
  const titlesOn = async (phone) =>
    (await phone.text(/^(Mitre saw|Table saw|Utility trailer|Mini excavator)$/).allInnerTexts()).sort();
  const expectTitles = (phone, titles: string[]) =>
    expect.poll(() => titlesOn(phone), { timeout: 15_000 }).toEqual(titles);

  function searchesOf({ page }) {
    const searches = [];
    page.on("request", (request) => {
      const url = new URL(request.url());
      if (isSearch(url)) searches.push(Object.fromEntries(url.searchParams));
    });
    return searches;
  }

  test("without location it searches from the ZIP code, and every filter narrows it", async () => {
    const phone = await openPhone(renter, "/explore");
    await phone.see("Within 25 mi of Austin, TX");
    await expectTitles(phone, ["Mitre saw", "Table saw", "Utility trailer"]);
    await phone.inspect("explore");

    await phone.type("Search equipment", "saws");
    await expectTitles(phone, ["Mitre saw", "Table saw"]);
    await phone.tap("Filters");
    await fillDates(phone, "Dates", "2027-06-04", "2027-06-06");
    await phone.type("Lowest daily rate", "30");
    await phone.type("Highest daily rate", "20");
    await phone.tap("Show results");
    await phone.see("The highest price is below the lowest.");
    await phone.inspect("explore-filters");
    await phone.type("Lowest daily rate", "");
    await phone.type("Highest daily rate", "$35");
    await phone.tap("Show results");
    await expectTitles(phone, ["Table saw"]);
    await phone.see("$106.20 total");
    await phone.inspect("explore-totals");

    await phone.tap("Clear search");
    await phone.tap("Filters, 2");
    await phone.tap("Reset");
    await phone.tap("Filters");
    await phone.tap("Delivery offered");
    await phone.tap("For sale");
    await phone.tap("Show results");
    await expectTitles(phone, ["Utility trailer"]);
    await phone.see(/^\$1,800 to buy$/);
  });

  test("it says what it searched, and an empty screen undoes the word or the filter in one tap", async () => {
    const phone = await openPhone(renter, "/explore", { viewport: { width: 375, height: 667 } });
    await phone.type("Search equipment", "quiet trailor");
    await phone.see("Showing trailers. None mention “quiet”.", "Delivers");
    await phone.inspect("explore-words");

    await phone.tap("Search from another ZIP code");
    await phone.type("ZIP code", "00000");
    await phone.tap("Search here");
    await phone.seeRefusal("We don't know the ZIP code 00000.");
    await phone.inspect("explore-zip");
    await phone.type("ZIP code", "78664");
    await phone.tap("Search here");
    await phone.see("Within 25 mi of Round Rock, TX", "Utility trailer");
    await phone.seeNo("Delivers");

    await phone.tap("Filters");
    await phone.tap("Delivery offered");
    await phone.tap("Show results");
    await phone.see("Nobody delivers this far.");
    await phone.inspect("explore-by-filter");
    await phone.tap("Include pickup");
    await phone.see("Utility trailer");

    await phone.type("Search equipment", "zeppelin");
    await phone.see("Nothing nearby matches “zeppelin”.");
    await phone.tap("Clear the words");
    await phone.see("Utility trailer");
  });

  test("a listing is saved for later, and removed again", async () => {
    const phone = await openPhone(await server.user(), "/explore");
    await phone.tap(/^Table saw/);
    await phone.tap("Save for later");
    await phone.control("Remove from saved").waitFor();
    await phone.tap("Back");
    await phone.tap("Saved listings");
    await expectTitles(phone, ["Table saw"]);
    await phone.tap(/^Table saw/);
    await phone.tap("Remove from saved");
    await phone.tap("Back");
    await phone.see("Nothing is saved yet");
    await phone.inspect("saved-empty");
  });

  test("in a wide window the cards stand side by side", async () => {
    const phone = await openPhone(renter, "/explore", { viewport: { width: 1280, height: 800 } });
    const topOf = async (title) => (await phone.text(title).boundingBox()).y;
    await expectTitles(phone, ["Mitre saw", "Table saw", "Utility trailer"]);
    await expect.poll(async () => (await topOf("Utility trailer")) - (await topOf("Mitre saw"))).toBe(0);
    await phone.shot("explore-wide");
  });

  test("a reload keeps the words, the filters and the map, and asks for nothing wider on the way", async () => {
    const phone = await openPhone(renter, "/explore");
    await phone.type("Search equipment", "saws");
    await phone.tap("Tools");
    await phone.tap("Filters");
    await phone.tap("50");
    await fillDates(phone, "Dates", "2027-06-04", "2027-06-06");
    await phone.type("Highest daily rate", "35");
    await phone.tap("Show results");
    await expectTitles(phone, ["Table saw"]);

    const searches = searchesOf(phone);
    await phone.page.reload();
    await phone.see("Within 50 mi", "Free Jun 4–6");
    await expectTitles(phone, ["Table saw"]);
    expect(await phone.field("Search equipment").inputValue()).toBe("saws");
    const wanted = { q: "saws", category: "tools", radius: "50", maxPrice: "3500", start: "2027-06-04" };
    expect(searches).toMatchObject(searches.map(() => wanted));
    await phone.inspect("explore-reloaded");

    await phone.tap("Show the map");
    await phone.page.reload();
    await phone.control("$30: Table saw").waitFor();
  });

  test.each(["{", '{"state":{"text":"saws","category":"boats"},"version":0}'])(
    "the saved search %s gives way to a fresh one",
    async (saved) => {
      const phone = await openPhone(renter, "/projects");
      await phone.page.evaluate((saved) => localStorage.setItem("explore:search", saved), saved);
      await phone.goTo("/explore");
      await expectTitles(phone, ["Mitre saw", "Table saw", "Utility trailer"]);
    },
  );

  test("an empty search offers a wider radius, and after a reload its category is in view", async () => {
    const phone = await openPhone(renter, "/explore", { viewport: { width: 320, height: 640 } });
    await phone.tap("Heavy equipment");
    await phone.see("No equipment nearby yet — widen the radius.");
    await phone.inspect("explore-empty");
    await phone.tap("Search within 50 mi");
    await phone.see("Mini excavator", "40 mi away");

    await phone.page.reload();
    await phone.see("Mini excavator");
    const chipEdge = () => phone.control("Heavy equipment").evaluate((chip) => chip.getBoundingClientRect().right);
    await expect.poll(chipEdge).toBeLessThanOrEqual(320);
    await phone.inspect("explore-kept-category");
  });

  test("pins lead to their listings, and gather as the map zooms out", async () => {
    const phone = await openPhone(renter, "/explore");
    await phone.tap("Show the map");
    await phone.control("$40: Utility trailer").waitFor();
    await phone.see(/^Austin$/);
    await phone.inspect("explore-map");

    await phone.control("$25 +1 more: Mitre saw").press("Enter");
    await phone.see("2 items here");
    await phone.inspect("explore-pin");
    await phone.tap(/^Table saw/);
    await phone.see("Pickup only");
    await phone.tap("Back");
    await phone.tap("$40: Utility trailer");
    await phone.see("1 item here");

    await phone.tap("Close");
    for (let step = 0; step < 3; step++) await phone.tap("Zoom out");
    await phone.control("$25 +2 more: Mitre saw").waitFor();
  });

  test("a listing shows its terms and the price of the chosen dates", async () => {
    const phone = await openPhone(renter, `/explore/listing/${trailer.id}?start=2027-06-03&end=2027-06-05`);
    await phone.see("Per week", "Within 15 mi", "up to $10,000");
    await phone.seeNo("1 Sample Street");
    await phone.inspect("listing");
    await phone.see("$141.60");
    expect(await dayLabel(phone, "2027-06-11")).toContain("unavailable");
    await pickDays(phone, "2027-06-14", "2027-06-20");
    await phone.text("$236.00").first().scrollIntoViewIfNeeded();
    await phone.inspect("listing-price");
    await phone.tap("Add to project");
    await phone.page.waitForURL(/add\/.*start=2027-06-14&end=2027-06-20/);
  });

  test("a failed search says so and can be tried again", async () => {
    const phone = await openPhone(renter, "/projects");
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await phone.page.route(isSearch, (route) => released.then(() => route.abort()));
    await phone.tap("Explore");
    await phone.see("Within 25 mi");
    await phone.inspect("explore-loading");
    release();
    await phone.see("This didn't load");
    await phone.inspect("explore-failed");
    await phone.page.unrouteAll();
    await phone.tap("Try again");
    await phone.see("Mitre saw");
  });

  test("offline, even after a restart, it shows the last results under a banner and then recovers", async () => {
    const phone = await openPhone(renter, "/explore");
    await phone.see("Mitre saw");
    await phone.page.route(
      (url) => !url.pathname.startsWith("/app"),
      (route) => route.abort(),
    );
    await phone.page.routeWebSocket(/socket/, (socket) => socket.close());
    await phone.page.reload();
    await phone.see("You’re offline", "Mitre saw", "These are your last results.");
    await phone.inspect("explore-offline");

    await phone.page.unrouteAll();
    await phone.seeNo("These are your last results.");
    await phone.see("Mitre saw");
  });

  // Last, because it moves the clock.
  test("kept dates that have passed are set aside with a word of why, and the rest of the search stays", async () => {
    const phone = await openPhone(renter, "/explore");
    await phone.type("Search equipment", "saws");
    await phone.tap("Filters");
    await fillDates(phone, "Dates", "2027-05-04", "2027-05-06");
    await phone.tap("Show results");
    await phone.see("Free May 4–6");

    await server.setClock("2027-05-04T19:00:00-05:00");
    await phone.page.reload();
    await phone.see("It may be too late for a pickup today.");
    await phone.inspect("explore-too-late");

    await phone.page.goto("about:blank");
    await server.skip({ days: 1 });
    const searches = searchesOf(phone);
    await phone.goTo("/explore");
    await phone.see("It is too late to book May 4–6, so this search is for any dates.");
    await expectTitles(phone, ["Mitre saw", "Table saw"]);
    expect(searches.filter(({ start }) => start)).toEqual([]);
    await phone.inspect("explore-dates-passed");

    await phone.tap("Filters");
    await fillDates(phone, "Dates", "2027-06-04", "2027-06-06");
    await phone.tap("Show results");
    await phone.seeNo("It is too late");
    await expectTitles(phone, ["Table saw"]);
  });
});
