export default `
alter table calendar_sources add column skipped text, add column timetable text;

-- Only the blocks of an earlier upload were kept. One that still had a block two years out may repeat with no end.
update calendar_sources source
set skipped = 'If this file has a repeat with no end, upload it once more. It will then go on blocking by itself.'
where url is null and exists (
  select from blocks where origin_id = source.id and starts > (source.last_read_at at time zone 'UTC') + interval '2 years'
);
`;
