export default `
create table listings (
  id uuid primary key,
  owner_id uuid not null references users,
  title text not null,
  category text not null,
  description text not null,
  condition text not null,
  photos text[] not null,
  rate_hour integer check (rate_hour > 0),
  rate_day integer not null check (rate_day >= 0),
  rate_week integer check (rate_week > 0),
  deposit integer not null check (deposit >= 0),
  sale_price integer check (sale_price > 0),
  for_rent boolean not null,
  for_sale boolean not null,
  pickup_address text not null,
  pickup_zip text,
  pickup_lat double precision not null,
  pickup_lng double precision not null,
  public_lat double precision not null,
  public_lng double precision not null,
  time_zone text not null,
  delivery_options jsonb not null,
  active boolean not null,
  off_until date,
  sold boolean not null default false,
  takedown_reason text,
  tracker_id text,
  badge text,
  rating double precision not null default 0,
  review_count integer not null default 0,
  created_at timestamptz not null,
  check (not active or (not sold and takedown_reason is null and off_until is null))
);
create index listings_by_owner on listings (owner_id, id);

create table listing_views (
  listing_id uuid primary key references listings,
  views integer not null
) with (fillfactor = 80);
`;
