import { conflict, invalid, notFound } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import { MAX_PAYMENT_METHODS } from "@peer-rental/core/payments";
import { HOUR_MS } from "@peer-rental/core/time";

import { lockNames } from "../../db/locks.ts";
import { type Job, defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import type { Instrument } from "../../providers/payments/index.ts";
import { announceChange } from "../../realtime/publish.ts";
import { updateUser } from "../accounts/index.ts";
import { notify } from "../notices/index.ts";
import { listDebts } from "./debts.ts";
import { screenMethod } from "./fraud.ts";
import { methodDependents } from "./hooks.ts";
import { listMethods, savedMethods } from "./methods.ts";
import { selectOperations } from "./operations.ts";
import type { PaymentMethodRow } from "./tables.ts";

/** One user's methods change in one transaction at a time, which keeps exactly one of them the default. */
function changeWallet<T>(ctx: Context, userId: string, work: (ctx: Context) => Promise<T>): Promise<T> {
  return inTransaction(ctx, async (ctx) => {
    await lockNames(ctx.db, [`methods/${userId}`]);
    announceChange(ctx, [userId], ["payments"]);
    return work(ctx);
  });
}

const lockMethod = (ctx: Context, userId: string, id: string) =>
  savedMethods(ctx.db, userId)
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound("payment method"));

/** Has the provider turn a token into a card or a bank account that can be charged. */
export async function registerInstrument(ctx: Context, userId: string, token: string): Promise<Instrument> {
  if ((await listMethods(ctx, userId)).length >= MAX_PAYMENT_METHODS) {
    throw invalid("token", `You can save up to ${MAX_PAYMENT_METHODS} payment methods. Remove one first.`);
  }
  const { instrument, refusal } = await ctx.providers.payments.addMethod(userId, token);
  if (!instrument) throw invalid("token", refusal);
  return instrument;
}

export function saveMethod(ctx: Context, userId: string, instrument: Instrument): Promise<PaymentMethodRow> {
  const { id: instrumentId, customerId, kind, label, fingerprint, isWaiting = false } = instrument;
  return changeWallet(ctx, userId, async (ctx) => {
    const isDefault = (await listMethods(ctx, userId)).length === 0;
    const method = await ctx.db
      .insertInto("paymentMethods")
      .values({ id: ctx.newId(), userId, instrumentId, kind, label, fingerprint, isDefault, isWaiting })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (isDefault) await updateUser(ctx, userId, { paymentCustomerId: customerId });
    if (isWaiting) await checkAgainLater(ctx, userId);
    await screenMethod(ctx, method);
    return method;
  });
}

export function chooseDefaultMethod(ctx: Context, userId: string, id: string): Promise<void> {
  return changeWallet(ctx, userId, async (ctx) => {
    await lockMethod(ctx, userId, id);
    const methods = ctx.db.updateTable("paymentMethods").where("userId", "=", userId);
    await methods.set({ isDefault: false }).where("isDefault", "=", true).execute();
    await methods.set({ isDefault: true }).where("id", "=", id).execute();
  });
}

/** A user's payments that are not over: unanswered, unsettled, or holding money. */
const unfinishedPayments = (ctx: Context, userId: string) =>
  selectOperations(ctx)
    .where("userId", "=", userId)
    .where("kind", "!=", "payout")
    .where((where) =>
      where.or([
        where("status", "in", ["open", "pending"]),
        where
          .and({ kind: "hold", status: "succeeded" })
          .and("endedAt", "is", null)
          .and(where("expiresAt", "is", null).or("expiresAt", ">", ctx.clock.now())),
      ]),
    )
    .limit(1);

export function removeMethod(ctx: Context, userId: string, id: string): Promise<void> {
  return changeWallet(ctx, userId, async (ctx) => {
    const method = await lockMethod(ctx, userId, id);
    const unfinished = await unfinishedPayments(ctx, userId).where("methodId", "=", id).executeTakeFirst();
    const need = unfinished
      ? `This method is in use for ${unfinished.title}. You can remove it once that payment is over.`
      : (await methodDependents.run(ctx, { methodId: id })).find(Boolean);
    if (need) throw conflict(need, "method_in_use");

    await markRemoved(ctx, userId, id);
    const [next] = await listMethods(ctx, userId);
    if (method.isDefault && next) await chooseDefaultMethod(ctx, userId, next.id);
  });
}

/** Removes one of a user's methods, or all of them. The rows stay, because past payments name them. */
export async function markRemoved(ctx: Context, userId: string, id?: string): Promise<void> {
  await ctx.db
    .updateTable("paymentMethods")
    .set({ removedAt: ctx.clock.now(), isDefault: false })
    .where((where) => where.and(id ? { userId, id } : { userId }))
    .where("removedAt", "is", null)
    .execute();
  await schedule(ctx, { job: detachRemovedMethods, subject: userId });
}

export const detachRemovedMethods = defineJob("payments.detach-methods", async (ctx, userId) => {
  const removed = await ctx.db
    .selectFrom("paymentMethods")
    .select("instrumentId")
    .where("userId", "=", userId)
    .where("removedAt", "is not", null)
    .execute();
  const removedIds = new Set(removed.map(({ instrumentId }) => instrumentId));
  const provider = ctx.providers.payments;
  for (const { id } of await provider.listMethods(userId)) if (removedIds.has(id)) await provider.removeMethod(id);
});

const checkAgainLater = (ctx: Context, userId: string) =>
  schedule(ctx, { job: checkWaitingMethods, subject: userId, at: after(ctx.clock.now(), HOUR_MS) });

/** Asks whether a user's new bank accounts have been verified. One that the provider no longer lists has failed. */
export const checkWaitingMethods: Job = defineJob("payments.check-methods", async (ctx, userId) => {
  const waiting = (await listMethods(ctx, userId)).filter(({ isWaiting }) => isWaiting);
  const instruments = await ctx.providers.payments.listMethods(userId);
  for (const { id, instrumentId, label } of waiting) {
    const instrument = instruments.find(({ id }) => id === instrumentId);
    await changeWallet(ctx, userId, async (ctx) => {
      if (instrument?.isWaiting) return checkAgainLater(ctx, userId);
      if (instrument)
        await ctx.db.updateTable("paymentMethods").set({ isWaiting: false }).where("id", "=", id).execute();
      else await removeMethod(ctx, userId, id);
      await notify(ctx, {
        userId,
        tab: "Bookings",
        title: `${label} ${instrument ? "is verified" : "couldn't be verified"}`,
        body: instrument ? "You can pay with it now." : "It has been removed. Add it again, or use a card.",
        link: appLink("Bookings", "PaymentMethods"),
      });
    });
  }
});

export async function paymentsBlockingDeletion(ctx: Context, userId: string): Promise<string | null> {
  if ((await listDebts(ctx, userId)).length > 0) return "You have a payment that is still owed.";
  const unfinished = await unfinishedPayments(ctx, userId).executeTakeFirst();
  return unfinished ? `A payment or a refund for ${unfinished.title} isn't finished.` : null;
}
