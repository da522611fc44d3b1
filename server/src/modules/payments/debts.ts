import { sql } from "kysely";

import { notFound } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import { type Cents, formatCents } from "@peer-rental/core/money";
import type { Debt } from "@peer-rental/core/payments";
import { sumOf } from "@peer-rental/core/pricing";

import type { Db } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { closeFlag } from "../moderation/index.ts";
import { notify } from "../notices/index.ts";
import { flagPayment } from "./flags.ts";
import { readOperation, selectOperations } from "./operations.ts";
import type { DebtRow, Operation } from "./tables.ts";

export const toDebt = (row: DebtRow): Debt => ({ ...row, createdAt: row.createdAt.toISOString() });

export const unpaidDebts = (db: Db, userId: string) =>
  db.selectFrom("debts").where("debts.userId", "=", userId).where("outstanding", ">", sql.lit(0));

export async function listDebts(ctx: Context, userId: string): Promise<Debt[]> {
  return (await unpaidDebts(ctx.db, userId).selectAll().orderBy("id").execute()).map(toDebt);
}

export const lockDebt = (ctx: Context, id: string): Promise<DebtRow> =>
  ctx.db
    .selectFrom("debts")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound("debt"));

/** The charge that has paid the debt, or still may. */
export async function standingPayment(ctx: Context, { paymentId }: DebtRow): Promise<Operation | null> {
  const payment = paymentId ? await readOperation(ctx, paymentId) : null;
  return payment?.status === "declined" ? null : payment;
}

/** How much of a debt's payment no refund has yet claimed. One that failed still counts, since it is sent another way. */
export async function leftToRefund(ctx: Context, payment: Operation): Promise<Cents> {
  const refunds = await selectOperations(ctx)
    .where((where) => where.and({ userId: payment.userId, parentId: payment.id, kind: "refund" }))
    .execute();
  const ids = idsOf(refunds);
  const firstTries = refunds.filter(({ replacesId }) => !replacesId || !ids.includes(replacesId));
  return payment.amount - sumOf(firstTries, "amount");
}

export async function openDebt(ctx: Context, capture: Operation): Promise<void> {
  const { id, userId, title, amount } = capture;
  const reason = capture.reason ?? "";
  const fate = capture.status === "declined" ? "was declined" : "came back";
  await ctx.db
    .insertInto("debts")
    .values({ id, userId, title, reason, outstanding: amount, createdAt: ctx.clock.now() })
    .execute();
  await flagPayment(ctx, capture, "debt", `A charge of ${formatCents(amount)} ${fate}. ${reason}`);
  await notify(ctx, {
    userId,
    kind: "action",
    tab: "Bookings",
    title: `Your payment of ${formatCents(amount)} ${fate}`,
    body: `${reason} Pay for ${title} by card to book again.`,
    link: appLink("Bookings", "PaymentHistory"),
  });
}

export async function reduceDebt(ctx: Context, id: string, amount: Cents): Promise<void> {
  const { userId } = await ctx.db
    .updateTable("debts")
    .set((row) => ({ outstanding: row("outstanding", "-", amount) }))
    .where("id", "=", id)
    .returning("userId")
    .executeTakeFirstOrThrow();
  if ((await listDebts(ctx, userId)).length === 0) {
    await closeFlag(ctx, { kind: "debt", userId, resolution: "Nothing is owed any more." });
  }
}
