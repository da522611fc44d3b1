import { useEffect } from "react";

import { type Conversation, type ConversationSubject, messageRoutes } from "@peer-rental/core/messages";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages, useApiQuery } from "@/hooks/use-api-query";
import { useGo } from "@/hooks/use-go";
import { isUnreachable, messageOf } from "@/lib/api-client";
import { keepOnDevice } from "@/lib/kept-queries";
import { useIsOnline } from "@/lib/network";
import { showToast } from "@/lib/toast";

import { useOutbox } from "../outbox";
import { isStandIn, openStandIn, standInFor } from "../stand-in";

// So that a conversation with queued messages can be opened after an offline start.
keepOnDevice(messageRoutes.list);

export const useConversations = ({ enabled = true } = {}) => useApiPages(messageRoutes.list, {}, { enabled });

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
