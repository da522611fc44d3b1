const cleanTitles = (table: string) => `
update ${table} set title = coalesce(nullif(trim(
  regexp_replace(regexp_replace(title, '\\s+', ' ', 'g'), '[\\u0001-\\u001f\\u007f-\\u009f]', '', 'g')), ''), 'Untitled')
where title ~ '[\\u0001-\\u001f\\u007f-\\u009f]';`;

export default `
alter table listings add column archived_at timestamptz;

-- A title is one line, with no control characters.
${["listings", "bookings", "booking_lines", "sales", "service_records"].map(cleanTitles).join("")}
`;
