export default `
alter table bookings add column discount bigint not null default 0 check (discount >= 0);
`;
