import type { FastifyInstance } from "fastify";

/** How long the requests in hand get to finish once the server is closing. */
const DRAIN_MS = 10_000;
const CHECK_EVERY_MS = 50;

/** Node closes only the connections that are idle at that instant. The others would stay for their keep-alive time. */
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
