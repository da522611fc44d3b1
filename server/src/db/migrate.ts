import { Migrator, sql } from "kysely";

import { MIGRATIONS } from "./migrations/index.ts";
import type { Db } from "./schema.ts";

/** Applies the missing migrations in one transaction, under a lock, so several processes may start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [
      name,
      { up: async (transaction: Db) => void (await sql.raw(statements).execute(transaction)) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
