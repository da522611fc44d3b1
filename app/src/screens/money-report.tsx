import { Screen } from "@/components/screens/screen";
import { MoneyReport } from "@/features/reports/components/money-report";

export default function MoneyReportScreen() {
  return (
    <Screen title="Money report">
      <MoneyReport />
    </Screen>
  );
}
