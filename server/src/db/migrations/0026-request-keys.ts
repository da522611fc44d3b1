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
insert into request_effects
  select unnest(request_keys), id from bookings
  union select unnest(request_keys), id from checkouts
  union select unnest(request_keys), id from sales;
alter table bookings drop column request_keys;
alter table checkouts drop column request_keys;
alter table sales drop column request_keys;
`;
