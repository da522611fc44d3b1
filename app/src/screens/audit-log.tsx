import { Screen } from "@/components/screens/screen";

export default function AuditLogScreen() {
  return <Screen title="AuditLog">{null}</Screen>;
}
