import { expect, test } from "vitest";

import { book } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { openSocket } from "../support/realtime.ts";
import { AUSTIN, serverForSuite } from "../support/server.ts";

const PARTNER_KEY = "sample-partner-key-0123456789";
const server = serverForSuite({ environment: { TRACKING_PARTNER_KEY: PARTNER_KEY } });
const partner = server.clientFor(PARTNER_KEY);

let devices = 0;
async function trackedListing() {
  const owner = await server.user({ owner: true });
  const trackerId = `Unit-${++devices}`;
  const listing = await createListing(owner, { trackerId });
  const ping = (minutesAgo, milesNorth = 0) => ({
    trackerId,
    ownerId: owner.id,
    lat: AUSTIN.lat + milesNorth / 69.09,
    lng: AUSTIN.lng,
    at: new Date(server.ctx.clock.now() - minutesAgo * 60_000).toISOString(),
  });
  const shown = async () => (await owner.get("/tracking")).items[0];
  return { owner, listing, trackerId, ping, shown };
}
const deliver = (...pings) => partner.post("/partner/pings", { pings });

test("acceptance 11: a ping is stale once it is over 30 minutes old", async () => {
  const { listing, ping, shown } = await trackedListing();
  await server.stranger.post("/sandbox/pings", { ...ping(40), ownerId: undefined });
  expect(await shown()).toMatchObject({ listingId: listing.id, lat: AUSTIN.lat, stale: true, outsideGeofence: false });
  await deliver(ping(30));
  expect((await shown()).stale).toBe(false);
});

test("repeated, late and far-future pings leave the newest true position, which goes out on the socket", async () => {
  const { owner, trackerId, ping, shown } = await trackedListing();
  const socket = await openSocket(server, owner);
  expect(await deliver(ping(1, 3), ping(9, 1), ping(1, 3), ping(-600, 40))).toEqual({ stored: 2 });
  expect(await deliver({ ...ping(5, 2), trackerId: trackerId.toUpperCase() }, ping(1, 3))).toEqual({ stored: 1 });

  const { lat, lng, at } = ping(1, 3);
  expect(await shown()).toMatchObject({ lat, at });
  expect(await socket.received("ping")).toMatchObject([{ trackerId, lat, lng, at }]);
});

test("each exit from the geofence gives one alert, and wandering at its edge gives none", async () => {
  const { owner, listing, ping, shown } = await trackedListing();
  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: 10, shared: false });
  const alerts = async () => (await owner.get("/notices")).items.filter(({ title }) => title.includes("geofence"));

  await deliver(ping(20, 11), ping(19, 9.8), ping(18, 10.2));
  await deliver(ping(20, 11), ping(17, 12));
  expect((await shown()).outsideGeofence).toBe(true);
  expect(await alerts()).toHaveLength(1);

  await deliver(ping(10, 1), ping(9, 15), ping(8, 0));
  expect((await shown()).outsideGeofence).toBe(false);
  expect(await alerts()).toHaveLength(2);
});

test("only the partner delivers pings", async () => {
  const { owner, ping } = await trackedListing();
  for (const client of [server.stranger, owner])
    expect((await client.try.post("/partner/pings", { pings: [ping(1)] })).status).toBe(401);
});

test("knowing a tracker's ID is not enough to see it, even for someone who enters it first", async () => {
  const { owner: squatter, listing, trackerId, ping, shown } = await trackedListing();
  const rightful = await server.user({ owner: true });
  expect(await deliver({ ...ping(1), ownerId: rightful.id })).toEqual({ stored: 0 });
  await expect(createListing(rightful, { trackerId })).rejects.toThrow(/belongs to another owner/);

  await server.skip({ hours: 25 });
  const own = await createListing(rightful, { trackerId });
  expect(await deliver({ ...ping(1), ownerId: rightful.id })).toEqual({ stored: 1 });
  expect((await shown()).lat).toBeNull();
  expect((await squatter.try.get(`/tracking/${own.id}/trail`)).status).toBe(404);
  expect((await rightful.try.put(`/tracking/${listing.id}`, { geofenceMiles: 1, shared: true })).status).toBe(404);
});

test("a position shows on the listing only if shared, and never one from a rental", async () => {
  const { owner, listing, ping } = await trackedListing();
  const [visitor, renter] = [await server.user(), await server.user()];
  const seen = () => visitor.get(`/listings/${listing.id}/position`);
  await deliver(ping(1));
  expect(await seen()).toEqual({ tracked: true, position: null });
  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: null, shared: true });
  expect((await seen()).position).toMatchObject({ lat: AUSTIN.lat, stale: false });

  const booking = await book(renter, { listingId: listing.id });
  await owner.post(`/bookings/${booking.id}/approve`);
  await server.setClock("2027-06-03T15:00:00Z");
  await owner.post(`/bookings/${booking.id}/handover`);
  await deliver(ping(0, 5));
  expect((await seen()).position).toBeNull();

  await server.skip({ hours: 1 });
  await owner.post(`/bookings/${booking.id}/return`);
  expect((await seen()).position).toBeNull();
  await server.skip({ minutes: 5 });
  await deliver(ping(0));
  expect((await seen()).position).toMatchObject({ lat: AUSTIN.lat });
});

test("pings are pruned after 30 days, and the last position stays", async () => {
  const { owner, listing, ping, shown } = await trackedListing();
  await deliver(ping(1), ping(2));
  expect((await owner.get(`/tracking/${listing.id}/trail`)).positions).toHaveLength(2);
  await server.skip({ days: 31 });
  expect((await owner.get(`/tracking/${listing.id}/trail`)).positions).toEqual([]);
  expect(await shown()).toMatchObject({ lat: AUSTIN.lat, stale: true });
});

test("a ping with no fix moves nothing, and one bad ping costs no other its place", async () => {
  const [lost, leaving] = [await trackedListing(), await trackedListing()];
  await deliver(lost.ping(9));
  const batch = [
    { ...lost.ping(3), lat: 0, lng: 0 },
    { ...lost.ping(2), lat: 91 },
    null,
    { ...leaving.ping(1, 60), speedMph: -1 },
  ];
  expect(await deliver(...batch)).toMatchObject({ stored: 1, skipped: [{ path: "pings.1.lat" }, { path: "pings.2" }] });
  expect(await lost.shown()).toMatchObject({ lat: AUSTIN.lat, outsideGeofence: false });
  expect(await leaving.shown()).toMatchObject({ speedMph: 0, outsideGeofence: true });
  expect((await partner.try.post("/partner/pings", { pings: [batch[1]] })).status).toBe(422);
});

test("a new tracker ID keeps the item's settings, and so does a save that leaves one out", async () => {
  const { owner, listing, shown } = await trackedListing();
  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: 7 });
  await owner.put(`/tracking/${listing.id}`, { shared: true });
  await owner.patch(`/listings/${listing.id}`, { trackerId: "Replacement" });
  expect(await shown()).toMatchObject({ trackerId: "Replacement", geofenceMiles: 7, shared: true });

  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: null });
  await owner.patch(`/listings/${listing.id}`, { trackerId: "Third" });
  expect((await shown()).geofenceMiles).toBeNull();
});
