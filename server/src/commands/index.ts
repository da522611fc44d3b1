import type { Command } from "commander";

import { demoCommand } from "./demo.ts";
import { makeAdminCommand } from "./make-admin.ts";
import { serveCommand } from "./serve.ts";

const COMMANDS = [demoCommand, serveCommand, makeAdminCommand];

export function addCommands(program: Command, webDir: string): void {
  for (const command of COMMANDS) program.addCommand(command(webDir));
}
