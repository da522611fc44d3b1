import { Screen } from "@/components/screens/screen";

export default function ReturnScreen() {
  return <Screen title="Return">{null}</Screen>;
}
