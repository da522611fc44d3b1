import { PagedList } from "@/components/screens/paged-list";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";

import { useDebts, usePaymentHistory, useWaitingRefunds } from "../api/books";
import { DebtCallout } from "./debt-callout";
import { MoneyEventLine } from "./money-timeline";
import { useOpenSubject } from "./use-open-subject";
import { WaitingRefundCallout } from "./waiting-refund-callout";

export function PaymentHistory() {
  const debts = useDebts().data?.items ?? [];
  const refunds = useWaitingRefunds().data?.items ?? [];
  const openSubject = useOpenSubject();
  const owed = (
    <Column>
      {debts.map((debt) => (
        <DebtCallout key={debt.id} debt={debt} />
      ))}
      {refunds.map((refund) => (
        <WaitingRefundCallout key={refund.id} refund={refund} />
      ))}
    </Column>
  );
  return (
    <PagedList
      query={usePaymentHistory()}
      header={debts.length + refunds.length > 0 ? owed : undefined}
      empty={{
        icon: "receipt-text-outline",
        title: "No payments yet",
        message: "Once you book or buy something, every hold, charge and refund shows here.",
      }}
      renderItem={(event) => (
        <TintedCard onPress={openSubject(event.subject)}>
          <MoneyEventLine event={event} withTitle />
        </TintedCard>
      )}
    />
  );
}
