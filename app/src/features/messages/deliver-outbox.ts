import { onFrame, redial, sendFrame, useSocket } from "@/lib/socket";
import { showToast } from "@/lib/toast";

import { recordArrival, setProblem, useOutbox } from "./outbox";

const ACKNOWLEDGE_WITHIN_MS = 10_000;

/**
 * Sends the outbox one message at a time, each once the last is acknowledged, until the function that it gives is
 * called. Silence means a dead connection, so the message goes again on the next one, which comes with backoff.
 */
export function deliverOutbox(): () => void {
  let inFlight: string | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function sendNext() {
    const next = useSocket.getState().isReady ? useOutbox.getState().queue.find(({ problem }) => !problem) : undefined;
    if (next?.clientId === inFlight) return;
    clearTimeout(deadline);
    inFlight = next?.clientId;
    if (!next) return;
    deadline = setTimeout(redial, ACKNOWLEDGE_WITHIN_MS);
    sendFrame({ type: "msg", ...next });
  }

  const stops = [
    onFrame("msg", recordArrival),
    onFrame("error", ({ clientId, message }) => {
      if (!clientId) return;
      setProblem(clientId, message);
      showToast("A message wasn't sent.");
    }),
    useOutbox.subscribe(sendNext),
    useSocket.subscribe(sendNext),
    () => clearTimeout(deadline),
  ];
  sendNext();
  return () => stops.forEach((stop) => stop());
}
