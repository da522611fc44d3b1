import { Screen } from "@/components/screens/screen";
import { SavedMethods } from "@/features/payments/components/saved-methods";

export default function PaymentMethodsScreen() {
  return (
    <Screen title="Payment methods">
      <SavedMethods />
    </Screen>
  );
}
