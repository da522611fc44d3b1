export default `
create table bookings (
  id uuid primary key
);
`;
