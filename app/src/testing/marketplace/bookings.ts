import { ApiError, conflict, invalid } from "@peer-rental/core/api";
import {
  FREE_CANCELLATION_MS,
  STATUS_SENTENCES,
  bookingRoutes,
  receiptRoutes,
  splitForCancellation,
} from "@peer-rental/core/bookings";
import { checkoutRoutes } from "@peer-rental/core/checkout";
import { FEE_RATES } from "@peer-rental/core/pricing";

import { listingOf } from "./listings";
import { ownProject, priceItem, priceProject } from "./projects";
import { NOW, find, insert, newId, records, serve, userOf } from "./records";

/** The fake follows a booking only until its handover. */
const ACTIONS = {
  requested: { owner: ["approve", "decline"], renter: ["cancel"] },
  approved: { owner: ["cancel"], renter: ["cancel"] },
};

function toLine(item) {
  const { pickup, due } = item;
  const times = { pickupTime: pickup, dueTime: due, pickupAt: `${pickup}:00Z`, dueAt: `${due}:00Z`, timeZone: "UTC" };
  return { ...listingOf(item.listingId), ...item, ...times, taxPercent: 0, status: "waiting" };
}

function addRequest(renter, { lines, owner, ...totals }) {
  const [{ listingId, start, end }] = lines;
  return insert(records.bookings, {
    ...{ ...totals, listingId, start, end, renterId: renter.id, ownerId: owner.id },
    ...{ lines: lines.map(toLine), status: "requested", paymentState: "held" },
  });
}

export function addBooking(renter, listing, span: { start: string; end: string }, fields: object = {}) {
  const [bill] = priceProject({ items: [{ id: newId(), listingId: listing.id, ...span }] }).bills;
  return Object.assign(addRequest(renter, bill), fields);
}

function show(booking, user) {
  const side = booking.ownerId === user.id ? "owner" : "renter";
  const actions = ACTIONS[booking.status]?.[side] ?? [];
  const isApproved = booking.status === "approved";
  const isClose = Date.parse(booking.lines[0].pickupAt) - Date.parse(NOW) <= FREE_CANCELLATION_MS;
  const late = isApproved && side === "renter" && isClose;
  const lines = booking.lines.map((line) => ({
    ...line,
    pickup: isApproved ? { address: line.pickupAddress, lat: line.pickupLat, lng: line.pickupLng } : null,
  }));
  return {
    ...{ ...booking, lines, side, actions, renter: userOf(booking.renterId), owner: userOf(booking.ownerId), now: NOW },
    cancellation: actions.includes("cancel") ? { ...splitForCancellation(lines, FEE_RATES, { late }), late } : null,
  };
}

const bookingsOf = (user) => records.bookings.filter(({ ownerId, renterId }) => [ownerId, renterId].includes(user.id));
const ownBooking = (user, id: string) => find(bookingsOf(user), id, "booking");

/** `changesTo` gives the fields that the action changes, or throws. */
const action = (name: "approve" | "decline" | "cancel", changesTo: (seen) => object) =>
  serve(bookingRoutes[name], ({ user, params }) => {
    const booking = ownBooking(user, params.id);
    const seen = show(booking, user);
    if (!seen.actions.includes(name)) throw conflict(STATUS_SENTENCES[booking.status]);
    return show(Object.assign(booking, changesTo(seen)), user);
  });

function refuseIfTaken(items: any[]) {
  const blocked = items.map(priceItem).find(({ problem }) => problem);
  if (blocked) throw invalid("items", blocked.problem, blocked.problemCode);
}

export const bookingHandlers = [
  serve(checkoutRoutes.checkOut, ({ user, body }) => {
    const project = ownProject(user, body.projectId);
    const { bills, total } = priceProject(project);
    refuseIfTaken(project.items);
    if (total !== body.expectedTotal) throw conflict("The total has changed.", "amount_changed");
    if (find(records.methods, body.paymentMethodId, "payment method").token === "card_declined") {
      throw new ApiError(402, "payment_declined", "The bank declined the payment.");
    }
    project.items = [];
    return { bookings: bills.map((bill) => show(addRequest(user, bill), user)) };
  }),
  serve(bookingRoutes.read, ({ user, params }) => show(ownBooking(user, params.id), user)),
  serve(bookingRoutes.rivals, () => ({})),
  serve(receiptRoutes.read, ({ user, params }) => {
    const { side, total, refunded = 0 } = show(ownBooking(user, params.id), user);
    return { side, totalLabel: "Total", total: total - refunded };
  }),
  action("approve", ({ lines }) => {
    refuseIfTaken(lines);
    return { status: "approved", paymentState: "paid" };
  }),
  action("decline", () => ({ status: "declined", paymentState: "released" })),
  action("cancel", ({ cancellation }) => ({ status: "cancelled", refunded: cancellation.refund })),
];
