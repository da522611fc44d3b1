import { Command } from "commander";

import { currentEnvironment } from "../compose.ts";
import { loadAdapter } from "../providers/payments/index.ts";
import { StartupError } from "../startup-error.ts";

export const checkAdapterCommand = () =>
  new Command("check-adapter")
    .description("run the payment contract's checks against an adapter, in its processor's test mode")
    .argument("[file]", "the adapter's module (default: PAYMENTS_ADAPTER)")
    .action(async (given?: string) => {
      const environment = currentEnvironment();
      const file = given ?? environment.PAYMENTS_ADAPTER;
      if (!file) throw new StartupError("Name the adapter's module, or set PAYMENTS_ADAPTER.");
      const kit = await (await loadAdapter(file)).createTestKit?.(environment);
      if (!kit) throw new StartupError(`${file} must export createTestKit to be checked.`);
      if (!kit.provider.isTestMode)
        throw new StartupError("The checks move money, so they need a provider in test mode.");

      const { CONTRACT } = await import("../providers/payments/contract/checks.ts");
      let failed = 0;
      for (const [rule, check] of Object.entries(CONTRACT)) {
        const problem = await check(kit).catch((error: Error) => error.message || "It threw an error.");
        if (problem) failed++;
        console.log(problem ? `FAILED  ${rule}\n${problem.replace(/^/gm, "        ")}` : `ok      ${rule}`);
      }
      console.log(`${Object.keys(CONTRACT).length - failed} passed, ${failed} failed`);
      process.exitCode = failed > 0 ? 1 : 0;
    });
