import { Screen } from "@/components/screens/screen";
import { StarterList } from "@/features/search/components/starter-list";

export default function StartersScreen() {
  return (
    <Screen title="Shop by project">
      <StarterList />
    </Screen>
  );
}
