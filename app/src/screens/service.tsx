import { Screen } from "@/components/screens/screen";

export default function ServiceScreen() {
  return <Screen title="Service">{null}</Screen>;
}
