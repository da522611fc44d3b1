export default `
create table trackers (
  listing_id uuid primary key references listings,
  owner_id uuid not null references users,
  tracker_id text not null,
  attached_at timestamptz not null,
  geofence_miles double precision,
  shared boolean not null default false,
  lat double precision,
  lng double precision,
  at timestamptz,
  speed_mph double precision,
  outside_geofence boolean not null default false
);
create index trackers_by_device on trackers (upper(tracker_id));
create index trackers_by_owner on trackers (owner_id, listing_id);

create table tracker_pings (
  listing_id uuid not null references trackers on delete cascade,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  speed_mph double precision not null,
  primary key (listing_id, at)
);
create index tracker_pings_age on tracker_pings (at);
`;
