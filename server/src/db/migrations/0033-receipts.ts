export default `
create table receipt_addressees (
  booking_id uuid primary key references bookings,
  renter_id uuid not null references users,
  bill_to text not null
);
create index receipt_addressees_by_renter on receipt_addressees (renter_id);
`;
