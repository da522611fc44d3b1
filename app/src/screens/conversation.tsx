import { Screen } from "@/components/screens/screen";

export default function ConversationScreen() {
  return <Screen title="Conversation">{null}</Screen>;
}
