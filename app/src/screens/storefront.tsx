import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { StorefrontEditor } from "@/features/storefronts/components/storefront-editor";

export default function StorefrontScreen() {
  return (
    <Screen title="Storefront">
      <OwnersOnly>
        <StorefrontEditor />
      </OwnersOnly>
    </Screen>
  );
}
