import { once } from "node:events";
import net from "node:net";

import { onTestFinished } from "vitest";

/**
 * A loopback TCP proxy in front of the server, for a test to cut. A browser's own offline switch can leave an open
 * WebSocket alive.
 */
export async function layCable(server: { url: string }) {
  const sockets = new Set<net.Socket>();
  let isCut = false;
  let losesAnswers = false;

  const proxy = net.createServer((browser) => {
    if (isCut) return void browser.resetAndDestroy();
    const upstream = net.connect(Number(new URL(server.url).port), "127.0.0.1");
    for (const socket of [browser, upstream]) {
      sockets.add(socket);
      socket.on("error", () => undefined).on("close", () => sockets.delete(socket));
    }
    browser.on("close", () => upstream.destroy()).pipe(upstream);
    upstream.on("close", () => browser.end()).on("data", (bytes) => losesAnswers || browser.write(bytes));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    proxy.close();
  });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cut,
    /** What the browser sends still arrives, and nothing comes back. */
    loseAnswers: () => void (losesAnswers = true),
    mend() {
      isCut = losesAnswers = false;
    },
  };
}
