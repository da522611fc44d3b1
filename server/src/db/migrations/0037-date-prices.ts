export default `
alter table listings
  add rate_month integer check (rate_month > 0),
  add weekday_rates jsonb not null default '{}';

create table date_prices (
  listing_id uuid not null references listings,
  start date not null,
  "end" date not null check ("end" >= start),
  rate_day integer not null check (rate_day > 0),
  primary key (listing_id, "end")
);

create table price_edits (
  owner_id uuid primary key references users,
  id uuid not null,
  listing_ids uuid[] not null,
  start date not null,
  "end" date not null,
  replaced jsonb not null,
  weekday_rates jsonb
);

alter table booking_lines
  add rate_month integer,
  add weekday_rates jsonb not null default '{}',
  add date_prices jsonb not null default '[]';
`;
