import type { Topic } from "@peer-rental/core/api";
import type { ServerFrame } from "@peer-rental/core/realtime";

import { type Context, afterCommit } from "../kernel/context.ts";

/** Sends a frame to every device of these users, once the current transaction has committed. */
export function pushFrame(ctx: Context, userIds: string[], frame: ServerFrame): void {
  afterCommit(ctx, () => ctx.bus.publish({ kind: "frame", userIds, frame }));
}

/** Makes these users' apps fetch again whatever they show of these topics. */
export function announceChange(ctx: Context, userIds: string[], topics: Topic[]): void {
  pushFrame(ctx, userIds, { type: "changed", topics });
}

export function closeSockets(ctx: Context, userId: string, sessionIds: string[]): void {
  afterCommit(ctx, () => ctx.bus.publish({ kind: "sessionsEnded", userId, sessionIds }));
}
