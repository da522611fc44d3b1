import type { Subject } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import { credit, debit, lockMoney, postEntry, refundedBySupport } from "../ledger/index.ts";
import type { PlaceTax, TaxTerms } from "./tables.ts";

const readMovements = ({ db }: Context, subject: Subject) =>
  db.selectFrom("taxMovements").selectAll().where("subjectId", "=", subject.id).execute();

const scaled = (rows: PlaceTax[], factor: number): PlaceTax[] =>
  rows.map((row) => ({ ...row, taxable: Math.round(row.taxable * factor), tax: Math.round(row.tax * factor) }));

/** One row for each place and rate, leaving out those that come to nothing. */
function netByPlace(rows: PlaceTax[]): PlaceTax[] {
  const sums = new Map<string, PlaceTax>();
  for (const { place, percent, taxable, tax } of rows) {
    const sum = sums.get(`${place} ${percent}`) ?? { place, percent, taxable: 0, tax: 0 };
    sums.set(`${place} ${percent}`, { ...sum, taxable: sum.taxable + taxable, tax: sum.tax + tax });
  }
  return [...sums.values()].filter(({ taxable, tax }) => taxable !== 0 || tax !== 0);
}

/** Posts the difference between the tax that is `wanted` and what the books hold, so a repeat posts nothing. */
async function postDifference(ctx: Context, subject: Subject, bySupport: boolean, wanted: PlaceTax[]): Promise<void> {
  const held = (await readMovements(ctx, subject)).filter((row) => row.bySupport === bySupport);
  const changes = netByPlace([...wanted, ...scaled(held, -1)]);
  if (changes.length === 0) return;

  const rows = changes.map((change) => ({ ...change, subjectId: subject.id, bySupport, createdAt: ctx.clock.now() }));
  await ctx.db.insertInto("taxMovements").values(rows).execute();
  const tax = sumOf(changes, "tax");
  await postEntry(ctx, {
    key: `tax/${ctx.newId()}`,
    kind: "tax",
    subject,
    memo: changes.map(({ place, percent }) => `${place} at ${percent}%`).join(", "),
    postings: [
      bySupport ? debit("platform_costs", tax) : debit("unearned", tax, subject.id),
      credit("tax_payable", tax),
    ],
  });
}

/**
 * Makes the tax account hold exactly the tax on a paid bill. Call it after the charge for a bill that has grown, and
 * before the refund for one that has shrunk, since the tax comes out of and goes back to the subject's unearned money.
 */
export async function recordTax(
  ctx: Context,
  subject: Subject,
  lines: (TaxTerms & { taxable: Cents; tax: Cents })[],
): Promise<void> {
  const taxed = lines.flatMap(({ taxPlace: place, taxPercent: percent, taxable, tax }) =>
    place === null ? [] : { place, percent, taxable, tax },
  );
  if (taxed.length === 0) return;
  await lockMoney(ctx, [subject.id]);
  await postDifference(ctx, subject, false, taxed);
}

/** Support refunds an amount and leaves the bill alone. The same share of the bill's tax is then no longer owed. */
export async function releaseRefundedTax(ctx: Context, subject: Subject, stillPaid: Cents): Promise<void> {
  const movements = await readMovements(ctx, subject);
  if (movements.length === 0) return;
  const billed = netByPlace(movements.filter((row) => !row.bySupport));
  const refunded = await refundedBySupport(ctx, subject.id);
  await postDifference(ctx, subject, true, refunded > 0 ? scaled(billed, -refunded / (refunded + stillPaid)) : []);
}
