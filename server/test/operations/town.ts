import { addDays } from "@peer-rental/core/time";

import { book, bringTo } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { drawPhoto, photoForm } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { fillCart } from "../support/projects.ts";
import { AUSTIN, START, type TestServer, type TestUser } from "../support/server.ts";

/** Text that a careless backup would mangle. */
export const AWKWARD_TEXT = 'Tab\there, "quotes", a \\ slash,\n{braces}, NULL, \u2028 and 機 🚜';

export const calendarWith = (start: string) =>
  ["BEGIN:VCALENDAR", "VERSION:2.0", "BEGIN:VEVENT", "UID:1", `DTSTART;VALUE=DATE:${start.replaceAll("-", "")}`]
    .concat("END:VEVENT", "END:VCALENDAR")
    .join("\r\n");

export const tinyPhoto = async (user: TestUser): Promise<string> =>
  (await user.post("/media", photoForm(await drawPhoto({ width: 8, height: 8 }).toBuffer()))).url;

/** A little of everything, made through the API, with a booking at each stage. The clock must be at its start. */
export async function settleTown(server: TestServer) {
  const [owner, renter, admin] = [
    await server.user({ owner: true }),
    await server.user(),
    await server.user({ admin: true }),
  ];
  const photos = [await tinyPhoto(owner)];
  const listing = await createListing(owner, {
    photos,
    description: AWKWARD_TEXT,
    deposit: 20_000,
    trackerId: "Unit-1",
  });
  const card = await addMethod(renter);
  const days = (first: number) => ({
    start: addDays(START.slice(0, 10), first),
    end: addDays(START.slice(0, 10), first + 1),
  });
  const rent = async (stage: Parameters<typeof bringTo>[0], first: number, listingId?: string) => {
    listingId ??= (await createListing(owner, { photos, deposit: 20_000 })).id;
    return `/bookings/${(await bringTo(stage, owner, await book(renter, { listingId, ...days(first) }, card))).id}`;
  };

  const [completed, claimed] = [await rent("returned", 2), await rent("returned", 2)];
  const claim = await owner.post(`${claimed}/claims`, { description: "A bent ramp.", amount: 5000, photos });
  await admin.post(`/admin/claims/${claim.id}/approve`);
  const forSale = await createListing(owner, { photos, forSale: true, salePrice: 9000 });
  await renter.post(`/listings/${forSale.id}/buy`, { paymentMethodId: card, expectedTotal: 9000 });
  await server.skip({ hours: 48 });
  await renter.post(`${completed}/reviews`, { stars: 5, text: AWKWARD_TEXT }, { "idempotency-key": "review" });
  await renter.post(`${await rent("approved", 20, listing.id)}/cancel`, {}, { "idempotency-key": "cancel" });
  await renter.post(`${await rent("active", 4)}/extensions`, { newEnd: days(5).end });
  const requested = await rent("requested", 30, listing.id);

  await owner.patch(`/listings/${listing.id}/rules`, { turnaroundHours: 2 });
  await owner.post(`/listings/${listing.id}/blocks`, { ...days(40), weekly: true, note: AWKWARD_TEXT });
  await owner.post(`/listings/${listing.id}/calendar/import`, calendarWith(days(50).start), {
    "content-type": "text/calendar",
  });
  await owner.get(`/listings/${listing.id}/calendar/addresses`);
  await owner.post(`/listings/${listing.id}/service-records`, { title: "Grease the hubs", ...days(57) });
  await owner.put("/me/storefront", { slug: "sample-yard", bio: AWKWARD_TEXT });
  await owner.patch(`/marketing/listings/${listing.id}`, { featured: true });
  await renter.get(`/listings/${listing.id}`);
  await renter.post("/conversations", { listingId: listing.id });
  await renter.post("/quotes", { ownerId: owner.id, request: AWKWARD_TEXT });
  await renter.post("/reports", { subject: "listing", id: listing.id, reason: "Wrong size." });
  await renter.post("/me/identity", { legalName: "Sample renter", photos: [await tinyPhoto(renter)] });
  await fillCart(renter, [{ listingId: listing.id, ...days(64) }]);
  await server.stranger.post("/sandbox/pings", {
    trackerId: "Unit-1",
    lat: AUSTIN.lat,
    lng: AUSTIN.lng,
    at: server.ctx.clock.now(),
  });
  return { ownerId: owner.id, renterId: renter.id, listingId: listing.id as string, requested };
}
