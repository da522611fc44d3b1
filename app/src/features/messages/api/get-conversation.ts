import { useEffect } from "react";

import { type Conversation, messageRoutes } from "@peer-rental/core/messages";

import { useApiQuery } from "@/hooks/use-api-query";
import { useIsOnline } from "@/lib/network";

import { useOutbox } from "../outbox";
import { isStandIn, openStandIn } from "../stand-in";
import { useConversations } from "./list-conversations";

/** Swaps a stand-in for the real id once the server can be reached. */
export function useConversationId(openedAs: string): string {
  const id = useOutbox(({ realIds }) => realIds[openedAs] ?? openedAs);
  const isOnline = useIsOnline();
  useEffect(() => {
    // The outbox asks again for each message, and shows a refusal there.
    if (isOnline && isStandIn(id)) openStandIn(id).catch(() => undefined);
  }, [id, isOnline]);
  return id;
}

/** Until it has loaded, and offline, the list's copy is used. */
export function useConversation(id: string): Conversation | undefined {
  const listed = useConversations({ enabled: false }).data?.find((conversation) => conversation.id === id);
  return useApiQuery(messageRoutes.get, { params: { id } }, { enabled: !isStandIn(id) }).data ?? listed;
}
