export default `
alter table project_items
  add quote_id uuid,
  add quoted_until timestamptz;

-- A quote that is still whole keeps its prices until the end of its term. Any other loses them.
update project_items item set quote_id = quotes.id, quoted_until = quotes.expires_at
from quotes
where quotes.project_id = item.project_id and item.quoted_price is not null
  and jsonb_array_length(quotes.lines) = (
    select count(quoted_price) from project_items where project_id = item.project_id
  );
update project_items set quoted_price = null where quoted_price is not null and quote_id is null;

alter table project_items add check (num_nonnulls(quoted_price, quote_id, quoted_until) in (0, 3));
`;
