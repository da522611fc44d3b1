import { sql } from "kysely";

import { ApiError } from "@peer-rental/core/api";
import { type Cents, formatCents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import { HOUR_MS, MINUTE_MS } from "@peer-rental/core/time";

import type { Db } from "../../db/schema.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { raiseFlag } from "../moderation/index.ts";
import type { PaymentMethodRow, Purpose } from "./tables.ts";

const LARGE_FIRST_ORDER: Cents = 100_000;
const MANY_DECLINES = 5;
const WAIT_AFTER_DECLINES_MS = 5 * MINUTE_MS;

const suspect = (ctx: Context, userId: string, rule: string, reason: string) =>
  raiseFlag(ctx, { kind: "fraud", userId, rule, reason });

export const declinesCountFrom = (ctx: Context): Date => after(ctx.clock.now(), -HOUR_MS);

/** Deposits don't count, because the server tries those by itself. */
export const selectDeclines = (db: Db, userId: string, since: Date) =>
  db
    .selectFrom("paymentOperations")
    .where("userId", "=", userId)
    .where("kind", "=", "hold")
    // A literal, so that a prepared plan can use the partial index.
    .where("status", "=", sql.lit("declined"))
    .where("purpose", "!=", "deposit")
    .where("createdAt", ">", since)
    .select(({ fn }) => [fn.countAll<number>().as("declines"), fn.max<Date | null>("createdAt").as("lastDeclineAt")]);

export function slowRepeatedDeclines(ctx: Context, recent: { declines: number; lastDeclineAt: Date | null }): void {
  // The demo applies no rate limits: its clock may be held, and the wait would never end.
  if (ctx.settings.mode === "demo" || recent.declines < MANY_DECLINES || !recent.lastDeclineAt) return;
  if (ctx.clock.now() < after(recent.lastDeclineAt, WAIT_AFTER_DECLINES_MS)) {
    throw new ApiError(429, "too_fast", "Several payments were declined. Wait five minutes and try again.");
  }
}

export async function screenDecline(ctx: Context, userId: string): Promise<void> {
  const { declines } = await selectDeclines(ctx.db, userId, declinesCountFrom(ctx)).executeTakeFirstOrThrow();
  if (declines >= MANY_DECLINES)
    await suspect(ctx, userId, "declines", `${declines} payments were declined in an hour.`);
}

export async function screenMethod(ctx: Context, { userId, fingerprint, label }: PaymentMethodRow): Promise<void> {
  const sameMethod = ctx.db.selectFrom("paymentMethods").where("fingerprint", "=", fingerprint);
  const holders = await sameMethod.select("userId").distinct().execute();
  if (holders.length < 2) return;
  await ctx.db.updateTable("paymentMethods").set({ isShared: true }).where("fingerprint", "=", fingerprint).execute();
  await suspect(ctx, userId, "shared method", `${label} has been saved on ${holders.length} accounts.`);
}

/** An ordinary order costs no query here. */
export async function screenOrder(
  ctx: Context,
  { userId, fingerprint, label, isShared }: PaymentMethodRow,
  requests: { purpose: Purpose; amount: Cents; payeeId?: string }[],
): Promise<void> {
  const order = requests.filter(({ purpose }) => purpose === "rental" || purpose === "sale");
  const total = sumOf(order, "amount");
  if (total >= LARGE_FIRST_ORDER) {
    const earlier = await ctx.db
      .selectFrom("paymentOperations")
      .select("id")
      .where((where) => where.and({ userId, kind: "capture", status: "succeeded" }))
      .limit(1)
      .executeTakeFirst();
    if (!earlier) await suspect(ctx, userId, "large first order", `A first order came to ${formatCents(total)}.`);
  }

  const payeeIds = order.flatMap(({ payeeId }) => payeeId ?? []);
  if (!isShared || payeeIds.length === 0) return;
  const payeesMethod = await ctx.db
    .selectFrom("paymentMethods")
    .select("id")
    .where("fingerprint", "=", fingerprint)
    .where("userId", "in", payeeIds)
    .executeTakeFirst();
  if (payeesMethod) await suspect(ctx, userId, "pays self", `The payer and the owner have both saved ${label}.`);
}
