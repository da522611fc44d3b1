/** Lets support find a dispute or a ruling from the page of either side. */
const nameParties = (table: string) => `
alter table ${table} add column payer_id uuid references users, add column owner_id uuid references users;
update ${table} set payer_id = bookings.renter_id, owner_id = bookings.owner_id from bookings where bookings.id = booking_id;
update ${table} set payer_id = sales.buyer_id, owner_id = sales.owner_id from sales where sales.id = sale_id;
create index ${table}_by_payer on ${table} (payer_id, id) where payer_id is not null;
create index ${table}_by_owner on ${table} (owner_id, id) where owner_id is not null;
`;

export default `
alter table bookings add column cancelled_by_support boolean not null default false;

alter table booking_lines
  add column handed_over_at timestamptz,
  add column return_marked_at timestamptz,
  add column return_denied boolean not null default false;

update booking_lines line set
  handed_over_at = (select min(at) from booking_events where booking_id = line.booking_id and kind = 'handedOver'),
  return_marked_at = case when status in ('returned', 'lost') then back_at end,
  return_denied = status = 'out'
    and exists (select from booking_events where booking_id = line.booking_id and kind = 'returnReported')
where status in ('out', 'reported', 'returned', 'lost');

-- An item could be handed to the next renter while the last still had it. The earlier one's late time ends then.
update booking_lines line set back_at = (
  select min(later.handed_over_at) from booking_lines later
  where later.listing_id = line.listing_id and later.pickup_at > line.pickup_at and later.handed_over_at > line.due_at)
where status = 'out';

${["flags", "admin_actions"].map(nameParties).join("")}
`;
