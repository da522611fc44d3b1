import fs from "node:fs";
import path from "node:path";

import { Command } from "commander";

import type { Mode } from "@peer-rental/core/system";

import { type Tally, readHeader } from "../backup/archive.ts";
import { backUp } from "../backup/back-up.ts";
import { restore } from "../backup/restore.ts";
import { withDatabase } from "../compose.ts";
import { isDataFolder, refuseOtherMode } from "../db/claim-mode.ts";
import { refuseNewerRelease } from "../db/migrate.ts";
import { describeDatabase } from "../db/open.ts";
import { StartupError } from "../startup-error.ts";
import { DEFAULT_FOLDERS, askToStopServer } from "./options.ts";

interface Flags {
  data?: string;
  demo?: true;
}

const withPlaceOptions = (command: Command) =>
  command
    .option("--data <folder>", `where photos and the embedded database are kept (default: "${DEFAULT_FOLDERS.serve}")`)
    .option("--demo", `work on the demo's data, by default in "${DEFAULT_FOLDERS.demo}"`);

function placeOf({ data, demo }: Flags, webDir: string) {
  const mode: Mode = demo ? "demo" : "serve";
  return { mode, dataDir: data ?? DEFAULT_FOLDERS[mode], webDir };
}

const inWords = ({ rows, files }: Tally) => `${rows} rows and ${files} photo files`;

export const backupCommand = (webDir: string) =>
  withPlaceOptions(new Command("backup"))
    .description("write the database and the photos to one file")
    .argument("<file>", "a new file, such as 2027-06-03.backup.gz")
    .action(async (file: string, flags: Flags) => {
      const place = placeOf(flags, webDir);
      // With a mistyped folder, a backup of PostgreSQL would succeed and hold no photos.
      if (!isDataFolder(place.dataDir)) {
        throw new StartupError(`No server has used ${place.dataDir}. Name the server's folder with --data.`);
      }
      if (fs.existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
      if (!fs.existsSync(path.dirname(file))) throw new StartupError(`There is no folder at ${path.dirname(file)}.`);
      const tally = await withDatabase(place, (db, settings) => backUp(db, settings, file)).catch(askToStopServer);
      console.log(`Wrote ${inWords(tally)} to ${file}.`);
    });

export const restoreCommand = (webDir: string) =>
  withPlaceOptions(new Command("restore"))
    .description("fill a new data folder, and the empty database at DATABASE_URL if that is set, from a backup")
    .argument("<file>", "a file that `backup` wrote")
    .action(async (file: string, flags: Flags) => {
      const place = placeOf(flags, webDir);
      const header = await readHeader(file);
      refuseNewerRelease(header.migrations, "This backup");
      refuseOtherMode(header.mode, place.mode, "This backup");
      await withDatabase(place, async (db, settings) => {
        const tally = await restore(db, settings, file, header);
        console.log(`Restored ${inWords(tally)} into ${describeDatabase(settings)}.`);
      });
    });
