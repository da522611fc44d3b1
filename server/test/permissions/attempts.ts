import { days } from "../support/calendar.ts";
import { CALENDAR_FILE, type Scene } from "./scene.ts";

export interface Attempt {
  /** The method and the path, as the contract has them. */
  route: string;
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** The outsider's own record, with another's id at this field. */
  slipped?: string;
  /** Where an id that doesn't exist gets something other than 404, another's id gets the same. */
  status?: number;
}

const span = days("08-02", "08-03");
const damage = { description: "A bent ramp.", amount: 100 };

/** Routes on one record, each with its body if it needs one. */
const on = (record: { id: string }, prefix: string, routes: Record<string, unknown>): Attempt[] =>
  Object.entries(routes).map(([name, body]) => {
    const [method, suffix = ""] = name.split(" ");
    return { route: `${method} ${prefix}${suffix}`, params: { id: record.id }, body: body ?? undefined };
  });

function onOwnersRecords({ listing, block, editId, priceEditId, source, service, outside, notice }: Scene): Attempt[] {
  const listingIds = [listing.id];
  return [
    ...on(listing, "/listings/:id", {
      PATCH: { title: "Taken over" },
      DELETE: null,
      "PATCH /rules": { noticeHours: 1 },
      "POST /blocks": span,
      "POST /blocks/free": span,
      "POST /prices": { ...span, rateDay: 100 },
      "GET /units": null,
      "GET /trackers": null,
      "POST /outside-rentals": { name: "Sam", ...span },
      "GET /calendar/sources": null,
      "POST /calendar/sources": { url: "https://feeds.example/a.ics" },
      "POST /calendar/import": CALENDAR_FILE,
      "GET /calendar/addresses": null,
      "POST /calendar/addresses/replace": { scope: "listing" },
      "POST /service-records": { title: "Hubs", ...days("08-09") },
    }),
    ...on(listing, "/tracking/:id", { "GET /trail": null, PUT: { geofenceMiles: 5, shared: true } }),
    ...on(listing, "/marketing/listings/:id", { PATCH: { featured: true } }),
    ...on(listing, "/units/:id", { PATCH: { name: "Taken over" }, "PUT /tracker": { trackerId: null }, DELETE: null }),
    ...on(outside, "/calendar/rentals/:id", { "GET /free-units": null, "POST /move": { unitId: listing.id } }),
    ...on(outside, "/outside-rentals/:id", {
      GET: null,
      PATCH: { name: "Sam" },
      "POST /handover": null,
      "POST /return": null,
      DELETE: null,
    }),
    { route: "GET /listings/:id/outside-rentals/preview", params: { id: listing.id }, query: span },
    { route: "GET /calendar/edits/:id/undo", params: { id: editId }, status: 409 },
    ...on(block, "/calendar/blocks/:id", { PATCH: { note: "Taken over" }, DELETE: null }),
    ...on(source, "/calendar/sources/:id", { "POST /refresh": null, "POST /confirm-empty": null, DELETE: null }),
    ...on(service, "/service-records/:id", { GET: null, PATCH: { title: "Hubs" }, "POST /done": null, DELETE: null }),
    { route: "PATCH /calendar/rules", body: { listingIds, noticeHours: 1 } },
    ...["", "/free", "/preview"].map((end) => ({
      route: `POST /calendar/blocks${end}`,
      body: { listingIds, ...span },
    })),
    { route: "POST /calendar/prices", body: { listingIds, ...span, rateDay: 100 } },
    { route: "POST /calendar/prices/:id/undo", params: { id: priceEditId }, status: 409 },
    { route: "POST /calendar/edits/:id/undo", params: { id: editId }, status: 409 },
    { route: "POST /notices/:id/read", params: { id: notice.id }, status: 200 },
  ];
}

