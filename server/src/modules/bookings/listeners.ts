import { sql } from "kysely";

import { OPEN_BOOKING_STATUSES } from "@peer-rental/core/bookings";
import { MINUTE_MS } from "@peer-rental/core/time";

import { defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { accountDeleted, accountSuspended, deletionBlockers } from "../accounts/index.ts";
import { openRequests, requestsBlocked } from "../calendar/index.ts";
import { addressViewers, listingChanged, removedPhotos } from "../listings/index.ts";
import { waitingCounts } from "../notices/index.ts";
import {
  type Operation,
  methodDependents,
  outcomesComing,
  outcomesRecorded,
  performAfterCommit,
} from "../payments/index.ts";
import { upcomingEarnings } from "../payouts/index.ts";
import { selectRequestedLines } from "./dates.ts";
import { lockBooking, lockBookings } from "./records.ts";
import { selectLines } from "./services.ts";
import { bookingLife, turnAway } from "./table.ts";
import { listUpcomingEarnings } from "./upcoming.ts";
import { ADDRESS_STATUSES, awaiting, involving } from "./view.ts";

export const CHECKOUT_REFERENCE = "checkout";

const selectOpen = (ctx: Context) => ctx.db.selectFrom("bookings").where("status", "in", OPEN_BOOKING_STATUSES);

/** A checkout's holds come before their bookings, so no booking waits for them. */
const bookingsAwaiting = (operations: Operation[]): string[] => [
  ...new Set(
    operations
      .filter(
        ({ subjectType, kind, reference }) =>
          subjectType === "booking" && !(kind === "hold" && reference === CHECKOUT_REFERENCE),
      )
      .map((operation) => operation.subjectId),
  ),
];

/** A job, because the suspension's own transaction has not locked the listings that these bookings need. */
export const suspensionJob = defineJob("bookings.suspension", async (ctx, userId) => {
  for (const { id } of await selectOpen(ctx).select("id").$call(involving(userId)).execute()) {
    await inTransaction(ctx, async (ctx) => {
      const booking = await lockBooking(ctx, id);
      const reason = "One of the two accounts was suspended.";
      if (booking.captureId) {
        await schedule(ctx, { job: suspensionJob, subject: userId, at: after(ctx.clock.now(), 5 * MINUTE_MS) });
      }
      performAfterCommit(ctx, await bookingLife.runIfOpen(ctx, booking, "referToSupport", { by: "system", reason }));
      await turnAway(ctx, [id], reason);
    });
  }
});

const paymentListeners = [
  outcomesComing.on(async (ctx, operations) => void (await lockBookings(ctx, bookingsAwaiting(operations)))),
  outcomesRecorded.on(async (ctx, operations) => {
    for (const { id } of await lockBookings(ctx, bookingsAwaiting(operations))) {
      performAfterCommit(ctx, await bookingLife.catchUp(ctx, id));
    }
  }),

  methodDependents.on(async (ctx, { methodId }) => {
    const booking = await selectOpen(ctx)
      .select("title")
      .where("renterId", "=", ctx.db.selectFrom("paymentMethods").select("userId").where("id", "=", methodId))
      .where((where) =>
        where.or([
          where("methodId", "=", methodId),
          where("depositMethodId", "=", methodId).and("depositState", "in", ["scheduled", "placing", "held"]),
          where.exists(
            where
              .selectFrom("bookingChanges as change")
              .select("change.id")
              .whereRef("bookingId", "=", "bookings.id")
              .where("change.methodId", "=", methodId)
              .where("change.status", "=", "requested"),
          ),
        ]),
      )
      .executeTakeFirst();
    return booking
      ? `Your booking of ${booking.title} relies on it. You can remove it once that booking has ended.`
      : null;
  }),

  upcomingEarnings.on((ctx, { ownerId }) => listUpcomingEarnings(ctx, ownerId)),
];

const listingListeners = [
  addressViewers.on(async (ctx, { listingId, viewerId }) => {
    const line = await selectLines(ctx)
      .select("line.id")
      .where("bookings.renterId", "=", viewerId)
      .where("bookings.status", "in", ADDRESS_STATUSES)
      .where("line.listingId", "=", listingId)
      .where("line.status", "<>", "dropped")
      .limit(1)
      .executeTakeFirst();
    return line !== undefined;
  }),

  openRequests.on(async (ctx, { listingIds }) => {
    const lines = await selectRequestedLines(ctx, listingIds)
      .innerJoin("users", "users.id", "bookings.renterId")
      .select(["line.bookingId", "line.id as lineId", "line.listingId", "line.start", "line.end"])
      .select([
        "line.pickupTime as pickup",
        "line.dueTime as due",
        "users.displayName as renterName",
        "bookings.expiresAt",
      ])
      .where("bookings.captureId", "is", null)
      .where("bookings.expiresAt", ">", ctx.clock.now())
      .orderBy("line.id")
      .execute();
    return lines.map((line) => ({ ...line, expiresAt: line.expiresAt.toISOString() }));
  }),

  requestsBlocked.on((ctx, { bookingIds }) =>
    turnAway(ctx, bookingIds, "The owner isn't offering these dates any more."),
  ),
];

const accountListeners = [
  waitingCounts.on(async ({ db }, { userId }) => {
    const { count } = await db
      .selectFrom("bookings")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .$call(awaiting(userId))
      .executeTakeFirstOrThrow();
    return { Bookings: count };
  }),

  waitingCounts.on(async ({ db }, { userId }) => {
    const { count } = await db
      .selectFrom("bookings")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where("renterId", "=", userId)
      .where(
        sql<boolean>`id in (
          select booking_id from booking_changes where status = 'requested' and by = 'owner'
          union all select booking_id from extra_charges where status = 'requested')`,
      )
      .executeTakeFirstOrThrow();
    return { Bookings: count };
  }),

  deletionBlockers.on(async (ctx, { userId }) => {
    const booking = await selectOpen(ctx).select("title").$call(involving(userId)).limit(1).executeTakeFirst();
    return booking ? `The booking of ${booking.title} is still open. Finish or cancel it first.` : null;
  }),

  accountSuspended.on((ctx, { userId }) => schedule(ctx, { job: suspensionJob, subject: userId })),

  listingChanged.on(async ({ db }, change) => {
    const removed = removedPhotos(change);
    if (removed.length === 0) return;
    const { id, photos } = change.after;
    await db
      .updateTable("bookingLines")
      .set({ photo: photos[0] ?? null })
      .where("listingId", "=", id)
      .where("photo", "in", removed)
      .execute();
  }),
  accountDeleted.on(async ({ db }, { userId }) => {
    const forget = (column: "renterId" | "ownerId") =>
      db
        .updateTable("bookingLines")
        .where("bookingId", "in", db.selectFrom("bookings").select("id").where(column, "=", userId));
    await forget("renterId").set({ deliveryAddress: null }).execute();
    await forget("ownerId").set({ pickup: null }).execute();
  }),
];

export const bookingListeners = [...paymentListeners, ...listingListeners, ...accountListeners];
