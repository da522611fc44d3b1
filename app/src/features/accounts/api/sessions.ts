import { signInRoutes } from "@peer-rental/core/accounts";

import { useApiMutation } from "@/hooks/use-api-mutation";
import { leaveSession, switchSession, useSession } from "@/lib/session";
import { endLeftSessions, noteLeftSession } from "@/lib/sign-outs";

// Longer than usual, as the server waits for the mail server or the SMS gateway.
export const useSendCode = () => useApiMutation(signInRoutes.sendCode, { quiet: true, timeoutMs: 30_000 });

export const useRedeemCode = () =>
  useApiMutation(signInRoutes.signIn, { quiet: true, onSuccess: ({ token }) => switchSession(token) });

/** It doesn't wait for the server, so that signing out works offline too. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  try {
    if (token) await noteLeftSession(token);
  } finally {
    await leaveSession();
  }
  void endLeftSessions();
}

export const useSignOutEverywhere = () => useApiMutation(signInRoutes.signOutEverywhere, { onSuccess: leaveSession });
