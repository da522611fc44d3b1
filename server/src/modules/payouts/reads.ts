import { sql } from "kysely";

import type { Page, PageQuery } from "@peer-rental/core/api";
import type { Cents } from "@peer-rental/core/money";
import type { Payout, PayoutAccount, PayoutSummary } from "@peer-rental/core/payouts";
import { sumOf } from "@peer-rental/core/pricing";
import { wall } from "@peer-rental/core/time";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { homeZoneOf } from "../accounts/index.ts";
import { ownerPostings } from "../ledger/index.ts";
import { readPayoutAccount } from "./account.ts";
import { upcomingEarnings } from "./hooks.ts";

const MONTHS_CHARTED = 6;

const WAITING_FOR_ACCOUNT: Record<PayoutAccount["status"], string | null> = {
  missing: "Waiting for your bank details.",
  failed: "Waiting for new bank details.",
  ready: null,
};

export async function listPayouts(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<Payout>> {
  const account = await readPayoutAccount(ctx, ownerId);
  const payouts = ctx.db
    .selectFrom("payouts")
    .leftJoin("paymentOperations as transfer", "transfer.id", "payouts.transferId")
    .selectAll("payouts")
    .select(({ exists, selectFrom }) => [
      "transfer.reason as failure",
      "transfer.expectedAt",
      exists(
        selectFrom("paymentOperations as debit")
          .select("debit.id")
          .whereRef("debit.subjectId", "=", "payouts.subjectId")
          .where("debit.kind", "=", "capture")
          .where(sql<boolean>`(debit.purpose = 'extra') = (payouts.reason = 'extra')`)
          .where("debit.status", "=", "pending"),
      ).as("awaitsDebit"),
    ])
    .where("ownerId", "=", ownerId);

  return mapPage(await pageById(payouts, query, { column: "payouts.id" }), (row) => {
    const wait =
      WAITING_FOR_ACCOUNT[account.status] ?? (row.awaitsDebit ? "Waiting for the bank payment to clear." : null);
    return {
      ...row,
      bookingId: row.subjectType === "booking" ? row.subjectId : null,
      saleId: row.subjectType === "sale" ? row.subjectId : null,
      note: row.transferId ? row.failure : wait,
      expectedAt: (row.status === "pending" && row.expectedAt?.toISOString()) || null,
      paidAt: row.paidAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  });
}

export async function ownerBalance(ctx: Context, ownerId: string): Promise<Cents> {
  const { balance } = await ownerPostings(ctx, ownerId)
    .select(sql<Cents>`coalesce(-sum(amount), 0)`.as("balance"))
    .executeTakeFirstOrThrow();
  return balance;
}

/** What has been sent to an owner's bank, by whether it has arrived. */
function transferTotals(ctx: Context, ownerId: string) {
  const total = (status: string) => sql<Cents>`coalesce(sum(amount) filter (where status = ${status}), 0)`;
  return ctx.db
    .selectFrom("paymentOperations")
    .select([total("pending").as("inTransit"), total("succeeded").as("paid")])
    .where((where) => where.and({ userId: ownerId, kind: "payout" }))
    .executeTakeFirstOrThrow();
}

export async function payoutSummary(ctx: Context, ownerId: string): Promise<PayoutSummary> {
  const zone = await homeZoneOf(ctx, ownerId);
  const activity = await ownerPostings(ctx, ownerId)
    .select([
      sql<string>`to_char(created_at at time zone ${zone}, 'YYYY-MM')`.as("month"),
      sql<Cents>`coalesce(-sum(amount) filter (where kind = 'earning'), 0)`.as("earned"),
    ])
    .groupBy("month")
    .orderBy("month", "desc")
    .execute();
  const thisMonth = wall(wallTimeAt(ctx.clock.now(), zone)).startOf("month");
  const months = Array.from({ length: MONTHS_CHARTED }, (_, index) => {
    const month = thisMonth.subtract(MONTHS_CHARTED - 1 - index, "month").format("YYYY-MM");
    return activity.find((row) => row.month === month) ?? { month, earned: 0 };
  });

  return {
    account: await readPayoutAccount(ctx, ownerId),
    balance: await ownerBalance(ctx, ownerId),
    ...(await transferTotals(ctx, ownerId)),
    ...(await readUpcoming(ctx, ownerId)),
    months,
    statementYears: [...new Set(activity.map(({ month }) => wall(month).year()))],
  };
}

/** What is held comes first, then the soonest. */
export async function readUpcoming(ctx: Context, ownerId: string) {
  const upcoming = (await upcomingEarnings.run(ctx, { ownerId }))
    .flat()
    .sort((a, b) => (a.expectedAt?.getTime() ?? 0) - (b.expectedAt?.getTime() ?? 0))
    .map((earning) => ({ ...earning, expectedAt: earning.expectedAt?.toISOString() ?? null }));
  return { upcoming, upcomingTotal: sumOf(upcoming, "amount") };
}

export async function payoutsBlockingDeletion(ctx: Context, ownerId: string): Promise<string | null> {
  const unpaid = await ctx.db
    .selectFrom("payouts")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("status", "!=", "paid")
    .limit(1)
    .executeTakeFirst();
  return unpaid ? "You have a payout that hasn't reached your bank yet." : null;
}
