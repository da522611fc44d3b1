import type { Topic } from "../api/index.ts";

/**
 * What the server pushes over `/socket`, by `type`. A noun with a frame of its own adds it here by declaration
 * merging, beside its contracts.
 */
export interface ServerFrames {
  /** The `auth` frame was accepted. Whatever happened before this must be fetched. */
  ready: Record<never, never>;
  /** Records of these topics changed, so cached copies are stale. */
  changed: { topics: Topic[] };
}

export type ServerFrame = { [T in keyof ServerFrames]: { type: T } & ServerFrames[T] }[keyof ServerFrames];
