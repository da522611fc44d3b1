export default `
alter table bookings
  add column discount bigint not null default 0 check (discount >= 0),
  add column free_cancellation_ended_at timestamptz;
alter table booking_lines add column quote_credit bigint not null default 0;

create table booking_changes (
  id uuid primary key,
  booking_id uuid not null references bookings,
  by text not null,
  is_extension boolean not null,
  status text not null,
  moves jsonb not null,
  listing_ids uuid[] not null,
  amount bigint not null,
  method_id uuid not null,
  charge_id uuid,
  payment_problem text,
  expires_at timestamptz not null
);
create index booking_changes_by_booking on booking_changes (booking_id);
create unique index one_open_change on booking_changes (booking_id) where status in ('requested', 'confirming');
create index booking_changes_waiting on booking_changes using gin (listing_ids) where status = 'requested';

-- An extension that the renter asked for becomes a change. The bills for late time stay where they are.
insert into booking_changes
  (id, booking_id, by, is_extension, status, moves, listing_ids, amount, method_id, charge_id, payment_problem, expires_at)
select asked.id, asked.booking_id, 'renter', true, asked.status, moved.moves, moved.listing_ids, amount, method_id,
  charge_id, payment_problem, expires_at
from extensions asked, lateral (
  select array_agg(line.listing_id) as listing_ids, jsonb_agg(jsonb_build_object(
    'lineId', line.id, 'listingId', line.listing_id, 'title', line.title, 'start', line.start, 'end', wish."newEnd",
    'pickupTime', line.pickup_time, 'dueTime', left(wish."newEnd" || substr(line.due_time, 11), 16),
    'subtotal', wish.subtotal, 'terms', '{}'::jsonb, 'reservationId', md5(asked.id::text || line.id::text)::uuid
  ) order by line.id) as moves
  from jsonb_to_recordset(asked.changes) wish ("lineId" uuid, "newEnd" text, subtotal bigint)
    join booking_lines line on line.id = wish."lineId"
) moved
where kind = 'asked';
delete from extensions where kind = 'asked';
`;
