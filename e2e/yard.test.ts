import { describe, expect, test } from "vitest";

import { book, bringTo } from "../server/test/support/bookings.ts";
import { days } from "../server/test/support/calendar.ts";
import { createListing } from "../server/test/support/listings.ts";
import { uploadPhoto } from "../server/test/support/media.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, fleetDay, tapDays } from "./support/calendar.ts";

const TRAILER = "6x12 trailer";

// The week runs from Monday, May 3, 2027.
describe.skipIf(!hasChromium)("a yard of 25 items, six of them alike", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function openYard() {
    const owner = await server.user({ owner: true });
    const photos = [await uploadPhoto(owner)];
    const { id } = await createListing(owner, { title: TRAILER, quantity: 6, photos });
    const tools = [];
    for (let number = 1; number <= 19; number++) {
      tools.push(await createListing(owner, { title: `Sample tool ${number}`, category: "tools", photos }));
    }
    const rent = async (displayName: string, listingId: string, span, stage: "approved" | "requested" = "approved") =>
      bringTo(stage, owner, await book(await server.user({ displayName }), { listingId, ...span }));
    return { owner, id, tools, rent };
  }

  test("a wide window shows 15 rows and 28 days, filters, and scrolls under a drag", async () => {
    const { owner, id, rent } = await openYard();
    await rent("Robin", id, days("05-05", "05-09"));
    const desk = await openPhone(owner, "/my-listings/fleet", { viewport: { width: 1280, height: 800 } });
    const [first, last] = [fleetDay(desk, "2027-05-03", TRAILER), fleetDay(desk, "2027-05-30", "Sample tool 8")];
    await last.waitFor();
    await desk.shot("yard-fleet-wide");
    const { x, y, width, height } = await last.boundingBox();
    const labelAtCorner = await desk.page.evaluate(
      ([x, y]) => document.elementFromPoint(x, y)?.ariaLabel,
      [x + width - 2, y + height - 2],
    );
    expect(labelAtCorner).toContain("Sample tool 8, Sunday, May 30");

    await first.hover();
    await desk.page.mouse.down();
    await desk.page.mouse.move(1279, y + height / 2, { steps: 3 });
    await desk.see(/^May 3 – Jul/);
    await desk.page.mouse.up();
    await desk.shot("yard-fleet-wide-selected");

    await desk.tap("Filter");
    await desk.tap("Tools");
    await desk.type("Title or unit", "TOOL 12");
    await desk.tap("Show these");
    await desk.seeNo(TRAILER);
    expect(
      await desk.page
        .getByLabel(/^Calendar of/)
        .filter({ visible: true })
        .count(),
    ).toBe(1);
  });

  test("the month view is drawn after a jump to its top, and the day view shows a rental outside the hours", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { rateHour: 800 });
    await owner.post(`/listings/${id}/outside-rentals`, {
      name: "Sam",
      start: "2027-05-03T19:00",
      end: "2027-05-03T20:00",
    });
    const phone = await openPhone(owner, `/my-listings/calendar/${id}`);
    await day(phone, "2027-05-05").hover();
    await phone.page.mouse.wheel(0, -100_000);
    await day(phone, "2026-11-02").waitFor();
    await phone.tap("Day");
    await phone.control(/^7:30 PM to 8:00 PM, booked by Sam/).waitFor();
  });

  test("Undo and Approve warn before they decline a request, and Undo follows a note", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);
    const request = async (displayName, span) => book(await server.user({ displayName }), { listingId: id, ...span });
    await owner.post(`/listings/${id}/blocks`, days("05-12"));
    const phone = await openPhone(owner, `/my-listings/calendar/${id}`);
    await tapDays(phone, "2027-05-12");
    await phone.tap("Free");
    await phone.see("Freed May 12.");
    await request("Robin", days("05-12"));
    await request("Kim", days("05-12", "05-13"));
    await phone.tap("Undo");
    await phone.see("Decline 2 requests?");
    await phone.tap("Not now");

    await tapDays(phone, "2027-05-13");
    await phone.tap(/^Approve Kim/);
    await phone.see(/This declines 1 other request for these dates/);
    await phone.tap("Approve");
    await expectState(day(phone, "2027-05-12"), "booked by Kim");
    await phone.tap("Close");

    await tapDays(phone, "2027-05-20");
    await phone.tap("Block");
    await phone.see("Blocked May 20.");
    await tapDays(phone, "2027-05-20");
    await phone.tap("What is in the selection");
    await phone.tap("Add a note");
    await phone.type("Private note", "Dentist");
    await phone.tap("Save note");
    await phone.see("Dentist");
    await phone.tap("Close");
    await phone.tap("Clear the selection");
    await phone.tap("Undo");
    await expectState(day(phone, "2027-05-20"), "blocked");
  });

  test("goes through a week: prices, a walk-in, a breakdown and a morning's pickups", async () => {
    const { owner, id, tools, rent } = await openYard();
    const robin = await rent("Robin", id, days("05-07", "05-08"));
    await rent("Kim", id, days("05-07"));
    await rent("Alex", tools[18].id, days("05-07", "05-09"));
    const phone = await openPhone(owner, "/my-listings");
    await phone.see("Next out May 7");
    await phone.inspect("yard-my-listings");

    // A holiday on every item: five taps and one number.
    await phone.tap("Fleet");
    await fleetDay(phone, "2027-05-06").click();
    await phone.tap("Set price");
    await phone.type("Price for each day", "70");
    await phone.tap("Save price");
    await phone.see("Priced May 6 on 20 listings.");
    await expectState(fleetDay(phone, "2027-05-06", "Sample tool 1"), "free, $70");

    // A weekend price on the trailers.
    await phone.tap(`Calendar of ${TRAILER}`);
    await tapDays(phone, "2027-05-08");
    await phone.tap("Set price");
    await phone.type("Price for each day", "55");
    await phone.tap("Repeat weekly");
    await phone.tap("Save price");
    await expectState(day(phone, "2027-05-15"), "6 of 6 free, $55");

    // A walk-in.
    await tapDays(phone, "2027-05-07", "2027-05-09");
    await phone.tap("More for May 7–9");
    await phone.tap("Add a walk-in or phone rental");
    await phone.type("Customer's name", "Sam");
    await phone.type("What they paid (optional)", "$120");
    await phone.see(/the protection plan doesn't cover it/);
    await phone.inspect("yard-walk-in");
    await phone.tap("Record rental");
    await expectState(day(phone, "2027-05-07"), "3 of 6 free, $40");
    await phone.inspect("yard-month");

    // The unit that Robin is to get breaks down.
    await phone.goTo("/my-listings/fleet");
    await expectState(fleetDay(phone, "2027-05-07", `${TRAILER} #1`), "booked by Robin");
    await phone.inspect("yard-fleet");
    for (const date of ["2027-05-04", "2027-05-07"]) await fleetDay(phone, date, `${TRAILER} #1`).click();
    await phone.tap("More for May 4–7");
    await phone.tap("Schedule service");
    await phone.type("Title", "Broken axle");
    await phone.tap("Schedule and block");
    await phone.see("Robin's rental (May 7–8) moves to #4.");
    await phone.tap("Move and block");
    await expectState(fleetDay(phone, "2027-05-07", `${TRAILER} #4`), "booked by Robin");

    // On Friday morning, Kim's unit can't be found.
    await server.setClock("2027-05-07T13:30:00Z");
    await phone.goTo(`/my-listings/units/${id}`);
    await phone.tap("More for #2");
    await phone.tap("Mark as lost");
    await phone.see("Lost");
    await phone.inspect("yard-units");
    await phone.goTo("/my-listings");
    await phone.tap("Today");
    await phone.see("#2 is lost.");
    await phone.inspect("yard-today");
    await phone.tap("Move to another unit");
    await phone.tap(/#5/);
    await phone.control(`Hand over: Kim, ${TRAILER} · #5`).waitFor();

    await phone.tap(`Mark out: Sam, ${TRAILER} · #3`);
    await phone.see("Picked up");
    await phone.tap(`Hand over: Robin, ${TRAILER} · #4`);
    await phone.tap("Mark handed over");
    await expect.poll(() => phone.page.getByText("Picked up").count(), { timeout: 15_000 }).toBe(2);
    expect((await owner.get(`/bookings/${robin.id}`)).status).toBe("active");

    await phone.tap("Next day");
    await phone.see("6:00 PM · Return");
    await phone.tap("Next day");
    await phone.tap(/Return.*Sam(?!ple)/);
    await phone.see("Paid you $120");
    await phone.inspect("yard-outside-rental");
  });
});
