export default `
create table saved_listings (
  id uuid primary key,
  user_id uuid not null references users,
  listing_id uuid not null references listings,
  unique (user_id, listing_id)
);
create index saved_listings_in_order on saved_listings (user_id, id);
`;
