export default `
create table bookings (
  id uuid primary key,
  renter_id uuid not null references users,
  owner_id uuid not null references users check (owner_id <> renter_id),
  listing_id uuid not null,
  title text not null,
  status text not null,
  service_percent integer not null,
  protection_percent integer not null,
  subtotal bigint not null check (subtotal >= 0),
  service_fee bigint not null,
  protection_fee bigint not null,
  delivery_fee bigint not null,
  total bigint not null check (total = subtotal + service_fee + protection_fee + delivery_fee),
  refundable bigint not null check (refundable >= 0),
  method_id uuid not null,
  payment_state text not null,
  payment_problem text,
  hold_id uuid,
  next_hold_id uuid,
  capture_id uuid,
  deposit bigint not null,
  deposit_state text not null,
  deposit_method_id uuid,
  deposit_hold_id uuid,
  next_deposit_hold_id uuid,
  deposit_renews_at timestamptz,
  deposit_lapses_at timestamptz,
  claim jsonb,
  award jsonb,
  disputed boolean not null,
  reviewed_by text[] not null,
  request_keys text[] not null,
  remind_at timestamptz,
  expires_at timestamptz not null,
  returned_at timestamptz,
  created_at timestamptz not null
);
create index bookings_by_renter on bookings (renter_id, id);
create index bookings_by_reference on bookings (right(id::text, 8));
create index bookings_by_owner on bookings (owner_id, id);
create index bookings_open_by_owner on bookings (owner_id) where status in ('requested', 'approved', 'active', 'returned');

create table booking_lines (
  id uuid primary key,
  booking_id uuid not null references bookings,
  listing_id uuid not null references listings,
  title text not null,
  photo text,
  status text not null,
  start text not null,
  "end" text not null,
  paid_through text not null,
  time_zone text not null,
  pickup_time text not null,
  due_time text not null,
  pickup_at timestamptz not null,
  due_at timestamptz not null,
  rate_hour integer,
  rate_day integer not null,
  rate_week integer,
  subtotal bigint not null,
  deposit integer not null,
  delivery_fee integer not null,
  delivery_label text,
  delivery_address text,
  pickup jsonb,
  remind_at timestamptz,
  marked_overdue boolean not null,
  back_at timestamptz
);
create index booking_lines_by_booking on booking_lines (booking_id);
create index booking_lines_by_listing on booking_lines (listing_id, status, due_at);

create table booking_events (
  id uuid primary key,
  booking_id uuid not null references bookings,
  kind text not null,
  by text,
  text text not null,
  note text,
  photos text[] not null,
  at timestamptz not null
);
create index booking_events_by_booking on booking_events (booking_id);

create table extensions (
  id uuid primary key,
  booking_id uuid not null references bookings,
  kind text not null,
  status text not null,
  changes jsonb not null,
  amount bigint not null check (amount >= 0),
  method_id uuid not null,
  charge_id uuid,
  payment_problem text,
  expires_at timestamptz not null
);
create index extensions_by_booking on extensions (booking_id);
create unique index one_open_extension on extensions (booking_id) where status in ('requested', 'confirming');
`;
