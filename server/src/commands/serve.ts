import { Command } from "commander";

import { compose } from "../compose.ts";
import type { Context } from "../kernel/context.ts";
import { listen } from "./listen.ts";
import { appointAdmin } from "./make-admin.ts";
import { dataOption, portOption } from "./options.ts";

/** Settings that are fine for a trial, and that fail quietly in front of a town. */
function warnOfGaps({
  settings: { PUBLIC_URL, TRUST_PROXY, SMTP_URL, SMS_GATEWAY_URL, MAIL_FROM },
  log,
}: Context): void {
  if (SMTP_URL && !MAIL_FROM) log.warn("MAIL_FROM is not set, and mail servers refuse the default");
  if ((SMTP_URL || SMS_GATEWAY_URL) && !PUBLIC_URL) {
    log.warn("PUBLIC_URL is not set, so links in notices work only on this machine");
  }
  if (PUBLIC_URL?.startsWith("https:") && !TRUST_PROXY) {
    log.warn("TRUST_PROXY is not set, so all visitors share the proxy's address and its limits");
  }
}

export const serveCommand = (webDir: string) =>
  new Command("serve")
    .description("run the real marketplace")
    .addOption(portOption())
    .option("--host <address>", "the address to listen on", "127.0.0.1")
    .addOption(dataOption("serve"))
    .option("--admin <contact>", "first make this email address or phone number an admin")
    .action(async ({ port, host, data, admin }: { port: number; host: string; data: string; admin?: string }) => {
      const marketplace = await compose({ mode: "serve", dataDir: data, webDir });
      warnOfGaps(marketplace.ctx);
      if (admin) await appointAdmin(marketplace, admin);
      await listen(marketplace, host, port);
    });
