import { useState } from "react";

import { formatCents } from "@peer-rental/core/money";
import type { Debt } from "@peer-rental/core/payments";

import { Callout } from "@/components/ui/callout";
import { showOutcome } from "@/components/ui/overlay/prompts";
import { messageOf } from "@/lib/api-client";

import { usePayDebt } from "../api/books";
import { PaySheet } from "./pay-sheet";

export function DebtCallout({ debt: { id, title, reason, outstanding } }: { debt: Debt }) {
  const [isPaying, setIsPaying] = useState(false);
  const payment = usePayDebt();

  // The paid debt leaves the screen at once, and `mutate`'s own callbacks don't outlive it.
  const pay = (paymentMethodId: string) =>
    payment.mutateAsync({ params: { id }, body: { paymentMethodId, expectedTotal: outstanding } }).then(
      () => showOutcome({ title: "Paid", message: `You no longer owe anything for ${title}.` }),
      () => undefined,
    );

  return (
    <>
      <Callout
        tone="danger"
        title={`You owe ${formatCents(outstanding)} for ${title}`}
        message={`${reason} You can book again once it is paid.`}
        action={{ label: "Pay now", spokenLabel: `Pay now for ${title}`, onPress: () => setIsPaying(true) }}
      />
      <PaySheet
        visible={isPaying}
        cardsOnly
        title={title}
        amount={outstanding}
        busy={payment.isPending}
        problem={payment.error && messageOf(payment.error)}
        onPay={(methodId) => void pay(methodId)}
        onClose={() => setIsPaying(false)}
      />
    </>
  );
}
