export default `
create table photos (
  id uuid primary key,
  uploader_id uuid not null references users,
  is_attached boolean not null default false,
  is_public boolean not null default false,
  is_for_staff boolean not null default false,
  is_personal boolean not null default false,
  viewer_ids uuid[] not null default '{}',
  created_at timestamptz not null
);
create index photos_by_uploader on photos (uploader_id, is_attached);
create index photos_loose on photos (created_at) where not is_attached;
`;
