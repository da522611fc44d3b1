export default `
create index ledger_entries_by_time on ledger_entries (created_at);
create index debts_by_time on debts (created_at);
`;
