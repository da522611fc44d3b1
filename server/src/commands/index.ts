import type { Command } from "commander";

import { backupCommand, restoreCommand } from "./backups.ts";
import { checkAdapterCommand } from "./check-adapter.ts";
import { demoCommand } from "./demo.ts";
import { makeAdminCommand } from "./make-admin.ts";
import { serveCommand } from "./serve.ts";

const COMMANDS = [demoCommand, serveCommand, makeAdminCommand, backupCommand, restoreCommand, checkAdapterCommand];

export function addCommands(program: Command, webDir: string): void {
  for (const command of COMMANDS) program.addCommand(command(webDir));
}
