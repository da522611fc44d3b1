import type { FastifyReply, FastifyRequest } from "fastify";

import type { Route, RouteOutput, RouteRequest } from "@peer-rental/core/api";

import type { Actor } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";

export type Call<R extends Route> = RouteRequest<R> & {
  user: R extends { access: "public" } ? undefined : Actor;
  /** On a route that moves money: the same for every repeat of one request, and unique among all users. */
  requestKey: R extends { movesMoney: true } ? string : undefined;
  /** On a public route: finds who is calling, if they sent a live session. */
  identify: () => Promise<Actor | undefined>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Endpoint {
  route: Route;
  handle: (ctx: Context, call: never) => unknown;
}

/** Joins a contract to the code that fulfils it. A route with `produces` gives its content, or the reply that it sent. */
export const endpoint = <R extends Route>(
  route: R,
  handle: (
    ctx: Context,
    call: Call<R>,
  ) => R extends { produces: string } ? unknown : RouteOutput<R> | Promise<RouteOutput<R>>,
): Endpoint => ({ route, handle });
