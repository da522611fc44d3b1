export default `
create table tax_rates (
  place text primary key,
  percent double precision not null check (percent >= 0)
);

alter table ledger_postings
  drop constraint ledger_postings_account_check,
  add constraint ledger_postings_account_check check (account in
    ('cash', 'receivable', 'unearned', 'owner_payable', 'refunds_payable', 'fee_income', 'platform_costs', 'uncollected',
     'tax_payable'));

create table tax_movements (
  subject_id uuid not null,
  place text not null,
  percent double precision not null,
  by_support boolean not null,
  taxable bigint not null,
  tax bigint not null,
  created_at timestamptz not null
);
create index tax_movements_by_subject on tax_movements (subject_id);
create index tax_movements_by_time on tax_movements (created_at);

alter table bookings
  add column tax bigint not null default 0,
  drop constraint bookings_check1,
  add constraint bookings_total_check check (total = subtotal + service_fee + protection_fee + delivery_fee + tax);
alter table booking_lines
  add column tax_place text,
  add column tax_percent double precision not null default 0;
alter table sales
  add column tax bigint not null default 0,
  add column tax_place text,
  add column tax_percent double precision not null default 0;
`;
