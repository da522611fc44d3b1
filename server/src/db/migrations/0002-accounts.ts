export default `
create table users (
  id uuid primary key,
  contact text unique,
  display_name text not null default '',
  avatar_url text,
  zip text,
  city text,
  lat double precision,
  lng double precision,
  is_owner boolean not null default false,
  is_admin boolean not null default false,
  id_verified boolean not null default false,
  payout_account_id text,
  payment_customer_id text,
  rating double precision not null default 0,
  review_count integer not null default 0,
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash text not null unique,
  expires_at timestamptz,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
`;
