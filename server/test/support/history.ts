import { sql } from "kysely";

import type { TestServer } from "./server.ts";

/** Each has a hold and its capture, a deposit and its release, and a payout, in our books and in the provider's. */
export function addFinishedRentals(server: TestServer, first: number, last: number) {
  const id = (step: string) => `(lpad(to_hex(n * 8 + ${step}), 12, '0') || right(md5(n::text), 20))::uuid`;
  return sql
    .raw(
      `with operations as (
        insert into payment_operations (id, key, kind, purpose, subject_type, subject_id, user_id, instrument_id,
          parent_id, amount, title, status, expires_at, ended_at, created_at)
        select ${id("step")}, n || '/' || step, kind, purpose, 'booking', ${id("0")}, md5((n % 5000)::text)::uuid, '',
          ${id("parent")}, amount, 'Utility trailer', 'succeeded', lapse, lapse, '2027-01-01'
        from generate_series(${first}, ${last}) n, (values
          (1, null, 'hold', 'rental', 14160, '2027-01-08'::timestamptz), (2, 1, 'capture', 'rental', 14160, null),
          (3, null, 'hold', 'deposit', 20000, '2027-01-08'), (4, 3, 'release', 'deposit', 20000, null),
          (5, null, 'payout', 'payout', 12000, null)
        ) steps (step, parent, kind, purpose, amount, lapse)
        returning *
      ), statement as (
        insert into provider_operations (key, request, kind, customer_id, instrument_id, token, parent_key, amount, expires_at,
          settles_at, ended)
        select id, id, kind, user_id, instrument_id, 'card_ok', parent_id, amount, expires_at,
          case when kind = 'payout' then created_at end, kind = 'hold'
        from operations
      ), entries as (
        insert into ledger_entries
        select ${id("step")}, n || '/' || step, kind, 'booking', ${id("0")}, 'Utility trailer', '2027-01-01'
        from generate_series(${first}, ${last}) n, (values (1, 'charge'), (2, 'earning'), (3, 'payout_sent')) steps (step, kind)
      )
      insert into ledger_postings
      select ${id("step")}, line, account, null, amount
      from generate_series(${first}, ${last}) n, (values
        (1, 1, 'cash', 14160), (1, 2, 'unearned', -14160),
        (2, 1, 'unearned', 14160), (2, 2, 'owner_payable', -12000), (2, 3, 'fee_income', -2160),
        (3, 1, 'owner_payable', 12000), (3, 2, 'cash', -12000)
      ) lines (step, line, account, amount)`,
    )
    .execute(server.ctx.db);
}
