import { describe, expect, test } from "vitest";

import { pointAway } from "@peer-rental/core/places";

import { createListing } from "../server/test/support/listings.ts";
import { AUSTIN, serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import { pickPhotos } from "./support/photos.ts";

describe.skipIf(!hasChromium)("an owner's listings", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const ownListings = async (owner) => (await owner.get("/me/listings")).items;

  test("acceptance 1: a new listing is in My Listings, and in Explore for a renter 10 miles away", async () => {
    const owner = await server.user({ owner: true });
    const phone = await openPhone(owner, "/my-listings");
    await phone.see("Nothing listed yet");
    await phone.inspect("my-listings-empty");

    await phone.tap("New listing");
    await phone.tap("Publish");
    await phone.seeRefusal("Add at least one photo.");
    await phone.see("Choose a category.", "Enter a daily rate.");
    await phone.inspect("editor-problems");

    await pickPhotos(phone, /^Add photos/, 3);
    await phone.type("Title", "Post hole auger");
    await phone.tap("Tools");
    await phone.type("Daily rate", "$40");
    await phone.type("Pickup address", "1 Sample Street");
    await phone.tap("Add a delivery option");
    await phone.type("Fee", "15");
    await phone.inspect("editor-delivery");

    await phone.page.reload();
    await expect.poll(() => phone.field("Title").inputValue(), { timeout: 15_000 }).toBe("Post hole auger");
    await phone.inspect("editor");
    await phone.tap("Publish");
    await phone.see("With you", "$40/day");
    const [listing] = await ownListings(owner);
    expect(listing).toMatchObject({ rateDay: 4000, category: "tools", deliveryOptions: [{ maxMiles: 10, fee: 1500 }] });
    expect(listing.photos).toHaveLength(3);
    await phone.tap("Block dates");
    await phone.page.waitForURL(`**/calendar/${listing.id}`);

    const { lat: latitude, lng: longitude } = pointAway({ lat: listing.pickupLat, lng: listing.pickupLng }, 10, 90);
    const renter = await openPhone(await server.user(), "/explore", {
      permissions: ["geolocation"],
      geolocation: { latitude, longitude },
    });
    await renter.see("Post hole auger", "Within 25 mi of you", "10 mi away");
  });

  test("acceptance 2: a listing that is toggled off is missing from search, and can't be booked by its link", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { title: "Cement mixer" });
    await createListing(owner, { title: "Wheelbarrow", rateDay: 9000 });
    const renter = await openPhone(await server.user(), "/explore");
    await renter.see("Cement mixer");

    const phone = await openPhone(owner, "/my-listings");
    await phone.tap("Cement mixer is active");
    await phone.see("Off. Renters can't find it.");

    await renter.type("Search equipment", "mixer");
    await renter.see("Nothing nearby matches “mixer”.");
    await renter.goTo(`/explore/listing/${id}`);
    await renter.see("This item is unavailable");
    expect(await renter.control("Add to project").isDisabled()).toBe(true);
    await renter.inspect("listing-off");
  });

  test("a listing is edited, moved on the map, copied and turned off until a date", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, {
      title: "Kayak",
      category: "adventure",
      rateWeek: 15000,
      trackerId: "kayak-1",
    });
    const phone = await openPhone(owner, "/my-listings");

    await phone.tap("More for Kayak");
    await phone.tap("Edit");
    await phone.type("Weekly rate", "");
    await phone.tap("For sale");
    await phone.type("Sale price", "$1,200");
    await phone.tap("Mark on a map");
    await phone.page.locator(".leaflet-container").click({ position: { x: 60, y: 40 } });
    await phone.inspect("editor-map");
    await owner.patch(`/listings/${id}`, { rateDay: 4500 });
    await phone.tap("Save");
    await phone.see("$45/day", /\$1,200 to buy/);
    const [edited] = await ownListings(owner);
    expect(edited.pickupLat).toBeGreaterThan(AUSTIN.lat);
    expect(edited.pickupLng).toBeLessThan(AUSTIN.lng);

    await phone.tap("More for Kayak");
    await phone.tap("Copy");
    await phone.type("Title", "Second kayak");
    await phone.tap("Publish");
    await phone.tap("More for Second kayak");
    await phone.tap("Turn off until a date");
    await pickDays(phone, "2027-05-20");
    await phone.see("Off until May 20");
    await phone.inspect("my-listings");
    expect(await ownListings(owner)).toMatchObject([
      { title: "Second kayak", photos: edited.photos, salePrice: 120000, trackerId: null, offUntil: "2027-05-20" },
      { title: "Kayak", trackerId: "kayak-1", active: true },
    ]);
  });

  test("support takes a listing down, and its owner sees why", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { title: "Drone" });
    const admin = await openPhone(await server.user({ admin: true }), `/explore/listing/${id}`);
    await admin.tap("More for Drone");
    await admin.tap("Take down");
    await admin.type("Reason", "Not the owner's photos.");
    await admin.tap("Take down");
    await admin.see("This item is unavailable");

    const phone = await openPhone(owner, "/my-listings", { viewport: { width: 320, height: 640 } });
    await phone.see("Taken down by support: Not the owner's photos.");
    expect(await phone.control("Drone is active").isDisabled()).toBe(true);
    await phone.inspect("my-listings-narrow");
  });

  test("someone who isn't verified is shown the way to become an owner", async () => {
    const phone = await openPhone(await server.user(), "/my-listings");
    await phone.see("Earn from equipment you already own");
    await phone.inspect("my-listings-unverified");
    await phone.tap("Become an owner");
    await phone.page.waitForURL(/become-owner/);
  });
});
