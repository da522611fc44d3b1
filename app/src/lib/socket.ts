import { create } from "zustand";

import { CLOSE_CODES, HEARTBEAT_MS, type ServerFrame } from "@peer-rental/core/realtime";

import { backoffMs } from "@/utils/backoff";

import { checkServer, isOnline, onOnlineChange } from "./network";
import { refreshTopics } from "./query-client";
import { onSessionEnd } from "./session";
import { type ClientFrame, type Wire, openWire } from "./socket-transport";

const READY_WITHIN_MS = 10_000;
const LONGEST_SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** Ready means signed in, so that frames can be sent. */
export const useSocket = create(() => ({ isReady: false }));

export type FrameOf<Type extends ServerFrame["type"]> = Extract<ServerFrame, { type: Type }>;

const listeners = new Set<(frame: ServerFrame) => void>();
let token: string | undefined;
let wire: Wire | undefined;
let failures = 0;
/** With a wire, the deadline for hearing from it. Without one, the next try. */
let timer: ReturnType<typeof setTimeout> | undefined;

function hangUp(): void {
  clearTimeout(timer);
  wire?.close();
  wire = undefined;
  useSocket.setState({ isReady: false });
}

function dial(): void {
  hangUp();
  if (!token || !isOnline()) return;
  const auth = { type: "auth", token };
  wire = openWire({
    onOpen: () => wire?.send(auth),
    onFrame: receive,
    onClose(code) {
      // The API's 401 is what signs the user out.
      if (code === CLOSE_CODES.unauthorized) void refreshTopics(["accounts"]);
      redial();
    },
  });
  timer = setTimeout(redial, READY_WITHIN_MS);
}

function receive(frame: ServerFrame): void {
  clearTimeout(timer);
  timer = setTimeout(redial, LONGEST_SILENCE_MS);
  // A socket that is accepted and then fails at once must still back off, so being ready doesn't count as success.
  if (frame.type === "ready") useSocket.setState({ isReady: true });
  else failures = 0;
  for (const listener of listeners) listener(frame);
}

/** Gives up on the present connection and makes another after a wait. */
export function redial(): void {
  hangUp();
  checkServer();
  timer = setTimeout(dial, backoffMs(failures++));
}

function stop(): void {
  token = undefined;
  hangUp();
}
onSessionEnd(stop);

/** Keeps a socket open for this session, until the function that it gives is called. */
export function keepSocketOpen(sessionToken: string): () => void {
  token = sessionToken;
  failures = 0;
  const stopWatching = onOnlineChange(dial);
  dial();
  return () => {
    stopWatching();
    stop();
  };
}

export function sendFrame<Frame extends ClientFrame>(frame: Frame): void {
  if (useSocket.getState().isReady) wire?.send(frame);
}

/** Calls `listener` with each frame of one type, until the function that it gives is called. */
export function onFrame<Type extends ServerFrame["type"]>(
  type: Type,
  listener: (frame: FrameOf<Type>) => void,
): () => void {
  const filter = (frame: ServerFrame) => frame.type === type && listener(frame as FrameOf<Type>);
  listeners.add(filter);
  return () => void listeners.delete(filter);
}
