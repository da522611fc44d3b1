import { Screen } from "@/components/screens/screen";
import { AdminHome } from "@/features/moderation/components/admin-home";

export default function AdminScreen() {
  return (
    <Screen title="Admin">
      <AdminHome />
    </Screen>
  );
}
