import { createHash } from "node:crypto";
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { sql } from "kysely";

import { readCatalogue } from "../../src/backup/tables.ts";
import { MIGRATIONS } from "../../src/db/migrations/index.ts";
import type { Db } from "../../src/db/schema.ts";

export const FIXTURES = fileURLToPath(new URL("../fixtures/", import.meta.url));

/** What was noted beside each release's backup when it was made. */
export const RELEASES = fs
  .readdirSync(FIXTURES)
  .filter((name) => name.endsWith(".json"))
  .map((name) => JSON.parse(fs.readFileSync(FIXTURES + name, "utf8")));

export const migrationChecksums = () =>
  Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, text]) => [
      name,
      createHash("sha256").update(text).digest("hex").slice(0, 16),
    ]),
  );

/** Every row of every table, by another road than the backup's own. */
export async function readAllRows(db: Db): Promise<Record<string, string[]>> {
  const tables = {};
  await db.transaction().execute(async (db) => {
    await sql`set local timezone = 'UTC'`.execute(db);
    for (const table of (await readCatalogue(db)).keys()) {
      const { rows } = await sql<{ text: string }>`select whole::text as text from ${sql.id(table)} whole`.execute(db);
      tables[table] = rows.map(({ text }) => text).sort();
    }
  });
  return tables;
}

export const countRows = async (db: Db) =>
  Object.fromEntries(Object.entries(await readAllRows(db)).map(([table, rows]) => [table, rows.length]));
