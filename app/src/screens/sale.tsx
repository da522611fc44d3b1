import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useStartConversation } from "@/features/messages/api/conversations";
import { useSale } from "@/features/sales/api/sales";
import { SaleDetail } from "@/features/sales/components/sale-detail";
import type { ScreenProps } from "@/hooks/use-go";

export default function SaleScreen({ route }: ScreenProps<"Sale">) {
  const { start, isStarting } = useStartConversation();
  return (
    <Screen title="Sale">
      <Loaded query={useSale(route.params.id)}>
        {(sale) => (
          <SaleDetail sale={sale} messaging={{ busy: isStarting, onPress: () => start({ saleId: sale.id }) }} />
        )}
      </Loaded>
    </Screen>
  );
}
