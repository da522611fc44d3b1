import { Screen } from "@/components/screens/screen";

export default function FleetScreen() {
  return <Screen title="Fleet">{null}</Screen>;
}
