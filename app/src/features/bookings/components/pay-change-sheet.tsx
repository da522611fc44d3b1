import { changeRoutes } from "@peer-rental/core/bookings";

import { PaySheet } from "@/features/payments/components/pay-sheet";
import { messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { useBookingAction } from "../api/bookings";
import type { ActionSheetProps } from "./note-sheet";

/** The renter accepts a change that costs more. */
export function PayChangeSheet({ booking: { change }, onClose }: ActionSheetProps) {
  const accepting = useBookingAction(changeRoutes.accept);
  if (!change) return null;

  const pay = (paymentMethodId: string) =>
    void accepting
      .mutateAsync({ params: { id: change.id }, body: { paymentMethodId, expectedAmount: change.amount } })
      .then(
        () => {
          showToast("Booking changed");
          onClose();
        },
        () => undefined,
      );
  return (
    <PaySheet
      visible
      title="Accept the change"
      amount={change.amount}
      busy={accepting.isPending}
      problem={accepting.error && messageOf(accepting.error)}
      onPay={pay}
      onClose={onClose}
    />
  );
}
