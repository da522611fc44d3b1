import { Loaded } from "@/components/screens/loaded";
import { Screen } from "@/components/screens/screen";
import { useListing } from "@/features/listings/api/listings";
import { PurchaseReview } from "@/features/sales/components/purchase-review";
import type { ScreenProps } from "@/hooks/use-go";

export default function BuyScreen({ route }: ScreenProps<"Buy">) {
  return (
    <Screen title="Buy">
      <Loaded query={useListing(route.params.id)}>{(listing) => <PurchaseReview listing={listing} />}</Loaded>
    </Screen>
  );
}
