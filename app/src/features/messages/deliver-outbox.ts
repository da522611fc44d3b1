import { isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { onFrame, redial, sendFrame, useSocket } from "@/lib/socket";
import { showToast } from "@/lib/toast";

import { recordArrival, setProblem, useOutbox } from "./outbox";
import { isStandIn, openStandIn } from "./stand-in";

const ACKNOWLEDGE_WITHIN_MS = 10_000;

function refuse(clientId: string, reason: string): void {
  setProblem(clientId, reason);
  showToast("A message wasn't sent.");
}

/**
 * Sends the outbox one message at a time, each once the last is acknowledged, until the function that it gives is
 * called. Silence means a dead connection, so the message goes again on the next one, which comes with backoff.
 */
export function deliverOutbox(): () => void {
  let inFlight: string | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function sendNext() {
    const next = useSocket.getState().isReady ? useOutbox.getState().queue.find(({ problem }) => !problem) : undefined;
    const attempt = next && `${next.conversationId}/${next.clientId}`;
    if (attempt === inFlight) return;
    clearTimeout(deadline);
    inFlight = attempt;
    if (!next) return;
    deadline = setTimeout(redial, ACKNOWLEDGE_WITHIN_MS);
    if (!isStandIn(next.conversationId)) return void sendFrame({ type: "msg", ...next });
    openStandIn(next.conversationId).catch((error) => {
      if (!isOutcomeUnknown(error)) refuse(next.clientId, messageOf(error));
    });
  }

  const stops = [
    onFrame("msg", recordArrival),
    onFrame("error", ({ clientId, message }) => {
      if (clientId) refuse(clientId, message);
    }),
    useOutbox.subscribe(sendNext),
    useSocket.subscribe(sendNext),
    () => clearTimeout(deadline),
  ];
  sendNext();
  return () => stops.forEach((stop) => stop());
}
