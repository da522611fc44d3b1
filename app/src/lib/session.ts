import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { appLink } from "@peer-rental/core/links";

import { loadSecret, saveSecret } from "./token-storage";

const TOKEN = "session-token";
/** The tokens of sessions that were left here and that the server has yet to end. They outlast a change of user. */
export const UNENDED_SESSIONS = "unended-sessions";

/** The token is undefined until storage has been read, and null while nobody is signed in. */
export const useSession = create<{ token: string | null | undefined }>(() => ({ token: undefined }));

/** Where the app opens next, in place of the address that it was left at. */
export const useFirstLink = create<{ link?: string }>(() => ({}));

type Forget = (ending: { isByChoice: boolean }) => void;
const forgetters = new Set<Forget>();

/** Registers a way to forget what is held in memory about the user who is leaving. */
export const onSessionEnd = (forget: Forget): void => void forgetters.add(forget);

export async function restoreSession(): Promise<void> {
  // A keychain that was restored from another device's backup can't be read.
  useSession.setState({ token: await loadSecret(TOKEN).catch(() => null) });
}

/** Signs in with a token, or out with null. It clears the device's storage, and what is held in memory. */
export async function switchSession(token: string | null, ending = { isByChoice: false }): Promise<void> {
  useSession.setState({ token: undefined });
  for (const forget of forgetters) forget(ending);
  try {
    const names = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(names.filter((name) => name !== UNENDED_SESSIONS));
    await saveSecret(TOKEN, token);
  } finally {
    useSession.setState({ token });
  }
}

/** Signs out by choice. Unlike after a lapsed session, the next sign-in starts from Explore. */
export function leaveSession(): Promise<void> {
  useFirstLink.setState({ link: appLink("Explore") });
  return switchSession(null, { isByChoice: true });
}
