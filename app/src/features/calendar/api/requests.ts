import { useMutation } from "@tanstack/react-query";

import type { RouteInput } from "@peer-rental/core/api";
import { bookingRoutes } from "@peer-rental/core/bookings";
import { type OpenRequest, blockRoutes } from "@peer-rental/core/calendar";
import { formatPrice } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { callApi } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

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

/** An answer covers the whole booking, which can hold more items than the calendar shows, so it is read out first. */
export function useAnswerRequest({ bookingId, renterName }: OpenRequest) {
  const approve = useApiMutation(bookingRoutes.approve, { quiet: true, refreshes: ["calendar"] });
  const decline = useApiMutation(bookingRoutes.decline, { quiet: true, refreshes: ["calendar"] });
  const params = { id: bookingId };

  return useMutation({
    async mutationFn(answer: "Approve" | "Decline") {
      const { lines, total } = await callApi(bookingRoutes.read, { params });
      const isYes = answer === "Approve";
      const money = isYes ? `${renterName} is charged ${formatPrice(total)}.` : "Nothing is charged.";
      const isConfirmed = await askToConfirm({
        title: `${answer} this request?`,
        message: [...lines.map((line) => `${line.title}, ${describeSpan(line)}`), "", money].join("\n"),
        confirmLabel: answer,
        destructive: !isYes,
      });
      if (!isConfirmed) return;
      await (isYes ? approve : decline).mutateAsync({ params, body: {} });
      showToast(`${isYes ? "Approved" : "Declined"} the request from ${renterName}.`);
    },
  });
}
