import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { DaysWork } from "@/features/today/components/days-work";

export default function TodayScreen() {
  return (
    <Screen title="Today">
      <OwnersOnly>
        <DaysWork />
      </OwnersOnly>
    </Screen>
  );
}
