import type { Command } from "commander";

import { demoCommand } from "./demo.ts";
import { serveCommand } from "./serve.ts";

const COMMANDS = [demoCommand, serveCommand];

export function addCommands(program: Command, webDir: string): void {
  for (const command of COMMANDS) program.addCommand(command(webDir));
}
