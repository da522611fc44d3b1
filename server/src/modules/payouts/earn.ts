import type { Subject } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";
import { EARNING_LABELS, type EarningReason } from "@peer-rental/core/payouts";

import { schedule } from "../../jobs/job.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { credit, debit, isPosted, lockMoney, postEntry, subjectColumns, subjectTotals } from "../ledger/index.ts";
import { sendPayout } from "./transfers.ts";

interface Earning {
  /** A subject earns once under each key. */
  key: string;
  subject: Subject;
  ownerId: string;
  title: string;
  reason: EarningReason;
  /** The owner's share. */
  amount: Cents;
  /** The part of it that the protection plan pays. The rest is the subject's unearned money. */
  fromPlan?: Cents;
  /** Left out, all that is still unearned becomes fee income, which closes the subject's books. */
  fees?: Cents;
}

/** Turns unearned money into the owner's share and fees, and makes a pending payout of the share. It gives the new payout's id. */
export function payOwner(ctx: Context, earning: Earning): Promise<string | null> {
  const { subject, ownerId, title, reason, amount, fromPlan = 0 } = earning;
  const key = `earning/${subject.id}/${earning.key}`;
  return inTransaction(ctx, async (ctx) => {
    await lockMoney(ctx, [subject.id]);
    if (await isPosted(ctx, key)) return null;

    const { unearned } = await subjectTotals(ctx, subject.id);
    const fromPayer = amount - fromPlan;
    const { fees = unearned - fromPayer } = earning;
    if (Math.min(fromPayer, fromPlan, fees) < 0 || fromPayer + fees > unearned) {
      throw new Error(`Can't earn ${fromPayer} and ${fees} in fees from the ${unearned} unearned of ${subject.id}.`);
    }
    await postEntry(ctx, {
      key,
      kind: "earning",
      subject,
      memo: `${EARNING_LABELS[reason]}: ${title}`,
      postings: [
        debit("unearned", fromPayer + fees, subject.id),
        debit("platform_costs", fromPlan),
        credit("owner_payable", amount, ownerId),
        credit("fee_income", fees),
      ],
    });
    if (amount === 0) return null;

    const id = ctx.newId();
    await ctx.db
      .insertInto("payouts")
      .values({ id, ownerId, ...subjectColumns(subject), title, reason, amount, createdAt: ctx.clock.now() })
      .execute();
    await schedule(ctx, { job: sendPayout, subject: id });
    announceChange(ctx, [ownerId], ["payouts"]);
    return id;
  });
}
