import { Screen } from "@/components/screens/screen";

export default function AgentsScreen() {
  return <Screen title="Agents">{null}</Screen>;
}
