import { Screen } from "@/components/screens/screen";

export default function IdentityQueueScreen() {
  return <Screen title="IdentityQueue">{null}</Screen>;
}
