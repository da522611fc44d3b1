import { Screen } from "@/components/screens/screen";

export default function ClaimScreen() {
  return <Screen title="Claim">{null}</Screen>;
}
