import { PagedList } from "@/components/screens/paged-list";
import { Column } from "@/components/ui/stack";
import { TintedCard } from "@/components/ui/tinted-card";

import { useDebts } from "../api/list-debts";
import { usePaymentHistory } from "../api/list-history";
import { DebtCallout } from "./debt-callout";
import { MoneyEventLine } from "./money-timeline";
import { useOpenSubject } from "./use-open-subject";

export function PaymentHistory() {
  const debts = useDebts().data?.items ?? [];
  const openSubject = useOpenSubject();
  const owed = (
    <Column>
      {debts.map((debt) => (
        <DebtCallout key={debt.id} debt={debt} />
      ))}
    </Column>
  );
  return (
    <PagedList
      query={usePaymentHistory()}
      header={debts.length > 0 ? owed : undefined}
      empty={{
        icon: "receipt-text-outline",
        title: "No payments yet",
        message: "Once you book or buy something, every hold, charge and refund shows here.",
      }}
      renderItem={(event) => {
        // A hold or a refused charge may be for an order that never came to exist.
        const hasOrder = event.kind !== "hold" && event.state !== "declined" && event.state !== "confirming";
        return (
          <TintedCard onPress={openSubject(hasOrder ? event.subject : null)}>
            <MoneyEventLine event={event} withTitle />
          </TintedCard>
        );
      }}
    />
  );
}
