// The entries are made in TypeScript, so the server fills the table again as it starts.
export default `
truncate search_entries;
alter table search_entries
  drop column for_sale,
  drop column delivers,
  add column sale_price integer,
  add column delivery_nearness double precision;
create index search_by_price on search_entries (cell, price, listing_id)
  include (x, y, z, for_rent, delivery_nearness);
create index search_by_category on search_entries (cell, category, price, listing_id)
  include (x, y, z, for_rent, delivery_nearness);
create index search_by_sale_price on search_entries (cell, sale_price, listing_id)
  include (x, y, z, for_rent, delivery_nearness, category) where sale_price is not null;

create table search_headings (
  listing_id uuid not null,
  heading text collate "C" not null,
  x double precision not null,
  y double precision not null,
  z double precision not null,
  cell integer not null,
  price integer not null,
  for_rent boolean not null,
  sale_price integer,
  delivery_nearness double precision,
  category text not null,
  primary key (listing_id, heading)
);
create index search_by_heading on search_headings (cell, heading, price, listing_id)
  include (x, y, z, for_rent, delivery_nearness, category);

create table search_spellings (
  cell integer not null,
  word text collate "C" not null,
  primary key (cell, word)
);
`;
