import { Screen } from "@/components/screens/screen";
import { BlockedList } from "@/features/accounts/components/blocked-list";

export default function BlockedPeopleScreen() {
  return (
    <Screen title="Blocked people">
      <BlockedList />
    </Screen>
  );
}
