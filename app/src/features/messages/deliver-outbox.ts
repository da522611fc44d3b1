import { ApiError } from "@peer-rental/core/api";

import { isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { onFrame, redial, sendFrame, useSocket } from "@/lib/socket";
import { showToast } from "@/lib/toast";

import { type Unsent, claimOutbox, recordArrival, recordUpload, setProblem, useOutbox } from "./outbox";
import { isStandIn, openStandIn } from "./stand-in";
import { isOnDevice, uploadKeptPhoto } from "./unsent-photos";

const ACKNOWLEDGE_WITHIN_MS = 10_000;

function refuse(clientId: string, reason: string): void {
  setProblem(clientId, reason);
  showToast("A message wasn't sent.");
}

const afterFailure = (unsent: Unsent) => (error: unknown) => {
  const isSignedOut = error instanceof ApiError && error.status === 401;
  if (isOutcomeUnknown(error)) redial();
  else if (!isSignedOut) refuse(unsent.clientId, messageOf(error));
};

/**
 * Sends the user's outbox one message at a time, each once the last is acknowledged, until the function that it gives
 * is called. Silence means a dead connection, so the message goes again on the next one, which comes with backoff.
 */
export function deliverOutbox(userId: string): () => void {
  let inFlight: string | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  /** A message needs its conversation, then each of its photos. Every step changes the queue, which starts the next. */
  function takeStep(unsent: Unsent) {
    const photo = unsent.photoUrls.find(isOnDevice);
    if (isStandIn(unsent.conversationId)) openStandIn(unsent.conversationId).catch(afterFailure(unsent));
    else if (photo) uploadKeptPhoto(photo).then((url) => recordUpload(photo, url), afterFailure(unsent));
    else {
      deadline = setTimeout(redial, ACKNOWLEDGE_WITHIN_MS);
      sendFrame({ type: "msg", ...unsent });
    }
  }

  function sendNext() {
    const isReady = useSocket.getState().isReady && useOutbox.getState().senderId === userId;
    const next = isReady ? useOutbox.getState().queue.find(({ problem }) => !problem) : undefined;
    const attempt = next && [next.conversationId, next.clientId, ...next.photoUrls].join();
    if (attempt === inFlight) return;
    clearTimeout(deadline);
    inFlight = attempt;
    if (next) takeStep(next);
  }

  const stops = [
    onFrame("msg", recordArrival),
    onFrame("error", ({ clientId, message }) => {
      if (clientId) refuse(clientId, message);
    }),
    useOutbox.subscribe(sendNext),
    useSocket.subscribe(sendNext),
    useOutbox.persist.onFinishHydration(() => claimOutbox(userId)),
    () => clearTimeout(deadline),
  ];
  // Until the stored queue has been read, a write would replace it.
  if (useOutbox.persist.hasHydrated()) claimOutbox(userId);
  sendNext();
  return () => stops.forEach((stop) => stop());
}
