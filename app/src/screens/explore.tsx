import { Screen } from "@/components/screens/screen";
import { Explorer } from "@/features/search/components/explorer";

export default function ExploreScreen() {
  return (
    <Screen title="Explore">
      <Explorer />
    </Screen>
  );
}
