import { sql } from "kysely";

import type { Cents } from "@peer-rental/core/money";
import { sumOf } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import { credit, debit, lockMoney, postEntry, subjectOf } from "../ledger/index.ts";
import { openDebt } from "./debts.ts";
import type { Operation } from "./tables.ts";

/**
 * For a declined capture that the payer owes anyway, such as late time. It is booked like a charge that came back: the
 * subject is credited with the money, and the payer has a debt. Call it once for a capture. Money that nobody may
 * earn until the debt is paid goes to `uncollected` instead.
 */
export async function oweRefusedCharge(
  ctx: Context,
  capture: Operation,
  account: "unearned" | "uncollected" = "unearned",
): Promise<void> {
  const { id, amount, userId, subjectId, title } = capture;
  await lockMoney(ctx, [subjectId]);
  await postEntry(ctx, {
    key: `${id}/owed`,
    kind: "charge",
    subject: subjectOf(capture),
    memo: `${title} (declined, and owed)`,
    postings: [debit("receivable", amount, userId), credit(account, amount, account === "unearned" ? subjectId : null)],
  });
  await openDebt(ctx, capture);
}

/** A subject's debts, paid or not, and those left by a repayment that itself came back. */
export async function subjectDebts(ctx: Context, subjectId: string) {
  const { rows } = await sql<{ id: string; outstanding: Cents }>`
    with recursive owed as (
      select debts.id, outstanding from debts join payment_operations using (id) where subject_id = ${subjectId}
      union all
      select debts.id, debts.outstanding from owed
        join payment_operations repayment on repayment.subject_id = owed.id join debts on debts.id = repayment.id
    ) select * from owed`.execute(ctx.db);
  return rows;
}

/** What the payer has been billed for a subject and has not paid. */
export const owedFor = async (ctx: Context, subjectId: string): Promise<Cents> =>
  sumOf(await subjectDebts(ctx, subjectId), "outstanding");
