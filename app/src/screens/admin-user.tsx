import { Screen } from "@/components/screens/screen";

export default function AdminUserScreen() {
  return <Screen title="AdminUser">{null}</Screen>;
}
