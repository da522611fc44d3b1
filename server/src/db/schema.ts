import { type Expression, type Kysely, type RawBuilder, sql } from "kysely";

/** Every table. Each module adds its own by declaration merging, in its `tables.ts`. Columns are camelCase here. */
export interface Tables {
  appState: { key: string; value: string };
}

export type Db = Kysely<Tables>;

/** A value, or SQL that gives one. */
export type Operand<T> = T | Expression<T>;

/** A value for a `jsonb` column. Passed bare, an array would be sent as a PostgreSQL array. */
export const jsonb = <T>(value: T): RawBuilder<T> => sql<T>`${JSON.stringify(value)}::text::jsonb`;

/**
 * An array for `unnest` or `any`. The subquery hides its length from the planner, which otherwise finds a plan for this length
 * cheaper than the prepared one, and so plans the statement again at every run.
 */
export const listOf = (values: Operand<readonly unknown[]>, type: "integer" | "text" | "uuid"): RawBuilder<unknown> =>
  sql`(select ${values}::${sql.raw(type)}[])`;

/** For `where(column, "=", …)`. Unlike `in`, it is the same SQL for any number of ids, even none. */
export const anyId = (ids: Operand<string[]>): RawBuilder<string> => sql`any(${listOf(ids, "uuid")}::uuid[])`;
