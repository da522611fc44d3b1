import { useState } from "react";

import { formatCents } from "@peer-rental/core/money";
import type { WaitingRefund } from "@peer-rental/core/payments";

import { Callout } from "@/components/ui/callout";
import { showOutcome } from "@/components/ui/overlay/prompts";

import { useDirectRefund } from "../api/books";
import { PaySheet } from "./pay-sheet";

export function WaitingRefundCallout({ refund: { id, title, amount } }: { refund: WaitingRefund }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const sending = useDirectRefund();

  // Sent or refused, this refund leaves the screen, so the outcome is shown outside it.
  const send = (paymentMethodId: string) =>
    sending.mutateAsync({ params: { id }, body: { paymentMethodId } }).then(
      () => showOutcome({ title: "Refund sent", message: `${formatCents(amount)} is on its way.` }),
      () => undefined,
    );

  return (
    <>
      <Callout
        tone="warning"
        title={`Where should we send ${formatCents(amount)}?`}
        message={`Your payment for ${title} is too old to refund the way it came.`}
        action={{
          label: "Choose",
          spokenLabel: `Choose where the refund for ${title} goes`,
          onPress: () => setIsChoosing(true),
        }}
      />
      <PaySheet
        visible={isChoosing}
        title={title}
        amount={amount}
        actionLabel="Receive"
        methodsLabel="Send it to"
        busy={sending.isPending}
        onPay={(methodId) => void send(methodId)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
