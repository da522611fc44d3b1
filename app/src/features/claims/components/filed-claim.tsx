import { useState } from "react";

import { type Booking, isOpenClaim } from "@peer-rental/core/bookings";
import { type ClaimWithDeposit, claimRoutes } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { Loaded } from "@/components/screens/loaded";
import { ScrollBody } from "@/components/screens/scroll-body";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { GAP } from "@/lib/theme";

import { useClaim } from "../api/claims";
import { AcceptSheet } from "./accept-sheet";
import { AnswerForm } from "./answer-form";
import { ClaimForm } from "./claim-form";
import { ClaimHead, ClaimRecord } from "./claim-record";

function stakesOf({ side, depositHeld, answer }: ClaimWithDeposit): string {
  if (side === "owner") {
    const again = answer ? " If you change it, the renter is asked to answer again." : "";
    return `Unless the renter accepts it, support compares the photos and decides. Your payout waits until then.${again}`;
  }
  const exposure =
    depositHeld > 0
      ? `At most your ${formatCents(depositHeld)} deposit can be taken`
      : "Only a deposit can be taken from you";
  return `Unless you accept it, support reads both sides and decides. ${exposure}; the protection plan pays any rest.`;
}

function ClaimStanding({ booking, claim }: { booking: Booking; claim: ClaimWithDeposit }) {
  const edit = useBookingAction(claimRoutes.edit);
  const [isWriting, setIsWriting] = useState(false);
  const [isAccepting, setIsAccepting] = useState(false);
  const stopWriting = () => setIsWriting(false);
  const isOwner = booking.side === "owner";
  const isOpen = isOpenClaim(claim);

  if (isWriting && !isOwner) return <AnswerForm claim={claim} onDone={stopWriting} />;
  if (isWriting) {
    return (
      <ClaimForm
        draft={`claim:${claim.id}`}
        cover={booking.coverLeft + claim.amount}
        claim={claim}
        terms={stakesOf(claim)}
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
        {isOpen && !isOwner && !claim.answer && claim.earlier.length > 0 && (
          <Callout
            tone="warning"
            title="The owner changed this claim"
            message="Your answer was to the earlier version, so please answer again."
          />
        )}
        {isOpen && <Callout message={stakesOf(claim)} />}
        <ClaimRecord claim={claim} />
      </ScrollBody>
      {isOpen && (
        <ActionBar
          primary={{ label, onPress: () => setIsWriting(true) }}
          secondary={isOwner ? undefined : { label: "Accept and pay", onPress: () => setIsAccepting(true) }}
        />
      )}
      {isOpen && isAccepting && <AcceptSheet claim={claim} onClose={() => setIsAccepting(false)} />}
    </>
  );
}

export const FiledClaim = ({ booking, claimId }: { booking: Booking; claimId?: string }) => (
  <Loaded query={useClaim(booking.id, claimId)}>{(claim) => <ClaimStanding booking={booking} claim={claim} />}</Loaded>
);
