import { useMutation } from "@tanstack/react-query";

import type { RouteInput } from "@peer-rental/core/api";
import { bookingRoutes } from "@peer-rental/core/bookings";
import { type EditPreview, type OpenRequest, blockRoutes } from "@peer-rental/core/calendar";
import { formatPrice } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";
import { describeSpan } from "@peer-rental/core/time";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { callApi } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { askWhatIsDisplaced } from "./displaced";

/** Warns of the requests that an action would decline and the rentals that it would move, and says whether to go on. */
export async function confirmKnockOns(
  { declined, moved = [] }: Pick<EditPreview, "declined" | "moved">,
  verb: "block" | "undo" | "save",
): Promise<boolean> {
  const count = new Set(declined.map(({ bookingId }) => bookingId)).size;
  const moves = moved.map((move) => `${move.renterName}'s rental (${describeSpan(move)}) moves to ${move.to.name}.`);
  if (count === 0) {
    const title = `Move ${countOf(moves.length, "rental")}?`;
    return moves.length === 0 || askToConfirm({ title, message: moves.join("\n"), confirmLabel: `Move and ${verb}` });
  }
  return askToConfirm({
    title: `Decline ${countOf(count, "request")}?`,
    message: [
      ...moves,
      ...new Set(declined.map((request) => `${request.renterName} asked for ${describeSpan(request)}.`)),
      "",
      "Taking this time declines the whole request and releases the renter's hold. That can't be undone.",
    ].join("\n"),
    confirmLabel: `Decline and ${verb}`,
    destructive: true,
  });
}

/** The server is asked, as a request may be newer than the screen, or lie under a repeat that is out of view. */
export const confirmDeclines = async (body: RouteInput<typeof blockRoutes.preview>["body"]): Promise<boolean> =>
  confirmKnockOns(await callApi(blockRoutes.preview, { body }, { isRead: true }), "block");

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
      const displaced = isYes && (await askWhatIsDisplaced({ id: bookingId, side: "owner" }));
      const isConfirmed = await askToConfirm({
        title: `${answer} this request?`,
        message: [
          ...lines.map((line) => `${line.title}, ${describeSpan(line)}`),
          "",
          money,
          ...(displaced ? [displaced] : []),
        ].join("\n"),
        confirmLabel: answer,
        destructive: !isYes,
      });
      if (!isConfirmed) return;
      await (isYes ? approve : decline).mutateAsync({ params, body: {} });
      showToast(`${isYes ? "Approved" : "Declined"} the request from ${renterName}.`);
    },
  });
}
