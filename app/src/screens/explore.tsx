import { Screen } from "@/components/screens/screen";

export default function ExploreScreen() {
  return <Screen title="Explore">{null}</Screen>;
}
