import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";

import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { createFeedFetcher } from "../server/src/providers/feeds/index.ts";
import { book } from "../server/test/support/bookings.ts";
import { busyDates, calendarFile, stay } from "../server/test/support/calendar.ts";
import { createListing } from "../server/test/support/listings.ts";
import { providerTotals } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, fleetDay, pickDays } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";
import { pickPhotos } from "./support/photos.ts";

const TRAILER = "Café trailer, 5×8 🚚";
const TWIN = "Second trailer";

describe.skipIf(!hasChromium)("an owner of fifteen items", () => {
  const otherSite = http.createServer((_request, response) => response.end(calendarFile(stay("20270517", "20270520"))));
  const feeds = createFeedFetcher({ allowIPAddressList: ["127.0.0.1"] });
  const server = serverForSuite({
    providers: () => ({ feeds: { fetch: () => feeds.fetch(`http://127.0.0.1:${otherSite.address().port}`) } }),
  });
  const openPhone = phonesForSuite(server);
  beforeAll(() => once(otherSite.listen(0, "127.0.0.1"), "listening"));
  afterAll(() => void otherSite.close().closeAllConnections());

  let phone: Phone;
  let owner, admin;
  const listings = async () => (await owner.get("/me/listings")).items;
  const idOf = async (title: string) => (await listings()).find((listing) => listing.title === title).id;

  async function signUp() {
    await phone.tap("Sign in or join");
    await phone.page.getByRole("textbox").last().fill(" Fleet.Owner@Example.com ");
    await phone.page.keyboard.press("Enter");
    await phone.type("Code", "123456");
    await phone.type("Name", "Sample owner");
    await phone.type("Home ZIP code", "78704-1234");
    await phone.tap("Become an owner");
    await phone.tap("Continue");

    await phone.type("Legal name", "Sample Owner");
    await pickPhotos(phone);
    await phone.tap("Send for review");
    await phone.see("In review");
    await phone.tap("Add bank details");
    await phone.tap(/^Closed account/);
    await phone.tap("Save");
    await phone.see("Ready for payouts");
    await phone.tap("Done");
    await phone.tap("My Listings");
    await phone.see("We're checking your ID");
    await phone.inspect("owner-in-review");

    owner = server.clientFor(await phone.page.evaluate(() => localStorage.getItem("session-token")));
    const [check] = (await admin.get("/admin/identities")).items;
    await admin.post(`/admin/identities/${check.id}/approve`);
  }

  /** Four taps and three fields. The deposit is optional. */
  async function listAnItem() {
    await phone.tap("New listing");
    await pickPhotos(phone, /^Add photos/, 3);
    await phone.type("Title", ` ${TRAILER} `);
    await phone.tap("Trailers");
    await phone.type("Daily rate", "40,00");
    await phone.type("Deposit", "$200");
    await phone.tap("Publish");
    await phone.see("Use a point for cents");

    await phone.page.reload();
    await phone.tap("Back");
    await phone.tap("New listing");
    await phone.type("Daily rate", " 40 ");
    await phone.type("Pickup address", "1 Sample Street");
    await phone.tap("Publish");
    await phone.see("Your listing is live.");
    const [listing] = await listings();
    expect(listing).toMatchObject({ title: TRAILER, category: "trailers", rateDay: 4000, deposit: 20_000 });
    expect(listing.photos).toHaveLength(3);
  }

  async function closeOnSundays() {
    await phone.type("Find one of your listings", "Trailer");
    await phone.tap(`Calendar of ${TRAILER}`);
    await phone.tap("Rules");
    await phone.tap("Sun");
    await phone.tap(/^Also apply to/);
    await phone.tap("All my listings");
    await phone.tap("Done");
    await phone.tap("Save rules");
    await phone.see("Rules saved for 14 listings.");
  }

  async function linkACalendar() {
    await phone.tap("Linked calendars");
    await phone.tap("Link a calendar");
    await phone.type("Calendar address", " webcal://calendar.example/stays.ics ");
    await phone.tap("Link calendar");
    await phone.see("1 block");
    await phone.tap("Back");
    await expectState(day(phone, "2027-05-20"), "free");
    expect(await busyDates(owner, await idOf(TRAILER), "2027-05-17", "2027-05-22")).toHaveLength(3);
    await phone.tap("Back");
  }

  async function copyForATwin() {
    await phone.inspect("owner-found");
    await phone.tap(`More for ${TRAILER}`);
    await phone.tap("Copy");
    await phone.type("Title", TWIN);
    await phone.tap("Publish");
    await phone.see("Your listing is live.", TWIN);
    expect((await listings())[0]).toMatchObject({ title: TWIN, rateDay: 4000, deposit: 20_000 });
    for (const { id } of await listings()) {
      expect((await owner.get(`/listings/${id}/rules`)).handoverDays).toEqual([1, 2, 3, 4, 5, 6]);
    }
  }

  async function blockAHoliday() {
    await phone.tap("Fleet");
    await phone.tap(/May 2027/);
    await phone.see("Go to a date");
    await pickDays(phone, "2027-07-03");
    await phone.seeNo("Go to a date");
    for (const date of ["2027-07-03", "2027-07-05"]) await fleetDay(phone, date).click();
    await phone.tap("Block");
    await phone.see("Blocked Jul 3–5 on 15 listings.");
    await phone.tap("Back");
  }

  async function answerClashingRequests() {
    const listingId = await idOf(TRAILER);
    const renter = await server.user({ displayName: "Sample renter" });
    const rival = await server.user({ displayName: "Sample renter 2" });
    await book(renter, { listingId, start: "2027-05-05", end: "2027-05-07" });
    const shorter = await book(rival, { listingId, start: "2027-05-07", end: "2027-05-08" });

    await phone.tap("Bookings");
    await phone.tap(/^Requests/);
    await phone.tap(/^Sample renter 2 /);
    await phone.see("Clashes with 1 other request");
    await phone.inspect("owner-clash");
    await phone.tap(/^Sample renter\W+May 5–7 · \$120.00 to you/);
    await phone.see("May 7–8 · $80.00 to you");
    await phone.tap("Approve");
    await phone.see("This declines 1 other request for these dates.");
    await phone.tap("Approve");
    await phone.see("Booking approved");
    expect((await rival.get(`/bookings/${shorter.id}`)).status).toBe("declined");
    expect(await providerTotals(server, rival)).toMatchObject({ held: 0, captured: 0 });
  }

  async function chaseALateReturn() {
    await server.setClock("2027-05-05T09:00:00-05:00");
    await phone.tap("Mark handed over");
    await phone.see("Condition photos");
    await phone.tap("Mark handed over");
    await phone.see("Mark it returned once you have it.");

    await server.setClock("2027-05-08T10:00:00-05:00");
    await phone.see("Overdue since May 7, 6:00 PM");
    await phone.tap("Message");
    await phone.page.getByPlaceholder("Write a message").fill("Is the trailer on its way back?");
    await phone.tap(/^Send/);
    await phone.see("· Sent");
    await phone.tap("Back");
    await phone.tap("Bill the late time");
    await phone.tap("Bill $47.20");
    await phone.see("Late time billed");
    await phone.tap("Mark returned");
    await phone.see("Condition photos");
    await phone.tap("Mark returned");
  }

  async function fileAClaim() {
    await phone.tap("File a claim");
    await phone.type("What happened", "The ramp came back bent.");
    await phone.type("Amount", "$1,350.50");
    await pickPhotos(phone);
    await phone.tap("File claim");
    await phone.see("$1,350.50 claimed");
    const [claim] = (await admin.get("/admin/claims")).items;
    await admin.post(`/admin/claims/${claim.id}/approve`, { amount: 135_050, reason: "It matches the quote." });
    await phone.see("From the protection plan", "$1,150.50");
  }

  async function mendAFailedPayout() {
    await server.skip({ days: 6 });
    await phone.tap("My Listings");
    await phone.see("We couldn't pay into");
    await phone.inspect("owner-payout-failed");
    await phone.tap("Update bank details");
    await phone.tap("Save");
    await phone.see("We are sending your money again.");
    await server.skip({ days: 3 });
    await phone.tap("Payouts");
    await phone.see("Ready for payouts", "$1,510.50");
    await phone.inspect("owner-paid");
  }

  async function takeTheStatement() {
    const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("2027 statement (CSV)")]);
    const rows = parse(fs.readFileSync(await download.path()), { bom: true, columns: true });
    const sum = (column: string) => rows.reduce((cents, row) => cents + Math.round(Number(row[column]) * 100), 0);

    const threeDaysAndOneLate = 4 * 4000;
    const income = threeDaysAndOneLate + 135_050;
    expect(sum("Earned (USD)")).toBe(income);
    expect(sum("Returned (USD)")).toBe(135_050);
    expect(sum("Sent (USD)") - sum("Returned (USD)")).toBe(income);
    expect(rows.at(-1)["Balance (USD)"]).toBe("0.00");
    expect(rows.map((row) => row.Description)).toContain(`Rental: ${TRAILER}`);

    expect((await owner.get("/payouts")).items).toMatchObject([
      { amount: threeDaysAndOneLate, status: "paid" },
      { amount: 135_050, status: "paid" },
    ]);
    expect((await providerTotals(server, await owner.get("/me"))).paidOut).toBe(income);
    expect((await admin.get("/admin/reconciliation")).differences).toEqual([]);
  }

  test("goes from signing up to the year's statement by taps alone", { timeout: 400_000 }, async () => {
    admin = await server.user({ admin: true });
    phone = await openPhone();
    await signUp();
    await listAnItem();
    for (let number = 1; number <= 13; number++)
      await createListing(owner, { title: `Tool ${number}`, category: "tools" });
    await closeOnSundays();
    await linkACalendar();
    await copyForATwin();
    await blockAHoliday();
    await answerClashingRequests();
    await chaseALateReturn();
    await fileAClaim();
    await mendAFailedPayout();
    await takeTheStatement();
  });
});
