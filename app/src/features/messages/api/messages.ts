import { useEffect } from "react";

import { messageRoutes } from "@peer-rental/core/messages";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages } from "@/hooks/use-api-query";
import { useIsWatched } from "@/hooks/use-is-watched";
import { useIsOnline } from "@/lib/network";

import { isStandIn } from "../stand-in";

/** Newest first. */
export const useHistory = (id: string) =>
  useApiPages(messageRoutes.history, { params: { id }, query: { limit: 40 } }, { enabled: !isStandIn(id) });

/** Marks a conversation as read up to a message, once someone is looking at it. */
export function useMarkRead(id: string, upTo: string | undefined): void {
  const { mutate } = useApiMutation(messageRoutes.read, { quiet: true });
  const isWatched = useIsWatched();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (upTo && isWatched && isOnline) mutate({ params: { id }, body: { upTo } });
  }, [id, upTo, isWatched, isOnline, mutate]);
}
