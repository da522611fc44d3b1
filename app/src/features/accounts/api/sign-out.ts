import { signInRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { callApi } from "@/lib/api-client";
import { leaveSession } from "@/lib/session";

/** It doesn't wait for the server, so that signing out works offline too. */
export function signOut(): Promise<void> {
  callApi(signInRoutes.signOut, {}).catch(() => undefined);
  return leaveSession();
}

export const useSignOutEverywhere = () => useApiMutation(signInRoutes.signOutEverywhere, { onSuccess: leaveSession });
