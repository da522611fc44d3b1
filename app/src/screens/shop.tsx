import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useShop } from "@/features/storefronts/api/storefront";
import { Shop } from "@/features/storefronts/components/shop";
import type { ScreenProps } from "@/hooks/use-go";

export default function ShopScreen({ route }: ScreenProps<"Shop">) {
  return (
    <Screen title="Storefront">
      <Loaded query={useShop(route.params.slug)}>{(shop) => <Shop shop={shop} />}</Loaded>
    </Screen>
  );
}
