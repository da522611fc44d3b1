import { MINUTE_MS } from "@peer-rental/core/time";

import { defineJob, schedule, unschedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { bookingLife, lockRecords, readRecord } from "../bookings/index.ts";
import { lockListings } from "../listings/index.ts";
import { type Operation, performAfterCommit, performOperations, readOperation } from "../payments/index.ts";
import { removeItems } from "../projects/index.ts";
import type { CheckoutRow } from "./tables.ts";

/** How an order ended, in the terms of a payment. It is `open` while the provider has not answered. */
type Verdict = Pick<Operation, "status" | "reason">;

/** Confirms an order whose request was cut short, or whose charge went unanswered. */
export const confirmJob = defineJob("checkout.confirm", async (ctx, id) => void (await confirmOrder(ctx, id)));

const confirmLater = (ctx: Context, id: string) =>
  schedule(ctx, { job: confirmJob, subject: id, at: after(ctx.clock.now(), MINUTE_MS) });

/** Takes the dates of a new order's instant bookings, and records their charges. Their listings are locked. */
export async function approveInstantly(ctx: Context, checkoutId: string, bookingIds: string[]): Promise<void> {
  for (const id of bookingIds)
    performAfterCommit(ctx, await bookingLife.run(ctx, id, "approveInstantly", { by: "system" }));
  await confirmLater(ctx, checkoutId);
}

const selectCheckout = ({ db }: Context, id: string) => db.selectFrom("checkouts").selectAll().where("id", "=", id);

async function decide(ctx: Context, { id, projectId, bookingIds, itemIds }: CheckoutRow): Promise<Verdict> {
  await ctx.db.selectFrom("projects").select("id").where("id", "=", projectId).forNoKeyUpdate().execute();
  const bookings = await lockRecords(ctx, bookingIds);
  const { status } = await selectCheckout(ctx, id).executeTakeFirstOrThrow();
  if (status === "booked") return { status: "succeeded", reason: null };
  if (status === "dropped") return { status: "declined", reason: "The payment was declined." };

  const refused = bookings.find(({ instant, paymentState }) => instant && paymentState === "failed");
  // An owner may be approving another of the order's bookings, which then can't be called off just yet.
  if (bookings.some(({ instant, captureId }) => captureId && (instant || refused))) {
    await confirmLater(ctx, id);
    return { status: "open", reason: null };
  }

  await ctx.db
    .updateTable("checkouts")
    .set({ status: refused ? "dropped" : "booked" })
    .where("id", "=", id)
    .execute();
  await unschedule(ctx, confirmJob, id);
  if (!refused) {
    await removeItems(ctx, bookings[0]?.renterId ?? "", itemIds);
    return { status: "succeeded", reason: null };
  }
  const reason = refused.paymentProblem;
  for (const booking of bookings)
    performAfterCommit(ctx, await bookingLife.runIfOpen(ctx, booking, "callOff", { by: "system" }));
  return { status: "declined", reason };
}

/** Once its instant bookings are paid, an order empties the cart. If a charge is declined, the whole order is called off. */
export async function confirmOrder(ctx: Context, id: string): Promise<Verdict> {
  const checkout = await selectCheckout(ctx, id).executeTakeFirstOrThrow();
  const listingIds: string[] = [];
  for (const bookingId of checkout.bookingIds) {
    const { captureId, lines } = await readRecord(ctx, bookingId);
    listingIds.push(...lines.map((line) => line.listingId));
    if (captureId) await performOperations(ctx, [await readOperation(ctx, captureId)]);
  }
  return inTransaction(ctx, async (ctx) => {
    await lockListings(ctx, listingIds);
    return decide(ctx, checkout);
  });
}
