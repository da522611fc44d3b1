import { useRef } from "react";

import { type UseMutationResult, hashKey, useMutation } from "@tanstack/react-query";

import type { Route, RouteInput, RouteOutput, Topic } from "@peer-rental/core/api";

import { callApi, isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { refreshTopics } from "@/lib/query-client";
import { showToast } from "@/lib/toast";
import { joinOrStart } from "@/utils/join-or-start";

import { useStableCallback } from "./use-stable-callback";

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
  const inFlight = useRef(new Map<string, Promise<RouteOutput<R>>>());

  const mutation: UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> = useMutation({
    mutationFn: (input) => callApi(route, input, { timeoutMs }),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError(error, input) {
      if (quiet) return;
      showToast(
        messageOf(error),
        isOutcomeUnknown(error) ? { label: "Retry", run: () => mutation.mutate(input) } : undefined,
      );
    },
    // A refusal often means that the screen is out of date, so it refreshes too.
    onSettled(_output, error) {
      if (!isOutcomeUnknown(error)) void refreshTopics([route.topic, ...refreshes]);
    },
  });

  // A second tap can land before the button is drawn as busy. It joins the first, so that `onSuccess` runs once too.
  const mutateAsync: typeof mutation.mutateAsync = useStableCallback((...call) => {
    const start = () => mutation.mutateAsync(...call);
    return route.method === "POST" ? joinOrStart(inFlight.current, hashKey([call[0]]), start) : start();
  });
  const mutate: typeof mutation.mutate = useStableCallback(
    (...call) => void mutateAsync(...call).catch(() => undefined),
  );
  return { ...mutation, mutate, mutateAsync };
}
