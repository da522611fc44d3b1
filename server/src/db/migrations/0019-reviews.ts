export default `
create table reviews (
  id uuid primary key,
  booking_id uuid not null references bookings,
  author_id uuid not null references users,
  subject_id uuid not null references users,
  side text not null,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  created_at timestamptz not null,
  unique (booking_id, side)
);
create index reviews_by_subject on reviews (subject_id, id) include (stars);
create index reviews_by_author on reviews (author_id);

create table listing_reviews (
  listing_id uuid not null references listings,
  review_id uuid not null references reviews,
  primary key (listing_id, review_id)
);
`;
