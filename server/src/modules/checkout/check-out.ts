import { conflict } from "@peer-rental/core/api";
import { type Booking, titleOf } from "@peer-rental/core/bookings";
import type { Order } from "@peer-rental/core/checkout";
import { MINUTE_MS } from "@peer-rental/core/time";

import { effectsOf, recordEffect } from "../../http/idempotency.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { CHECKOUT_REFERENCE, type Draft, createRequests, showBookings } from "../bookings/index.ts";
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
import { lockProject, readProjectItems, removeItems } from "../projects/index.ts";
import { checkCart } from "./cart.ts";
import type { CheckoutRow } from "./tables.ts";

/** Unclaimed holds are released after ten minutes. A retry carries on with them only while they are sure to be there. */
const CARRY_ON_WITHIN_MS = 9 * MINUTE_MS;

interface Attempt {
  checkout: CheckoutRow;
  payer: Parameters<typeof createRequests>[1];
  drafts: Draft[];
  holds: Operation[];
}

/** The project's open checkout, and the booked one that came under this key. */
const readEarlier = (ctx: Context, projectId: string, requestKey: string): Promise<CheckoutRow[]> =>
  ctx.db
    .selectFrom("checkouts")
    .selectAll()
    .where("projectId", "=", projectId)
    .where((where) =>
      where("status", "=", "open").or(where("status", "=", "booked").and("id", "in", effectsOf(ctx, requestKey))),
    )
    .execute();

/** Ends an open checkout, and says whether this call was the one that did. */
async function close({ db }: Context, { id }: CheckoutRow, status: "booked" | "dropped"): Promise<boolean> {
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
  wanted: Pick<CheckoutRow, "projectId" | "fingerprint"> & { owners: number },
): Promise<CheckoutRow> {
  const { projectId, fingerprint, owners } = wanted;
  const now = ctx.clock.now();
  if (open?.fingerprint === fingerprint && now < after(open.createdAt, CARRY_ON_WITHIN_MS)) return open;
  if (open) await drop(ctx, open);

  const checkout: CheckoutRow = {
    id: ctx.newId(),
    projectId,
    status: "open",
    fingerprint,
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
  const booked = earlier.find(({ status }) => status === "booked");
  if (booked) return booked;

  const { bills, method, depositMethodId } = await checkCart(ctx, renterId, order, items);
  const fingerprint = JSON.stringify([
    method.id,
    bills.map(({ total, lines }) => [total, lines.map(({ id, start, end }) => [id, start, end])]),
  ]);
  const checkout = await joinOrOpen(ctx, earlier[0], { projectId, fingerprint, owners: bills.length });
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
    holdId: holds.find((hold) => hold.subjectId === bill.id)?.id ?? null,
  }));
  return { checkout, payer: { renterId, methodId: method.id, depositMethodId }, drafts, holds };
}

/** Gives null where the holds are gone. */
async function finish(ctx: Context, { checkout, payer, drafts, holds }: Attempt): Promise<Booking[] | null> {
  const { renterId } = payer;
  if (!(await close(ctx, checkout, "booked"))) {
    const madeByTwin = await showBookings(ctx, checkout.bookingIds, renterId);
    return madeByTwin.length > 0 ? madeByTwin : null;
  }
  if (!(await claimHolds(ctx, idsOf(holds)))) {
    await ctx.db.updateTable("checkouts").set({ status: "dropped" }).where("id", "=", checkout.id).execute();
    return null;
  }
  await removeItems(
    ctx,
    renterId,
    drafts.flatMap((draft) => draft.lines.map((line) => line.id)),
  );
  return createRequests(ctx, payer, drafts);
}

/** Holds first and bookings last, so that an order is never half made. Holds that are left behind release themselves. */
export async function checkOut(ctx: Context, renterId: string, order: Order, requestKey: string): Promise<Booking[]> {
  const attempt = await inTransaction(ctx, (ctx) => begin(ctx, renterId, order, requestKey));
  if ("bookingIds" in attempt) return showBookings(ctx, attempt.bookingIds, renterId);

  const heard = await sendOperations(ctx, attempt.holds);
  const { failed, bookings } = await inTransaction(ctx, async (ctx) => {
    const [, holds] = await Promise.all([lockProject(ctx, renterId, order.projectId), recordAnswers(ctx, heard)]);
    const refused = holds.find((hold) => outcomeOf(hold) === "declined");
    if (refused) await drop(ctx, attempt.checkout);
    const failed = refused ?? holds.find((hold) => outcomeOf(hold) === "unknown");
    return { failed, bookings: failed ? null : await finish(ctx, attempt) };
  });
  if (failed) assertSucceeded(failed);
  if (!bookings) throw conflict("That order was interrupted, and nothing was charged. Please confirm it again.");
  return bookings;
}
