import { Screen } from "@/components/screens/screen";

export default function AgentScreen() {
  return <Screen title="Agent">{null}</Screen>;
}
