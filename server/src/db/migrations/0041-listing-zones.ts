export default `
insert into jobs (kind, subject, run_at, attempts)
select 'listings.mend-zones', '', 'epoch', 0 where exists (select from listings);

update users set city = split_part(city, ' ', 1) || ' (military mail)' where city like '%, ';
`;
