export default `
create table checkouts (
  id uuid primary key,
  project_id uuid not null,
  status text not null,
  fingerprint text not null,
  request_keys text[] not null,
  booking_ids uuid[] not null,
  created_at timestamptz not null
);
create index checkouts_by_project on checkouts (project_id);
create unique index one_open_checkout on checkouts (project_id) where status = 'open';
`;
