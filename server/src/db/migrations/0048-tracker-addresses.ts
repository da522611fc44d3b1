export default `
create table tracker_addresses (
  owner_id uuid primary key references users,
  secret text not null unique
);
`;
