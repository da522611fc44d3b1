export default `
alter table sign_in_codes add column delivery text not null default 'sent';

alter table users add column second_contact text unique;

alter table notices add column kind text not null default 'update';

create table notice_choices (
  user_id uuid not null references users,
  channel text not null,
  kind text not null,
  is_on boolean not null,
  primary key (user_id, channel, kind)
);
`;
