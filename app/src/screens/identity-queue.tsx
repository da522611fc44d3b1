import { Screen } from "@/components/screens/screen";
import { IdentityQueue } from "@/features/moderation/components/identity-queue";

export default function IdentityQueueScreen() {
  return (
    <Screen title="Identity queue">
      <IdentityQueue />
    </Screen>
  );
}
