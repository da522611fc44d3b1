import { Screen } from "@/components/screens/screen";

export default function PaymentMethodsScreen() {
  return <Screen title="PaymentMethods">{null}</Screen>;
}
