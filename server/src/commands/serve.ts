import { Command } from "commander";

import { compose } from "../compose.ts";
import { listen } from "./listen.ts";
import { appointAdmin } from "./make-admin.ts";
import { dataOption, portOption } from "./options.ts";

export const serveCommand = (webDir: string) =>
  new Command("serve")
    .description("run the real marketplace")
    .addOption(portOption())
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .addOption(dataOption("serve"))
    .option("--admin <contact>", "first make this email address or phone number an admin")
    .action(async ({ port, host, data, admin }: { port: number; host: string; data: string; admin?: string }) => {
      const marketplace = await compose({ mode: "serve", dataDir: data, webDir });
      if (admin) await appointAdmin(marketplace, admin);
      await listen(marketplace, host, port);
    });
