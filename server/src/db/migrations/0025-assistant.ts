export default `
create table agent_messages (
  id uuid primary key,
  owner_id uuid not null references users,
  agent text not null,
  role text not null,
  text text not null,
  drafts jsonb not null,
  made_with_ai boolean not null
);
create index agent_messages_by_chat on agent_messages (owner_id, agent, id);

create table model_usage (
  owner_id uuid primary key references users,
  day date not null,
  calls integer not null
);
`;
