import type { Quote } from "@peer-rental/core/quotes";

import { PillButton } from "@/components/ui/pill-button";
import { useStartConversation } from "@/features/messages/api/conversations";

import { isAskedOfMe } from "./quote-head";

export function MessageButton({ quote }: { quote: Quote }) {
  const conversation = useStartConversation();
  if (quote.other.isFormer) return null;
  return (
    <PillButton
      kind="tonal"
      icon="chat-outline"
      label={`Message the ${isAskedOfMe(quote) ? "renter" : "owner"}`}
      busy={conversation.isStarting}
      onPress={() => conversation.start({ quoteId: quote.id })}
    />
  );
}
