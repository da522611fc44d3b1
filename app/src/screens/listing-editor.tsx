import { Screen } from "@/components/screens/screen";
import { PriceAdvisor } from "@/features/assistant/components/price-advisor";
import { ListingEditor } from "@/features/listings/components/editor/listing-editor";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import type { ScreenProps } from "@/hooks/use-go";

export default function ListingEditorScreen({ route }: ScreenProps<"ListingEditor">) {
  const { id, copyOf } = route.params ?? {};
  return (
    <Screen title={id ? "Edit listing" : copyOf ? "Copy listing" : "New listing"}>
      <OwnersOnly>
        <ListingEditor
          id={id}
          copyOf={copyOf}
          renderPriceAdvice={(item, apply, rateDay) => <PriceAdvisor item={item} current={rateDay} onApply={apply} />}
        />
      </OwnersOnly>
    </Screen>
  );
}
