import { sql } from "kysely";

import { type Db, listOf } from "./schema.ts";

/** Locks names that have no row of their own until the transaction ends. They are taken in order, to avoid deadlocks. */
export async function lockNames(db: Db, names: string[]): Promise<void> {
  const sorted = listOf([...new Set(names)].sort(), "text");
  await sql`select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${sorted}) name`.execute(db);
}
