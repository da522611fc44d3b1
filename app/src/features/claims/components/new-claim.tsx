import type { Booking } from "@peer-rental/core/bookings";
import { claimRoutes } from "@peer-rental/core/claims";

import { useBookingAction } from "@/features/bookings/api/bookings";
import { OpenAction, useBackToBooking } from "@/features/bookings/components/open-action";
import { useGo } from "@/hooks/use-go";
import { describeInstant } from "@/utils/instants";

import { ClaimForm } from "./claim-form";

const WHO_PAYS =
  "The deposit pays first and the protection plan pays the rest. Your payout waits until support decides.";

export function DamageClaim({ booking }: { booking: Booking }) {
  const { id, deadlines, coverLeft } = booking;
  const go = useGo();
  const lines = booking.lines.filter((line) => line.claimable);
  const backToBooking = useBackToBooking(id);
  const file = useBookingAction(claimRoutes.file);
  return (
    <OpenAction action="fileClaim" booking={booking}>
      <ClaimForm
        draft={`claim:${id}`}
        cover={coverLeft}
        choice={{ question: "What is damaged?", lines, chosen: lines.length === 1 ? lines : [] }}
        terms={deadlines.claimBy ? `File by ${describeInstant(deadlines.claimBy)}. ${WHO_PAYS}` : WHO_PAYS}
        submitLabel="File claim"
        onSend={({ amount = 0, ...body }) =>
          file
            .mutateAsync({ params: { id }, body: { ...body, amount } })
            .then((claim) => go.replace("Claim", { id, claimId: claim.id }))
        }
        onCancel={backToBooking}
      />
    </OpenAction>
  );
}

export function LossClaim({ booking }: { booking: Booking }) {
  const { id, coverLeft } = booking;
  const lines = booking.lines.filter((line) => line.mayBeLost);
  const claiming =
    coverLeft > 0
      ? `It opens a claim. ${WHO_PAYS}`
      : "This booking's cover is used up, so nothing more can be claimed.";
  const backToBooking = useBackToBooking(id);
  const report = useBookingAction(claimRoutes.reportLost);
  return (
    <OpenAction action="reportLost" booking={booking}>
      <ClaimForm
        draft={`loss:${id}`}
        cover={coverLeft}
        terms={`This ends the item's rental and stops it being booked. ${claiming}`}
        submitLabel="Report lost"
        choice={{ question: "What is lost?", lines, chosen: lines }}
        onSend={(body) => report.mutateAsync({ params: { id }, body }).then(backToBooking)}
        onCancel={backToBooking}
      />
    </OpenAction>
  );
}
