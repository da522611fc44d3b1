export default `
alter table sign_in_codes add column delivery text not null default 'sent';

alter table users add column second_contact text unique;

alter table notices add column kind text not null default 'update';

alter table booking_lines add column reminded_of_pickup_at timestamptz;

-- A booking that is already approved is woken in time for its reminder.
insert into jobs (kind, subject, run_at, attempts)
select 'bookings.catch-up', bookings.id::text, min(pickup_at) - interval '24 hours', 0
from bookings join booking_lines line on line.booking_id = bookings.id
where bookings.status in ('approved', 'active') and line.status = 'waiting'
group by bookings.id
on conflict (kind, subject) do update set run_at = least(jobs.run_at, excluded.run_at);

create table notice_choices (
  user_id uuid not null references users,
  channel text not null,
  kind text not null,
  is_on boolean not null,
  primary key (user_id, channel, kind)
);
`;
