export default `
create table storefronts (
  owner_id uuid primary key references users,
  slug text not null unique check (slug = lower(slug)),
  bio text not null,
  banner text
);

create table featured_listings (
  listing_id uuid primary key references listings,
  owner_id uuid not null references users
);
create index featured_listings_by_owner on featured_listings (owner_id, listing_id);
`;
