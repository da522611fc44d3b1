export default `
create table payment_methods (
  id uuid primary key,
  user_id uuid not null references users,
  instrument_id text not null,
  kind text not null,
  label text not null,
  fingerprint text not null,
  is_default boolean not null,
  is_shared boolean not null default false,
  removed_at timestamptz
);
create index payment_methods_by_user on payment_methods (user_id, id);
create index payment_methods_by_fingerprint on payment_methods (fingerprint);
create unique index payment_methods_one_default on payment_methods (user_id) where is_default;

create table payment_operations (
  id uuid primary key,
  key text not null unique,
  kind text not null,
  purpose text not null,
  subject_type text not null,
  subject_id uuid not null,
  user_id uuid not null,
  method_id uuid,
  instrument_id text not null,
  parent_id uuid references payment_operations,
  replaces_id uuid unique references payment_operations,
  amount bigint not null check (amount > 0),
  title text not null,
  note text,
  reference text,
  is_charge boolean not null default false,
  status text not null default 'open',
  reason text,
  claim_by timestamptz,
  expires_at timestamptz,
  expected_at timestamptz,
  releasing boolean not null default false,
  ended_at timestamptz,
  ended_by text,
  created_at timestamptz not null
);
create index payment_operations_by_subject on payment_operations (subject_id, id);
create index payment_operations_by_user on payment_operations (user_id, id);
create index payment_operations_declines on payment_operations (user_id, created_at) where status = 'declined';
create unique index payment_operations_one_capture on payment_operations (parent_id)
  where kind = 'capture' and status <> 'declined';

create table debts (
  id uuid primary key references payment_operations,
  user_id uuid not null references users,
  title text not null,
  reason text not null,
  outstanding bigint not null check (outstanding >= 0),
  payment_id uuid references payment_operations,
  created_at timestamptz not null
);
create index debts_unpaid on debts (user_id) where outstanding > 0;
`;