function onRentersRecords({ card, project, listing, debt, refund, outsider }: Scene): Attempt[] {
  const item = { id: project.id, itemId: project.items[0].id };
  return [
    ...on({ id: card }, "/payment-methods/:id", { "POST /default": null, DELETE: null }),
    ...on(refund, "/refunds/:id", { "POST /destination": { paymentMethodId: outsider.card } }),
    ...on(debt, "/debts/:id", { "POST /pay": { paymentMethodId: outsider.card, expectedTotal: debt.outstanding } }),
    { route: "POST /checkout", body: { ...outsider.order, projectId: project.id } },
    { route: "PUT /projects/:id/items/:itemId", params: item, body: days("07-02") },
    { route: "DELETE /projects/:id/items/:itemId", params: item },
    ...on(project, "/projects/:id", {
      GET: null,
      PATCH: { name: "Taken over" },
      "GET /bookings": null,
      "POST /items": { listingId: listing.id, ...span },
      DELETE: null,
    }),
  ];
}

function onSharedRecords(scene: Scene): Attempt[] {
  const { requested, approved, active, returned, sale, quote, conversation, outsider } = scene;
  const paying = { paymentMethodId: outsider.card };
  const lines = [{ listingId: outsider.listing.id, price: 5000, ...span }];
  return [
    ...on(requested, "/bookings/:id", {
      "GET /rivals": null,
      "POST /decline": {},
      "POST /approve": {},
      "POST /payment-method": paying,
    }),
    ...on(approved, "/bookings/:id", {
      GET: null,
      "GET /receipt": null,
      "GET /receipt.pdf": null,
      "PUT /receipt/bill-to": { billTo: "Someone else" },
      "POST /discounts": { amount: 100, reason: "Sorry." },
      "POST /deposit-card": paying,
      "POST /waive-deposit": {},
      "POST /drop-line": { lineId: approved.lines[0].id },
      "POST /handover": {},
      "POST /cancel": {},
    }),
    { route: "GET /bookings/:id/discount-price", params: { id: active.id }, query: { amount: 100 } },
    { route: "GET /bookings/:id/extension-price", params: { id: active.id }, query: { newEnd: "2027-06-07" } },
    ...on(scene.extension, "/extensions/:id", { "POST /decline": null, "POST /approve": null }),
    ...on(scene.extension, "/changes/:id", { "POST /withdraw": null, "POST /decline": null, "POST /accept": {} }),
    ...on(scene.charge, "/charges/:id", {
      "POST /dispute": { note: "No." },
      "POST /withdraw": null,
      "POST /accept": {},
    }),
    ...on(active, "/bookings/:id", {
      "POST /changes/preview": { end: "2027-06-07" },
      "POST /changes": { end: "2027-06-07" },
      "POST /charges": { amount: 100, note: "Diesel." },
      "POST /extensions": { newEnd: "2027-06-07" },
      "POST /problem": damage,
      "GET /late-time-price": null,
      "POST /bill-late-time": {},
      "POST /lost": damage,
      "POST /report-returned": {},
      "POST /return": {},
    }),
    ...on(returned, "/bookings/:id", {
      "POST /claims": damage,
      "GET /claim": null,
      "POST /reviews": { stars: 1 },
      "GET /reviews": null,
    }),
    ...on(scene.claim, "/claims/:id", { PUT: damage, "PUT /answer": { answer: "Not me." }, "POST /accept": {} }),
    ...on(sale, "/sales/:id", {
      GET: null,
      "POST /confirm": null,
      "POST /handover": null,
      "POST /cancel": null,
      "POST /problem": { reason: "Broken." },
    }),
    ...on(quote, "/quotes/:id", { GET: null, "POST /send": { lines }, "POST /accept": null, "POST /decline": null }),
    ...on(conversation, "/conversations/:id", {
      GET: null,
      "GET /messages": null,
      "POST /read": { upTo: scene.message.id },
    }),
    { route: "POST /conversations", body: { bookingId: active.id } },
    { route: "POST /conversations", body: { saleId: sale.id } },
    { route: "POST /reports", body: { subject: "message", id: scene.message.id, reason: "Rude." } },
  ];
}

