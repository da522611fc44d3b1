export default `
create table flags (
  id uuid primary key,
  kind text not null,
  reason text not null,
  fingerprint text not null,
  user_id uuid references users,
  booking_id uuid,
  sale_id uuid,
  listing_id uuid,
  reporter_id uuid references users,
  status text not null default 'open',
  resolution text,
  created_at timestamptz not null
);
create unique index flags_once on flags (fingerprint) where status = 'open';
create index flags_queue on flags (status, id);
create index flags_by_user on flags (user_id, id);
create index flags_by_booking on flags (booking_id) where booking_id is not null;
create index flags_by_sale on flags (sale_id) where sale_id is not null;
create index flags_by_listing on flags (listing_id) where listing_id is not null;
create index flags_by_reporter on flags (reporter_id) where status = 'open';

create table admin_actions (
  id uuid primary key,
  admin_id uuid not null references users,
  action text not null,
  reason text not null,
  user_id uuid references users,
  booking_id uuid,
  sale_id uuid,
  listing_id uuid,
  created_at timestamptz not null
);
create index admin_actions_by_user on admin_actions (user_id, id);
`;
