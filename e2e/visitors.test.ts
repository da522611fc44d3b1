import { describe, expect, test, vi } from "vitest";

import { book } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { fillDates, pickDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("finding something to rent", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const offer = async (fields) =>
    createListing(await server.user({ owner: true, displayName: "Sample owner" }), fields);

  test("a new person goes from a shared link to a request in nine taps", async () => {
    const { id } = await offer({ title: "Utility trailer", description: "Ramp gate, and a 2-inch ball." });
    const phone = await openPhone();
    const countTap = vi.fn();
    await phone.page.exposeFunction("countTap", countTap);
    await phone.page.addInitScript(() => addEventListener("pointerdown", () => window.countTap(), true));
    // A field that had to be tapped first would not get these keys.
    async function typeInFocused(label: string, text: string) {
      await phone.field(label).and(phone.page.locator(":focus")).waitFor();
      await phone.page.keyboard.type(text);
    }

    await phone.page.goto(`${server.url}/l/${id}`);
    await phone.shot("visitor-page");
    await phone.tap("Check dates and book");
    await pickDays(phone, "2027-05-20", "2027-05-22");
    await phone.control("Book for pickup · $141.60").waitFor();
    await phone.inspect("visitor-listing");
    await phone.tap("Book for pickup · $141.60");
    await phone.see("Sign in to book Utility trailer for May 20–22.");
    await phone.inspect("visitor-sign-in");
    await typeInFocused("Email or phone", "new@example.com");
    await phone.tap("Send code");
    await typeInFocused("Code", "123456");
    await typeInFocused("Name", "Sample newcomer\n");
    await typeInFocused("Home ZIP code", "78704");
    await phone.tap("Continue");
    await phone.tap("Continue to payment");
    await phone.tap("Save");
    await phone.tap("Request for $141.60");
    await phone.see("Waiting for Sample owner", "May 20");
    expect(countTap).toHaveBeenCalledTimes(9);
  });

  test("a visitor searches from a ZIP code, and signing in carries on with the same item and dates", async () => {
    await offer({ title: "Tile saw", category: "tools" });
    const phone = await openPhone(undefined, "/", { viewport: { width: 375, height: 667 } });
    await phone.tap("Look around");
    await phone.see("Where do you need it?");
    await phone.inspect("visitor-where");
    await phone.tap("Enter a ZIP code");
    await phone.type("ZIP code", "78704");
    await phone.tap("Search here");
    await phone.see("Within 25 mi of Austin, TX", "Tile saw");
    await phone.inspect("visitor-explore");
    await phone.tap("Saved listings");
    await phone.see("Sign in to see the listings that you saved.");
    await phone.tap("Back");

    await phone.tap(/Tile saw/);
    await pickDays(phone, "2027-06-03", "2027-06-05");
    await phone.tap("Message owner");
    await phone.see("Sign in to message Sample owner about Tile saw.");
    await phone.tap("Back");
    await phone.control("Book for pickup · $141.60").waitFor();
    await phone.inspect("visitor-listing-small");
    await phone.tap("Add to project");
    await phone.type("Email or phone", "browser@example.com");
    await phone.tap("Send code");
    await phone.type("Code", "123456");
    await phone.type("Name", "Sample browser");
    await phone.type("Home ZIP code", "78704");
    await phone.tap("Continue");
    await phone.page.waitForURL(/add\/.*start=2027-06-03&end=2027-06-05/);
    await phone.see("Project name");
  });

  test("a starter fills a project with the cheapest of each thing that is free", async () => {
    const busyOwner = await server.user({ owner: true });
    const busy = await createListing(busyOwner, { title: "Busy chainsaw", category: "tools", rateDay: 1000 });
    await busyOwner.post(`/listings/${busy.id}/blocks`, { start: "2027-06-04", end: "2027-06-04" });
    await offer({ title: "Gas chain saw", category: "tools", rateDay: 2000 });
    await offer({ title: "Dear chainsaw", category: "tools", rateDay: 9000 });
    await offer({ title: "27-ton log splitter", category: "tools", rateDay: 5000 });

    const phone = await openPhone(await server.user(), "/projects");
    await phone.tap(/^Shop by project/);
    await phone.see("Build a deck");
    await phone.inspect("starters");
    await phone.tap(/^Clear trees and brush/);
    await phone.see("Busy chainsaw");
    await fillDates(phone, "Dates", "2027-06-03", "2027-06-05");
    await phone.see("Gas chain saw", "$70.80 with fees", "None free nearby");
    await phone.inspect("starter");
    await phone.tap("Start a project with 2 items");
    await phone.see("This makes 2 bookings", "$247.80");
  });

  test("a declined request shows in its project, and offers similar items and to ask again", async () => {
    const [owner, renter] = [await server.user({ owner: true }), await server.user()];
    const { id } = await createListing(owner, { title: "Honda generator", category: "tools" });
    await offer({ title: "Champion generator", category: "tools" });
    const booking = await book(renter, { listingId: id });
    await owner.post(`/bookings/${booking.id}/decline`);

    const phone = await openPhone(renter, "/projects");
    await phone.tap(/^Weekend job/);
    await phone.see("Declined");
    await phone.inspect("project-bookings");
    await phone.tap(/Honda generator/);
    await phone.see("Champion generator");
    await phone.inspect("ask-again");
    await phone.tap("Ask again");
    await phone.tap("Check out");
    await phone.see("Invoice", "$141.60");
  });
});
