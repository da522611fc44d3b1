export default `
create table search_entries (
  listing_id uuid primary key references listings,
  x double precision not null,
  y double precision not null,
  z double precision not null,
  cell integer not null,
  price integer not null,
  for_rent boolean not null,
  for_sale boolean not null,
  delivers boolean not null,
  category text not null,
  words tsvector not null
);
create index search_by_price on search_entries (cell, price, listing_id)
  include (x, y, z, for_rent, for_sale, delivers);
create index search_by_category on search_entries (cell, category, price, listing_id)
  include (x, y, z, for_rent, for_sale, delivers);
create index search_by_word on search_entries using gin (words) with (fastupdate = off);
`;
