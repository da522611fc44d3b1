import { Screen } from "@/components/screens/screen";
import { AccountMenu } from "@/features/accounts/components/account-menu";

export default function AccountScreen() {
  return (
    <Screen title="Account">
      <AccountMenu />
    </Screen>
  );
}
