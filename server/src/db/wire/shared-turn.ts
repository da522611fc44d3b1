import type { CompiledQuery, DatabaseConnection, Kysely, QueryResult } from "kysely";

interface Loan {
  connection: DatabaseConnection;
  giveBack: () => void;
}

const turns = new WeakMap<object, { loan: Promise<Loan>; statements: number }>();

const borrowConnection = <Schema>(transaction: Kysely<Schema>) =>
  new Promise<Loan>((lend, refuse) => {
    const keep = (connection: DatabaseConnection) => new Promise<void>((giveBack) => lend({ connection, giveBack }));
    transaction.getExecutor().provideConnection(keep).catch(refuse);
  });

/**
 * Kysely lends a transaction's connection to one statement at a time. Here those that overlap share one turn, so that
 * they can go in one packet. They still run in the order in which they were begun, and before any commit or rollback.
 */
export async function runInSharedTurn<Schema, Row>(
  transaction: Kysely<Schema>,
  statement: CompiledQuery<Row>,
): Promise<QueryResult<Row>> {
  const turn = turns.get(transaction) ?? { loan: borrowConnection(transaction), statements: 0 };
  turns.set(transaction, turn);
  turn.statements++;
  const { connection, giveBack } = await turn.loan;
  try {
    return await connection.executeQuery(statement);
  } finally {
    if (--turn.statements === 0) {
      turns.delete(transaction);
      giveBack();
    }
  }
}
