import { Screen } from "@/components/screens/screen";
import { PayoutsOverview } from "@/features/payouts/components/payouts-overview";

export default function PayoutsScreen() {
  return (
    <Screen title="Payouts">
      <PayoutsOverview />
    </Screen>
  );
}
