import { Screen } from "@/components/screens/screen";

export default function CheckoutScreen() {
  return <Screen title="Checkout">{null}</Screen>;
}
