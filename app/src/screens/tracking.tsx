import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { TrackingBoard } from "@/features/tracking/components/tracking-board";

export default function TrackingScreen() {
  return (
    <Screen title="Tracking">
      <OwnersOnly>
        <TrackingBoard />
      </OwnersOnly>
    </Screen>
  );
}
