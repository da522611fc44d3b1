import { Screen } from "@/components/screens/screen";

export default function ExtendScreen() {
  return <Screen title="Extend">{null}</Screen>;
}
