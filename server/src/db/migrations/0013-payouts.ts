export default `
create table payout_accounts (
  owner_id uuid primary key references users,
  instrument_id text not null,
  label text not null,
  failure text
);

create table payouts (
  id uuid primary key,
  owner_id uuid not null references users,
  subject_type text not null,
  subject_id uuid not null,
  title text not null,
  reason text not null,
  amount bigint not null check (amount > 0),
  status text not null default 'pending',
  transfer_id uuid unique references payment_operations,
  paid_at timestamptz,
  created_at timestamptz not null
);
create index payouts_by_owner on payouts (owner_id, id);
create index payouts_by_subject on payouts (subject_id);
`;
