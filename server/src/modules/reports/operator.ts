import { setImmediate as nextTurn } from "node:timers/promises";

import { sql } from "kysely";

import type { Cents } from "@peer-rental/core/money";
import { type MoneyReport, OPERATOR_AMOUNTS, OPERATOR_COUNTS, type OperatorFigures } from "@peer-rental/core/reports";

import { csvLines } from "../../http/csv.ts";
import type { Context } from "../../kernel/context.ts";
import { creditsWhere, sumWhere } from "../ledger/index.ts";
import { addTo, readYear } from "./year.ts";

const ENTRIES_AT_ONCE = 2000;

const NOTHING: OperatorFigures = {
  ...{ bookings: 0, sales: 0, gross: 0, fees: 0, refunds: 0 },
  ...{ supportCosts: 0, planCosts: 0, debts: 0, unpaidDebts: 0, tax: 0 },
};

interface Period {
  from: Date;
  until: Date;
}

/** Cuts a period into stretches of few enough entries that adding one up holds nobody else up. */
async function* stretchesOf(ctx: Context, { from, until }: Period): AsyncGenerator<Period> {
  while (from < until) {
    const next = await ctx.db
      .selectFrom("ledgerEntries")
      .select("createdAt")
      .where("createdAt", ">", from)
      .where("createdAt", "<", until)
      .orderBy("createdAt")
      .offset(sql.lit(ENTRIES_AT_ONCE))
      .limit(sql.lit(1))
      .executeTakeFirst();
    const end = next?.createdAt ?? until;
    yield { from, until: end };
    from = end;
    await nextTurn();
  }
}

const firstChargesOf = (type: "booking" | "sale") => sql<number>`count(*) filter (
  where kind = 'charge' and line = 1 and subject_type = ${sql.lit(type)} and entry.id = (
    select id from ledger_entries where subject_id = entry.subject_id and kind = 'charge' order by id limit 1
  ))`;

const sumLedger = (ctx: Context, { from, until }: Period) =>
  ctx.db
    .selectFrom("ledgerEntries as entry")
    // As a plain join, this may be planned to read every posting.
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom("ledgerPostings").selectAll().whereRef("entryId", "=", "entry.id").orderBy("line").as("posting"),
      (join) => join.onTrue(),
    )
    .select([
      firstChargesOf("booking").as("bookings"),
      firstChargesOf("sale").as("sales"),
      creditsWhere("kind = 'charge' and account = 'unearned'").as("gross"),
      creditsWhere("account = 'fee_income'").as("fees"),
      creditsWhere("kind = 'refund' and account = 'refunds_payable'").as("refunds"),
      sumWhere("kind <> 'earning' and account = 'platform_costs'").as("supportCosts"),
      sumWhere("kind = 'earning' and account = 'platform_costs'").as("planCosts"),
      sumWhere("kind = 'dispute_opened' and account = 'receivable'").as("debts"),
      creditsWhere("account = 'tax_payable'").as("tax"),
    ])
    .where("createdAt", ">=", from)
    .where("createdAt", "<", until)
    .executeTakeFirstOrThrow();

/**
 * A bank debit is receivable from the start, so its failure makes no entry. Charges that failed are therefore read from
 * their debts. A disputed charge has not failed, and the ledger has the part that was disputed.
 */
const sumDebts = (ctx: Context, { from, until }: Period) =>
  ctx.db
    .selectFrom("debts")
    .innerJoin("paymentOperations as charge", "charge.id", "debts.id")
    .select([
      sumWhere("charge.status in ('declined', 'returned')").as("debts"),
      sql<Cents>`coalesce(sum(outstanding), 0)`.as("unpaidDebts"),
    ])
    .where("debts.createdAt", ">=", from)
    .where("debts.createdAt", "<", until)
    .executeTakeFirstOrThrow();

/** Each amount counts in the month in which it was booked. */
export async function moneyReport(ctx: Context, adminId: string, wanted?: number): Promise<MoneyReport> {
  const year = await readYear(ctx, adminId, wanted);
  const total = { ...NOTHING };
  const months = [];
  for (const { month, ...period } of year.months) {
    const sums = { ...NOTHING, ...(await sumDebts(ctx, period)) };
    for await (const stretch of stretchesOf(ctx, period)) addTo(sums, await sumLedger(ctx, stretch));
    addTo(total, sums);
    months.push({ month, ...sums });
  }
  return { year: year.year, isCurrent: year.isCurrent, total, months };
}

export function moneyReportCsv({ months }: MoneyReport): string {
  const counts = Object.entries(OPERATOR_COUNTS) as [keyof OperatorFigures, string][];
  const amounts = Object.entries(OPERATOR_AMOUNTS) as [keyof OperatorFigures, string][];
  return csvLines([
    ["Month", ...counts.map(([, label]) => label), ...amounts.map(([, label]) => `${label} (USD)`)],
    ...months.map((row) => [row.month, ...counts.map(([key]) => row[key]), ...amounts.map(([key]) => row[key] / 100)]),
  ]);
}
