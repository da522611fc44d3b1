import type { ErrorBody, Topic } from "../api/index.ts";

export const SOCKET_PATH = "/socket";
export const MAX_FRAME_BYTES = 32 * 1024;
export const MAX_FRAMES_PER_MINUTE = 300;
export const MAX_SOCKETS_PER_USER = 20;
/** How long a new socket has to send `{ type: "auth", token }`. */
export const AUTH_WITHIN_MS = 10_000;
export const HEARTBEAT_MS = 25_000;

/** Why the server closed a socket. Codes from 4000 are ours, and end in the like HTTP status. */
export const CLOSE_CODES = { serverFault: 1011, unauthorized: 4401, tooFast: 4429 } as const;

/**
 * What the server pushes over `/socket`, by `type`. A noun with a frame of its own adds it here by declaration
 * merging, beside its contracts.
 */
export interface ServerFrames {
  /** The `auth` frame was accepted. Whatever happened before this must be fetched. */
  ready: Record<never, never>;
  /** Records of these topics changed, so cached copies are stale. */
  changed: { topics: Topic[] };
  /** Browsers hide pings from scripts, so this is how an app tells a quiet connection from a dead one. */
  heartbeat: Record<never, never>;
  /** A frame was refused. It carries that frame's `clientId`, if it had one. */
  error: ErrorBody & { clientId?: string };
}

export type ServerFrame = { [T in keyof ServerFrames]: { type: T } & ServerFrames[T] }[keyof ServerFrames];
