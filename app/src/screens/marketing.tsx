import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { MarketingBoard } from "@/features/marketing/components/marketing-board";

export default function MarketingScreen() {
  return (
    <Screen title="Marketing">
      <OwnersOnly>
        <MarketingBoard />
      </OwnersOnly>
    </Screen>
  );
}
