import { Command } from "commander";

import { ApiError } from "@peer-rental/core/api";

import { type Marketplace, compose } from "../compose.ts";
import { describeDatabase } from "../db/open.ts";
import { setAdmin } from "../modules/accounts/index.ts";
import { StartupError } from "../startup-error.ts";
import { askToStopServer, dataOption } from "./options.ts";

/** If it fails, it closes the marketplace. */
export async function appointAdmin({ ctx, close }: Marketplace, contact: string, isAdmin = true): Promise<void> {
  try {
    const user = await setAdmin(ctx, contact, isAdmin);
    const where = describeDatabase(ctx.settings);
    ctx.providers.terminal(`${user.contact} is ${isAdmin ? "an" : "not an"} admin in ${where}.`);
  } catch (error) {
    await close();
    throw error instanceof ApiError ? new StartupError(error.message) : error;
  }
}

export const makeAdminCommand = (webDir: string) =>
  new Command("make-admin")
    .description("let someone use the support screens, even before their first sign-in")
    .argument("<contact>", "the email address or phone number that they sign in with")
    .addOption(dataOption("serve"))
    .option("--revoke", "take the role away")
    .action(async (contact: string, { data, revoke }: { data: string; revoke?: true }) => {
      const marketplace = await compose({ mode: "serve", dataDir: data, webDir }).catch(askToStopServer);
      await appointAdmin(marketplace, contact, !revoke);
      await marketplace.close();
    });
