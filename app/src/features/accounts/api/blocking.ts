import { type Person, blockingRoutes } from "@peer-rental/core/accounts";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useApiPages } from "@/hooks/use-api-query";
import { showToast } from "@/lib/toast";

type Named = Pick<Person, "id" | "displayName">;

export const useBlockedPeople = () => useApiPages(blockingRoutes.list, {});

export function useUnblock({ id, displayName }: Named) {
  const { mutate, isPending } = useApiMutation(blockingRoutes.unblock, {
    refreshes: ["messages", "projects"],
    onSuccess: () => showToast(`${displayName} is unblocked.`),
  });
  return { unblock: () => mutate({ params: { id } }), isPending };
}

/** Gives a function that asks first. */
export function useBlock({ id, displayName }: Named): () => void {
  const { mutate } = useApiMutation(blockingRoutes.block, {
    refreshes: ["messages", "projects", "quotes", "bookings"],
    onSuccess: () => showToast(`${displayName} is blocked.`),
  });
  const question = {
    title: `Block ${displayName}?`,
    message:
      "Neither of you can message, book, buy or ask for a quote from the other. Waiting requests and quotes end. " +
      "Bookings under way go on. We don't tell them that you blocked them.",
    confirmLabel: "Block",
    destructive: true,
  };
  return () => void askToConfirm(question).then((isSure) => isSure && mutate({ params: { id } }));
}
