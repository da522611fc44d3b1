export default `
create table sales (
  id uuid primary key,
  listing_id uuid not null references listings,
  buyer_id uuid not null references users,
  owner_id uuid not null references users,
  title text not null,
  photo text,
  price integer not null check (price > 0),
  pickup_address text,
  status text not null check (status in ('confirming', 'declined', 'paid', 'handed_over', 'refunded')),
  charge_id uuid not null,
  request_keys text[] not null,
  problem text,
  payout_at timestamptz,
  created_at timestamptz not null
);
create unique index one_buyer on sales (listing_id) where status in ('confirming', 'paid', 'handed_over');
create index sales_by_buyer on sales (buyer_id, id);
create index sales_by_owner on sales (owner_id, id);
`;
