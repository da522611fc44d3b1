import { ApiError, conflict } from "@peer-rental/core/api";
import { type Booking, titleOf } from "@peer-rental/core/bookings";
import type { Order } from "@peer-rental/core/checkout";
import { MINUTE_MS } from "@peer-rental/core/time";

import { effectsOf, recordEffect } from "../../http/idempotency.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { CHECKOUT_REFERENCE, type Draft, createRequests, showBookings } from "../bookings/index.ts";
import { lockListings } from "../listings/index.ts";
import {
  type Operation,
  assertSucceeded,
  claimHolds,
  outcomeOf,
  performAfterCommit,
  recordAnswers,
  recordHolds,
  releaseHolds,
  sendOperations,
} from "../payments/index.ts";
import { isInstant, lockProject, readProjectItems, removeItems } from "../projects/index.ts";
import { checkCart } from "./cart.ts";
import { approveInstantly, confirmOrder } from "./confirm.ts";
import type { CheckoutRow } from "./tables.ts";

/** Unclaimed holds are released after ten minutes. A retry carries on with them only while they are sure to be there. */
const CARRY_ON_WITHIN_MS = 9 * MINUTE_MS;

interface Attempt {
  checkout: CheckoutRow;
  payer: Parameters<typeof createRequests>[1];
  drafts: Draft[];
  holds: Operation[];
}

/** The project's open or confirming checkout, and the booked one that came under this key. */
const readEarlier = (ctx: Context, projectId: string, requestKey: string): Promise<CheckoutRow[]> =>
  ctx.db
    .selectFrom("checkouts")
    .selectAll()
    .where("projectId", "=", projectId)
    .where((where) =>
      where("status", "in", ["open", "confirming"]).or(
        where("status", "=", "booked").and("id", "in", effectsOf(ctx, requestKey)),
      ),
    )
    .execute();

/** Ends an open checkout, and says whether this call was the one that did. */
async function close(
  { db }: Context,
  { id }: CheckoutRow,
  status: Exclude<CheckoutRow["status"], "open">,
): Promise<boolean> {
  const closed = await db
    .updateTable("checkouts")
    .set({ status })
    .where("id", "=", id)
    .where("status", "=", "open")
    .executeTakeFirst();
  return closed.numUpdatedRows > 0;
}

async function drop(ctx: Context, checkout: CheckoutRow): Promise<void> {
  if (!(await close(ctx, checkout, "dropped"))) return;
  for (const bookingId of checkout.bookingIds) performAfterCommit(ctx, await releaseHolds(ctx, bookingId));
}

/** The project's open checkout if it is for this same order, whatever key it came under, and otherwise a new one. */
async function joinOrOpen(
  ctx: Context,
  open: CheckoutRow | undefined,
  wanted: Pick<CheckoutRow, "projectId" | "fingerprint" | "itemIds"> & { owners: number },
): Promise<CheckoutRow> {
  const { projectId, fingerprint, itemIds, owners } = wanted;
  const now = ctx.clock.now();
  if (open?.fingerprint === fingerprint && now < after(open.createdAt, CARRY_ON_WITHIN_MS)) return open;
  if (open) await drop(ctx, open);

  const checkout: CheckoutRow = {
    id: ctx.newId(),
    projectId,
    status: "open",
    fingerprint,
    itemIds,
    bookingIds: Array.from({ length: owners }, ctx.newId),
    createdAt: now,
  };
  await ctx.db.insertInto("checkouts").values(checkout).execute();
  return checkout;
}

