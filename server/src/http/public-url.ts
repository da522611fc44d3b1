import type { FastifyRequest } from "fastify";

import type { Context } from "../kernel/context.ts";

/** Where the outside world reaches this server, for addresses that leave the app. It has no closing slash. */
export const publicOrigin = (ctx: Context, request: FastifyRequest): string =>
  ctx.settings.PUBLIC_URL?.replace(/\/$/, "") ?? `${request.protocol}://${request.host}`;
