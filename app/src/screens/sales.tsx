import { Screen } from "@/components/screens/screen";
import { SaleList } from "@/features/sales/components/sale-list";

export default function SalesScreen() {
  return (
    <Screen title="Purchases and sales">
      <SaleList />
    </Screen>
  );
}
