import type { FastifyInstance } from "fastify";

import type { Authenticate } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";
import type { FrameHandler } from "./frames.ts";

export function serveSocket(
  _http: FastifyInstance,
  _ctx: Context,
  _authenticate: Authenticate,
  _handlers: FrameHandler[],
): Promise<void> {
  return Promise.resolve();
}
