import type { FastifyInstance, FastifyRequest } from "fastify";

/** Logs and metrics name the route's pattern, because the address can hold a feed's secret, a search or a place. */
export const routeOf = (request: FastifyRequest): string => request.routeOptions.url ?? "unknown";

export function logRequests(http: FastifyInstance): void {
  http.addHook("onResponse", (request, { statusCode: status, elapsedTime }, done) => {
    const { method } = request;
    request.log.info({ method, route: routeOf(request), status, ms: Math.round(elapsedTime) }, "request");
    done();
  });
}
