import fs from "node:fs";
import path from "node:path";

import type { Mode } from "@peer-rental/core/system";

import { StartupError } from "../startup-error.ts";
import { writeStateOnce } from "./app-state.ts";
import type { Db } from "./schema.ts";

const CONTENTS: Record<string, string> = { demo: "demo data", serve: "real data" };

/** The demo signs anyone in as anyone, so it must never open real data, and `serve` must never open the demo's. */
export function refuseOtherMode(held: string | undefined, mode: Mode, holder: string): void {
  if (held === mode) return;
  throw new StartupError(`${holder} holds ${CONTENTS[held ?? ""]}, and this command is for ${CONTENTS[mode]}.`);
}

const markerIn = (dataDir: string) => path.join(dataDir, "mode");

export const isDataFolder = (dataDir: string): boolean => fs.existsSync(markerIn(dataDir));

export function claimFolder(dataDir: string, mode: Mode): void {
  const held = readMarker(dataDir);
  if (held === "") fs.writeFileSync(markerIn(dataDir), mode, { flush: true });
  else refuseOtherMode(held, mode, dataDir);
}

function readMarker(dataDir: string): string {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return fs.readFileSync(markerIn(dataDir), { encoding: "utf8", flag: "a+" }).trim();
  } catch (error) {
    throw new StartupError(`Can't write to ${dataDir} (${(error as Error).message}). Choose another with --data.`);
  }
}

export async function claimDatabase(db: Db, mode: Mode): Promise<void> {
  refuseOtherMode(await writeStateOnce(db, "mode", mode), mode, "This database");
}
