import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { layCable } from "./support/cable.ts";
import type { Phone } from "./support/phone.ts";
import { stageRental } from "./support/rentals.ts";

/** Leaves the calls to an address unanswered. */
const hold = (phone: Phone, url: string) => phone.page.route(url, () => undefined);

describe.skipIf(!hasChromium)("opening the web app", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("a listing and a booking show what their lists knew before the server answers", async () => {
    const { id, renter } = await stageRental(server, ["approve"]);
    const listing = await createListing(await server.user({ owner: true }), { title: "Garden trailer" });
    const phone = await openPhone(renter);
    await hold(phone, `${server.url}/listings/${listing.id}`);
    await hold(phone, `${server.url}/bookings/${id}`);

    await phone.tap(/Garden trailer/);
    await phone.page.getByRole("heading", { name: "Garden trailer" }).waitFor();
    await phone.inspect("listing-preview");

    await phone.tap(/^Bookings/);
    await phone.tap(/Utility trailer/);
    await phone.control("Message").waitFor();
  });

  test("it opens with no network on its last results, and takes the server's page when there is one", async () => {
    await createListing(await server.user({ owner: true }), { title: "Boat trailer" });
    const cable = await layCable(server);
    const phone = await openPhone(await server.user(), "/", { baseURL: cable.url, serviceWorkers: "allow" });
    const { page } = phone;
    await phone.see("Boat trailer");
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
      .toBe(true);

    cable.cut();
    await page.reload();
    await phone.see("Boat trailer", /These are your last results/);
    await phone.goTo("/explore/saved");
    await page.getByRole("heading", { name: "Saved" }).waitFor();

    // The kept page never changes, so only the server's own can carry this.
    cable.mend();
    server.marketplace.http.server.prependListener("request", (_, response) => response.setHeader("x-release", "next"));
    expect((await phone.goTo("/")).headers()["x-release"]).toBe("next");
  });
});
