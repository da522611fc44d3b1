import { describe, expect, test } from "vitest";

import { book, bringTo } from "../server/test/support/bookings.ts";
import { calendarFile, days, importCalendar, stay } from "../server/test/support/calendar.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState, fleetDay, tapDays } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("bookings on the owner's calendar", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  async function ownerWithTrailer() {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { rateHour: 1000 });
    const rent = async (stage, span, listingId = id, displayName = "Sample renter") =>
      bringTo(stage, owner, await book(await server.user({ displayName }), { listingId, ...span }));
    const statusOf = async (booking) => (await owner.get(`/bookings/${booking.id}`)).status;
    return { owner, id, rent, statusOf, path: `/my-listings/calendar/${id}` };
  }

  test("every kind of day is drawn and spoken, and a booking opens on a tap", async () => {
    const { owner, id, rent, path } = await ownerWithTrailer();
    await owner.patch(`/listings/${id}/rules`, { turnaroundHours: 24 });
    const booking = await rent("approved", days("05-06", "05-10"));
    await rent("requested", days("05-13", "05-15"), id, "Sample renter 2");
    await rent("requested", days("05-14", "05-16"), id, "Sample renter 3");
    await rent("requested", days("05-14"), id, "Sample renter 4");
    await rent("approved", days("05-28", "05-29"), id, "Sample renter 5");
    await owner.post(`/listings/${id}/service-records`, { title: "New tyres", ...days("05-18", "05-19") });
    await owner.post(`/listings/${id}/blocks`, { note: "Moving house", ...days("05-20", "05-22") });
    await owner.post(`/listings/${id}/blocks`, { weekly: true, ...days("05-04") });
    await importCalendar(owner, id, calendarFile(stay("20270529", "20270601")));

    const phone = await openPhone(owner, path);
    await expectState(day(phone, "2027-05-07"), "booked by Sample renter");
    await expectState(day(phone, "2027-05-05"), "turnaround");
    await expectState(day(phone, "2027-05-13"), "requested by Sample renter 2");
    await expectState(day(phone, "2027-05-19"), "service: New tyres");
    await expectState(day(phone, "2027-05-28"), "booked by Sample renter 5 (clash)");
    await phone.inspect("calendar-month");
    await phone.page.emulateMedia({ colorScheme: "dark" });
    await phone.tap("1 clash");
    await phone.see("A booking and an imported event both want this time.");
    await phone.inspect("calendar-clash");
    await phone.tap("Close");
    await phone.inspect("calendar-month-dark");

    await tapDays(phone, "2027-05-07");
    await phone.see("Due back May 10, 6:00 PM");
    await phone.tap("Open booking");
    await expect.poll(() => phone.page.url()).toContain(booking.id);
  });

  test("requests are approved and declined in place", async () => {
    const { owner, rent, statusOf, path } = await ownerWithTrailer();
    const [first, second] = [await rent("requested", days("05-11", "05-13")), await rent("requested", days("05-20"))];
    const phone = await openPhone(owner, path);
    await phone.tap("2 requests");
    await phone.see("May 11–13 · 3 days");
    await phone.inspect("calendar-requests");
    await phone.tap("Approve Sample renter, May 11–13");
    await phone.see("Sample renter is charged $141.60.");
    await phone.tap("Approve");
    await phone.seeNo("May 11–13 · 3 days");
    await phone.tap("Decline Sample renter, May 20");
    await phone.tap("Decline");

    await expectState(day(phone, "2027-05-20"), "free");
    await expectState(day(phone, "2027-05-12"), "booked by Sample renter");
    expect([await statusOf(first), await statusOf(second)]).toEqual(["approved", "declined"]);
  });

  test("a block over a request warns first, and one over a booking is refused by name", async () => {
    const { owner, rent, statusOf, path } = await ownerWithTrailer();
    const request = await rent("requested", days("05-11", "05-12"));
    await rent("approved", days("05-20", "05-21"));
    const phone = await openPhone(owner, path);
    await tapDays(phone, "2027-05-11");
    await phone.tap("Select this day");
    await tapDays(phone, "2027-05-13");
    await phone.tap("Block");
    await phone.see("Decline 1 request?");
    await phone.inspect("calendar-warning");
    await phone.tap("Not now");
    await expectState(day(phone, "2027-05-13"), "free, selected");
    expect(await statusOf(request)).toBe("requested");

    await phone.tap("Block");
    await phone.tap("Decline and block");
    await expectState(day(phone, "2027-05-11"), "blocked");
    expect(await statusOf(request)).toBe("declined");

    await tapDays(phone, "2027-05-19", "2027-05-22");
    await phone.tap("Block");
    await phone.page
      .getByRole("alert")
      .filter({ hasText: /Sample renter.*May 20–21/ })
      .waitFor();
    await expectState(day(phone, "2027-05-19"), "free, selected");
  });

  test("the fleet counts today's handovers, and says which listings a holiday skipped", async () => {
    const { owner, rent } = await ownerWithTrailer();
    const others = [];
    for (const title of ["Tile saw", "Two-person earth auger with three bits", "Party tent", "Kayak", "Generator"]) {
      others.push((await createListing(owner, { title })).id);
    }
    await rent("active", days("05-03"), others[0], "Sample renter 2");
    await rent("approved", days("05-03", "05-04"), others[1], "Sample renter 3");
    await rent("approved", days("05-06", "05-08"));
    await rent("requested", days("05-04", "05-05"), others[3], "Sample renter 4");
    await owner.post(`/listings/${others[4]}/service-records`, { title: "Oil change", ...days("05-04", "05-05") });

    const phone = await openPhone(owner, "/my-listings/fleet");
    await phone.control("Today: 2 pickups and returns").waitFor();
    await phone.inspect("fleet");
    await tapDays(phone, "2027-05-07", "2027-05-08");
    await phone.tap("Block");
    await phone.see("1 listing skipped", /Utility trailer: .*May 6–8/);
    await phone.inspect("fleet-skipped");
    await phone.tap("OK");
    await phone.see("Blocked May 7–8 on 5 listings.");
    await expectState(fleetDay(phone, "2027-05-07", "Kayak"), "blocked");
    await expectState(fleetDay(phone, "2027-05-07", "Utility trailer"), "booked by Sample renter");
  });
});
