import { Screen } from "@/components/screens/screen";
import { RenterIdentity } from "@/features/accounts/components/renter-identity";

export default function VerifyIdentityScreen() {
  return (
    <Screen title="Verify your identity">
      <RenterIdentity />
    </Screen>
  );
}
