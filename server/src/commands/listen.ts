import { WEB_APP_BASE } from "@peer-rental/core/links";

import type { Marketplace } from "../compose.ts";
import { StartupError } from "../startup-error.ts";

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

  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => void (closing ??= marketplace.close().then(() => process.exit(0))));
  }
  marketplace.ctx.providers.terminal(`Ready. Open ${address}${WEB_APP_BASE}/`);
}
