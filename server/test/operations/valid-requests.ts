import { referenceOf } from "@peer-rental/core/text";
import { addDays } from "@peer-rental/core/time";

import { unsubscribePath } from "../../src/modules/notices/unsubscribing.ts";
import { strandRefund } from "../payments/harness.ts";
import { book, bringTo, orderFor } from "../support/bookings.ts";
import { createListing } from "../support/listings.ts";
import { addMethod } from "../support/payments.ts";
import { fillCart } from "../support/projects.ts";
import { openSocket } from "../support/realtime.ts";
import { AUSTIN, type TestServer } from "../support/server.ts";
import { formsOf } from "./bad-values.ts";
import { calendarWith, tinyPhoto } from "./town.ts";

export const PARTNER_KEY = "sample-partner-key-0123456789";
const REASON = { description: "A bent ramp.", amount: 100 };

let stages = 0;

/** New people and a listing, and a value that suits them for each field name in the API. */
async function setStage(server: TestServer, admin) {
  const [owner, renter] = await Promise.all([server.user({ owner: true }), server.user()]);
  const photo = await tinyPhoto(owner);
  const unique = `sample-${++stages}`;
  const deliveryOptions = [{ label: "Nearby", maxMiles: 20, fee: 1000 }];
  const [listing, card] = await Promise.all([
    createListing(owner, { photos: [photo], trackerId: unique, deliveryOptions, forSale: true, salePrice: 9000 }),
    addMethod(renter),
  ]);
  const day = (offset: number) => addDays(server.ctx.clock.now().toISOString().slice(0, 10), offset);
  const span = { start: day(5), end: day(6) };
  const item = { listingId: listing.id, ...span };
  const values = {
    ...{ ...item, ...AUSTIN, from: day(0), to: day(30), newEnd: day(7), repeatUntil: day(60), offUntil: day(9) },
    ...{ id: listing.id, listingIds: [listing.id], ownerId: owner.id, userId: owner.id, paymentMethodId: card },
    ...{ photos: [photo], trackerId: unique, slug: unique, contact: `${unique}@example.com`, code: "123456" },
    ...{ rateDay: 4000, amount: 100, price: 5000, stars: 4, year: 2027, radius: 25, geofenceMiles: 5, agent: "sales" },
    ...{ pickupTime: "09:00", returnTime: "17:00", handoverDays: [1, 2], pickupLat: AUSTIN.lat, pickupLng: AUSTIN.lng },
    ...{ deliveryOptions, deliveryLabel: "Nearby", deliveryZip: AUSTIN.zip, deliveryAddress: "2 Sample Street" },
    ...{ at: server.ctx.clock.now().toISOString(), token: "card_ok", url: "https://feeds.example/a.ics", weekly: true },
  };
  const rent = async (stage: Parameters<typeof bringTo>[0]) => bringTo(stage, owner, await book(renter, item, card));
  return { server, owner, renter, admin, listing, card, photo, day, span, item, values, rent };
}
type Stage = Awaited<ReturnType<typeof setStage>>;

/** `as` is who asks, and the rest are values by field name. */
type Recipe = (stage: Stage, route: string) => Promise<Record<string, unknown>> | Record<string, unknown>;

const booking =
  (
    stage: Parameters<typeof bringTo>[0],
    side: "owner" | "renter",
    after?: (s: Stage, path: string) => unknown,
  ): Recipe =>
  async (s) => {
    const { id, lines } = await s.rent(stage);
    const more = await after?.(s, `/bookings/${id}`);
    return {
      as: s[side],
      id,
      lineId: lines[0].id,
      lineIds: [lines[0].id],
      ...(side === "renter" && { photos: [] }),
      ...(more as object),
    };
  };
const idOf = async (made: Promise<{ id: string }>) => ({ id: (await made).id });
const skip = (days: number) => async (s: Stage) => void (await s.server.skip({ days }));
const claim = (s: Stage, path: string) => idOf(s.owner.post(`${path}/claims`, REASON));
const change = async (s: Stage, path: string) => ({
  ...(await idOf(s.renter.post(`${path}/changes`, { start: s.day(4) }))),
  paymentMethodId: undefined,
});
const charge = (s: Stage, path: string) => idOf(s.owner.post(`${path}/charges`, { amount: 4000, note: "Diesel." }));
const quote = (s: Stage) => idOf(s.renter.post("/quotes", { ownerId: s.owner.id, request: "A trailer, please." }));
const sale = (s: Stage) =>
  idOf(s.renter.post(`/listings/${s.listing.id}/buy`, { paymentMethodId: s.card, expectedTotal: 9000 }));

