import type { RouteInput } from "@peer-rental/core/api";
import { blockRoutes } from "@peer-rental/core/calendar";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { callApi } from "@/lib/api-client";

/**
 * Warns if taking this time would decline requests, and says whether to go on.
 * The server is asked, as a request may be newer than the screen, or lie under a repeat that is out of view.
 */
export async function confirmDeclines(body: RouteInput<typeof blockRoutes.preview>["body"]): Promise<boolean> {
  const { declined } = await callApi(blockRoutes.preview, { body });
  const count = new Set(declined.map(({ bookingId }) => bookingId)).size;
  if (count === 0) return true;
  return askToConfirm({
    title: `Decline ${countOf(count, "request")}?`,
    message: [
      ...new Set(declined.map((request) => `${request.renterName} asked for ${describeSpan(request)}.`)),
      "",
      "Blocking this time declines the whole request and releases the renter's hold. Undo won't bring it back.",
    ].join("\n"),
    confirmLabel: "Decline and block",
    destructive: true,
  });
}
