import type { Logger } from "pino";

import type { Mode } from "@peer-rental/core/system";

import type { Settings } from "../settings.ts";
import { claimDatabase, claimFolder } from "./claim-mode.ts";
import type { Database } from "./database.ts";
import { lockSchema, migrate } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";
import type { Db } from "./schema.ts";

/** Opens the database as it is, which may be empty or behind this release, with no time limit on statements. */
export async function connectDatabase({ dataDir, mode, DATABASE_URL }: Settings, log: Logger): Promise<Database> {
  claimFolder(dataDir, mode);
  // Loaded only when used: the embedded database costs start-up time and memory.
  return DATABASE_URL ? openPostgres(DATABASE_URL, log) : (await import("./embedded.ts")).openEmbedded(dataDir);
}

/** One transaction, so that a database that is refused is left untouched, and several processes may start at once. */
const bringUpToDate = (db: Db, mode: Mode): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    await lockSchema(transaction);
    await migrate(transaction);
    await claimDatabase(transaction, mode);
  });

/** Opens the database for serving: migrated, and with the time limit on PostgreSQL's answers. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const database = await connectDatabase(settings, log);
  await bringUpToDate(database.db, settings.mode).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  if (!settings.DATABASE_URL) return database;
  // A migration may take minutes, so it had a connection of its own.
  await database.close();
  return openPostgres(settings.DATABASE_URL, log, settings.DATABASE_TIMEOUT_SECONDS * 1000);
}

export const describeDatabase = ({ DATABASE_URL, dataDir }: Settings): string =>
  DATABASE_URL ? "the database at DATABASE_URL" : dataDir;
