export default `
create table storefront_addresses (
  slug text primary key,
  owner_id uuid not null references users
);
create index storefront_addresses_by_owner on storefront_addresses (owner_id);
insert into storefront_addresses select slug, owner_id from storefronts;
`;
