import { Screen } from "@/components/screens/screen";
import { ClaimQueue } from "@/features/claims/components/claim-queue";

export default function ClaimQueueScreen() {
  return (
    <Screen title="Claims queue">
      <ClaimQueue />
    </Screen>
  );
}
