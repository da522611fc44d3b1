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
  isSlow?: true;
}

/** Runs a request's writes in one transaction, at most once for its key. What they give is the request's answer. */
export type CommitOnce<Answer> = (work: (ctx: Context) => Promise<Answer>) => Promise<Answer>;

/**
 * Joins a contract to the code that fulfils it. A route with `produces` gives its content, or the reply that it sent.
 * A signed-in POST that moves no money runs in one transaction, so a refusal undoes all that it wrote.
 */
export const endpoint = <R extends Route>(
  route: R,
  handle: (
    ctx: Context,
    call: Call<R>,
  ) => R extends { produces: string } ? unknown : RouteOutput<R> | Promise<RouteOutput<R>>,
): Endpoint => ({ route, handle });

/**
 * For a POST that can't be one transaction, because it waits for a provider or a file, or must keep a write when it
 * refuses. If it makes a record, it does that last, through `commitOnce`.
 */
export const slowEndpoint = <R extends Route>(
  route: R,
  handle: (ctx: Context, call: Call<R> & { commitOnce: CommitOnce<RouteOutput<R>> }) => Promise<RouteOutput<R>>,
): Endpoint => ({ route, handle, isSlow: true });
