import { Screen } from "@/components/screens/screen";
import { PaymentHistory } from "@/features/payments/components/payment-history";

export default function PaymentHistoryScreen() {
  return (
    <Screen title="Payment history">
      <PaymentHistory />
    </Screen>
  );
}
