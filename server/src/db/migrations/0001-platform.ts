export default `
create extension if not exists btree_gist;

create table app_state (
  key text primary key,
  value text not null
);

create table jobs (
  kind text not null,
  subject text not null,
  run_at timestamptz not null,
  attempts integer not null,
  primary key (kind, subject)
);
create index jobs_due on jobs (run_at, kind, subject);

create table request_keys (
  key text primary key,
  fingerprint text not null,
  response jsonb,
  created_at timestamptz not null
);
create index request_keys_age on request_keys (created_at);
`;
