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
create index users_staff on users (id) where is_admin;
create function without_accents(words text) returns text language sql immutable
  return regexp_replace(normalize(words, nfkd), '[\\u0300-\\u036f]', '', 'g');
create index users_by_words on users
  using gin (to_tsvector('simple', translate(without_accents(display_name || ' ' || coalesce(contact, '')), '@.+_-', '     ')));

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash text not null unique,
  expires_at timestamptz,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table sign_in_codes (
  id uuid primary key,
  contact text not null,
  address text not null,
  code_hash text not null,
  tries_left integer not null,
  is_used boolean not null default false,
  created_at timestamptz not null
);
create index sign_in_codes_by_contact on sign_in_codes (contact, id);
create index sign_in_codes_by_address on sign_in_codes (address, created_at);

create table identity_checks (
  id uuid primary key,
  user_id uuid not null references users,
  legal_name text not null,
  photos text[] not null,
  status text not null default 'pending',
  reason text,
  created_at timestamptz not null
);
create index identity_checks_by_user on identity_checks (user_id, id);
create unique index identity_checks_pending on identity_checks (user_id) where status = 'pending';
`;
