export default `
create table ledger_entries (
  id uuid primary key,
  key text not null unique,
  kind text not null,
  subject_type text not null,
  subject_id uuid not null,
  memo text not null,
  created_at timestamptz not null
);
create index ledger_entries_by_subject on ledger_entries (subject_id, id);

create table ledger_postings (
  entry_id uuid not null references ledger_entries,
  line integer not null,
  account text not null check (account in
    ('cash', 'receivable', 'unearned', 'owner_payable', 'refunds_payable', 'fee_income', 'platform_costs')),
  holder_id uuid,
  amount bigint not null check (amount <> 0),
  primary key (entry_id, line)
);
create index ledger_postings_by_holder on ledger_postings (holder_id, account, entry_id) include (amount)
  where holder_id is not null;

-- A statement must bring an entry's line 1, which exists once, so nothing can be added to an entry later.
create function refuse_unbalanced_entry() returns trigger language plpgsql as $$
begin
  if exists (select from added group by entry_id having sum(amount) <> 0 or min(line) <> 1) then
    raise exception 'a ledger entry must be written whole and sum to zero';
  end if;
  return null;
end $$;
create trigger entries_balance after insert on ledger_postings
  referencing new table as added for each statement execute function refuse_unbalanced_entry();

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append only';
end $$;
create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_ledger_change();
create trigger append_only before update or delete or truncate on ledger_postings
  for each statement execute function refuse_ledger_change();
`;
