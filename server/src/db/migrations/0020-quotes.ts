export default `
create table quotes (
  id uuid primary key,
  renter_id uuid not null references users,
  owner_id uuid not null references users check (owner_id <> renter_id),
  request text not null,
  start text,
  "end" text,
  status text not null check (status in ('requested', 'sent', 'accepted', 'declined', 'expired')),
  lines jsonb not null default '[]',
  note text not null default '',
  project_id uuid references projects on delete set null,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index quotes_by_renter on quotes (renter_id, id);
create index quotes_by_owner on quotes (owner_id, id);
create index quotes_by_project on quotes (project_id) where project_id is not null;
create index quotes_unanswered on quotes (owner_id) where status = 'requested';
`;
