import { Screen } from "@/components/screens/screen";

export default function MarketingScreen() {
  return <Screen title="Marketing">{null}</Screen>;
}
