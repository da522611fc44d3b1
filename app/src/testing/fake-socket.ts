import { EventEmitter } from "node:events";

import type { ServerFrame } from "@peer-rental/core/realtime";

import type { SocketEvents, Wire } from "@/lib/socket-transport";

const toApp = new EventEmitter();

/** The server's end of the socket, in memory, behind the app's real socket client. */
export const fakeSocket = {
  isReachable: true,
  /** Every frame that the app has sent, but for `auth`. */
  received: [] as any[],
  push: (frame: ServerFrame) => void toApp.emit("frame", frame),
  drop: (code = 1006) => void toApp.emit("close", code),
  reset() {
    toApp.removeAllListeners();
    fakeSocket.isReachable = true;
    fakeSocket.received = [];
  },
};

export function openWire({ onOpen, onFrame, onClose }: SocketEvents): Wire {
  toApp.once("open", onOpen).on("frame", onFrame).once("close", onClose);
  void Promise.resolve().then(() => (fakeSocket.isReachable ? toApp.emit("open") : fakeSocket.drop()));
  return {
    send: (frame) => (frame.type === "auth" ? fakeSocket.push({ type: "ready" }) : fakeSocket.received.push(frame)),
    close: () => toApp.removeAllListeners(),
  };
}
