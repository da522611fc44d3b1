export default `
alter table identity_checks add column purpose text not null default 'owning';

create table blocked_people (
  user_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> user_id),
  primary key (user_id, blocked_id)
);
create index blocked_people_by_blocked on blocked_people (blocked_id, user_id);

alter table flags add column photos text[] not null default '{}', add column review_id uuid;
create index flags_by_review on flags (review_id) where review_id is not null;

create table consents (
  user_id uuid not null references users,
  version text not null,
  accepted_at timestamptz not null,
  primary key (user_id, version)
);

alter table bookings add column review_by timestamptz;
alter table reviews add column hidden_until timestamptz, add column is_removed boolean not null default false;
drop index reviews_by_subject;
create index reviews_by_subject on reviews (subject_id, id) include (stars) 
  where hidden_until is null and not is_removed;

alter table notices add column named_id uuid;
create index notices_by_named on notices (named_id) where named_id is not null;

-- Earlier notices that name someone are found by what they link to.
update notices set named_id = case when user_id = owner_id then renter_id else owner_id end
from (select id, renter_id, owner_id from quotes union all select id, renter_id, owner_id from conversations) subject
where subject.id::text = right(link, 36);
update notices set named_id = author_id from reviews
where title = 'You have a new review' and subject_id = user_id
  and notices.created_at between reviews.created_at and reviews.created_at + interval '5 seconds';

-- Accounts that are already deleted lose what deleting one now removes.
delete from notices using users where users.id = named_id and deleted_at is not null;
update projects set name = 'Quote from Former member' from quotes join users on users.id = quotes.owner_id
where projects.id = project_id and deleted_at is not null and name like 'Quote from %';
update quotes set request = 'This request was removed with its writer''s account.' where request = '';
`;
