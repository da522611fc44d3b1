import { type Kysely, type RawBuilder, sql } from "kysely";

/** Every table. Each module adds its own by declaration merging, in its `tables.ts`. Columns are camelCase here. */
export interface Tables {
  appState: { key: string; value: string };
}

export type Db = Kysely<Tables>;

/** A value for a `jsonb` column. Passed bare, an array would be sent as a PostgreSQL array. */
export const jsonb = <T>(value: T): RawBuilder<T> => sql<T>`${JSON.stringify(value)}::text::jsonb`;

type ItemType = "integer" | "text" | "uuid";

/**
 * Wraps a value in a subquery, so that the planner can't see it. If it can, a custom plan for the value looks cheaper
 * than the generic plan, and PostgreSQL plans the prepared statement again at every run.
 */
export const hidden = (
  value: unknown,
  type: ItemType | `${ItemType}[]` | "timestamptz" | "tsquery",
): RawBuilder<unknown> => sql`(select ${value}::${sql.raw(type)})`;

/** An array for `unnest` or `any`, with its length hidden. */
export const listOf = (values: readonly unknown[], type: ItemType): RawBuilder<unknown> => hidden(values, `${type}[]`);

/** For `where(column, "=", …)`. Unlike `in`, it is the same SQL for any number of values, even none. */
export const anyOf = (values: string[], type: "text" | "uuid"): RawBuilder<string> =>
  sql`any(${listOf(values, type)}::${sql.raw(type)}[])`;

export const anyId = (ids: string[]): RawBuilder<string> => anyOf(ids, "uuid");
