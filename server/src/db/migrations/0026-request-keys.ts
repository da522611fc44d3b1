// Keys sort by their bytes, so that one user's are a range. An answer is text, since jsonb refuses some valid JSON.
export default `
alter table request_keys
  alter column key type text collate "C",
  alter column response type text;

create table request_effects (
  key text collate "C" not null,
  subject_id uuid not null,
  primary key (key, subject_id)
);
`;
