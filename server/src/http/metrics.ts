import type { FastifyInstance } from "fastify";
import { Gauge, Histogram, Registry, collectDefaultMetrics } from "prom-client";

import { unauthorized } from "@peer-rental/core/api";

import { promptly } from "../db/errors.ts";
import { readBacklog } from "../jobs/backlog.ts";
import type { Context } from "../kernel/context.ts";
import { hashSecret } from "../kernel/secrets.ts";
import { bearerToken } from "./mount.ts";
import { routeOf } from "./request-log.ts";

/** Times every request, and serves `/metrics` to callers who have the token. */
export function serveMetrics(http: FastifyInstance, ctx: Context, token: string): void {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "How long requests took to answer.",
    labelNames: ["method", "route", "status"],
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers,
  });
  http.addHook("onResponse", (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const gauge = (name: string, help: string) => new Gauge({ name, help, registers });
  const socketsOpen = gauge("sockets_open", "Open WebSocket connections.");
  const databaseUp = gauge("database_up", "1 if the database answers, and otherwise 0.");
  const jobsLag = gauge("jobs_lag_seconds", "How long the most overdue job has waited.");
  const jobsRetrying = gauge("jobs_retrying", "Jobs that have failed and are being retried.");

  http.get("/metrics", { schema: { hide: true } }, async (request, reply) => {
    if (hashSecret(bearerToken(request) ?? "") !== hashSecret(token)) throw unauthorized("Send the metrics token.");
    // The other figures are needed most while the database is down.
    const backlog = await promptly(readBacklog(ctx)).catch(() => undefined);
    socketsOpen.set(http.websocketServer.clients.size);
    databaseUp.set(backlog ? 1 : 0);
    if (backlog) {
      jobsLag.set(backlog.lag);
      jobsRetrying.set(backlog.retrying);
    } else {
      jobsLag.remove();
      jobsRetrying.remove();
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
