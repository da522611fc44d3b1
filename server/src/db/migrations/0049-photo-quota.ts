export default `
-- The sizes of earlier photos were not recorded, so they don't count towards the quota.
alter table photos add column bytes integer not null default 0;
`;
