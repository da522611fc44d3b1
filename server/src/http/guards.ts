import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";

import { REPLAYED_HEADER } from "@peer-rental/core/api";
import { forbidden } from "@peer-rental/core/api";

import type { Settings } from "../settings.ts";
import { limitRates } from "./rate-limits.ts";

const LOCAL_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

export async function guard(http: FastifyInstance, settings: Settings): Promise<void> {
  // Helmet is called directly, because Fastify's plugin rebuilds the headers for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // The photo picker hands the web app blob: and data: addresses, which it shows and then reads to upload.
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        // TLS ends at the operator's proxy, and a trial on a local network has no TLS at all.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  http.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));

  // Answers hold addresses, messages and money. A route that may be cached says so itself.
  http.addHook("onRequest", (_request, reply, done) => {
    void reply.header("cache-control", "no-store");
    done();
  });

  if (settings.mode === "demo") {
    // The demo trusts every caller, so the Host header is checked to stop DNS rebinding.
    http.addHook("onRequest", (request, _reply, done) =>
      done(LOCAL_HOST.test(request.headers.host ?? "") ? undefined : forbidden("The demo answers only on localhost.")),
    );
    // For the Expo development server, which serves the web app from another local port.
    await http.register(cors, {
      origin: LOCAL_ORIGIN,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [REPLAYED_HEADER],
    });
  } else if (settings.REQUESTS_PER_MINUTE > 0) {
    await limitRates(http, settings.REQUESTS_PER_MINUTE);
  }
}
