import {
  type CompiledQuery,
  type InsertQueryBuilder,
  type InsertResult,
  type Insertable,
  type Kysely,
  type RawBuilder,
  sql,
} from "kysely";

import type { Db, Tables } from "./schema.ts";
import { runInSharedTurn } from "./wire/shared-turn.ts";

/** What a statement is built from: a stand-in for each value that it will be run with. */
export type Slots<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

interface Buildable<Schema, Row> {
  compile(db: Kysely<Schema>): CompiledQuery<Row>;
}

/** A longer insert spreads the cost of building it, and is unlikely to come again at the same length. */
const MAX_KEPT_ROWS = 8;

class Slot {
  constructor(
    readonly row: number,
    readonly name: string,
  ) {}
}

const slotOf = (row: number, name: string) => sql.val(new Slot(row, name));

async function run<Schema, Row>(db: Kysely<Schema>, statement: CompiledQuery<Row>, values: object[]): Promise<Row[]> {
  const parameters = statement.parameters.map((parameter) =>
    parameter instanceof Slot ? (values[parameter.row] as Record<string, unknown>)[parameter.name] : parameter,
  );
  const filled = { ...statement, parameters };
  return (await (db.isTransaction ? runInSharedTurn<Schema, Row>(db, filled) : db.executeQuery<Row>(filled))).rows;
}

/**
 * Building a statement's SQL costs more than sending it, so on a busy path it is built once, when first run. In a
 * transaction, such statements that are begun together make one round trip.
 */
export function defineQuery<Values extends object, Row, Schema = Tables>(
  build: (db: Kysely<Schema>, slots: Slots<Values>) => Buildable<NoInfer<Schema>, Row>,
): (db: Kysely<Schema>, values: Values) => Promise<Row[]> {
  const slots = new Proxy({} as Slots<Values>, { get: (_slots, name: string) => slotOf(0, name) });
  let statement: CompiledQuery<Row> | undefined;
  return (db, values) => run(db, (statement ??= build(db, slots).compile(db)), [values]);
}

const givenColumns = (row: Record<string, unknown>) => Object.keys(row).filter((name) => row[name] !== undefined);

/** The same for an insert, which is built once for each number of rows and choice of columns. Its rows hold no SQL. */
export function defineInsert<Table extends keyof Tables, Row>(
  table: Table,
  finish: (insert: InsertQueryBuilder<Tables, Table, InsertResult>) => Buildable<Tables, Row>,
): (db: Db, rows: Insertable<Tables[Table]>[]) => Promise<Row[]> {
  const statements = new Map<string, CompiledQuery<Row>>();

  function build(db: Db, columns: string[][]) {
    const slots = columns.map((names, row) => Object.fromEntries(names.map((name) => [name, slotOf(row, name)])));
    return finish(db.insertInto(table).values(slots as never)).compile(db);
  }

  return async (db, rows) => {
    if (rows.length === 0) return [];
    const columns = rows.map(givenColumns);
    const shape = columns.join(";");
    const statement = statements.get(shape) ?? build(db, columns);
    if (rows.length <= MAX_KEPT_ROWS) statements.set(shape, statement);
    return run(db, statement, rows);
  };
}
