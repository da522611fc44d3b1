import { type Conversation, messageRoutes } from "@peer-rental/core/messages";

import { useApiQuery } from "@/hooks/use-api-query";

import { useConversations } from "./list-conversations";

/** Until it has loaded, and offline, the list's copy stands in. */
export function useConversation(id: string): Conversation | undefined {
  const listed = useConversations({ enabled: false }).data?.find((conversation) => conversation.id === id);
  return useApiQuery(messageRoutes.get, { params: { id } }).data ?? listed;
}
