export default `
create table extra_charges (
  id uuid primary key,
  booking_id uuid not null references bookings,
  status text not null,
  asked_amount bigint not null check (asked_amount > 0),
  amount bigint not null check (amount between 0 and asked_amount),
  note text not null,
  photos text[] not null,
  objection text,
  ruling text,
  charge_id uuid,
  answer_by timestamptz not null
);
create index extra_charges_by_booking on extra_charges (booking_id);
create index extra_charges_open on extra_charges (booking_id) where status in ('requested', 'disputed', 'confirming', 'owed');

alter table ledger_postings
  drop constraint ledger_postings_account_check,
  add constraint ledger_postings_account_check check (account in
    ('cash', 'receivable', 'unearned', 'owner_payable', 'refunds_payable', 'fee_income', 'platform_costs', 'uncollected'));
`;
