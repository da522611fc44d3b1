import { Screen } from "@/components/screens/screen";
import { OwnerSteps } from "@/features/accounts/components/owner-steps";

export default function BecomeOwnerScreen() {
  return (
    <Screen title="Become an owner">
      <OwnerSteps payoutAccount={null} />
    </Screen>
  );
}
