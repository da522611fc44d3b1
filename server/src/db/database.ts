import { Kysely, PostgresDialect, type PostgresPool } from "kysely";

import { RenamingCompiler } from "./naming.ts";
import type { Db } from "./schema.ts";

export interface Database {
  db: Db;
  /** What `db` runs its statements on. */
  pool: PostgresPool;
  close(): Promise<void>;
}

const [INT8, DATE, TIMESTAMP, NUMERIC] = [20, 1082, 1114, 1700];

/** The two drivers disagree on these types by default. Dates and wall-clock times stay text, as in `core`. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMP]: (text) => `${text.slice(0, 10)}T${text.slice(11, 16)}`,
};

class RenamingDialect extends PostgresDialect {
  override createQueryCompiler = () => new RenamingCompiler();
}

/** The pool must give rows with camelCase keys, as `toResult` makes them. */
export const queryBuilderOver = (pool: PostgresPool): Db => new Kysely({ dialect: new RenamingDialect({ pool }) });
