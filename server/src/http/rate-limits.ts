import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { ApiError } from "@peer-rental/core/api";
import { mediaRoutes } from "@peer-rental/core/media";
import { storefrontRoutes } from "@peer-rental/core/storefronts";
import { MINUTE_MS } from "@peer-rental/core/time";

import { hashSecret } from "../kernel/secrets.ts";
import { bearerToken } from "./mount.ts";

/** A campus or a mobile network puts many people behind one address, so its limit is this many times a caller's. */
const CALLERS_PER_ADDRESS = 10;
/** Each sitemap file names thousands of listings. */
const SITEMAPS_PER_MINUTE = 30;
const CALLERS_REMEMBERED = 20_000;

const tooFast = new ApiError(429, "too_fast", "That was too many requests. Wait a minute and try again.");

/** An IPv6 subscriber can use any address in a /64, so the whole /64 counts as one address. */
export const clientAddress = (request: FastifyRequest): string => normalizeIP(request.ip);

function callerOf(request: FastifyRequest): string {
  const token = bearerToken(request);
  return token ? hashSecret(token) : clientAddress(request);
}

/**
 * Counts in this process's memory, before the session is looked up, so a refusal costs no query. A made-up token
 * therefore gets an allowance of its own, and only the limit on the address stops a caller who invents tokens.
 */
export async function limitRates(http: FastifyInstance, perMinute: number): Promise<void> {
  await http.register(rateLimit, { global: false, timeWindow: MINUTE_MS, cache: CALLERS_REMEMBERED });
  const byCaller = http.createRateLimit({ max: perMinute, keyGenerator: callerOf });
  const byAddress = http.createRateLimit({ max: perMinute * CALLERS_PER_ADDRESS, keyGenerator: clientAddress });
  const byVisitor = http.createRateLimit({ max: perMinute, keyGenerator: clientAddress });
  const bySitemap = http.createRateLimit({ max: SITEMAPS_PER_MINUTE, keyGenerator: clientAddress });

  function limitsOn(request: FastifyRequest) {
    const { url } = request.routeOptions;
    // One screen shows dozens of photos, and an image tag sends no token.
    if (url === mediaRoutes.open.path) return [byAddress];
    if (url === storefrontRoutes.sitemap.path) return [bySitemap];
    // Browsing is counted apart, so a crawler stops nobody at its address from signing in or from using their account.
    const isBrowsing = ["GET", "HEAD"].includes(request.method) && !bearerToken(request);
    return isBrowsing ? [byVisitor] : [byCaller, byAddress];
  }

  http.addHook("onRequest", async (request, reply) => {
    if (request.routeOptions.config.rateLimit === false) return;
    for (const limit of limitsOn(request)) {
      const verdict = await limit(request);
      if (verdict.isAllowed || !verdict.isExceeded) continue;
      void reply.header("retry-after", verdict.ttlInSeconds);
      throw tooFast;
    }
  });
}
