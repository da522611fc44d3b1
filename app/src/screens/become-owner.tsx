import { Screen } from "@/components/screens/screen";
import { OwnerSteps } from "@/features/accounts/components/owner-steps";
import { PayoutAccountCard } from "@/features/payouts/components/payout-account-card";

export default function BecomeOwnerScreen() {
  return (
    <Screen title="Become an owner">
      <OwnerSteps payoutAccount={<PayoutAccountCard />} />
    </Screen>
  );
}
