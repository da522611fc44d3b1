import { Screen } from "@/components/screens/screen";
import { TaxRates } from "@/features/tax/components/tax-rates";

export default function TaxRatesScreen() {
  return (
    <Screen title="Sales tax">
      <TaxRates />
    </Screen>
  );
}
