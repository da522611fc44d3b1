export default `
create table rental_rules (
  listing_id uuid primary key references listings,
  pickup_time text collate "C" not null,
  return_time text collate "C" not null check (return_time > pickup_time),
  handover_days integer[] not null,
  notice_hours integer not null,
  horizon_days integer not null,
  min_days integer,
  max_days integer not null,
  turnaround_hours integer not null
);

create table calendar_sources (
  id uuid primary key,
  listing_id uuid not null references listings,
  name text not null,
  url text,
  fingerprint text,
  block_count integer not null default 0,
  last_read_at timestamptz,
  next_read_at timestamptz,
  warning text,
  awaits_confirmation boolean not null default false,
  clashing_bookings text[] not null default '{}'
);
create unique index calendar_sources_by_listing on calendar_sources (listing_id, md5(coalesce(url, '')));
create index calendar_sources_due on calendar_sources (next_read_at) where next_read_at is not null;

create table blocks (
  id uuid primary key,
  listing_id uuid not null references listings,
  reason text not null check (reason in ('owner', 'booking', 'service', 'imported')),
  origin_id uuid not null,
  starts timestamp not null,
  ends timestamp not null check (ends > starts),
  reach timestamp check (reach >= ends),
  weekly boolean not null default false,
  note text not null default '',
  renter_id uuid references users,
  pickup timestamp,
  due timestamp,
  stage text check (stage in ('reserved', 'out', 'returned')),
  check (num_nonnulls(renter_id, pickup, due, stage) = case reason when 'booking' then 4 else 0 end),
  constraint no_double_booking
    exclude using gist (listing_id with =, tsrange(starts, ends) with &&) where (reason = 'booking')
);
create index blocks_by_time on blocks using gist (listing_id, tsrange(starts, reach));
create index blocks_by_origin on blocks (origin_id);

create table calendar_edits (
  owner_id uuid primary key references users,
  id uuid not null,
  added jsonb not null,
  removed jsonb not null
);

create table feed_addresses (
  subject_id uuid primary key,
  owner_id uuid not null references users,
  secret text not null unique
);
create index feed_addresses_by_owner on feed_addresses (owner_id);
`;
