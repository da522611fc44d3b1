import { sql } from "kysely";

import { StartupError } from "../startup-error.ts";
import { lockNames } from "./locks.ts";
import { MIGRATIONS } from "./migrations/index.ts";
import type { Db } from "./schema.ts";

declare module "./schema.ts" {
  interface Tables {
    migrations: { name: string };
  }
}

const INSUFFICIENT_PRIVILEGE = "42501";

/** Until the transaction ends, no other process migrates or restores this database. */
export const lockSchema = (transaction: Db) => lockNames(transaction, ["schema"]);

/** Gives an empty list for a database that has never been used. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } =
    await sql`select from pg_tables where schemaname = current_schema and tablename = 'migrations'`.execute(db);
  if (rows.length === 0) return [];
  return (await db.selectFrom("migrations").select("name").orderBy("name").execute()).map(({ name }) => name);
}

export function refuseNewerRelease(migrations: string[], what: string): void {
  const unknown = migrations.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (!unknown) return;
  throw new StartupError(
    `${what} comes from a newer release (it has migration ${unknown}). Upgrade peer-rental to use it.`,
  );
}

function explainRights(error: Error & { code?: string }): never {
  if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
  throw new StartupError(`The role in DATABASE_URL must own its database: ${error.message}.`);
}

/**
 * Applies those of `wanted` that are missing. Call it under `lockSchema`. Kysely's own migrator begins a transaction
 * of its own, and so could not be part of a restore.
 */
export async function migrate(transaction: Db, wanted = Object.keys(MIGRATIONS)): Promise<void> {
  const applied = await appliedMigrations(transaction).catch(explainRights);
  refuseNewerRelease(applied, "This database");
  await sql`create table if not exists migrations (name text primary key)`.execute(transaction).catch(explainRights);
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await sql.raw(statements).execute(transaction).catch(explainRights);
    await transaction.insertInto("migrations").values({ name }).execute();
  }
}
