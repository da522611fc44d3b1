import fs from "node:fs";
import path from "node:path";

import { sql } from "kysely";

import { claimDatabase } from "../db/claim-mode.ts";
import { lockSchema, migrate } from "../db/migrate.ts";
import { describeDatabase } from "../db/open.ts";
import type { Db } from "../db/schema.ts";
import { flushFolder, flushTree } from "../kernel/disk.ts";
import { mediaFolder } from "../modules/media/index.ts";
import type { Settings } from "../settings.ts";
import { StartupError } from "../startup-error.ts";
import { type Header, type MediaFile, type Tally, count, readParts } from "./archive.ts";
import { loadRows, readCatalogue } from "./tables.ts";

async function refuseUsedPlace(db: Db, settings: Settings): Promise<void> {
  if ((await readCatalogue(db)).size > 0) {
    throw new StartupError(`There is already data in ${describeDatabase(settings)}. Restore into a new, empty one.`);
  }
  const media = mediaFolder(settings);
  if (fs.existsSync(media) && fs.readdirSync(media).length > 0) {
    throw new StartupError(`There are already photos in ${media}. Choose a new folder with --data.`);
  }
}

function writeMediaFile(folder: string, { file, base64 }: MediaFile): void {
  fs.mkdirSync(path.join(folder, path.dirname(file)), { recursive: true });
  fs.writeFileSync(path.join(folder, file), base64, "base64");
}

/** Creates the backup's schema, fills it and migrates it, in one transaction. A failure leaves no rows and no photos. */
export async function restore(db: Db, settings: Settings, file: string, header: Header): Promise<Tally> {
  const tally = { rows: 0, files: 0 };
  const media = mediaFolder(settings);

  await db.transaction().execute(async (transaction) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
    await lockSchema(transaction);
    await refuseUsedPlace(transaction, settings);
    fs.mkdirSync(media, { recursive: true, mode: 0o700 });
    try {
      await migrate(transaction, header.migrations);
      await loadRows(transaction, async (insert) => {
        for await (const part of readParts(file)) {
          count(tally, part);
          if ("table" in part) await insert(part);
          else writeMediaFile(media, part);
        }
      });
      await migrate(transaction);
      await claimDatabase(transaction, settings.mode);
      flushTree(media);
      flushFolder(settings.dataDir);
    } catch (error) {
      // The folder itself stays, since it may be a mount point.
      for (const name of fs.readdirSync(media)) fs.rmSync(path.join(media, name), { recursive: true });
      throw error;
    }
  });
  for (const table of (await readCatalogue(db)).keys()) await sql`analyze ${sql.id(table)}`.execute(db);
  return tally;
}
