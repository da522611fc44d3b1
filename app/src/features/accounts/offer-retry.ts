import { isUnreachable, messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

/** Catches a server that is slow or absent with a toast. Any other failure passes on, for the form to show. */
export const offerRetry = (retry: () => void) => (error: unknown) => {
  if (!isUnreachable(error)) throw error;
  showToast(messageOf(error), { label: "Retry", run: retry });
};
