import { WEB_APP_BASE } from "@peer-rental/core/links";

import type { Marketplace } from "../compose.ts";
import { StartupError } from "../startup-error.ts";

/** Inside the 30 seconds that process managers commonly allow. */
const STOP_WITHIN_MS = 25_000;

/** Serves until the process is told to stop, then finishes the work in hand. */
export async function listen(marketplace: Marketplace, host: string, port: number): Promise<void> {
  const address = await marketplace.http.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await marketplace.close();
    throw new StartupError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is taken. Choose another with --port.`
        : `Can't listen: ${error.message}`,
    );
  });
  marketplace.sweeper.start();

  let isStopping = false;
  function stop() {
    if (isStopping) return;
    isStopping = true;
    marketplace.ctx.log.info("stopping");
    // Whatever is cut off is left as after a crash, which loses nothing that was confirmed.
    setTimeout(() => {
      marketplace.ctx.log.error("the work in hand did not finish in time");
      process.exit(1);
    }, STOP_WITHIN_MS);
    void marketplace.close().then(() => process.exit(0));
  }
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
  marketplace.ctx.providers.terminal(`Ready. Open ${address}${WEB_APP_BASE}/`);
}
