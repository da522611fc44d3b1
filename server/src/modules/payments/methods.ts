import { ApiError, invalid } from "@peer-rental/core/api";
import type { PaymentMethod } from "@peer-rental/core/payments";

import type { Db } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { unpaidDebts } from "./debts.ts";
import { declinesCountFrom, selectDeclines, slowRepeatedDeclines } from "./fraud.ts";
import type { PaymentMethodRow } from "./tables.ts";

const METHOD_FIELD = "paymentMethodId";

export const savedMethods = (db: Db, userId: string) =>
  db
    .selectFrom("paymentMethods")
    .selectAll("paymentMethods")
    .where("paymentMethods.userId", "=", userId)
    .where("removedAt", "is", null);

/** The default comes first, then the newest. */
const orderedMethods = (ctx: Context, userId: string) =>
  savedMethods(ctx.db, userId).orderBy("isDefault", "desc").orderBy("id", "desc");

export const listMethods = (ctx: Context, userId: string): Promise<PaymentMethodRow[]> =>
  orderedMethods(ctx, userId).execute();

export async function showMethods(ctx: Context, userId: string): Promise<PaymentMethod[]> {
  const methods = await orderedMethods(ctx, userId)
    .select(({ selectFrom }) =>
      selectFrom("paymentOperations as op")
        .select("op.status")
        .where("op.userId", "=", userId)
        .whereRef("op.methodId", "=", "paymentMethods.id")
        .where("op.kind", "in", ["hold", "capture"])
        .orderBy("op.id", "desc")
        .limit(1)
        .as("lastStatus"),
    )
    .execute();
  return methods.map((method) => ({
    ...method,
    wasDeclined: method.lastStatus === "declined" || method.lastStatus === "returned",
  }));
}

export async function defaultCard(ctx: Context, userId: string): Promise<PaymentMethodRow | undefined> {
  return (await listMethods(ctx, userId)).find(({ kind }) => kind === "card");
}

/** The lock keeps the method from being removed until the transaction has recorded what depends on it. */
const usedMethod = (db: Db, userId: string, methodId: string) =>
  savedMethods(db, userId).where("paymentMethods.id", "=", methodId).forKeyShare("paymentMethods");

const notSaved = (path: string) => () => invalid(path, "Choose one of your saved payment methods.");

export const readMethod = (ctx: Context, userId: string, methodId: string, path = METHOD_FIELD) =>
  usedMethod(ctx.db, userId, methodId).executeTakeFirstOrThrow(notSaved(path));

function assertVerified({ isWaiting, label }: PaymentMethodRow, path: string): void {
  if (isWaiting) throw invalid(path, `${label} is still being verified. Use another method, or wait until it is.`);
}

export async function readReadyMethod(ctx: Context, userId: string, methodId: string): Promise<PaymentMethodRow> {
  const method = await readMethod(ctx, userId, methodId);
  assertVerified(method, METHOD_FIELD);
  return method;
}

/** Gives the method, unless it is waiting to be verified or too many of the user's payments have just been declined. */
export async function assertMayTry(ctx: Context, userId: string, methodId: string, path = METHOD_FIELD) {
  const method = await usedMethod(ctx.db, userId, methodId)
    .crossJoin(selectDeclines(ctx.db, userId, declinesCountFrom(ctx)).as("recent"))
    .select(({ exists }) => ["declines", "lastDeclineAt", exists(unpaidDebts(ctx.db, userId).select("id")).as("owes")])
    .executeTakeFirstOrThrow(notSaved(path));
  assertVerified(method, path);
  slowRepeatedDeclines(ctx, method);
  return method;
}

/** Gives the method for a new order, unless the user has a debt or must slow down. */
export async function assertMayPay(ctx: Context, userId: string, methodId: string, path = METHOD_FIELD) {
  const method = await assertMayTry(ctx, userId, methodId, path);
  if (method.owes) {
    throw new ApiError(402, "debt", "An earlier payment is still owed. Pay it under Payment history, then try again.");
  }
  return method as PaymentMethodRow;
}
