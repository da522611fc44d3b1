export default `
alter table claims
  drop constraint claims_booking_id_key,
  add column line_ids uuid[] not null default '{}',
  add column earlier jsonb not null default '[]',
  add column payout_id uuid;
create index claims_by_booking on claims (booking_id);

update claims set
  payout_id = (select id from payouts where subject_id = claims.booking_id and reason = 'claim'),
  decision = decision || '{"by": "admin", "charged": 0}';

alter table bookings drop column claim, add column deposit_taken bigint not null default 0;

update bookings set
  deposit_taken = coalesce((claims.decision->>'fromDeposit')::bigint, 0),
  award = award || jsonb_build_object('claimId', claims.id, 'accepted', false, 'charged', 0)
from claims where claims.booking_id = bookings.id;
`;
