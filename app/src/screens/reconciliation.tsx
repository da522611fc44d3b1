import { Screen } from "@/components/screens/screen";
import { ReconciliationReport } from "@/features/payments/components/reconciliation-report";

export default function ReconciliationScreen() {
  return (
    <Screen title="Reconciliation">
      <ReconciliationReport />
    </Screen>
  );
}
