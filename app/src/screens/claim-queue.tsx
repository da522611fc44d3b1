import { Screen } from "@/components/screens/screen";

export default function ClaimQueueScreen() {
  return <Screen title="ClaimQueue">{null}</Screen>;
}
