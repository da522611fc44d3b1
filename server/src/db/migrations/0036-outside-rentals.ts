export default `
create table outside_rentals (
  id uuid primary key,
  listing_id uuid not null references listings,
  owner_id uuid not null references users,
  name text not null,
  phone text not null,
  note text not null,
  paid integer check (paid >= 0),
  start text collate "C" not null,
  "end" text collate "C" not null,
  pickup timestamp not null,
  due timestamp not null,
  handed_over_at timestamptz,
  returned_at timestamptz check (returned_at >= handed_over_at)
);
create index outside_rentals_by_owner on outside_rentals (owner_id, id);

-- The block of a rental made elsewhere is a booking's block with no renter.
alter table blocks
  drop constraint blocks_check2,
  add constraint rentals_have_times check (num_nonnulls(pickup, due, stage) = case reason when 'booking' then 3 else 0 end),
  add constraint only_rentals_have_a_renter check (reason = 'booking' or renter_id is null);
`;
