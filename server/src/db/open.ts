import type { Logger } from "pino";

import type { Mode } from "@peer-rental/core/system";

import type { Settings } from "../settings.ts";
import { claimDatabase, claimFolder } from "./claim-mode.ts";
import type { Database } from "./database.ts";
import { lockSchema, migrate } from "./migrate.ts";
import { openPostgres } from "./postgres.ts";
import type { Db } from "./schema.ts";

/** Opens the database as it is, which may be empty or behind this release. */
export async function connectDatabase({ dataDir, mode, DATABASE_URL }: Settings, log: Logger): Promise<Database> {
  claimFolder(dataDir, mode);
  // Loaded only when used: the embedded database costs start-up time and memory.
  return DATABASE_URL ? openPostgres(DATABASE_URL, log) : (await import("./embedded.ts")).openEmbedded(dataDir);
}

/** One transaction, so that a database that is refused is left untouched, and several processes may start at once. */
export const bringUpToDate = (db: Db, mode: Mode): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    await lockSchema(transaction);
    await migrate(transaction);
    await claimDatabase(transaction, mode);
  });

export const describeDatabase = ({ DATABASE_URL, dataDir }: Settings): string =>
  DATABASE_URL ? "the database at DATABASE_URL" : dataDir;
