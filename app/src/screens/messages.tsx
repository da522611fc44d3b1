import { Screen } from "@/components/screens/screen";
import { ConversationList } from "@/features/messages/components/conversation-list";

export default function MessagesScreen() {
  return (
    <Screen title="Messages">
      <ConversationList />
    </Screen>
  );
}
