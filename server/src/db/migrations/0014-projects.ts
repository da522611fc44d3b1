export default `
create table projects (
  id uuid primary key,
  renter_id uuid not null references users,
  name text not null,
  created_at timestamptz not null
);
create index projects_by_renter on projects (renter_id, id);

create table project_items (
  id uuid primary key,
  project_id uuid not null references projects on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  start text not null,
  "end" text not null,
  delivery_label text,
  delivery_zip text,
  delivery_address text,
  quoted_price integer check (quoted_price >= 0)
);
create index project_items_by_project on project_items (project_id, id);
create index project_items_by_listing on project_items (listing_id);
`;