/** The first that matches a route makes its records. Without one, the owner asks, about their listing. */
const RECIPES: [RegExp, Recipe][] = [
  [/^GET \/media/, (s) => ({ id: s.photo.split("/").at(-1) })],
  [
    /\/users\/:id\/reinstate/,
    async (s) => (await s.admin.post(`/admin/users/${s.renter.id}/suspend`, { reason: "Spam." }), { id: s.renter.id }),
  ],
  [/^GET \/admin\/bookings$/, async (s) => ({ reference: referenceOf(await s.rent("requested")) })],
  [/PUT \/units\/:id\/tracker/, (s) => ({ trackerId: `${s.values.slug}-b` })],
  [
    /\/feeds\/:secret/,
    async (s) => ({
      secret: (await s.owner.get(`/listings/${s.listing.id}/calendar/addresses`)).listing.split("/").at(-2),
      unit: s.listing.id,
    }),
  ],
  [/^POST \/listings$/, () => ({ trackerId: undefined })],
  [/\/users\/:id\/block/, (s) => ({ id: s.renter.id })],
  [
    /\/me\/contacts\//,
    async (s) => {
      for (const contact of [s.values.contact, `512555${String(stages).padStart(4, "0")}`]) {
        await s.owner.put("/me/contacts", { contact, code: s.values.code });
      }
      return {};
    },
  ],
  [
    /\/unsubscribe\//,
    async (s) => ({ id: s.owner.id, signature: (await unsubscribePath(s.server.ctx, s.owner.id)).split("/").at(-1) }),
  ],
  [
    /\/admin\/reviews\/:id/,
    booking("returned", "renter", async (s, path) => {
      await s.server.skip({ days: 2 });
      await s.owner.post(`${path}/reviews`, { stars: 4 });
      return idOf(s.renter.post(`${path}/reviews`, { stars: 4 }));
    }),
  ],
  [/\/users\/:id/, (s) => ({ id: s.owner.id })],
  [
    /\/me\/identity|\/admin\/identities\/:id/,
    async (s) => {
      const body = { legalName: "Sample renter", photos: [await tinyPhoto(s.renter)] };
      const waiting = await s.server.user();
      await waiting.post("/me/identity", { ...body, photos: [await tinyPhoto(waiting)] });
      const { id } = await s.server.ctx.db
        .selectFrom("identityChecks")
        .select("id")
        .where("userId", "=", waiting.id)
        .executeTakeFirst();
      return { as: s.renter, ...body, id };
    },
  ],
  [
    /\/notices/,
    async (s) => {
      await s.rent("requested");
      const [{ id }] = (await s.owner.get("/notices")).items;
      return { id, upTo: id };
    },
  ],
  [/\/reports|\/conversations$/, (s) => ({ as: s.renter })],
  [
    /\/admin\/flags\/:id/,
    async (s) => {
      await s.renter.post("/reports", { subject: "user", id: s.owner.id, reason: "Spam." });
      return { id: (await s.admin.get(`/admin/flags?userId=${s.owner.id}`)).items[0].id };
    },
  ],
  [/\/restore/, (s) => s.admin.post(`/admin/listings/${s.listing.id}/take-down`, { reason: "Spam." }).then(() => ({}))],
  [
    /\/calendar\/blocks\/:id/,
    async (s) => {
      await s.owner.post(`/listings/${s.listing.id}/blocks`, s.span);
      return { id: (await s.owner.get(`/listings/${s.listing.id}/calendar`)).blocks[0].id };
    },
  ],
  [/\/calendar\/prices$/, () => ({ percentMore: undefined })],
  [
    /\/calendar\/prices\/:id/,
    async (s) => ({
      id: (await s.owner.post(`/listings/${s.listing.id}/prices`, { ...s.span, rateDay: 5500 })).editId,
    }),
  ],
  [
    /\/calendar\/edits\/:id/,
    async (s) => ({ id: (await s.owner.post(`/listings/${s.listing.id}/blocks`, s.span)).editId }),
  ],
  [
    /\/confirm-empty/,
    async (s) => {
      const upload = (file: string) =>
        s.owner.post(`/listings/${s.listing.id}/calendar/import`, file, { "content-type": "text/calendar" });
      await upload(calendarWith(s.span.start));
      return idOf(upload("BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR"));
    },
  ],
  [
    /\/calendar\/sources\/:id/,
    (s) => idOf(s.owner.post(`/listings/${s.listing.id}/calendar/sources`, { url: s.values.url })),
  ],
  [
    /\/outside-rentals\/:id/,
    async (s, route) => {
      const { id } = await s.owner.post(`/listings/${s.listing.id}/outside-rentals`, { name: "Sam", ...s.span });
      if (route.endsWith("/return")) await s.owner.post(`/outside-rentals/${id}/handover`);
      return { id };
    },
  ],
  [
    /\/units\/:id|\/calendar\/rentals\/:id/,
    async (s, route) => {
      await s.owner.patch(`/listings/${s.listing.id}`, { quantity: 2, forSale: false });
      const unitId = (await s.owner.get(`/listings/${s.listing.id}/units`)).items[1].id;
      return { id: route.includes("/rentals/") ? (await s.rent("approved")).lines[0].id : unitId, unitId };
    },
  ],
  [/\/calendar\/import/, (s) => ({ wholeBody: calendarWith(s.span.start) })],
  [
    / \/service-records\/:id/,
    (s) => idOf(s.owner.post(`/listings/${s.listing.id}/service-records`, { title: "Hubs", ...s.span })),
  ],
  [/\/tax-r/, () => ({ place: "IL", cursor: "AK", month: "2027-06" })],
  [/\/payout-account/, () => ({ token: "bank_ok" })],
  [/\/payment-methods\/:id/, (s) => ({ as: s.renter, id: s.card })],
  [
    /\/projects\/:id/,
    async (s) => {
      const { id, items } = await fillCart(s.renter, [{ ...s.item, start: s.day(20), end: s.day(21) }]);
      return { as: s.renter, id, itemId: items[0].id };
    },
  ],
  [/\/checkout/, async (s) => ({ as: s.renter, ...(await orderFor(s.renter, [s.item], s.card)) })],
  [/\/buy$/, (s) => ({ as: s.renter, expectedTotal: 9000 })],
  [
    /\/sales\/:id\/settle/,
    async (s) => {
      const { id } = await sale(s);
      await s.owner.post(`/sales/${id}/handover`);
      await s.renter.post(`/sales/${id}/problem`, { reason: "Broken." });
      return { id };
    },
  ],
  [
    /\/sales\/:id\/problem/,
    async (s) => {
      const { id } = await sale(s);
      await s.owner.post(`/sales/${id}/handover`);
      return { as: s.renter, id };
    },
  ],
  [/\/sales\/:id/, sale],
  [/\/refunds\/:id/, async (s) => ({ as: s.renter, id: (await strandRefund(s.server, s.renter)).id })],
  [
    /\/debts\/:id/,
    async (s) => {
      const bank = await addMethod(s.renter, "bank_returned");
      await bringTo("approved", s.owner, await book(s.renter, s.item, bank));
      await s.server.skip({ days: 14 });
      const [{ id, outstanding }] = (await s.renter.get("/debts")).items;
      return { as: s.renter, id, expectedTotal: outstanding };
    },
  ],
  [
    /\/payment-method$/,
    async (s) => {
      const { id } = await book(s.renter, s.item, await addMethod(s.renter, "card_capture_fails"));
      await s.owner.try.post(`/bookings/${id}/approve`);
      return { as: s.renter, id };
    },
  ],
  [
    /\/(deposit-card|waive-deposit)$/,
    async (s, route) => {
      await s.owner.patch(`/listings/${s.listing.id}`, { deposit: 5000 });
      const depositMethodId = await addMethod(s.renter, "card_declined");
      const { bookings } = await s.renter.post("/checkout", {
        ...(await orderFor(s.renter, [s.item], s.card)),
        depositMethodId,
      });
      await bringTo("approved", s.owner, bookings[0]);
      await s.owner.try.post(`/bookings/${bookings[0].id}/handover`);
      return { as: route.endsWith("waive-deposit") ? s.owner : s.renter, id: bookings[0].id };
    },
  ],
  [
    /\/drop-line/,
    async (s) => {
      const items = [s.item, { ...s.item, listingId: (await createListing(s.owner, { photos: [s.photo] })).id }];
      const { bookings } = await s.renter.post("/checkout", await orderFor(s.renter, items, s.card));
      const { id, lines } = await bringTo("approved", s.owner, bookings[0]);
      return { id, lineId: lines[0].id };
    },
  ],
  [/\/bookings\/:id\/(handover|refund|discount)/, booking("approved", "owner")],
  [/\/bookings\/:id\/changes/, booking("approved", "renter", (s) => ({ end: s.day(7), listingId: undefined }))],
  [/\/changes\/:id\/withdraw/, booking("approved", "renter", change)],
  [/\/changes\/:id/, booking("approved", "owner", change)],
  [/\/bookings\/:id\/charges/, booking("active", "owner")],
  [
    /\/charges\/:id\/decide/,
    booking("active", "owner", async (s, path) => {
      const { id } = await charge(s, path);
      return idOf(s.renter.post(`/charges/${id}/dispute`, { note: "It was full." }));
    }),
  ],
  [/\/charges\/:id\/withdraw/, booking("active", "owner", charge)],
  [/\/charges\/:id/, booking("active", "renter", charge)],
  [/\/bookings\/:id\/return/, booking("active", "owner")],
  [/\/bookings\/:id\/(report-returned|problem|extension)/, booking("active", "renter")],
  [
    /\/bookings\/:id\/settle/,
    booking("approved", "renter", async (s, path) => void (await s.renter.post(`${path}/problem`, REASON))),
  ],
  [/\/(bill-late-time|late-time-price|lost)$/, booking("active", "owner", skip(11))],
  [
    /GET \/bookings\/:id\/claim$/,
    booking("returned", "owner", async (s, path) => ({ claimId: (await claim(s, path)).id })),
  ],
  [/\/bookings\/:id\/claims/, booking("returned", "owner")],
  [/\/bookings\/:id\/reviews/, booking("returned", "renter", skip(2))],
  [/\/claims\/:id\/(answer|accept)/, booking("returned", "renter", claim)],
  [/\/claims\/:id/, booking("returned", "owner", claim)],
  [/\/bookings\/:id\/(cancel|receipt)/, booking("approved", "renter")],
  [/\/bookings\/:id/, booking("requested", "owner")],
  [
    /\/extensions\/:id/,
    booking("active", "owner", (s, path) => idOf(s.renter.post(`${path}/extensions`, { newEnd: s.day(7) }))),
  ],
  [/POST \/quotes$/, (s) => ({ as: s.renter })],
  [
    /\/quotes\/:id\/accept/,
    async (s) => {
      const { id } = await quote(s);
      await s.owner.post(`/quotes/${id}/send`, { lines: [{ ...s.item, price: 5000 }] });
      return { as: s.renter, id };
    },
  ],
  [/\/quotes\/:id/, quote],
  [
    /\/conversations\/:id/,
    async (s) => {
      const { id } = await s.renter.post("/conversations", { listingId: s.listing.id });
      const line = await openSocket(s.server, s.owner);
      line.send({ type: "msg", conversationId: id, text: "Hello." });
      await line.received("msg");
      line.socket.close();
      return { as: s.renter, id, upTo: (await s.renter.get(`/conversations/${id}/messages`)).items[0].id };
    },
  ],
  [/\/partner\//, (s) => ({ as: s.server.clientFor(PARTNER_KEY) })],
  [/\/s\/:slug/, (s) => s.owner.put("/me/storefront", { slug: s.values.slug }).then(() => ({}))],
  [/\/sandbox\/clock/, (s) => ({ to: s.values.at })],
];

/** Fills what a schema requires, and whatever else has a known value. */
function sampleOf(schema, values: Record<string, unknown>) {
  const [form] = formsOf(schema);
  if (form.enum || form.const) return form.enum?.[0] ?? form.const;
  if (form.type === "array") return [sampleOf(form.items, values)];
  if (form.type !== "object") return form.type === "string" ? "Sample text" : form.type === "boolean" ? true : 1;
  const names = Object.keys(form.properties ?? {}).filter(
    (name) => values[name] !== undefined || form.required?.includes(name),
  );
  return Object.fromEntries(names.map((name) => [name, values[name] ?? sampleOf(form.properties[name], values)]));
}

/** A request that the route accepts, on records made for it. */
export async function validRequest(server: TestServer, admin, route: string, schemas: Record<string, object>) {
  const stage = await setStage(server, admin);
  const made = await RECIPES.find(([pattern]) => pattern.test(route))?.[1](stage, route);
  const { as = stage.owner, wholeBody, ...values }: any = { ...stage.values, ...made };
  const parts = Object.entries(schemas).map(([part, schema]) => [part, sampleOf(schema, values)]);
  return {
    user: route.includes(" /admin/") ? admin : as,
    parts: { ...Object.fromEntries(parts), ...(wholeBody && { body: wholeBody }) },
  };
}
