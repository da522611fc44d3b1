export default `
alter table rental_rules
  add weekday_hours jsonb not null default '{}',
  add instant_book boolean not null default false,
  add renter_id_required boolean not null default false;

alter table listings
  add rental_terms text not null default '',
  add pickup_instructions text not null default '';

alter table project_items
  add pickup_time text,
  add return_time text;

alter table booking_lines add rental_terms text not null default '';
alter table bookings add instant boolean not null default false;
alter table checkouts add item_ids uuid[] not null default '{}';

-- A street alone is not enough for a map to find.
update booking_lines line
set pickup = jsonb_set(line.pickup, '{address}', to_jsonb(listings.pickup_address || ', ' || listings.pickup_zip))
from listings
where listings.id = line.listing_id and line.status in ('waiting', 'out')
  and line.pickup ->> 'address' = listings.pickup_address and strpos(listings.pickup_address, listings.pickup_zip) = 0;
`;
