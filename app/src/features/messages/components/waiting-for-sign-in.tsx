import { countOf } from "@peer-rental/core/text";

import { Callout } from "@/components/ui/callout";

import { useOutbox } from "../outbox";

/** For the Welcome screen, after a session that ended with messages still to send. */
export function WaitingForSignIn() {
  const count = useOutbox(({ queue }) => queue.length);
  if (count === 0) return null;
  return (
    <Callout
      tone="warning"
      title={`${countOf(count, "message")} not sent`}
      message="You were signed out first. Sign in to the same account to send what you wrote."
    />
  );
}
