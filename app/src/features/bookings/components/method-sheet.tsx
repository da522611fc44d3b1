import { bookingRoutes } from "@peer-rental/core/bookings";

import { Muted } from "@/components/ui/typography";
import { PaySheet } from "@/features/payments/components/pay-sheet";
import { messageOf } from "@/lib/api-client";

import { useBookingAction } from "../api/bookings";
import type { ActionSheetProps } from "./note-sheet";

/** Replaces a method that was refused, for the rental itself or for its deposit. */
export function MethodSheet({
  booking,
  action,
  onClose,
}: ActionSheetProps & { action: "changeMethod" | "changeDepositCard" }) {
  const change = useBookingAction(bookingRoutes[action]);
  const isDeposit = action === "changeDepositCard";
  return (
    <PaySheet
      visible
      title={isDeposit ? "Card for the deposit" : "Another way to pay"}
      actionLabel="Hold"
      amount={isDeposit ? booking.deposit - booking.depositTaken : booking.total}
      cardsOnly={isDeposit}
      busy={change.isPending}
      problem={change.error ? messageOf(change.error) : undefined}
      onPay={(paymentMethodId) =>
        change.mutate({ params: { id: booking.id }, body: { paymentMethodId } }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <Muted>
        {action === "changeMethod"
          ? "The total is held on the new method."
          : "The deposit goes on hold on this card. It is not charged."}
      </Muted>
    </PaySheet>
  );
}
