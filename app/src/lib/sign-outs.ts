import { signInRoutes } from "@peer-rental/core/accounts";
import { ApiError } from "@peer-rental/core/api";

import { callApi, isUnreachable } from "./api-client";
import { checkServer, onOnlineChange } from "./network";
import { UNENDED_SESSIONS } from "./session";
import { loadSecret, saveSecret } from "./token-storage";

const loadTokens = async () => (await loadSecret(UNENDED_SESSIONS).catch(() => null))?.split(" ") ?? [];
const saveTokens = (tokens: string[]) => saveSecret(UNENDED_SESSIONS, tokens.join(" ") || null);

/** Ends on the server each session that this device has left. One that can't be ended yet stays for the next try. */
export async function endLeftSessions(): Promise<void> {
  for (const token of await loadTokens()) {
    try {
      await callApi(signInRoutes.signOut, {}, { token });
    } catch (error) {
      // Once the app knows that it is offline, it notices when the server is back.
      if (isUnreachable(error)) checkServer();
      const hasEnded = error instanceof ApiError && error.status === 401;
      if (!hasEnded) return;
    }
    await saveTokens((await loadTokens()).filter((other) => other !== token));
  }
}

/** Keeps a token only so that its session can be ended, now or once the network is back. */
export async function noteLeftSession(token: string): Promise<void> {
  await saveTokens([...(await loadTokens()), token]);
}

/** Tries now, and whenever the app comes back online. Gives the way to stop. */
export function keepEndingLeftSessions(): () => void {
  void endLeftSessions();
  return onOnlineChange((isOnline) => void (isOnline && endLeftSessions()));
}
