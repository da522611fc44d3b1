import { type ConversationSubject, messageRoutes } from "@peer-rental/core/messages";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useGo } from "@/hooks/use-go";
import { isUnreachable, messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";

import { standInFor } from "../stand-in";

/** `start` opens the conversation about a listing or a booking, which it makes if there is none. */
export function useStartConversation() {
  const go = useGo();
  const { mutateAsync, isPending } = useApiMutation(messageRoutes.start, { quiet: true });
  const open = (id: string) => go.navigate("Conversation", { id });
  const start = (body: ConversationSubject) =>
    void mutateAsync({ body }).then(
      ({ id }) => open(id),
      (error) => (isUnreachable(error) ? open(standInFor(body)) : showToast(messageOf(error))),
    );
  return { start, isStarting: isPending };
}
