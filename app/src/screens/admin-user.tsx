import { Screen } from "@/components/screens/screen";
import { AdminUserBookings } from "@/features/bookings/components/admin-user-bookings";
import { AccountFile } from "@/features/moderation/components/account-file";
import { AdminUserMoney } from "@/features/payouts/components/admin-user-money";
import type { ScreenProps } from "@/hooks/use-go";

export default function AdminUserScreen({ route }: ScreenProps<"AdminUser">) {
  const { id } = route.params;
  return (
    <Screen title="Account details">
      <AccountFile id={id}>
        <AdminUserMoney userId={id} />
        <AdminUserBookings userId={id} />
      </AccountFile>
    </Screen>
  );
}
