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
 * A value that the subquery hides from the planner, which otherwise finds a plan for this value cheaper than the
 * prepared one, and so plans the statement again at every run.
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
