import fs from "node:fs";
import path from "node:path";

import { sql } from "kysely";

import manifest from "../../../package.json" with { type: "json" };
import { readState } from "../db/app-state.ts";
import { refuseOtherMode } from "../db/claim-mode.ts";
import { appliedMigrations, refuseNewerRelease } from "../db/migrate.ts";
import { describeDatabase } from "../db/open.ts";
import type { Db } from "../db/schema.ts";
import { mediaFolder, readIfThere } from "../modules/media/index.ts";
import type { Settings } from "../settings.ts";
import { StartupError } from "../startup-error.ts";
import { FORMAT, type MediaFile, type Tally, writeArchive } from "./archive.ts";
import { dumpRows } from "./tables.ts";

async function* dumpMedia(folder: string): AsyncGenerator<MediaFile> {
  if (!fs.existsSync(folder)) return;
  for (const shelf of fs.readdirSync(folder, { withFileTypes: true })) {
    if (!shelf.isDirectory() || !/^\w+$/.test(shelf.name)) continue;
    for (const name of fs.readdirSync(path.join(folder, shelf.name)).filter((name) => /^\w[\w-]*\.jpg$/.test(name))) {
      const file = `${shelf.name}/${name}`;
      const bytes = await readIfThere(path.join(folder, file));
      if (bytes) yield { file, base64: bytes.toString("base64") };
    }
  }
}

/** Writes a snapshot of the database first and the photos after it, so that no row names a photo that is missing. */
export async function backUp(db: Db, settings: Settings, file: string): Promise<Tally> {
  const snapshot = await db
    .startTransaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute();
  try {
    // On a slow disk, the transaction can be idle for a long time between batches.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
    const migrations = await appliedMigrations(snapshot);
    if (migrations.length === 0)
      throw new StartupError(`There is nothing to back up in ${describeDatabase(settings)}.`);
    refuseNewerRelease(migrations, "This database");
    refuseOtherMode(await readState(snapshot, "mode"), settings.mode, "This database");

    async function* parts() {
      yield* dumpRows(snapshot);
      // Photos can take hours, and an open snapshot holds back PostgreSQL's vacuum.
      await snapshot.commit().execute();
      yield* dumpMedia(mediaFolder(settings));
    }
    return await writeArchive(
      file,
      { format: FORMAT, release: manifest.version, mode: settings.mode, migrations },
      parts(),
    );
  } finally {
    if (!snapshot.isCommitted) await snapshot.rollback().execute();
  }
}
