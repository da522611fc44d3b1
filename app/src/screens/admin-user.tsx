import { Screen } from "@/components/screens/screen";
import { AccountFile } from "@/features/moderation/components/account-file";
import type { ScreenProps } from "@/hooks/use-go";

export default function AdminUserScreen({ route }: ScreenProps<"AdminUser">) {
  return (
    <Screen title="Account details">
      <AccountFile id={route.params.id} />
    </Screen>
  );
}
