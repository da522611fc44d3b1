import { describe, expect, test } from "vitest";

import { book, bringTo } from "../server/test/support/bookings.ts";
import { createListing } from "../server/test/support/listings.ts";
import { addMethod } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { fillDates } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";

const UNREACHABLE = "We can't reach the server.";

/** Taps a button whose request reaches the server, loses the answer, and reloads the app. */
async function loseAnswerAndReload(phone: Phone, button: string, path: RegExp) {
  await phone.page.route(path, async (call) => {
    if (call.request().method() !== "POST") return call.fallback();
    expect((await call.fetch()).status()).toBe(200);
    await call.abort();
  });
  await phone.tap(button);
  await phone.seeRefusal(UNREACHABLE);
  await phone.page.unroute(path);
  await phone.page.reload();
}

/** Sends the restored draft, and waits for the server's answer. */
async function sendAgain(phone: Phone, button: string) {
  await phone.see("You have unsaved changes from earlier.");
  const answer = phone.page.waitForResponse((response) => "idempotent-replayed" in response.headers());
  await phone.tap(button);
  await answer;
}

describe.skipIf(!hasChromium)("an action whose answer is lost happens once", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);
  const span = { start: "2027-06-03", end: "2027-06-04" };

  async function town() {
    const [owner, renter] = await Promise.all([server.user({ owner: true }), server.user()]);
    return { owner, renter, listing: await createListing(owner) };
  }

  test("support's refund, and a second one on purpose is paid", async () => {
    const { owner, renter, listing } = await town();
    const requested = await book(renter, { listingId: listing.id, ...span }, await addMethod(renter));
    const { id, total } = await bringTo("approved", owner, requested);
    const admin = await server.user({ admin: true });
    const refunded = async () => total - (await admin.get(`/admin/bookings/${id}`)).refundable;
    const phone = await openPhone(admin, `/bookings/admin-booking/${id}`);
    async function fillIn() {
      await phone.tap("Refund");
      await phone.type("Amount", "20");
      await phone.type("Reason", "For the wasted trip");
    }

    await fillIn();
    await loseAnswerAndReload(phone, "Send refund", /\/refund$/);
    await phone.tap("Refund");
    await sendAgain(phone, "Send refund");
    await phone.see("Your earlier try had gone through");
    expect(await refunded()).toBe(2000);

    await phone.seeNo("Refund the renter");
    await fillIn();
    await phone.tap("Send refund");
    await expect.poll(refunded).toBe(4000);
  });

  test("Publish and Schedule service", async () => {
    const { owner, listing } = await town();
    const phone = await openPhone(owner, `/my-listings/listing-editor?copyOf=${listing.id}`);
    await phone.type("Title", "Second trailer");
    await loseAnswerAndReload(phone, "Publish", /\/listings$/);
    await sendAgain(phone, "Publish");
    expect((await owner.get("/me/listings")).items).toHaveLength(2);

    await phone.goTo("/my-listings/service");
    await phone.tap("Schedule service");
    await phone.tap(/^Item: /);
    await phone.tap("Utility trailer");
    await phone.type("Title", "Grease the bearings");
    await fillDates(phone, "Dates", "2027-05-10", "2027-05-11");
    await loseAnswerAndReload(phone, "Schedule and block", /\/service-records$/);
    await phone.tap("Schedule service");
    await sendAgain(phone, "Schedule and block");
    expect((await owner.get("/service-records")).items).toHaveLength(1);
  });

  test("Add to project and Request a quote", async () => {
    const { owner, renter, listing } = await town();
    const phone = await openPhone(renter, `/explore/add/${listing.id}?${new URLSearchParams(span)}`);
    await loseAnswerAndReload(phone, "Add to project", /\/items$/);
    await phone.tap("Add to project");
    await phone.page.waitForURL(/\/project\//);
    const { items: projects } = await renter.get("/projects");
    expect(projects).toHaveLength(1);
    expect((await renter.get(`/projects/${projects[0].id}`)).items).toHaveLength(1);

    await phone.goTo(`/explore/request-quote/${owner.id}`);
    await phone.type("Your project", "Moving a shed.");
    await loseAnswerAndReload(phone, "Send request", /\/quotes$/);
    await sendAgain(phone, "Send request");
    expect((await renter.get("/quotes")).items).toHaveLength(1);
  });

  test("a double click saves one card", async () => {
    const renter = await server.user();
    const phone = await openPhone(renter, "/explore/payment-methods");
    await phone.tap("Add a payment method");
    await phone.control("Save").evaluate((button) => [button.click(), button.click()]);
    await phone.seeNo("No real money moves");
    expect((await renter.get("/payment-methods")).items).toHaveLength(1);
  });
});
