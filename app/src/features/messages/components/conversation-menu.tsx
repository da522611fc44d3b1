import type { Conversation } from "@peer-rental/core/messages";

import { HeaderActions } from "@/components/screens/screen";
import { MoreMenu } from "@/components/ui/overlay/more-menu";
import { useBlock } from "@/features/accounts/api/blocking";
import { useGo } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

export function ConversationMenu({ conversation, onReport }: { conversation: Conversation; onReport: () => void }) {
  const { other, closedBecause } = conversation;
  const go = useGo();
  const block = useBlock(other);
  const choices = [
    { icon: "account-circle-outline", label: "View profile", onPress: () => go.navigate("Person", { id: other.id }) },
    ...(other.isFormer ? [] : [{ icon: "flag-outline", label: "Report a message", onPress: onReport }]),
    ...(closedBecause ? [] : [{ icon: "account-cancel-outline", label: "Block", onPress: block }]),
  ];
  return (
    <HeaderActions>
      <MoreMenu subject={other.displayName} choices={choices} color={useColors().onHeader} />
    </HeaderActions>
  );
}
