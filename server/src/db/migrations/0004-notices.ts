export default `
create table notices (
  id uuid not null,
  user_id uuid not null references users,
  tab text not null,
  title text not null,
  body text not null,
  link text not null,
  seen boolean not null default false,
  read boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index notices_unread on notices (user_id, id) where not read;
`;
