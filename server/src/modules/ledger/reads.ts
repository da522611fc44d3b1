import { type Expression, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { LedgerEntry, SubjectTotals } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";

import type { Context } from "../../kernel/context.ts";

const postingsWithEntries = (ctx: Context) =>
  ctx.db.selectFrom("ledgerPostings").innerJoin("ledgerEntries", "ledgerEntries.id", "ledgerPostings.entryId");

/** Debits less credits, over the postings that meet a condition. The condition is SQL, so it must never hold input. */
export const sumWhere = (condition: string) =>
  sql<Cents>`coalesce(sum(amount) filter (where ${sql.raw(condition)}), 0)`;
export const creditsWhere = (condition: string) => sql<Cents>`-${sumWhere(condition)}`;

export function subjectTotals(ctx: Context, subjectId: string): Promise<SubjectTotals> {
  return postingsWithEntries(ctx)
    .select([
      creditsWhere("kind = 'charge' and account = 'unearned'").as("charged"),
      sumWhere("account = 'platform_costs'").as("platformAdded"),
      creditsWhere("kind = 'refund' and account = 'refunds_payable'").as("refunded"),
      creditsWhere("kind = 'earning' and account = 'owner_payable'").as("ownerShare"),
      creditsWhere("account = 'fee_income'").as("fees"),
      creditsWhere("account = 'tax_payable'").as("tax"),
      creditsWhere("account = 'unearned'").as("unearned"),
    ])
    .where("subjectId", "=", subjectId)
    .executeTakeFirstOrThrow();
}

/** What support has refunded at the platform's cost, less what later refunds have repaid. */
export async function refundedBySupport(ctx: Context, subjectId: string): Promise<Cents> {
  const { refunded } = await postingsWithEntries(ctx)
    .select(sumWhere("kind = 'refund' and account = 'platform_costs'").as("refunded"))
    .where("subjectId", "=", subjectId)
    .executeTakeFirstOrThrow();
  return refunded;
}

export async function subjectEntries(ctx: Context, subjectId: string): Promise<LedgerEntry[]> {
  const rows = await ctx.db
    .selectFrom("ledgerEntries")
    .select(({ selectFrom }) => [
      "id",
      "kind",
      "memo",
      "createdAt",
      jsonArrayFrom(
        selectFrom("ledgerPostings")
          .select(["line", "account", "amount"])
          .whereRef("entryId", "=", "ledgerEntries.id")
          .orderBy("line"),
      ).as("postings"),
    ])
    .where("subjectId", "=", subjectId)
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** The postings, with their entries, of what is owed to one owner. A credit is money earned or come back. */
export const ownerPostings = (ctx: Context, ownerId: string) =>
  postingsWithEntries(ctx).where("holderId", "=", ownerId).where("account", "=", "owner_payable");

/** Debits less credits, for each account that the chosen entries use. */
export const selectBalances = (ctx: Context, isChosen: Expression<boolean>) =>
  ctx.db
    .selectFrom("ledgerPostings")
    .select(({ fn }) => ["account", fn.sum<Cents>("amount").as("balance")])
    // As a join, this may be planned to read every posting.
    .where("entryId", "=", sql<string>`any(array(select id from ledger_entries where ${isChosen}))`)
    .groupBy("account");
