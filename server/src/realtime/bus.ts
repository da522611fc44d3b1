import { EventEmitter } from "node:events";

import type { ServerFrame } from "@peer-rental/core/realtime";

export type BusEvent =
  | { kind: "frame"; userIds: string[]; frame: ServerFrame }
  | { kind: "sessionsEnded"; userId: string; sessionIds: string[] }
  /** The link between processes was down, so events may have been lost. */
  | { kind: "gap" };

/** Carries events to the sockets of every server process. Delivery is best effort: apps catch up when they connect. */
export interface Bus {
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
  close(): Promise<void>;
}

export function createLocalBus(): Bus {
  const emitter = new EventEmitter<{ event: [BusEvent] }>();
  return {
    publish: (event) => void emitter.emit("event", event),
    subscribe: (listener) => void emitter.on("event", listener),
    close: () => Promise.resolve(),
  };
}
