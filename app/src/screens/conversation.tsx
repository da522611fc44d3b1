import { useCallback, useState } from "react";

import { Screen } from "@/components/screens/screen";
import { useConversation, useConversationId } from "@/features/messages/api/conversations";
import { ConversationMenu } from "@/features/messages/components/conversation-menu";
import { ConversationView } from "@/features/messages/components/conversation-view";
import type { ScreenProps } from "@/hooks/use-go";

export default function ConversationScreen({ route, navigation }: ScreenProps<"Conversation">) {
  const { id: openedAs, draft } = route.params;
  const id = useConversationId(openedAs);
  const conversation = useConversation(id);
  const [isReporting, setIsReporting] = useState(false);
  // Left in the address, the draft would come back on a reload after it was sent.
  const dropDraft = useCallback(() => navigation.setParams({ draft: undefined }), [navigation]);

  function report(messageId: string) {
    setIsReporting(false);
    navigation.navigate("Report", { subject: "message", id: messageId });
  }

  return (
    <Screen title={conversation?.other.displayName ?? "Conversation"}>
      {conversation && <ConversationMenu conversation={conversation} onReport={() => setIsReporting(true)} />}
      <ConversationView
        key={openedAs}
        id={id}
        conversation={conversation}
        reporting={isReporting ? { onChoose: report, onCancel: () => setIsReporting(false) } : undefined}
        suggestion={draft}
        onSuggestionTaken={dropDraft}
      />
    </Screen>
  );
}
