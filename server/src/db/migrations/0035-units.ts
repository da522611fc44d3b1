export default `
alter table listings add column quantity integer not null default 1 check (quantity between 1 and 100);

create table units (
  id uuid primary key,
  listing_id uuid not null references listings,
  number integer not null,
  name text not null,
  removed boolean not null default false,
  unique (listing_id, number)
);
-- A listing's first unit has the listing's id.
insert into units (id, listing_id, number, name) select id, id, 1, '#1' from listings;

alter table service_records add column unit_id uuid references units;
update service_records set unit_id = listing_id;

alter table calendar_sources add column unit_id uuid references units;

alter table trackers rename listing_id to unit_id;
alter table trackers
  drop constraint trackers_listing_id_fkey,
  add foreign key (unit_id) references units,
  add column listing_id uuid references listings;
update trackers set listing_id = unit_id;
alter table trackers alter listing_id set not null;
create index trackers_by_listing on trackers (listing_id);
alter table tracker_pings rename listing_id to unit_id;

alter table blocks add column unit_id uuid references units;
update blocks set unit_id = listing_id where reason in ('booking', 'service');
update blocks set reach = null
  where reason = 'service' and id in (select id from service_records where done_at is null);
alter table blocks
  drop constraint blocks_reason_check,
  add constraint blocks_reason_check check (reason in ('owner', 'booking', 'service', 'imported', 'lost')),
  add constraint rentals_have_a_unit check (reason not in ('booking', 'lost') or unit_id is not null),
  drop constraint no_double_booking,
  add constraint no_double_booking
    exclude using gist (unit_id with =, tsrange(starts, ends) with &&) where (reason = 'booking');
create index blocks_out on blocks (unit_id) where stage = 'out';

update calendar_edits set
  added = (select coalesce(jsonb_agg(block || '{"unitId": null}'), '[]') from jsonb_array_elements(added) block),
  removed = (select coalesce(jsonb_agg(block || '{"unitId": null}'), '[]') from jsonb_array_elements(removed) block);
`;
