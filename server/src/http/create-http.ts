import multipart from "@fastify/multipart";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";

import { forbidden, notFound } from "@peer-rental/core/api";
import { MINUTE_MS } from "@peer-rental/core/time";

import type { Authenticate } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";
import type { FrameHandler } from "../realtime/frames.ts";
import { serveSocket } from "../realtime/socket.ts";
import { serveAppLinks } from "../web/app-links.ts";
import { serveWebApp } from "../web/web-app.ts";
import { drainOnClose } from "./draining.ts";
import type { Endpoint } from "./endpoint.ts";
import { sendError } from "./errors.ts";
import { guard } from "./guards.ts";
import { serveMetrics } from "./metrics.ts";
import { mountEndpoints } from "./mount.ts";
import { serveReference } from "./reference.ts";
import { logRequests } from "./request-log.ts";
import { serializerCompiler } from "./serialize.ts";

const MAX_JSON_BYTES = 256 * 1024;
/** For receiving a request, not for answering it. Enough for the largest photo on a weak signal. */
const RECEIVE_WITHIN_MS = 3 * MINUTE_MS;

interface Surface {
  endpoints: Endpoint[];
  frames: FrameHandler[];
  authenticate: Authenticate;
}

export async function createHttp(ctx: Context, { endpoints, frames, authenticate }: Surface): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    // A request that arrives while closing is served, and its connection then closed.
    return503OnClosing: false,
    trustProxy: ctx.settings.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => Promise.reject(notFound("address")));
  acceptBodies(http);
  drainOnClose(http);

  await http.register(multipart);
  await guard(http, ctx.settings);
  logRequests(http);
  if (ctx.settings.METRICS_TOKEN) serveMetrics(http, ctx, ctx.settings.METRICS_TOKEN);
  await serveReference(http);
  await serveSocket(http, ctx, authenticate, frames);
  await serveWebApp(http, ctx.settings.webDir);
  serveAppLinks(http, ctx.settings);
  mountEndpoints(http, ctx, authenticate, endpoints);
  return http;
}

function acceptBodies(http: FastifyInstance): void {
  // Clients often label an empty body as JSON, which Fastify's own parser refuses.
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null, undefined) : void parseJson(request, text, done),
  );
  http.addContentTypeParser<string>(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    // Unlike JSON, a form can be posted by any web page that someone has open, to the demo's sandbox too.
    ({ headers: { "sec-fetch-site": site = "same-origin" } }, text, done) =>
      site === "same-origin"
        ? done(null, Object.fromEntries(new URLSearchParams(text)))
        : done(forbidden("A form from another site isn't accepted.")),
  );
  http.addContentTypeParser<Buffer>("text/calendar", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, new TextDecoder().decode(bytes)),
  );
}
