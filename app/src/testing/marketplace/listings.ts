import { invalidFields, notFound } from "@peer-rental/core/api";
import { type Availability, DEFAULT_RULES, calendarRoutes } from "@peer-rental/core/calendar";
import { entryProblems, listingRoutes, termsOf } from "@peer-rental/core/listings";
import { milesBetween } from "@peer-rental/core/places";
import { searchRoutes } from "@peer-rental/core/search";
import { toInterval } from "@peer-rental/core/time";

import { NOW, SAMPLE_PLACE, find, insert, pageOf, records, serve, userOf } from "./records";

const SAMPLE_ENTRY = {
  title: "Utility trailer",
  category: "trailers",
  photos: ["/media/00000000-0000-7000-8000-0000000000f1"],
  rateDay: 4000,
  pickupAddress: "1 Sample Street",
  pickupZip: SAMPLE_PLACE.zip,
};

export function addListing(owner, fields: any = {}) {
  const entry = { ...SAMPLE_ENTRY, ...fields };
  return insert(records.listings, {
    ...entry,
    ...termsOf(entry),
    ownerId: owner.id,
    active: entry.active ?? true,
    pickupLat: entry.pickupLat ?? SAMPLE_PLACE.lat,
    pickupLng: entry.pickupLng ?? SAMPLE_PLACE.lng,
  });
}

export const listingOf = (id: string) => find(records.listings, id, "listing");

export function availabilityOf(listing): Availability {
  const taken = records.bookings
    .filter(({ status }) => status === "approved")
    .flatMap(({ lines }) => lines.filter(({ listingId }) => listingId === listing.id));
  return {
    now: NOW.slice(0, 16),
    offered: listing.active && listing.forRent,
    hourly: listing.rateHour !== null,
    rules: DEFAULT_RULES,
    busy: taken.map(toInterval).sort((a, b) => a.from.localeCompare(b.from)),
    turnarounds: [],
  };
}

const show = (listing) => ({ ...listing, owner: userOf(listing.ownerId), timeZone: "UTC", today: NOW.slice(0, 10) });

export const listingHandlers = [
  serve(listingRoutes.create, ({ user, body }) => show(addListing(user, body))),
  serve(listingRoutes.get, ({ params }) => show(listingOf(params.id))),
  serve(listingRoutes.update, ({ user, params, body }) => {
    const listing = listingOf(params.id);
    if (listing.ownerId !== user.id) throw notFound("listing");
    const entry = { ...listing, ...body };
    if (entryProblems(entry).length > 0) throw invalidFields(entryProblems(entry));
    return show(Object.assign(listing, entry, termsOf(entry)));
  }),
  serve(listingRoutes.own, ({ user, query }) =>
    pageOf(
      records.listings
        .filter(({ ownerId }) => ownerId === user.id)
        .map(show)
        .reverse(),
      query,
    ),
  ),
  serve(searchRoutes.find, ({ query: { q = "", category, radius, ...centre } }) => ({
    items: records.listings
      .filter((listing) => listing.active && listing.category === (category ?? listing.category))
      .filter(({ title }) => title.toLowerCase().includes(q.toLowerCase()))
      .filter(({ pickupLat: lat, pickupLng: lng }) => milesBetween(centre, { lat, lng }) <= radius)
      .sort((a, b) => a.rateDay - b.rateDay)
      .map(show),
  })),
  serve(calendarRoutes.listing, ({ params }) => {
    const listing = listingOf(params.id);
    return { listingId: listing.id, title: listing.title, timeZone: "UTC", availability: availabilityOf(listing) };
  }),
];
