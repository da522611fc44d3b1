import type { Booking } from "@peer-rental/core/bookings";
import { claimRoutes } from "@peer-rental/core/claims";

import { useBookingAction } from "@/features/bookings/api/bookings";
import { OpenAction, useBackToBooking } from "@/features/bookings/components/open-action";
import { describeInstant } from "@/utils/instants";

import { ClaimForm } from "./claim-form";

const WHO_PAYS =
  "The deposit pays first and the protection plan pays the rest. Your payout waits until support decides.";

export function DamageClaim({ booking }: { booking: Booking }) {
  const { id, deadlines } = booking;
  const backToBooking = useBackToBooking(id);
  const file = useBookingAction(claimRoutes.file);
  return (
    <OpenAction action="fileClaim" booking={booking}>
      <ClaimForm
        bookingId={id}
        terms={deadlines.claimBy ? `File by ${describeInstant(deadlines.claimBy)}. ${WHO_PAYS}` : WHO_PAYS}
        submitLabel="File claim"
        onSend={({ amount = 0, ...body }) => file.mutateAsync({ params: { id }, body: { ...body, amount } })}
        onCancel={backToBooking}
      />
    </OpenAction>
  );
}

export function LossClaim({ booking }: { booking: Booking }) {
  const { id, lines } = booking;
  const backToBooking = useBackToBooking(id);
  const report = useBookingAction(claimRoutes.reportLost);
  return (
    <OpenAction action="reportLost" booking={booking}>
      <ClaimForm
        bookingId={id}
        terms={`This ends the item's rental, turns its listing off and opens a claim. ${WHO_PAYS}`}
        submitLabel="Report lost"
        missing={lines.filter((line) => line.mayBeLost)}
        onSend={(body) => report.mutateAsync({ params: { id }, body }).then(backToBooking)}
        onCancel={backToBooking}
      />
    </OpenAction>
  );
}
