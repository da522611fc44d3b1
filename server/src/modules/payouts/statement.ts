import { stringify } from "csv-stringify/sync";
import { sql } from "kysely";

import type { EntryKind } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { dateOf } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { ownerPostings } from "../ledger/index.ts";

const COLUMNS = ["Date (UTC)", "Event", "Description", "Reference", "Added (USD)", "Sent (USD)", "Balance (USD)"];
const EVENTS: Partial<Record<EntryKind, string>> = {
  earning: "Earned",
  payout_sent: "Sent to your bank",
  payout_returned: "Returned by your bank",
};

const dollars = (amount: Cents) => (amount / 100).toFixed(2);

/** Every change to an owner's balance in one year. No amount is negative, since a leading minus reads as a formula. */
export async function yearStatement(ctx: Context, ownerId: string, year: number): Promise<string> {
  const withBalance = ownerPostings(ctx, ownerId)
    .select(["id", "kind", "memo", "subjectType", "subjectId", "amount", "createdAt"])
    .select(sql<Cents>`-sum(amount) over (order by id)`.as("balance"));
  const lines = await ctx.db
    .selectFrom(withBalance.as("line"))
    .selectAll()
    .where("createdAt", ">=", new Date(Date.UTC(year, 0)))
    .where("createdAt", "<", new Date(Date.UTC(year + 1, 0)))
    .orderBy("id")
    .execute();

  const rows = lines.map(({ kind, memo, subjectType, subjectId, amount, balance, createdAt }) => [
    dateOf(createdAt.toISOString()),
    EVENTS[kind],
    memo,
    `${subjectType} ${subjectId}`,
    amount < 0 ? dollars(-amount) : "",
    amount > 0 ? dollars(amount) : "",
    dollars(balance),
  ]);
  return stringify([COLUMNS, ...rows], { bom: true, escape_formulas: true, quoted: true, record_delimiter: "windows" });
}
