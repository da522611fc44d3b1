import type { ServerFrame } from "@peer-rental/core/realtime";

import type { Actor } from "../kernel/actor.ts";
import type { Context } from "../kernel/context.ts";

/** Handles one `type` of frame from a signed-in socket. What it returns, or an `ApiError` that it throws, goes back to that socket alone. */
export interface FrameHandler {
  type: string;
  handle(ctx: Context, user: Actor, frame: unknown): Promise<ServerFrame | undefined>;
}