function slippedIn({ outsider, listing, card, active, project, message, photos }: Scene): Attempt[] {
  const slip = (route: string, id: string, field: string, value: unknown, rest = {}): Attempt => ({
    route,
    params: { id },
    body: { ...rest, [field]: value },
    slipped: field,
  });
  const [booking, lineId] = [outsider.booking.id, active.lines[0].id];
  const item = { id: outsider.order.projectId, itemId: project.items[0].id };
  const newEnd = "2027-06-06";
  return [
    slip("POST /checkout", "", "paymentMethodId", card, outsider.order),
    slip("POST /checkout", "", "depositMethodId", card, outsider.order),
    slip("POST /listings/:id/buy", outsider.forSale.id, "paymentMethodId", card, { expectedTotal: 9000 }),
    slip("POST /bookings/:id/extensions", booking, "paymentMethodId", card, { newEnd }),
    slip("POST /bookings/:id/extensions", booking, "lineId", lineId, { newEnd }),
    slip("POST /bookings/:id/changes", booking, "lineId", lineId, { end: newEnd }),
    slip("POST /bookings/:id/changes", booking, "paymentMethodId", card, { end: newEnd }),
    slip("POST /bookings/:id/report-returned", booking, "lineIds", [lineId]),
    slip("POST /bookings/:id/report-returned", booking, "photos", [photos.claim]),
    slip("PATCH /listings/:id", outsider.listing.id, "photos", [photos.identity]),
    slip("POST /listings", "", "copyOf", listing.id, outsider.listingEntry),
    slip("PATCH /me", "", "avatarUrl", photos.identity),
    slip("PUT /me/storefront", "", "banner", photos.chat, { slug: "other-yard" }),
    slip("POST /calendar/blocks", "", "listingIds", [outsider.listing.id, listing.id], span),
    slip("POST /quotes/:id/send", outsider.quote.id, "lines", [{ listingId: listing.id, price: 5000, ...span }]),
    slip("POST /conversations/:id/read", outsider.conversation.id, "upTo", message.id),
    { route: "PUT /projects/:id/items/:itemId", params: item, body: span, slipped: "itemId" },
    { route: "DELETE /projects/:id/items/:itemId", params: item, slipped: "itemId" },
  ];
}

/** Valid requests that the outsider must be refused. */
export const forbiddenAttempts = (scene: Scene): Attempt[] =>
  [onOwnersRecords, onRentersRecords, onSharedRecords, slippedIn].flatMap((attempts) => attempts(scene));

/** What anyone signed in may ask about another's listing or account. */
export const openAttempts = ({ listing, owner, active, notice, outsider }: Scene): Attempt[] => [
  ...on(owner, "/users/:id", { GET: null, "GET /listings": null, "GET /reviews": null }),
  ...on(listing, "/listings/:id", {
    GET: null,
    "GET /rules": null,
    "GET /reviews": null,
    "GET /position": null,
    "GET /similar": null,
  }),
  { route: "GET /listings/:id/calendar", params: { id: listing.id }, query: { extending: active.id } },
  { route: "GET /listings/:id/price", params: { id: listing.id }, query: days("06-03", "06-26") },
  ...on(outsider.forSale, "/listings/:id", { "GET /sale-price": null }),
  ...on(listing, "/me/saved-listings/:id", { PUT: null, GET: null, DELETE: null }),
  { route: "GET /listings", query: { lat: 30.24, lng: -97.76 } },
  { route: "GET /service-records", query: { listingId: listing.id } },
  { route: "GET /l/:id", params: { id: listing.id } },
  { route: "GET /storefronts/:slug", params: { slug: "sample-yard" } },
  { route: "POST /projects", body: { name: "Deck", items: [{ listingId: listing.id, ...span }] } },
  { route: "GET /s/:slug", params: { slug: "sample-yard" } },
  { route: "GET /s/:slug/flyer", params: { slug: "sample-yard" } },
  { route: "POST /pricing/market", body: { category: "trailers", lat: 30.24, lng: -97.76 } },
  { route: "POST /conversations", body: { listingId: listing.id } },
  { route: "POST /quotes", body: { ownerId: owner.id, request: "A trailer, please." } },
  { route: "POST /reports", body: { subject: "listing", id: listing.id, reason: "Wrong size." } },
  { route: "POST /notices/read", body: { upTo: notice.id } },
  ...on(owner, "/users/:id", { "POST /block": null, "DELETE /block": null }),
];
