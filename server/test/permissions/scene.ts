import { strandRefund } from "../payments/harness.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { calendarFile, days, importCalendar, readCalendar, stay } from "../support/calendar.ts";
import { createListing, listingFields } from "../support/listings.ts";
import { uploadPhoto } from "../support/media.ts";
import { addMethod } from "../support/payments.ts";
import { fillCart } from "../support/projects.ts";
import { openSocket } from "../support/realtime.ts";
import type { TestServer, TestUser } from "../support/server.ts";

/** Values that only the owner, the renter or both may ever read. */
export const SECRETS = {
  pickupAddress: "41 Hidden Lane",
  pickupLat: 30.241937,
  pickupLng: -97.764813,
  trackerId: "unit-hidden-7",
  blockNote: "Hidden family trip",
  serviceTitle: "Hidden brake repair",
  eventName: "Hidden guest",
  renterName: "Hidden renter",
  renterLat: 30.318264,
};
export const CALENDAR_FILE = calendarFile(stay("20270620", "20270622", `SUMMARY:${SECRETS.eventName}`));

async function equipOwner(server: TestServer, owner: TestUser) {
  const { pickupAddress, pickupLat, pickupLng, trackerId } = SECRETS;
  const fields = { photos: [await uploadPhoto(owner)], pickupAddress, pickupLat, pickupLng, deposit: 10_000 };
  const listing = await createListing(owner, { ...fields, trackerId });
  const path = `/listings/${listing.id}`;
  const { editId } = await owner.post(`${path}/blocks`, { ...days("06-10"), note: SECRETS.blockNote });
  const [block] = (await readCalendar(owner, listing.id)).blocks;
  await owner.put("/me/payout-account", { token: "bank_ok" });
  await owner.put("/me/storefront", { slug: "sample-yard" });
  await owner.put(`/tracking/${listing.id}`, { geofenceMiles: null, shared: true });
  return {
    listing,
    editId,
    priceEditId: (await owner.post(`${path}/prices`, { ...days("12-25"), rateDay: 9000 })).editId,
    block,
    source: (await importCalendar(owner, listing.id, CALENDAR_FILE)).body,
    service: await owner.post(`${path}/service-records`, { title: SECRETS.serviceTitle, ...days("06-14") }),
    outside: await owner.post(`${path}/outside-rentals`, { name: SECRETS.blockNote, ...days("07-20") }),
    another: (more = {}) => createListing(owner, { ...fields, ...more }),
    ping: (lat: number) =>
      server.stranger.post("/sandbox/pings", { trackerId, lat, lng: -97.7, at: server.ctx.clock.now() }),
  };
}

/** A renter whose bank debit came back. They can't book again, so they are not the renter of the other records. */
async function runUpDebt(server: TestServer, owner: TestUser, listingId: string) {
  const debtor = await server.user();
  const booking = await book(debtor, { listingId }, await addMethod(debtor, "bank_returned"));
  await bringTo("approved", owner, booking);
  await server.skip({ days: 10 });
  return { debtor, debt: (await debtor.get("/debts")).items[0], refund: await strandRefund(server, debtor) };
}

/** The outsider has records of their own, so that they can also slip another's id in beside one of theirs. */
async function equipOutsider(server: TestServer) {
  const [user, customer, supplier] = [
    await server.user({ owner: true }),
    await server.user(),
    await server.user({ owner: true }),
  ];
  const [listing, rented, card] = [await createListing(user), await createListing(supplier), await addMethod(user)];
  const forSale = await createListing(supplier, { forSale: true, salePrice: 9000, deposit: 5000 });
  const booking = await bringTo("active", supplier, await book(user, { listingId: rented.id }, card));
  return {
    user,
    listing,
    listingEntry: await listingFields(user),
    forSale,
    card,
    booking,
    order: await orderFor(user, [{ listingId: forSale.id }], card),
    quote: await customer.post("/quotes", { ownerId: user.id, request: "A trailer, please." }),
    conversation: await user.post("/conversations", { listingId: rented.id }),
  };
}

/** A record of every kind between an owner and a renter, and a verified outsider who has no part in them. */
export async function setScene(server: TestServer) {
  const owner = await server.user({ owner: true });
  const renter = await server.user({ displayName: SECRETS.renterName });
  const { another, ping, ...owned } = await equipOwner(server, owner);
  const owing = await runUpDebt(server, owner, (await another({ deposit: 0 })).id);

  const card = await addMethod(renter);
  const rent = async (stage: Parameters<typeof bringTo>[0], listingId: string, span = {}) =>
    bringTo(stage, owner, await book(renter, { listingId, ...span }, card));
  const photos = {
    identity: await uploadPhoto(renter),
    condition: await uploadPhoto(owner),
    claim: await uploadPhoto(owner),
    answer: await uploadPhoto(renter),
    chat: await uploadPhoto(renter),
    unused: await uploadPhoto(renter),
  };
  await renter.post("/me/identity", { legalName: SECRETS.renterName, photos: [photos.identity] });

  const requested = await rent("requested", owned.listing.id, days("06-25", "06-26"));
  const approved = await rent("approved", (await another()).id);
  const active = await rent("approved", owned.listing.id);
  await owner.post(`/bookings/${active.id}/handover`, { photos: [photos.condition] });
  await ping(SECRETS.renterLat);
  const charge = await owner.post(`/bookings/${active.id}/charges`, { amount: 4000, note: "Diesel." });
  const extension = await renter.post(`/bookings/${active.id}/extensions`, { newEnd: "2027-06-06" });
  const returned = await rent("returned", (await another()).id);
  const damage = { description: "A bent ramp.", amount: 5000, photos: [photos.claim] };
  const claim = await owner.post(`/bookings/${returned.id}/claims`, damage);
  await renter.put(`/claims/${claim.id}/answer`, { answer: "It was bent before.", photos: [photos.answer] });

  const forSale = await another({ forSale: true, salePrice: 9000 });
  const conversation = await renter.post("/conversations", { bookingId: active.id });
  const line = await openSocket(server, renter);
  line.send({ type: "msg", conversationId: conversation.id, photoUrls: [photos.chat] });
  const [message] = await line.received("msg");

  return {
    ...owned,
    ...owing,
    ...{
      owner,
      renter,
      card,
      photos,
      requested,
      approved,
      active,
      extension,
      charge,
      returned,
      claim,
      conversation,
      message,
    },
    sale: await renter.post(`/listings/${forSale.id}/buy`, { paymentMethodId: card, expectedTotal: 9000 }),
    project: await fillCart(renter, [{ listingId: owned.listing.id, ...days("07-01") }]),
    quote: await renter.post("/quotes", { ownerId: owner.id, request: "A trailer, please." }),
    notice: (await owner.get("/notices")).items[0],
    admin: await server.user({ admin: true }),
    outsider: await equipOutsider(server),
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
