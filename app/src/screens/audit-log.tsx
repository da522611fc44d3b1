import { Screen } from "@/components/screens/screen";
import { AuditLog } from "@/features/moderation/components/audit-log";
import type { ScreenProps } from "@/hooks/use-go";

export default function AuditLogScreen({ route }: ScreenProps<"AuditLog">) {
  return (
    <Screen title="Audit log">
      <AuditLog userId={route.params?.userId} />
    </Screen>
  );
}
