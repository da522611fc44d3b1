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

create table search_spellings (
  cell integer not null,
  word text collate "C" not null,
  primary key (cell, word)
);
`;
