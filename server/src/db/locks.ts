import { sql } from "kysely";

import { type Db, listOf } from "./schema.ts";

/** Locks names that need no row of their own, until the transaction ends. They are taken in order, so two callers can't deadlock. */
export async function lockNames(db: Db, names: string[]): Promise<void> {
  const inOrder = [...new Set(names)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${listOf(inOrder, "text")}) name`.execute(
    db,
  );
}
