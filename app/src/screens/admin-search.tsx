import { Screen } from "@/components/screens/screen";
import { AccountSearch } from "@/features/moderation/components/account-search";

export default function AdminSearchScreen() {
  return (
    <Screen title="Find a person">
      <AccountSearch />
    </Screen>
  );
}
