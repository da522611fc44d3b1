import { Command } from "commander";

import { compose } from "../compose.ts";
import { listen } from "./listen.ts";
import { dataOption, portOption } from "./options.ts";

export const serveCommand = (webDir: string) =>
  new Command("serve")
    .description("run the real marketplace")
    .addOption(portOption())
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .addOption(dataOption("serve"))
    .action(async ({ port, host, data }: { port: number; host: string; data: string }) => {
      await listen(await compose({ mode: "serve", dataDir: data, webDir }), host, port);
    });
