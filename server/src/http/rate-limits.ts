import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { ApiError } from "@peer-rental/core/api";
import { mediaRoutes } from "@peer-rental/core/media";
import { MINUTE_MS } from "@peer-rental/core/time";

import { hashSecret } from "../kernel/secrets.ts";
import { bearerToken } from "./mount.ts";

/** A campus or a mobile network puts many people behind one address, so an address gets this many callers' worth. */
const CALLERS_PER_ADDRESS = 10;
const CALLERS_REMEMBERED = 20_000;

const tooFast = new ApiError(429, "too_fast", "That was too many requests. Wait a minute and try again.");

/** An IPv6 subscriber has a whole /64 to pick addresses from, so that is what counts as one. */
export const clientAddress = (request: FastifyRequest): string => normalizeIP(request.ip);

function callerOf(request: FastifyRequest): string {
  const token = bearerToken(request);
  return token ? hashSecret(token) : clientAddress(request);
}

/**
 * Counts in this process's memory, before the session is looked up, so a refusal costs no query. A made-up token gets
 * an allowance of its own, and the address's limit is what stops those.
 */
export async function limitRates(http: FastifyInstance, perMinute: number): Promise<void> {
  await http.register(rateLimit, { global: false, timeWindow: MINUTE_MS, cache: CALLERS_REMEMBERED });
  const byCaller = http.createRateLimit({ max: perMinute, keyGenerator: callerOf });
  const byAddress = http.createRateLimit({ max: perMinute * CALLERS_PER_ADDRESS, keyGenerator: clientAddress });

  http.addHook("onRequest", async (request, reply) => {
    const { url, config } = request.routeOptions;
    if (config.rateLimit === false) return;
    // One screen shows dozens of photos, and an image tag sends no token.
    const limits = url === mediaRoutes.open.path ? [byAddress] : [byCaller, byAddress];
    for (const limit of limits) {
      const verdict = await limit(request);
      if (verdict.isAllowed || !verdict.isExceeded) continue;
      void reply.header("retry-after", verdict.ttlInSeconds);
      throw tooFast;
    }
  });
}
