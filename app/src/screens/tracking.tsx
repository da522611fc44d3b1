import { Screen } from "@/components/screens/screen";
import { OwnersOnly } from "@/features/listings/components/owners-only";
import { LinkTrackerButton } from "@/features/tracking/components/tracker-address";
import { TrackingBoard } from "@/features/tracking/components/tracking-board";

export default function TrackingScreen() {
  return (
    <Screen title="Tracking">
      <OwnersOnly>
        <LinkTrackerButton />
        <TrackingBoard />
      </OwnersOnly>
    </Screen>
  );
}
