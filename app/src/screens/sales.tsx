import { Screen } from "@/components/screens/screen";

export default function SalesScreen() {
  return <Screen title="Sales">{null}</Screen>;
}
