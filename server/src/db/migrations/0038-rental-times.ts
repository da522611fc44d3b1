export default `
alter table rental_rules
  add weekday_hours jsonb not null default '{}',
  add instant_book boolean not null default false,
  add renter_id_required boolean not null default false;

alter table listings
  add rental_terms text not null default '',
  add pickup_instructions text not null default '';

alter table project_items
  add pickup_time text,
  add return_time text;

alter table booking_lines add rental_terms text not null default '';
`;
