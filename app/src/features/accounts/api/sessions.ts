import { signInRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { callApi } from "@/lib/api-client";
import { leaveSession, switchSession } from "@/lib/session";

// Longer than usual, as the server waits for the mail server or the SMS gateway.
export const useSendCode = () => useApiMutation(signInRoutes.sendCode, { quiet: true, timeoutMs: 30_000 });

export const useRedeemCode = () =>
  useApiMutation(signInRoutes.signIn, { quiet: true, onSuccess: ({ token }) => switchSession(token) });

/** It doesn't wait for the server, so that signing out works offline too. */
export function signOut(): Promise<void> {
  callApi(signInRoutes.signOut, {}).catch(() => undefined);
  return leaveSession();
}

export const useSignOutEverywhere = () => useApiMutation(signInRoutes.signOutEverywhere, { onSuccess: leaveSession });
