import { describe, test } from "vitest";

import { newRental } from "../server/test/support/bookings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";

describe.skipIf(!hasChromium)("reviews", () => {
  const server = serverForSuite();
  const open = phonesForSuite(server);

  test("a renter reviews a completed booking, and it shows on the listing and the owner's profile", async () => {
    const { owner, renter, listing, booking, path } = await newRental(server, { stage: "returned" });
    const phone = await open(renter, `/explore/listing-reviews/${listing.id}`);
    await phone.see("No reviews yet");
    await phone.inspect("reviews-none");
    await phone.goTo(`/bookings/review/${booking.id}`);
    await phone.see("Nothing to review yet");
    await phone.inspect("reviews-early");
    await phone.tap("Back to the booking");
    await server.skip({ hours: 48 });
    await owner.post(`${path}/reviews`, { stars: 5, text: "Back early, and swept out." });

    await phone.tap("Write a review");
    await phone.type("Your review (optional)", "Towed well. One light was out.");
    await phone.tap("Post review");
    await phone.see("Choose from 1 to 5 stars.");
    await phone.tap("4 stars");
    await phone.inspect("reviews-form");
    await phone.tap("Post review");
    await phone.see("Their review", "Back early, and swept out.");
    await phone.inspect("reviews-written");

    await phone.goTo(`/explore/listing-reviews/${listing.id}`);
    await phone.see("4.0", "Towed well. One light was out.");
    await phone.inspect("reviews-listing");
    await phone.goTo(`/explore/person/${owner.id}`);
    await phone.see("1 review", "Utility trailer", "Towed well. One light was out.");
    await phone.inspect("reviews-person");
    await phone.tap("Request a quote");
    await phone.field("Your project").waitFor();
    await phone.tap("Back");
    await phone.tap("More for Sample owner");
    await phone.tap("Report");
    await phone.page.waitForURL(`**/report/user/${owner.id}`);
  });
});
