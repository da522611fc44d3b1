import { sql } from "kysely";

import type { EntryKind } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";
import { INCOME_KINDS, INCOME_LABELS } from "@peer-rental/core/reports";
import { referenceOf } from "@peer-rental/core/text";
import { dateOf } from "@peer-rental/core/time";

import { type CsvRow, csvLines } from "../../http/csv.ts";
import type { Context } from "../../kernel/context.ts";
import { ownerPostings } from "../ledger/index.ts";
import { type OwnerEntry, linesOf, readOwnerEntries, splitEarning } from "./owner-entries.ts";
import { readYear } from "./year.ts";

/** Each event has a column of its own, so that the sum of "Earned" is the year's income whatever a bank sent back. */
const EVENTS: { kind: EntryKind; name: string; column: string }[] = [
  { kind: "earning", name: "Earned", column: "Earned (USD)" },
  { kind: "payout_sent", name: "Sent to your bank", column: "Sent (USD)" },
  { kind: "payout_returned", name: "Returned by your bank", column: "Returned (USD)" },
];
const COLUMNS = [
  ...["Date", "Event", "Description", "Reference", ...EVENTS.map(({ column }) => column), "Balance (USD)"],
  ...["Renter or buyer", "Start", "End", "Item", ...INCOME_KINDS.map((kind) => `${INCOME_LABELS[kind]} (USD)`)],
];

const dollars = (amount: Cents) => (amount / 100).toFixed(2);

/** The cells that follow the balance. Only an earning has amounts here, and they add up to it. */
function detailsOf(entry: OwnerEntry): CsvRow {
  const lines = linesOf(entry);
  const days = lines.flatMap(({ start, paidThrough }) => [dateOf(start), dateOf(paidThrough)]).sort();
  const income = splitEarning(entry);
  const amounts = INCOME_KINDS.map((kind) => income.filter((part) => part.kind === kind));
  return [
    entry.payer,
    days[0] ?? null,
    days.at(-1) ?? null,
    entry.soldTitle ?? (lines.map(({ title }) => title).join("; ") || null),
    ...amounts.map((parts) => (income.length > 0 ? dollars(sumOf(parts, "amount")) : null)),
  ];
}

/** Every change to an owner's balance in one year. */
export async function yearStatement(ctx: Context, ownerId: string, wanted: number): Promise<string> {
  const year = await readYear(ctx, ownerId, wanted);
  let { balance } = await ownerPostings(ctx, ownerId)
    .select(sql<Cents>`coalesce(-sum(amount), 0)`.as("balance"))
    .where("createdAt", "<", year.from)
    .executeTakeFirstOrThrow();

  let file = csvLines([COLUMNS]);
  for await (const entries of readOwnerEntries(ctx, ownerId, year)) {
    file += csvLines(
      entries.map((entry) => [
        year.dayOf(entry.createdAt),
        EVENTS.find(({ kind }) => kind === entry.kind)?.name ?? null,
        entry.memo,
        `${entry.subjectType} ${referenceOf({ id: entry.subjectId })}`,
        ...EVENTS.map(({ kind }) => (kind === entry.kind ? dollars(Math.abs(entry.change)) : null)),
        dollars((balance += entry.change)),
        ...detailsOf(entry),
      ]),
    );
  }
  return file;
}
