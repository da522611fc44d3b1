import { Screen } from "@/components/screens/screen";
import { TaxReport } from "@/features/tax/components/tax-report";

export default function TaxReportScreen() {
  return (
    <Screen title="Sales tax report">
      <TaxReport />
    </Screen>
  );
}
