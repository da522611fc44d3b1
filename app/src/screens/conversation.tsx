import { useCallback } from "react";

import { HeaderActions, Screen } from "@/components/screens/screen";
import { IconAction } from "@/components/ui/icon-action";
import { useConversation, useConversationId } from "@/features/messages/api/conversations";
import { ConversationView } from "@/features/messages/components/conversation-view";
import type { ScreenProps } from "@/hooks/use-go";
import { useColors } from "@/lib/theme";

export default function ConversationScreen({ route, navigation }: ScreenProps<"Conversation">) {
  const { id: openedAs, draft } = route.params;
  const id = useConversationId(openedAs);
  const conversation = useConversation(id);
  const { onHeader } = useColors();
  // Left in the address, the draft would come back on a reload after it was sent.
  const dropDraft = useCallback(() => navigation.setParams({ draft: undefined }), [navigation]);

  return (
    <Screen title={conversation?.other.displayName ?? "Conversation"}>
      {conversation && (
        <HeaderActions>
          <IconAction
            icon="account-circle-outline"
            label="View profile"
            color={onHeader}
            onPress={() => navigation.navigate("Person", { id: conversation.other.id })}
          />
        </HeaderActions>
      )}
      <ConversationView
        key={openedAs}
        id={id}
        conversation={conversation}
        suggestion={draft}
        onSuggestionTaken={dropDraft}
      />
    </Screen>
  );
}
