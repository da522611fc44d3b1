import { Screen } from "@/components/screens/screen";

export default function PayoutsScreen() {
  return <Screen title="Payouts">{null}</Screen>;
}
