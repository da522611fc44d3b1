import type { FastifyInstance } from "fastify";

/** How long requests in progress get to finish once the server is closing. */
const DRAIN_MS = 10_000;
const CHECK_EVERY_MS = 50;

/** On close, Node ends only idle connections. Busy ones would otherwise stay open until their keep-alive runs out. */
export function drainOnClose(http: FastifyInstance): void {
  http.addHook("preClose", (done) => {
    const { server } = http;
    if (server.listening) {
      const check = setInterval(() => server.closeIdleConnections(), CHECK_EVERY_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      server.once("close", () => [check, deadline].forEach(clearTimeout));
    }
    done();
  });
}
