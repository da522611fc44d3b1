import type { SelectQueryBuilder } from "kysely";

import type { Person } from "@peer-rental/core/accounts";
import {
  type AdminBooking,
  BOOKING_ACTIONS,
  type Booking,
  type BookingAction,
  STATUS_SENTENCES,
  type Side,
} from "@peer-rental/core/bookings";

import type { Tables } from "../../db/schema.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import { personIn } from "../accounts/index.ts";
import { findHolders, readUnitsOfLines } from "../calendar/index.ts";
import { moneyTimeline } from "../payments/index.ts";
import { priceOfDropping } from "./bill.ts";
import { openChange } from "./change-records.ts";
import { showExtensions, showOpenChange } from "./change-views.ts";
import { toCharge } from "./charge-records.ts";
import { claimableLines, coverLeft, leadingClaim } from "./claim-records.ts";
import { cancellationSplit, previewCancellation } from "./endings.ts";
import { deadlinesOf, lineFacts } from "./facts.ts";
import { showLateTime } from "./late-time.ts";
import {
  type BookingRecord,
  firstPickup,
  isUnderWay,
  keptLines,
  lastDue,
  linesIn,
  missingBooking,
  readRecord,
  sideIn,
  withParts,
} from "./records.ts";
import { BOOKING_TABLE, bookingLife } from "./table.ts";
import type { BookingRow, ClaimRow, EventRow } from "./tables.ts";

type People = Record<"renter" | "owner", Person>;

export const PEOPLE = [personIn("bookings.renterId").as("renter"), personIn("bookings.ownerId").as("owner")] as const;

/** From approval until the booking ends, the renter may know where the items are kept. */
export const ADDRESS_STATUSES = ["approved", "active", "returned"] as const;

/** Once a claim is approved, its summary gives the approved amount. */
const toSummary = ({ id, status, amount, decision }: ClaimRow) => ({ id, status, amount: decision?.amount || amount });

/** The answers to a change are offered under these names where it is an extension. */
const EXTENSION_ANSWERS = { approveExtension: "acceptChange", declineExtension: "declineChange" } as const;

function rowOf(action: BookingAction, booking: BookingRecord) {
  const isExtension = openChange(booking)?.isExtension;
  if (action === "approveExtension" || action === "declineExtension") return isExtension && EXTENSION_ANSWERS[action];
  return isExtension && (action === "acceptChange" || action === "declineChange") ? undefined : action;
}

function choicesOf(booking: BookingRecord, side: Side | null, now: Date) {
  const actions: Booking["actions"] = [];
  const refusals: Booking["refusals"] = {};
  for (const action of BOOKING_ACTIONS) {
    const row = rowOf(action, booking);
    if (!side || !row || !BOOKING_TABLE.actions[row].by.some((by) => by === side)) continue;
    const refusal = bookingLife.refusal(row, booking, side, now);
    if (!refusal) actions.push(action);
    else if (refusal !== STATUS_SENTENCES[booking.status]) refusals[action] = refusal;
  }
  return { actions, refusals };
}

export function toBooking(booking: BookingRecord & People, events: EventRow[], viewerId: string, now: Date): Booking {
  const side = sideIn(booking, viewerId);
  const { actions, refusals } = choicesOf(booking, side, now);
  const lateTime = showLateTime(booking, now);
  const claim = leadingClaim(booking);
  const claimable = claimableLines(booking);
  const seesPickup =
    side === "owner" || (side === "renter" && ADDRESS_STATUSES.some((status) => status === booking.status));
  const lines = booking.lines.map((line) => ({
    ...line,
    ...lineFacts(booking, line, now),
    pickupAt: line.pickupAt.toISOString(),
    dueAt: line.dueAt.toISOString(),
    handedOverAt: line.handedOverAt?.toISOString() ?? null,
    backAt: line.backAt?.toISOString() ?? null,
    heldBy: null,
    claimable: claimable.includes(line),
    pickup: seesPickup && line.pickup ? { ...line.pickup, instructions: line.pickupInstructions } : null,
    dropRefund:
      actions.includes("dropLine") && line.status === "waiting"
        ? Math.min(priceOfDropping(booking, [line]), booking.refundable)
        : null,
  }));
  return {
    ...booking,
    side,
    actions,
    refusals,
    reviewed: side !== null && booking.reviewedBy.includes(side),
    lateTime,
    lateTimeAmount: lateTime?.total ?? null,
    claim: claim ? toSummary(claim) : null,
    claims: booking.claims.map(toSummary),
    coverLeft: coverLeft(booking.claims),
    deadlines: deadlinesOf(booking, now),
    now: now.toISOString(),
    lines,
    start: firstPickup(booking).start,
    end: lastDue(keptLines(booking)).end,
    deliveryLabel: keptLines(booking).find((line) => line.deliveryLabel)?.deliveryLabel ?? null,
    paymentIntentId: booking.holdId ?? "",
    paymentProblem: side === "renter" ? booking.paymentProblem : null,
    overdue: lines.some((line) => line.overdue),
    extensions: showExtensions(booking),
    change: showOpenChange(booking, now),
    charges: booking.charges.map(toCharge),
    timeline: events.map((event) => ({ ...event, at: event.at.toISOString() })),
    cancellation: side && actions.includes("cancel") ? previewCancellation(booking, side, now) : null,
    createdAt: booking.createdAt.toISOString(),
  };
}

