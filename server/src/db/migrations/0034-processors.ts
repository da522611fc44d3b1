export default `
alter table payment_methods add column is_waiting boolean not null default false;

alter table payment_operations
  add column cause text,
  add column disputed bigint not null default 0,
  add column is_dispute_won boolean not null default false,
  add column destination text check (destination in ('asked', 'chosen')),
  -- A refund of a disputed charge can be replaced by two.
  drop constraint payment_operations_replaces_id_key;

alter table provider_instruments add column verified_at timestamptz;

alter table provider_operations
  add column instrument_id text,
  add column cause text,
  add column disputed bigint not null default 0,
  add column disputed_at timestamptz,
  add column dispute_won_at timestamptz;
update provider_operations set instrument_id = request::jsonb ->> 1 where kind in ('hold', 'payout');
update provider_operations child set instrument_id = parent.instrument_id from provider_operations parent
  where parent.key = child.parent_key and child.kind in ('capture', 'release');
update provider_operations child set instrument_id = parent.instrument_id from provider_operations parent
  where parent.key = child.parent_key and child.kind = 'refund';
alter table provider_operations alter column instrument_id set not null;
`;
