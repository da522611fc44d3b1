export default `
alter table sales add column confirmed boolean not null default false;

-- These buyers have been given the address already.
update sales set confirmed = true where status in ('paid', 'handed_over');
update sales set pickup_address = listings.pickup_address from listings
where listings.id = listing_id and sales.status in ('confirming', 'paid');

-- Wakes each waiting sale whose payment has come back, so that it is cancelled.
insert into jobs (kind, subject, run_at, attempts)
select 'sales.pay-out', sales.id::text, sales.created_at, 0 from sales join payment_operations charge on charge.id = charge_id
where sales.status = 'paid' and charge.status = 'returned'
on conflict do nothing;
`;