const linesToCollectFrom = (ownerId: string, bookings: BookingRecord[]) =>
  bookings.flatMap((booking) =>
    booking.ownerId === ownerId && isUnderWay(booking) ? linesIn(booking, "waiting") : [],
  );

export async function showAll(ctx: Context, rows: (BookingRow & People)[], viewerId: string): Promise<Booking[]> {
  if (rows.length === 0) return [];
  const [bookings, events] = await Promise.all([
    withParts(ctx, rows),
    ctx.db.selectFrom("bookingEvents").selectAll().where("bookingId", "in", idsOf(rows)).orderBy("id").execute(),
  ]);
  const eventsOf = lookupBy("bookingId", events);
  const now = ctx.clock.now();
  const holdersOf = lookupBy("lineId", await findHolders(ctx, idsOf(linesToCollectFrom(viewerId, bookings))));
  const owned = bookings.filter(({ ownerId, status }) => ownerId === viewerId && status !== "requested");
  const units = await readUnitsOfLines(ctx, idsOf(owned.flatMap(({ lines }) => lines)));
  return bookings
    .map((booking) => toBooking(booking, eventsOf(booking.id), viewerId, now))
    .map((booking) => ({
      ...booking,
      lines: booking.lines.map((line) => ({
        ...line,
        ...units.get(line.id),
        heldBy: holdersOf(line.id)[0]?.holder ?? null,
      })),
    }));
}

export const selectBookings = (ctx: Context) => ctx.db.selectFrom("bookings").selectAll("bookings").select(PEOPLE);

export const involving =
  (userId: string) =>
  <Row>(query: SelectQueryBuilder<Tables, "bookings", Row>) =>
    query.where((where) => where("renterId", "=", userId).or("ownerId", "=", userId));

/** Requests and changes that wait for this owner's answer. */
export const awaiting =
  (ownerId: string) =>
  <Row>(query: SelectQueryBuilder<Tables, "bookings", Row>) =>
    query
      .where("ownerId", "=", ownerId)
      .where("status", "in", ["requested", "approved", "active"])
      .where((where) =>
        where("status", "=", "requested").or(
          where.exists(
            where
              .selectFrom("bookingChanges as change")
              .select("change.id")
              .whereRef("change.bookingId", "=", "bookings.id")
              .where("change.by", "=", "renter")
              .where("change.status", "=", "requested"),
          ),
        ),
      );

export async function showBookings(ctx: Context, ids: string[], viewerId: string): Promise<Booking[]> {
  return showAll(ctx, await selectBookings(ctx).where("id", "in", ids).orderBy("id").execute(), viewerId);
}

export async function showBooking(
  ctx: Context,
  id: string,
  viewer: Pick<Actor, "id">,
  { anyone = false } = {},
): Promise<Booking> {
  const [booking] = await showBookings(ctx, [id], viewer.id);
  if (!booking || !(booking.side || anyone)) throw missingBooking();
  return booking;
}

export async function showToAdmin(ctx: Context, id: string, admin: Actor): Promise<AdminBooking> {
  const record = await readRecord(ctx, id);
  return {
    booking: await showBooking(ctx, id, admin, { anyone: true }),
    refundable: record.refundable,
    movements: await moneyTimeline(ctx, id, "admin"),
    settlementRefunds: record.disputed
      ? {
          lateCancellation: cancellationSplit(record, true).refund,
          ownerCancellation: cancellationSplit(record, false).refund,
        }
      : null,
  };
}
