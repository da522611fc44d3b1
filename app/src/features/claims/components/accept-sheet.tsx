import { Divider } from "react-native-paper";

import { type ClaimWithDeposit, claimRoutes, shareClaim } from "@peer-rental/core/claims";
import { formatCents } from "@peer-rental/core/money";

import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { PillButton } from "@/components/ui/pill-button";
import { FigureRow } from "@/components/ui/rows";
import { Muted, ProblemText } from "@/components/ui/typography";
import { useBookingAction } from "@/features/bookings/api/bookings";
import { PaySheet } from "@/features/payments/components/pay-sheet";
import { messageOf } from "@/lib/api-client";

const TITLE = "Accept the claim";

/** A method is asked for only where the deposit doesn't cover the whole claim. */
export function AcceptSheet({ claim, onClose }: { claim: ClaimWithDeposit; onClose: () => void }) {
  const { id, amount, depositHeld } = claim;
  const accept = useBookingAction(claimRoutes.accept);
  const { fromDeposit } = shareClaim(amount, depositHeld);
  const rest = amount - fromDeposit;
  const problem = accept.error ? messageOf(accept.error) : undefined;
  const pay = (paymentMethodId?: string) =>
    accept.mutate({ params: { id }, body: { expectedAmount: amount, paymentMethodId } }, { onSuccess: onClose });

  const figures = (
    <>
      {fromDeposit > 0 && <FigureRow label="From your deposit" value={formatCents(fromDeposit)} />}
      {rest > 0 && <FigureRow label="Charged now" value={formatCents(rest)} />}
      <Divider />
      <FigureRow strong label="You pay in all" value={formatCents(amount)} />
      <Muted>This ends the claim. Support does not review it, and the protection plan pays nothing.</Muted>
    </>
  );
  if (rest > 0) {
    return (
      <PaySheet
        visible
        title={TITLE}
        actionLabel="Pay"
        amount={rest}
        busy={accept.isPending}
        onPay={pay}
        {...{ problem, onClose }}
      >
        {figures}
      </PaySheet>
    );
  }
  const footer = (
    <>
      {problem ? <ProblemText isSummary>{problem}</ProblemText> : null}
      <PillButton label={`Pay ${formatCents(amount)}`} busy={accept.isPending} onPress={() => pay()} />
    </>
  );
  return (
    <BottomSheet title={TITLE} footer={footer} onClose={onClose}>
      {figures}
    </BottomSheet>
  );
}
