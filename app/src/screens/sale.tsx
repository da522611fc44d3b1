import { Screen } from "@/components/screens/screen";

export default function SaleScreen() {
  return <Screen title="Sale">{null}</Screen>;
}
