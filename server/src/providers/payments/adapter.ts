import path from "node:path";
import { pathToFileURL } from "node:url";

import { readState, writeState } from "../../db/app-state.ts";
import type { Db } from "../../db/schema.ts";
import type { Settings } from "../../settings.ts";
import { StartupError } from "../../startup-error.ts";
import type { PaymentsAdapter, PaymentsProvider } from "./provider.ts";

type Environment = Record<string, string | undefined>;

const STATE_KEY = "payments.provider";
const CALLS = [
  ...["listMethods", "addMethod", "removeMethod", "addPayoutAccount", "hold", "capture", "release", "refund"],
  ...["payout", "lookUp", "notices", "acknowledge", "statement"],
] as (keyof PaymentsProvider)[];

export async function loadAdapter(file: string): Promise<PaymentsAdapter> {
  const adapter = (await import(pathToFileURL(path.resolve(file)).href).catch((error: Error) => {
    throw new StartupError(`PAYMENTS_ADAPTER: ${file} could not be loaded. ${error.message}`);
  })) as Partial<PaymentsAdapter>;
  if (!adapter.createProvider) throw new StartupError(`PAYMENTS_ADAPTER: ${file} must export createProvider.`);
  return adapter as PaymentsAdapter;
}

/** Saved cards and past payments mean nothing to another provider, and a forgotten setting must not make money pretend. */
async function claimProvider(db: Db, chosen: "local" | "adapter"): Promise<void> {
  if (((await readState(db, STATE_KEY)) ?? "local") === chosen) return;
  const saved = await db
    .selectFrom("paymentMethods")
    .select("instrumentId")
    .unionAll(db.selectFrom("payoutAccounts").select("instrumentId"))
    .limit(1)
    .executeTakeFirst();
  if (!saved) return writeState(db, STATE_KEY, chosen);
  throw new StartupError(
    chosen === "local"
      ? "This database holds a real processor's payments. Set PAYMENTS_ADAPTER."
      : "This database holds the local provider's test payments. Go live on a new database.",
  );
}

/** The provider that `PAYMENTS_ADAPTER` names, or null for the local one. */
export async function openAdapter(db: Db, settings: Settings, environment: Environment) {
  const { PAYMENTS_ADAPTER: file, mode } = settings;
  const provider = file ? await (await loadAdapter(file)).createProvider(environment) : null;
  const missing = CALLS.filter((name) => provider && typeof provider[name] !== "function");
  if (missing.length > 0) throw new StartupError(`PAYMENTS_ADAPTER: its provider lacks ${missing.join(", ")}.`);
  if (provider && mode === "demo" && !provider.isTestMode) {
    throw new StartupError("PAYMENTS_ADAPTER: the demo trusts every caller, so it takes only a provider in test mode.");
  }
  await claimProvider(db, provider ? "adapter" : "local");
  return provider;
}
