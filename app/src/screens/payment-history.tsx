import { Screen } from "@/components/screens/screen";

export default function PaymentHistoryScreen() {
  return <Screen title="PaymentHistory">{null}</Screen>;
}
