import { useRef } from "react";

import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import type { Route, RouteInput, RouteOutput, Topic } from "@peer-rental/core/api";

import { callApi, isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { refreshTopics } from "@/lib/query-client";
import { showToast } from "@/lib/toast";

interface MutationTuning<R extends Route> {
  /** Topics to fetch again besides the route's own. */
  refreshes?: Topic[];
  /** Set where the caller shows the failure itself, as a form does. Otherwise it is a toast. */
  quiet?: boolean;
  timeoutMs?: number;
  onSuccess?: (output: RouteOutput<R>, input: RouteInput<R>) => void;
}

export function useApiMutation<R extends Route>(
  route: R,
  { refreshes = [], quiet = false, timeoutMs, onSuccess }: MutationTuning<R> = {},
): UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> {
  // A request keeps its key until the server has said yes or no, so a double tap or a retry moves money once.
  const undecided = useRef(new Map<string, string>());

  async function send(input: RouteInput<R>) {
    if (!route.movesMoney) return callApi(route, input, { timeoutMs });
    const request = JSON.stringify(input);
    const idempotencyKey = undecided.current.get(request) ?? randomUUID();
    undecided.current.set(request, idempotencyKey);
    return callApi(route, input, { timeoutMs, idempotencyKey });
  }

  const mutation: UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> = useMutation({
    mutationFn: send,
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError(error, input) {
      if (quiet) return;
      showToast(
        messageOf(error),
        isOutcomeUnknown(error) ? { label: "Retry", run: () => mutation.mutate(input) } : undefined,
      );
    },
    // A refusal often means that the screen is out of date, so it refreshes too.
    onSettled(_output, error, input) {
      if (isOutcomeUnknown(error)) return;
      undecided.current.delete(JSON.stringify(input));
      void refreshTopics([route.topic, ...refreshes]);
    },
  });
  return mutation;
}
