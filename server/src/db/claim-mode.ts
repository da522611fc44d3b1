import fs from "node:fs";
import path from "node:path";

import type { Mode } from "@peer-rental/core/system";

import { StartupError } from "../startup-error.ts";
import { settleState } from "./app-state.ts";
import type { Db } from "./schema.ts";

// The demo signs anyone in as anyone, so it must never open real data, and its data must never pass for real.
const CONTENTS: Record<string, string> = { demo: "demo data", serve: "real data" };

export function claimFolder(dataDir: string, mode: Mode): void {
  const marker = path.join(dataDir, "mode");
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const held = fs.readFileSync(marker, { encoding: "utf8", flag: "a+" }).trim();
  if (held === "") fs.writeFileSync(marker, mode);
  else if (held !== mode) {
    throw new StartupError(
      `${dataDir} holds ${CONTENTS[held]}, so "${mode}" can't use it. Choose another with --data.`,
    );
  }
}

export async function claimDatabase(db: Db, mode: Mode): Promise<void> {
  const held = await settleState(db, "mode", mode);
  if (held !== mode) throw new StartupError(`This database holds ${CONTENTS[held]}, so "${mode}" can't use it.`);
}
