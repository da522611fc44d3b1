import { Screen } from "@/components/screens/screen";

export default function FlagQueueScreen() {
  return <Screen title="FlagQueue">{null}</Screen>;
}
