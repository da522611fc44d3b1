import { View } from "react-native";
import { Text } from "react-native-paper";

import { PagedList } from "@/components/screens/paged-list";
import { TintedCard } from "@/components/ui/tinted-card";
import { Muted } from "@/components/ui/typography";
import { useWideGrid } from "@/hooks/use-card-columns";
import { describeInstant } from "@/utils/instants";

import { useAuditLog } from "../api/flags";
import { SubjectLinks } from "./subject-links";

/** With `userId`, only what was done about that user. */
export const AuditLog = ({ userId }: { userId?: string }) => (
  <PagedList
    query={useAuditLog(userId)}
    columns={useWideGrid()}
    empty={{
      icon: "history",
      title: "Nothing yet",
      message: "Each decision by an admin is kept here with its reason.",
    }}
    renderItem={(entry) => (
      <TintedCard>
        <View>
          <Text variant="titleMedium">{entry.action}</Text>
          <Muted>
            {entry.admin.displayName} · {describeInstant(entry.createdAt)}
          </Muted>
        </View>
        <Text variant="bodyMedium">{entry.reason}</Text>
        <View>
          <SubjectLinks {...entry} />
        </View>
      </TintedCard>
    )}
  />
);
