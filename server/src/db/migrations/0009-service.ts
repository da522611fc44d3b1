export default `
create table service_records (
  id uuid primary key,
  listing_id uuid not null references listings,
  owner_id uuid not null references users,
  title text not null,
  start text collate "C" not null,
  "end" text collate "C" not null,
  notes text not null,
  done_at timestamptz
);
create index service_records_by_owner on service_records (owner_id, start, id);
create index service_records_by_listing on service_records (listing_id, start, id);
`;
