import { sql } from "kysely";
import { expect } from "vitest";

import type { Context } from "../../src/kernel/context.ts";
import { reconcile } from "../../src/modules/payments/reconcile/index.ts";

const MOVED = "('pending', 'succeeded', 'returned')";

/** Each query finds what breaks a rule. They read the tables directly and share no code with what they check. */
const ALWAYS = {
  "1: an entry does not sum to zero": `select entry_id from ledger_postings group by 1 having sum(amount) <> 0`,
  "1: a liability or a receivable is negative": `
    select account, holder_id, sum(amount) from ledger_postings where holder_id is not null group by 1, 2
    having case when account = 'receivable' then sum(amount) < 0 else sum(amount) > 0 end`,
  "2: more was captured than held, or refunded than captured": `
    select parent.id from payment_operations parent join payment_operations child on child.parent_id = parent.id
    where child.kind <> 'release' and child.status in ('pending', 'succeeded')
    group by parent.id having sum(child.amount) > parent.amount`,
  "2: a hold ended twice": `
    select parent_id from payment_operations where kind in ('capture', 'release') and status in ${MOVED}
    group by 1 having count(*) > 1`,
  "3: charges and platform money are not refunds, the owner's share, fees, tax and unearned money": `
    select subject_id, sum(amount) from (
      select subject_id, amount from payment_operations
        where kind = 'capture' and purpose <> 'debt' and (status in ${MOVED} or id in (select id from debts))
      union all select subject_id, -amount from payment_operations 
        where kind = 'refund' and replaces_id is null and purpose <> 'debt'
      union all select subject_id, -amount from payouts
      union all select subject_id, amount from ledger_postings join ledger_entries on id = entry_id
        where account in ('platform_costs', 'fee_income', 'tax_payable', 'unearned', 'uncollected')
    ) flows group by 1 having sum(amount) <> 0`,
  "3: the tax account differs from the tax by place, or is overdrawn": `
    select subject_id from (
      select subject_id, tax as by_place, 0 as posted from tax_movements
      union all select subject_id, 0, -amount from ledger_postings join ledger_entries on id = entry_id
        where account = 'tax_payable'
    ) tax group by 1 having sum(by_place) <> sum(posted) or sum(posted) < 0`,
  "5: a payout has two transfers": `
    select reference from payment_operations where kind = 'payout' and status in ('open', 'pending', 'succeeded')
    group by 1 having count(*) > 1`,
  "5: what the ledger says is owed differs from the payouts, refunds and debts": `
    select account, holder_id, sum(amount) from (
      select account, holder_id, amount from ledger_postings
        where account in ('owner_payable', 'refunds_payable', 'receivable')
      union all select 'owner_payable', owner_id, amount from payouts
      union all select 'owner_payable', user_id, -amount from payment_operations
        where kind = 'payout' and status in ('pending', 'succeeded')
      union all select 'refunds_payable', user_id, amount from payment_operations where kind = 'refund' and status = 'open'
      union all select 'receivable', user_id, -outstanding from debts
      union all select 'receivable', user_id, -amount from payment_operations where kind = 'capture' and status = 'pending'
    ) owed group by 1, 2 having sum(amount) <> 0`,
  "6: an open operation has no job and waits for no debit": `
    select id, kind from payment_operations op where status = 'open' and destination is distinct from 'asked'
      and not exists (select from jobs where subject = op.id::text)
      and not exists (select from payment_operations where id = op.parent_id and status = 'pending')`,
};

const AT_REST = {
  "6: an attempt is still unknown": `
    select id, kind from payment_operations op where status = 'open' and destination is distinct from 'asked'
      and not exists (select from payment_operations where id = op.parent_id and status = 'pending')`,
  "6: a payout that could be sent was not": `
    select id from payouts join payout_accounts using (owner_id) where transfer_id is null and failure is null
      and not exists (select from jobs where subject = payouts.id::text)
      and not exists (select from payment_operations
        where subject_id = payouts.subject_id and kind = 'capture' and status = 'pending')`,
};

const finishedRules = (finishedSubjects: string, now: Date) => ({
  "4: a finished booking or sale has unearned money": `
    select holder_id from ledger_postings where account = 'unearned' and holder_id in (${finishedSubjects})
    group by 1 having sum(amount) <> 0`,
  "4: a finished booking or sale has a live hold": `
    select id from payment_operations where kind = 'hold' and status = 'succeeded' and ended_at is null
      and not releasing and coalesce(expires_at > '${now.toISOString()}', true) and subject_id in (${finishedSubjects})`,
});

interface Options {
  /** False while faults go on or jobs are due: then attempts may be open and the provider may be ahead. */
  atRest?: boolean;
  /** SQL that selects the ids of the bookings and sales that are over. */
  finishedSubjects?: string;
}

const FINISHED_SUBJECTS = `select id from bookings where status in ('completed', 'expired', 'declined', 'cancelled')
  union select id from sales where status not in ('confirming', 'paid') and payout_at is null`;

/** Gives a line for each money invariant that does not hold. */
export async function brokenInvariants(ctx: Context, options: Options = {}): Promise<string[]> {
  const { atRest = true, finishedSubjects = FINISHED_SUBJECTS } = options;
  const rules = { ...ALWAYS, ...(atRest && { ...AT_REST, ...finishedRules(finishedSubjects, ctx.clock.now()) }) };
  const broken = [];
  for (const [rule, query] of Object.entries(rules)) {
    const { rows } = await sql.raw(`${query} limit 3`).execute(ctx.db);
    if (rows.length > 0) broken.push(`${rule}: ${JSON.stringify(rows)}`);
  }
  const { differences } = atRest ? await reconcile(ctx) : { differences: [] };
  if (differences.length > 0) broken.push(`6: the provider's books differ: ${JSON.stringify(differences.slice(0, 3))}`);
  return broken;
}

/** Lets two minutes pass, for the sweep to finish what is open, and then checks every invariant. */
export async function expectSoundBooks(server: { ctx: Context; skip(time: { minutes: number }): Promise<unknown> }) {
  await server.skip({ minutes: 2 });
  expect(await brokenInvariants(server.ctx)).toEqual([]);
}
