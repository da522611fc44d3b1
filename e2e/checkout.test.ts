import { describe, expect, test } from "vitest";

import { book } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod, providerTotals } from "../server/test/support/payments.ts";
import { fillCart } from "../server/test/support/projects.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import { saveTestMethod } from "./support/payments.ts";

describe.skipIf(!hasChromium)("from a listing to a booking", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const PAY = /^Request for \$/;

  async function offer(fields = {}, displayName = "Sample owner") {
    const owner = await server.user({ owner: true, displayName });
    return { owner, listing: await createListing(owner, { title: "Utility trailer", rateWeek: 15_000, ...fields }) };
  }

  async function atCheckout(tokens = ["card_ok"], fields = {}) {
    const { owner, listing } = await offer(fields);
    const renter = await server.user();
    for (const token of tokens) await addMethod(renter, token);
    const project = await fillCart(renter, [{ listingId: listing.id }]);
    const phone = await openPhone(renter, `/projects/checkout/${project.id}`);
    await phone.tap("Continue to payment");
    return { owner, listing, renter, phone };
  }

  test("acceptance 3: two owners' items become two requests with the fees added", async () => {
    const trailer = await offer({ deposit: 20_000, deliveryOptions: [{ label: "In town", maxMiles: 10, fee: 1500 }] });
    const saw = await offer({ title: "Tile saw" }, "Sample owner 2");
    const renter = await server.user({ displayName: "Sample renter" });
    await addMethod(renter);

    const phone = await openPhone(renter, `/explore/add/${trailer.listing.id}`);
    await pickDays(phone, "2027-06-03", "2027-06-06");
    await phone.see("A week is cheaper than 4 days", "$177.00");
    await phone.inspect("cart-add");
    await phone.tap(/In town/);
    await phone.type("ZIP code", "75201");
    await phone.seeRefusal("That address is too far");
    await phone.type("ZIP code", " 78701-1234");
    await phone.see("$192.00");
    await phone.type("Project name", "Back patio");
    await phone.tap("Add to project");
    await phone.seeRefusal("Street address is required");
    await phone.type("Street address", "12 Sample Street");
    await phone.inspect("cart-add-delivery");
    await phone.tap("Add to project");
    await phone.see("12 Sample Street, 78701");

    await phone.goTo(`/explore/add/${saw.listing.id}?start=2027-06-03&end=2027-06-05`);
    await phone.see("$141.60");
    await phone.tap("Add to project");
    await phone.see("This makes 2 bookings", "$333.60");
    await phone.inspect("cart");
    await phone.tap("Check out");
    await phone.see("Invoice 2 of 2");
    await phone.inspect("cart-checkout");
    await phone.tap("Continue to payment");
    await phone.see("Test mode");
    await phone.inspect("cart-pay");
    await phone.tap("Request for $333.60");
    await phone.see("2 requests sent");
    await phone.tap("OK");
    await phone.see("Waiting for Sample owner");

    await phone.tap(/^Bookings/);
    await phone.see("You rent · $192.00", "You rent · $141.60");
    await phone.inspect("cart-bookings");
    expect((await renter.get("/bookings")).items.map(({ status, total }) => [status, total]).sort()).toEqual([
      ["requested", 14_160],
      ["requested", 19_200],
    ]);
  });

  test("acceptance 5: booked dates block checkout on their line, until they are changed", async () => {
    const { owner, listing } = await offer();
    await owner.post(`/bookings/${(await book(await server.user(), { listingId: listing.id })).id}/approve`);
    const renter = await server.user();
    const project = await fillCart(renter, [{ listingId: listing.id, start: "2027-06-04", end: "2027-06-06" }]);

    const phone = await openPhone(renter, `/projects/project/${project.id}`);
    await phone.see("Booked Jun 3–5. Next free: Jun 6");
    expect(await phone.control("Check out").isDisabled()).toBe(true);
    await phone.inspect("cart-clash");

    await phone.tap("Change dates");
    await phone.tap("Use Jun 6–8");
    await phone.tap("Save changes");
    await phone.seeNo("Next free");
    await phone.tap("Check out");
    await phone.see("Jun 6–8 · 3 days", "Pickup at 9:00 AM, back by 6:00 PM");
  });

  test("a declined card gives its reason, and another method goes through", async () => {
    const { phone, renter } = await atCheckout(["card_declined"]);
    await phone.tap(PAY);
    await phone.page
      .getByRole("alert")
      .getByText(/declined/i)
      .waitFor();
    await phone.inspect("cart-declined");
    expect((await renter.get("/bookings")).items).toEqual([]);

    await addMethod(renter);
    const { label } = (await renter.get("/payment-methods")).items.find((method) => !method.isDefault);
    await phone.tap(new RegExp(label));
    await phone.tap(PAY);
    await phone.see("Waiting for Sample owner");
  });

  test("a timeout is retried under the same key, and holds once", async () => {
    const { phone, renter } = await atCheckout(["card_timeout"]);
    const keys = [];
    phone.page.on(
      "request",
      (request) => request.url().endsWith("/checkout") && keys.push(request.headers()["idempotency-key"]),
    );
    await phone.tap(PAY);
    await phone.seeRefusal("Your order isn't confirmed yet");
    await phone.inspect("cart-timeout");
    await phone.tap("Retry");
    await phone.see("Waiting for Sample owner");

    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect((await providerTotals(server, renter)).held).toBe(14_160);
  });

  test("a changed total or deposit is shown before anything is held", async () => {
    const { phone, owner, listing, renter } = await atCheckout();
    await owner.patch(`/listings/${listing.id}`, { rateDay: 4500 });
    await phone.tap("Request for $141.60");
    await phone.see("It was $141.60 and is now $159.30");
    await phone.inspect("cart-changed");
    expect((await providerTotals(server, renter)).held).toBe(0);

    await phone.tap("Continue to payment");
    await owner.patch(`/listings/${listing.id}`, { deposit: 30_000 });
    await phone.tap("Request for $159.30");
    await phone.see("The deposit has changed", "is now $300.00");

    await phone.tap("Continue to payment");
    await phone.tap("Request for $159.30");
    await phone.see("You are charged $159.30 only if they approve");
  });

  test("dates that are taken during checkout lead back to the cart", async () => {
    const { phone, owner, listing } = await atCheckout();
    await owner.post(`/listings/${listing.id}/blocks`, { start: "2027-06-05", end: "2027-06-05" });
    await phone.tap(PAY);
    await phone.see("Next free: Jun 6");
    await phone.tap("Back to the cart");
    await phone.control("Change dates").waitFor();
  });

  test("paying from a bank asks for a card for the deposit", async () => {
    const { phone } = await atCheckout(["bank_ok", "card_ok"], { deposit: 20_000 });
    await phone.see("Card for the deposit");
    await phone.inspect("cart-bank");
    await phone.tap(PAY);
    await phone.see("Waiting for Sample owner");
  });

  test("someone with no saved method adds one in the sheet", async () => {
    const { phone } = await atCheckout([]);
    await saveTestMethod(phone);
    await phone.tap(PAY);
    await phone.see("Waiting for Sample owner");
  });

  test("projects are started, renamed, emptied and deleted, and checkout needs a connection", async () => {
    const { listing } = await offer();
    const renter = await server.user();
    const phone = await openPhone(renter, "/projects", { viewport: { width: 320, height: 640 } });
    await phone.see("No projects yet");
    await phone.inspect("cart-no-projects");
    await phone.tap("New project");
    await phone.type("Project name", "Deck");
    await phone.tap("Create");
    await phone.see("Nothing in this cart");

    const [{ id }] = (await renter.get("/projects")).items;
    await renter.post(`/projects/${id}/items`, { listingId: listing.id, start: "2027-06-03", end: "2027-06-05" });
    await phone.see("Jun 3–5");
    await phone.page.context().setOffline(true);
    await phone.see("Checkout needs a connection.");
    expect(await phone.control("Check out").isDisabled()).toBe(true);
    await phone.inspect("cart-offline");
    await phone.page.context().setOffline(false);
    await phone.seeNo("Checkout needs a connection.");

    await phone.tap("More for Deck");
    await phone.tap("Rename");
    await phone.type("Project name", "Back deck");
    await phone.tap("Save");
    await phone.tap("Back");
    await phone.see("1 item: Utility trailer");
    await phone.inspect("cart-projects");
    await phone.tap(/^Back deck/);
    await phone.tap("More for Utility trailer");
    await phone.tap("Remove");
    await phone.see("Nothing in this cart");
    await phone.tap("More for Back deck");
    await phone.tap("Delete project");
    await phone.tap("Delete");
    await phone.see("No projects yet");
  });
});
