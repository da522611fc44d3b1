import { Screen } from "@/components/screens/screen";
import { EarningsReport } from "@/features/reports/components/earnings-report";

export default function EarningsScreen() {
  return (
    <Screen title="Earnings">
      <EarningsReport />
    </Screen>
  );
}
