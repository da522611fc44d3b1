import { type ConversationSubject, messageRoutes } from "@peer-rental/core/messages";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useGo } from "@/hooks/use-go";

/** `start` opens the conversation about a listing or a booking, which it makes if there is none. */
export function useStartConversation() {
  const go = useGo();
  const { mutate, isPending } = useApiMutation(messageRoutes.start, {
    onSuccess: ({ id }) => go.navigate("Conversation", { id }),
  });
  return { start: (body: ConversationSubject) => mutate({ body }), isStarting: isPending };
}
