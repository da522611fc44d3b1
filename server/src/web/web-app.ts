import path from "node:path";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { WEB_APP_BASE } from "@peer-rental/core/links";

const UNLISTED = { schema: { hide: true }, config: { rateLimit: false } } as const;

/** Serves the app's web build. Any path that is not a file is a screen, and gets the page that starts the app. */
export async function serveWebApp(http: FastifyInstance, webDir: string): Promise<void> {
  await http.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });

  for (const entrance of ["/", WEB_APP_BASE]) {
    http.get(entrance, UNLISTED, (_request, reply) => reply.redirect(`${WEB_APP_BASE}/`));
  }
  http.get<{ Params: { "*": string } }>(`${WEB_APP_BASE}/*`, UNLISTED, ({ params: { "*": file } }, reply) => {
    // The names in these folders carry a hash of the content.
    if (/^(_expo|assets)\//.test(file)) return reply.sendFile(file, { immutable: true, maxAge: "1y" });
    return reply.sendFile(path.extname(file) ? file : "index.html");
  });
}
