import { InvalidArgumentError, Option } from "commander";

import type { Mode } from "@peer-rental/core/system";

import { FolderInUse, StartupError } from "../startup-error.ts";

export const DEFAULT_FOLDERS: Record<Mode, string> = { demo: ".data/demo", serve: ".data/live" };

export const dataOption = (mode: Mode) =>
  new Option("--data <folder>", "where photos and the embedded database are kept").default(DEFAULT_FOLDERS[mode]);

export const portOption = () =>
  new Option("--port <number>", "the port to listen on").default(4000).argParser((text) => {
    if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError("Use a number from 0 to 65535.");
    return Number(text);
  });

/** For a command that is run beside a server, where choosing another folder is no answer. */
export function askToStopServer(error: unknown): never {
  if (!(error instanceof FolderInUse)) throw error;
  throw new StartupError(
    "The server is using this data folder, and the embedded database opens in one process at a time. " +
      "Stop the server, run this again, then start it.",
  );
}
