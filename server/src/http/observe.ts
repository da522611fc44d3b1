import type { FastifyInstance } from "fastify";
import { sql } from "kysely";

import { notFound, unauthorized } from "@peer-rental/core/api";

import { promptly } from "../db/errors.ts";
import type { Context } from "../kernel/context.ts";
import { hashSecret } from "../kernel/secrets.ts";
import { bearerToken } from "./mount.ts";

const BUCKET_SECONDS = [0.01, 0.05, 0.25, 1, 5, Infinity];
const DURATION = "http_request_duration_seconds";

/** For each set of labels, the total time and how many requests took at most each bucket's time. */
type Timings = Map<string, { seconds: number; counts: number[] }>;

function record(timings: Timings, labels: string, seconds: number): void {
  const before = timings.get(labels);
  timings.set(labels, {
    seconds: (before?.seconds ?? 0) + seconds,
    counts: BUCKET_SECONDS.map((most, bucket) => (before?.counts[bucket] ?? 0) + Number(seconds <= most)),
  });
}

const histogramLines = (timings: Timings) => [
  `# TYPE ${DURATION} histogram`,
  ...[...timings].flatMap(([labels, { seconds, counts }]) => [
    ...BUCKET_SECONDS.map(
      (most, bucket) => `${DURATION}_bucket{${labels},le="${most === Infinity ? "+Inf" : most}"} ${counts[bucket]}`,
    ),
    `${DURATION}_sum{${labels}} ${seconds}`,
    `${DURATION}_count{${labels}} ${counts.at(-1)}`,
  ]),
];

function readJobGauges({ db, clock }: Context) {
  const now = clock.now();
  return db
    .selectFrom("jobs")
    .select([
      sql<number>`greatest(0, extract(epoch from ${now}::timestamptz - min(run_at)))`.as("lag"),
      sql<number>`count(*) filter (where attempts > 1)`.as("retrying"),
    ])
    .executeTakeFirst();
}

async function gaugeLines(http: FastifyInstance, ctx: Context): Promise<string[]> {
  // While the database is down, the other figures are needed most.
  const jobs = await promptly(readJobGauges(ctx)).catch(() => undefined);
  const gauges = {
    process_resident_memory_bytes: process.memoryUsage.rss(),
    sockets_open: http.websocketServer.clients.size,
    database_up: jobs ? 1 : 0,
    ...(jobs && { jobs_lag_seconds: jobs.lag, jobs_retrying: jobs.retrying }),
  };
  return Object.entries(gauges).flatMap(([name, value]) => [`# TYPE ${name} gauge`, `${name} ${value}`]);
}

/** Logs and times each request by its route's pattern: the address itself can hold a feed's secret, a search or a place. */
export function observe(http: FastifyInstance, ctx: Context): void {
  const timings: Timings = new Map();
  http.addHook("onResponse", (request, { statusCode: status, elapsedTime }, done) => {
    const { method } = request;
    const route = request.routeOptions.url ?? "unknown";
    request.log.info({ method, route, status, ms: Math.round(elapsedTime) }, "request");
    record(timings, `method="${method}",route="${route}",status="${status}"`, elapsedTime / 1000);
    done();
  });

  http.get("/metrics", { schema: { hide: true } }, async (request, reply) => {
    const token = ctx.settings.METRICS_TOKEN;
    if (!token) throw notFound("address");
    if (hashSecret(bearerToken(request) ?? "") !== hashSecret(token)) throw unauthorized("Send the metrics token.");
    const lines = [...(await gaugeLines(http, ctx)), ...histogramLines(timings)];
    return reply.type("text/plain; version=0.0.4").send(`${lines.join("\n")}\n`);
  });
}
