import type { FastifyRequest } from "fastify";

import type { Context } from "../kernel/context.ts";

/** The server's public origin, with no trailing slash, for links that are used outside the app. */
export const publicOrigin = (ctx: Context, request: FastifyRequest): string =>
  ctx.settings.PUBLIC_URL?.replace(/\/$/, "") ?? `${request.protocol}://${request.host}`;
