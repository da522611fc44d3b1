import { useMutation } from "@tanstack/react-query";

import { bookingRoutes } from "@peer-rental/core/bookings";
import type { OpenRequest } from "@peer-rental/core/calendar";
import { formatPrice } from "@peer-rental/core/money";
import { describeSpan } from "@peer-rental/core/time";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { callApi } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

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
