import { Screen } from "@/components/screens/screen";

export default function FlagScreen() {
  return <Screen title="Flag">{null}</Screen>;
}
