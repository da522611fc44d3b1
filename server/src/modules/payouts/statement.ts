import { stringify } from "csv-stringify/sync";
import { sql } from "kysely";

import type { EntryKind } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { referenceOf } from "@peer-rental/core/text";
import { dateOf } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { toInstant, wallTimeAt } from "../../kernel/zones.ts";
import { homeZoneOf } from "../accounts/index.ts";
import { ownerPostings } from "../ledger/index.ts";

/** Each event has a column of its own, so that the sum of "Earned" is the year's income whatever a bank sent back. */
const EVENTS: { kind: EntryKind; name: string; column: string }[] = [
  { kind: "earning", name: "Earned", column: "Earned (USD)" },
  { kind: "payout_sent", name: "Sent to your bank", column: "Sent (USD)" },
  { kind: "payout_returned", name: "Returned by your bank", column: "Returned (USD)" },
];
const COLUMNS = ["Date", "Event", "Description", "Reference", ...EVENTS.map(({ column }) => column), "Balance (USD)"];

const dollars = (amount: Cents) => (amount / 100).toFixed(2);

/** Every change to an owner's balance in one year. No amount is negative, since a leading minus reads as a formula. */
export async function yearStatement(ctx: Context, ownerId: string, year: number): Promise<string> {
  const zone = await homeZoneOf(ctx, ownerId);
  const withBalance = ownerPostings(ctx, ownerId)
    .select(["id", "kind", "memo", "subjectType", "subjectId", "amount", "createdAt"])
    .select(sql<Cents>`-sum(amount) over (order by id)`.as("balance"));
  const lines = await ctx.db
    .selectFrom(withBalance.as("line"))
    .selectAll()
    .where("createdAt", ">=", toInstant(`${year}-01-01T00:00`, zone))
    .where("createdAt", "<", toInstant(`${year + 1}-01-01T00:00`, zone))
    .orderBy("id")
    .execute();

  const rows = lines.map(({ kind, memo, subjectType, subjectId, amount, balance, createdAt }) => [
    dateOf(wallTimeAt(createdAt, zone)),
    EVENTS.find((event) => event.kind === kind)?.name,
    memo,
    `${subjectType} ${referenceOf({ id: subjectId })}`,
    ...EVENTS.map((event) => (event.kind === kind ? dollars(Math.abs(amount)) : "")),
    dollars(balance),
  ]);
  return stringify([COLUMNS, ...rows], { bom: true, escape_formulas: true, quoted: true, record_delimiter: "windows" });
}
