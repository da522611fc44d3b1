import { Screen } from "@/components/screens/screen";

export default function ProblemScreen() {
  return <Screen title="Problem">{null}</Screen>;
}