async function begin(ctx: Context, renterId: string, order: Order, requestKey: string): Promise<Attempt | CheckoutRow> {
  const [{ id: projectId }, earlier, items] = await Promise.all([
    lockProject(ctx, renterId, order.projectId),
    readEarlier(ctx, order.projectId, requestKey),
    readProjectItems(ctx, order.projectId),
  ]);
  const made = earlier.find(({ status }) => status !== "open");
  if (made) {
    await recordEffect(ctx, requestKey, made.id);
    return made;
  }

  const { bills, method, depositMethodId } = await checkCart(ctx, renterId, order, items);
  const fingerprint = JSON.stringify([
    method.id,
    bills.map(({ total, lines }) => [total, lines.map(({ id, start, end }) => [id, start, end])]),
    ...bills.filter(isInstant).map(({ ownerId }) => ownerId),
  ]);
  const checkout = await joinOrOpen(ctx, earlier[0], {
    projectId,
    fingerprint,
    itemIds: idsOf(items),
    owners: bills.length,
  });
  await recordEffect(ctx, requestKey, checkout.id);
  const named = bills.map((bill, index) => ({ ...bill, id: checkout.bookingIds[index] ?? "" }));

  const holds = await recordHolds(
    ctx,
    method,
    named
      .filter(({ total }) => total > 0)
      .map(({ id, total, ownerId, lines }) => ({
        key: `checkout:${id}`,
        subject: { type: "booking", id },
        purpose: "rental",
        amount: total,
        title: titleOf(lines.map((line) => line.listing)),
        payeeId: ownerId,
        reference: CHECKOUT_REFERENCE,
        provisional: true,
      })),
  );
  const drafts = named.map((bill) => ({
    ...bill,
    instant: isInstant(bill),
    note: order.notes?.find(({ ownerId }) => ownerId === bill.ownerId)?.text,
    holdId: holds.find((hold) => hold.subjectId === bill.id)?.id ?? null,
  }));
  return { checkout, payer: { renterId, methodId: method.id, depositMethodId }, drafts, holds };
}

/** Gives null where the holds are gone. */
async function finish(ctx: Context, { checkout, payer, drafts, holds }: Attempt): Promise<Booking[] | null> {
  const { renterId } = payer;
  const instantIds = idsOf(drafts.filter(({ instant }) => instant));
  if (!(await close(ctx, checkout, instantIds.length > 0 ? "confirming" : "booked"))) {
    const madeByTwin = await showBookings(ctx, checkout.bookingIds, renterId);
    return madeByTwin.length > 0 ? madeByTwin : null;
  }
  if (!(await claimHolds(ctx, idsOf(holds)))) {
    await ctx.db.updateTable("checkouts").set({ status: "dropped" }).where("id", "=", checkout.id).execute();
    return null;
  }
  const bookings = await createRequests(ctx, payer, drafts);
  if (instantIds.length > 0) await approveInstantly(ctx, checkout.id, instantIds);
  else await removeItems(ctx, renterId, idsOf(drafts.flatMap((draft) => draft.lines)));
  return bookings;
}

/** Sends the holds, and makes the bookings if all of them succeed. */
async function holdAndBook(ctx: Context, attempt: Attempt): Promise<Booking[]> {
  const { checkout, payer, drafts } = attempt;
  const heard = await sendOperations(ctx, attempt.holds);
  const instantListingIds = drafts.flatMap(({ instant, lines }) =>
    instant ? lines.map((line) => line.listingId) : [],
  );

  const conclude = (isAbandoned: boolean) =>
    inTransaction(ctx, async (ctx) => {
      await lockListings(ctx, instantListingIds);
      const [, holds] = await Promise.all([
        lockProject(ctx, payer.renterId, checkout.projectId),
        recordAnswers(ctx, heard),
      ]);
      const refused = holds.find((hold) => outcomeOf(hold) === "declined");
      if (refused || isAbandoned) await drop(ctx, checkout);
      const failed = refused ?? holds.find((hold) => outcomeOf(hold) === "unknown");
      return { failed, bookings: failed || isAbandoned ? null : await finish(ctx, attempt) };
    });

  const { failed, bookings } = await conclude(false).catch(async (error: unknown) => {
    // Someone else has taken an instant booking's dates since the cart was checked.
    if (error instanceof ApiError && instantListingIds.length > 0) await conclude(true);
    throw error;
  });
  if (failed) assertSucceeded(failed);
  if (!bookings) throw conflict("That order was interrupted, and nothing was charged. Please confirm it again.");
  return bookings;
}

/** Holds first and bookings last, so that an order is never half made. Holds that are left behind release themselves. */
export async function checkOut(ctx: Context, renterId: string, order: Order, requestKey: string): Promise<Booking[]> {
  const attempt = await inTransaction(ctx, (ctx) => begin(ctx, renterId, order, requestKey));
  const checkout = "bookingIds" in attempt ? attempt : attempt.checkout;
  if ("drafts" in attempt) {
    const bookings = await holdAndBook(ctx, attempt);
    if (!attempt.drafts.some(({ instant }) => instant)) return bookings;
  }
  if (checkout.status !== "booked") assertSucceeded(await confirmOrder(ctx, checkout.id));
  return showBookings(ctx, checkout.bookingIds, renterId);
}
