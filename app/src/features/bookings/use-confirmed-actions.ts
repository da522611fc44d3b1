import { useState } from "react";

import { type Booking, type BookingAction, bookingRoutes, changeRoutes } from "@peer-rental/core/bookings";
import { formatCents } from "@peer-rental/core/money";
import { describeSpan, describeWhen } from "@peer-rental/core/time";

import { type Prompt, askToConfirm, showOutcome } from "@/components/ui/overlay/prompts";
import { askWhatIsDisplaced } from "@/features/calendar/api/displaced";
import { isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction } from "./api/bookings";
import { ACTION_LABELS, labelOf } from "./labels";
import { earningOf } from "./outlook";

/** The actions that need no more than a yes. `pending` is the one under way. */
export function useConfirmedActions(booking: Booking) {
  const approve = useBookingAction(bookingRoutes.approve).mutateAsync;
  const waiveDeposit = useBookingAction(bookingRoutes.waiveDeposit).mutateAsync;
  const acceptChange = useBookingAction(changeRoutes.accept).mutateAsync;
  const declineChange = useBookingAction(changeRoutes.decline).mutateAsync;
  const withdrawChange = useBookingAction(changeRoutes.withdraw).mutateAsync;
  const [pending, setPending] = useState<BookingAction>();

  async function attempt(action: BookingAction, question: Prompt | null, send: () => Promise<unknown>, done: string) {
    if (question && !(await askToConfirm(question))) return;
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
      void attempt(action, { title, message, confirmLabel: labelOf(action, booking) }, send, done);

  /** For an action that takes dates. It first asks what that would end, and with no `message` confirms only if it would. */
  const takingDates =
    (action: BookingAction, title: string, message: string | null, send: () => Promise<unknown>, done: string) =>
    () => {
      setPending(action);
      void askWhatIsDisplaced(booking)
        .finally(() => setPending(undefined))
        .then(
          (warning) => {
            const text = [message, warning].filter(Boolean).join(" ");
            return attempt(
              action,
              text ? { title, message: text, confirmLabel: ACTION_LABELS[action] } : null,
              send,
              done,
            );
          },
          (error) => showToast(messageOf(error)),
        );
    };

  const params = { id: booking.id };
  const renter = booking.renter.displayName;
  const { change } = booking;

  const handlers: Partial<Record<BookingAction, () => void>> = {
    approve: takingDates(
      "approve",
      `Approve ${describeSpan(booking)}?`,
      `${renter} is charged ${formatCents(booking.total)} and the dates are blocked. You earn ${earningOf(booking)}, paid 48 hours after the return.`,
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
  if (change) {
    const params = { id: change.id };
    const accept = () => acceptChange({ params, body: { expectedAmount: change.amount } });
    const noun = change.isExtension ? "extension" : "change";
    const asBooked = change.isExtension
      ? "The rental ends as booked, and nothing more is charged."
      : "The booking stays as it is, and no money moves.";
    handlers.approveExtension = takingDates(
      "approveExtension",
      `Extend to ${describeWhen(change.moves[0]?.end ?? booking.end)}?`,
      change.amount > 0
        ? `${renter} is charged ${formatCents(change.amount)}, fees included.`
        : "What was paid already covers the extra time.",
      accept,
      "Extension approved",
    );
    // The screen shows the change with its amount, so one tap accepts it. A renter who must pay chooses a method first.
    if (booking.side === "owner" || change.amount <= 0) {
      handlers.acceptChange = takingDates("acceptChange", "Accept the change?", null, accept, "Booking changed");
    }
    const decline = change.isExtension ? "declineExtension" : "declineChange";
    const declined = change.isExtension ? "Extension declined" : "Change declined";
    handlers[decline] = confirmed(decline, `Decline the ${noun}?`, asBooked, () => declineChange({ params }), declined);
    handlers.withdrawChange = confirmed(
      "withdrawChange",
      `Withdraw the ${noun}?`,
      asBooked,
      () => withdrawChange({ params }),
      "Withdrawn",
    );
  }
  return { handlers, pending };
}
