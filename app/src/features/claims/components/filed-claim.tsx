import { useState } from "react";

import { type Booking, isOpenClaim } from "@peer-rental/core/bookings";
import { type Claim, claimRoutes } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { GAP } from "@/lib/theme";

import { useClaim } from "../api/claims";
import { AnswerForm } from "./answer-form";
import { ClaimForm } from "./claim-form";
import { ClaimHead, ClaimRecord } from "./claim-record";

function stakesFor({ side, deposit, depositState }: Booking): string {
  if (side === "owner")
    return "Support compares the photos and decides. You can change the claim until then, and your payout waits.";
  const exposure =
    depositState === "held"
      ? `At most your ${formatCents(deposit)} deposit can be taken`
      : "Only a deposit can be taken from you";
  return `Support reads both sides before deciding. ${exposure}; the protection plan pays any rest.`;
}

function ClaimStanding({ booking, claim }: { booking: Booking; claim: Claim }) {
  const edit = useBookingAction(claimRoutes.edit);
  const [isWriting, setIsWriting] = useState(false);
  const stopWriting = () => setIsWriting(false);
  const isOwner = booking.side === "owner";
  const isOpen = isOpenClaim(claim);

  if (isWriting && !isOwner) return <AnswerForm claim={claim} onDone={stopWriting} />;
  if (isWriting) {
    return (
      <ClaimForm
        bookingId={booking.id}
        claim={claim}
        terms={stakesFor(booking)}
        submitLabel="Save claim"
        onSend={({ amount = 0, ...body }) =>
          edit.mutateAsync({ params: { id: claim.id }, body: { ...body, amount } }).then(stopWriting)
        }
        onCancel={stopWriting}
      />
    );
  }
  const label = isOwner ? "Change claim" : claim.answer ? "Change your answer" : "Give your side";
  return (
    <>
      <ScrollBody gap={GAP}>
        <ClaimHead claim={claim} />
        {isOpen && <Callout message={stakesFor(booking)} />}
        <ClaimRecord claim={claim} />
      </ScrollBody>
      {isOpen && <ActionBar primary={{ label, onPress: () => setIsWriting(true) }} />}
    </>
  );
}

export const FiledClaim = ({ booking }: { booking: Booking }) => (
  <Loaded query={useClaim(booking.id)}>{(claim) => <ClaimStanding booking={booking} claim={claim} />}</Loaded>
);
