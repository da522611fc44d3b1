import type { z } from "zod";

/** What a route is about. It groups the API reference, keys the app's cache, and names what changed on the socket. */
export const TOPICS = [
  "accounts",
  "assistant",
  "bookings",
  "calendar",
  "claims",
  "listings",
  "marketing",
  "media",
  "messages",
  "moderation",
  "notices",
  "payments",
  "payouts",
  "places",
  "projects",
  "quotes",
  "reviews",
  "sales",
  "sandbox",
  "search",
  "service",
  "storefronts",
  "system",
  "tracking",
] as const;
export type Topic = (typeof TOPICS)[number];

/** One operation of the API. The server's validation, the app's types and the API reference all come from it. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: `/${string}`;
  topic: Topic;
  summary: string;
  /** Left out, the route needs a session. */
  access?: "public" | "admin";
  /** It asks the payment provider, so it takes several transactions and gets a `requestKey` to join them. */
  movesMoney?: true;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of the body or the response, where it is not JSON. */
  consumes?: string;
  produces?: string;
  bodyLimit?: number;
  response: z.ZodType;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

/** Whether a route honours `Idempotency-Key`. Keys belong to a user, so a public route has none. */
export const takesRequestKey = ({ method, access, movesMoney }: Route): boolean =>
  access !== "public" && (method === "POST" || movesMoney === true);

/** Set on an answer that was stored for an earlier request with the same `Idempotency-Key`. */
export const REPLAYED_HEADER = "idempotent-replayed";

type Part = "params" | "query" | "body";
type Sent<R, P extends Part> =
  R extends Record<P, infer S extends z.ZodType>
    ? Record<never, never> extends z.input<S>
      ? Partial<Record<P, z.input<S>>>
      : Record<P, z.input<S>>
    : unknown;
type Received<R, P extends Part> = R extends Record<P, infer S extends z.ZodType> ? Record<P, z.output<S>> : unknown;

/** What a caller passes. */
export type RouteInput<R extends Route> = Sent<R, "params"> & Sent<R, "query"> & Sent<R, "body">;
/** What a handler gets, once validated. */
export type RouteRequest<R extends Route> = Received<R, "params"> & Received<R, "query"> & Received<R, "body">;
export type RouteOutput<R extends Route> = z.output<R["response"]>;

export const fillPath = (path: string, params: Record<string, unknown> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
