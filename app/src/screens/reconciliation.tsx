import { Screen } from "@/components/screens/screen";

export default function ReconciliationScreen() {
  return <Screen title="Reconciliation">{null}</Screen>;
}
