import { useState } from "react";

import { type Booking, type BookingAction, bookingRoutes, isOpenExtension } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { countOf } from "@peer-rental/core/text";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { type Prompt, askToConfirm, showOutcome } from "@/components/ui/overlay/prompts";
import { isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction, useRivals } from "./api/bookings";
import { ACTION_LABELS } from "./labels";
import { earningOf } from "./outlook";

/** The actions that need no more than a yes. `pending` is the one under way. */
export function useConfirmedActions(booking: Booking) {
  const approve = useBookingAction(bookingRoutes.approve).mutateAsync;
  const waiveDeposit = useBookingAction(bookingRoutes.waiveDeposit).mutateAsync;
  const billLateTime = useBookingAction(bookingRoutes.billLateTime).mutateAsync;
  const approveExtension = useBookingAction(bookingRoutes.approveExtension).mutateAsync;
  const declineExtension = useBookingAction(bookingRoutes.declineExtension).mutateAsync;
  const [pending, setPending] = useState<BookingAction>();

  async function attempt(action: BookingAction, question: Prompt, send: () => Promise<unknown>, done: string) {
    if (!(await askToConfirm(question))) return;
    setPending(action);
    try {
      await send();
      showToast(done);
    } catch (error) {
      const message = messageOf(error);
      if (isOutcomeUnknown(error)) {
        void attempt(
          action,
          {
            title: "No answer yet",
            message: `${message} Retrying is safe: it counts only once.`,
            confirmLabel: "Retry",
          },
          send,
          done,
        );
      } else void showOutcome({ icon: "alert-circle-outline", title: "That didn't go through", message });
    } finally {
      setPending(undefined);
    }
  }

  const confirmed =
    (action: BookingAction, title: string, message: string, send: () => Promise<unknown>, done: string) => () =>
      void attempt(action, { title, message, confirmLabel: ACTION_LABELS[action] }, send, done);

  const params = { id: booking.id };
  const renter = booking.renter.displayName;
  const extension = booking.extensions.find(isOpenExtension);
  const { lateTimeAmount } = booking;
  const clashes = useRivals(booking)?.count;
  const turnedAway = clashes ? ` This declines ${countOf(clashes, "other request")} for these dates.` : "";

  const handlers: Partial<Record<BookingAction, () => void>> = {
    approve: confirmed(
      "approve",
      `Approve ${describeSpan(booking)}?`,
      `${renter} is charged ${formatCents(booking.total)} and the dates are blocked. You earn ${earningOf(booking)}, paid 48 hours after the return.${turnedAway}`,
      () => approve({ params }),
      "Booking approved",
    ),
    waiveDeposit: confirmed(
      "waiveDeposit",
      `Go ahead without the ${formatCents(booking.deposit)} deposit?`,
      "Nothing is held on the renter's card. The protection plan still covers the rental.",
      () => waiveDeposit({ params }),
      "Deposit waived",
    ),
  };
  if (lateTimeAmount !== null) {
    handlers.billLateTime = confirmed(
      "billLateTime",
      `Bill ${formatCents(lateTimeAmount)}?`,
      `${renter} is charged for the late time at the booked rates, fees included.`,
      () => billLateTime({ params, body: { expectedAmount: lateTimeAmount } }),
      "Late time billed",
    );
  }
  if (extension) {
    const request = { params: { id: extension.id } };
    handlers.approveExtension = confirmed(
      "approveExtension",
      `Extend to ${describeWhen(extension.newEnd)}?`,
      extension.amount > 0
        ? `${renter} is charged ${formatCents(extension.amount)}, fees included.`
        : "What was paid already covers the extra time.",
      () => approveExtension(request),
      "Extension approved",
    );
    handlers.declineExtension = confirmed(
      "declineExtension",
      "Decline the extension?",
      "The rental ends as booked, and nothing more is charged.",
      () => declineExtension(request),
      "Extension declined",
    );
  }
  return { handlers, pending };
}
