import { Screen } from "@/components/screens/screen";
import { UnitList } from "@/features/calendar/components/unit-list";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import type { ScreenProps } from "@/hooks/use-go";

export default function UnitsScreen({ route }: ScreenProps<"Units">) {
  return (
    <Screen title="Units">
      <OwnersOnly>
        <UnitList listingId={route.params.id} />
      </OwnersOnly>
    </Screen>
  );
}
