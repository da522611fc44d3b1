export default `
create table listing_visits (
  day date not null,
  listing_id uuid not null,
  viewer_id uuid not null,
  primary key (day, listing_id, viewer_id)
);
`;
