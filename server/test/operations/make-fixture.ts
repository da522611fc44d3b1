// Run for each release, as `npm run fixture`. Every later release must restore what it writes.
import fs from "node:fs";

import manifest from "../../../package.json" with { type: "json" };
import { backUp } from "../../src/backup/back-up.ts";
import { TestServer } from "../support/server.ts";
import { FIXTURES, countRows, migrationChecksums } from "./backups.ts";
import { settleTown } from "./town.ts";

const release = manifest.version;
const server = await new TestServer({ database: "embedded" }).start();
try {
  const town = await settleTown(server);
  const { db, settings } = server.ctx;
  await backUp(db, settings, `${FIXTURES}${release}.backup.gz`);
  const notes = { release, town, rows: await countRows(db), migrations: migrationChecksums() };
  fs.writeFileSync(`${FIXTURES}${release}.json`, `${JSON.stringify(notes, null, 2)}\n`);
  console.log(`Wrote the fixture for ${release}.`);
} finally {
  await server.stop();
}
