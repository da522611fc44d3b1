import type { FastifyInstance, FastifyRequest } from "fastify";

import { type Route, errorBodySchema, forbidden, takesRequestKey, unauthorized } from "@peer-rental/core/api";

import type { Actor, Authenticate } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";
import type { Endpoint } from "./endpoint.ts";
import { handleOnce } from "./idempotency.ts";

declare module "fastify" {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
}

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

export function mountEndpoints(
  http: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  endpoints: Endpoint[],
): void {
  http.decorateRequest("actor", undefined);

  async function actorOf(request: FastifyRequest) {
    const token = bearerToken(request);
    return token ? authenticate(token) : undefined;
  }

  for (const endpoint of endpoints) {
    const { route, handle } = endpoint;
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      config: { movesMoney: route.movesMoney },
      schema: describe(route),
      // This runs before the body is read, so an unauthenticated request is cheap and gets no validation errors.
      async onRequest(request) {
        if (route.access === "public") return;
        request.actor = await actorOf(request);
        if (!request.actor) throw unauthorized();
        if (route.access === "admin" && !request.actor.isAdmin) throw forbidden("Only support staff can do that.");
      },
      preValidation(request, _reply, done) {
        // A body that the route has no schema for is never checked, so nothing may read it.
        if (!route.body) request.body = {};
        else if (!route.consumes) request.body ??= {};
        done();
      },
      async handler(request, reply) {
        const { params, query, body, actor: user } = request;
        const call = { params, query, body, user, identify: () => actorOf(request), request, reply };
        const result = await (user && takesRequestKey(route)
          ? handleOnce(ctx, endpoint, { ...call, user })
          : handle(ctx, call as never));
        if (route.produces && !reply.sent && !reply.hasHeader("content-type")) void reply.type(route.produces);
        return result;
      },
    });
  }
}

function describe(route: Route) {
  const { topic, summary, access, params, query, body, consumes, produces, response } = route;
  return {
    tags: [topic],
    summary,
    security: access === "public" ? [] : [{ session: [] }],
    ...(takesRequestKey(route) && {
      description:
        "Send an `Idempotency-Key` header: a repeat with the same key takes effect once. After a 5xx or no answer the outcome is unknown, so repeat it with that key.",
    }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes: [consumes] }),
    response: {
      200: produces ? { content: { [produces]: { schema: response } } } : response,
      default: errorBodySchema,
    },
  };
}
