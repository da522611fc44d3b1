import { Screen } from "@/components/screens/screen";

export default function ClaimDecisionScreen() {
  return <Screen title="ClaimDecision">{null}</Screen>;
}
