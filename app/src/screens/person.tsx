import { Screen } from "@/components/screens/screen";

export default function PersonScreen() {
  return <Screen title="Person">{null}</Screen>;
}
