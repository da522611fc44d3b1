import { Screen } from "@/components/screens/screen";

export default function BuyScreen() {
  return <Screen title="Buy">{null}</Screen>;
}
