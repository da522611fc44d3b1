import { Screen } from "@/components/screens/screen";

export default function HandoverScreen() {
  return <Screen title="Handover">{null}</Screen>;
}
