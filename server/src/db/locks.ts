import { sql } from "kysely";

import { type Db, listOf } from "./schema.ts";
import { type Slots, defineQuery } from "./statements.ts";
import { RIDING_ALONG } from "./wire/ride-along.ts";

const takeLocks = defineQuery(
  (_db, { names }: Slots<{ names: string[] }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest(${listOf(names, "text")}) name ${RIDING_ALONG}`,
);

/**
 * Locks names that need no row of their own, from the transaction's next statement until it ends. They are taken in
 * order, so two callers can't deadlock.
 */
export async function lockNames(db: Db, names: string[]): Promise<void> {
  await takeLocks(db, { names: [...new Set(names)].sort() });
}
