export default `
create table claims (
  id uuid primary key,
  booking_id uuid not null unique references bookings,
  status text not null,
  amount integer not null check (amount between 1 and 1000000),
  description text not null,
  photos text[] not null,
  answer text,
  answer_photos text[] not null,
  decision jsonb,
  created_at timestamptz not null
);
create index claims_open on claims (id) where decision is null;
`;
