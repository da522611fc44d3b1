import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { loadToken, saveToken } from "./token-storage";

/** The token is undefined until storage has been read, and null while nobody is signed in. */
export const useSession = create<{ token: string | null | undefined }>(() => ({ token: undefined }));

const forgetters = new Set<() => void>();

/** Registers a way to forget what is held in memory about the user who is leaving. */
export const onSessionEnd = (forget: () => void): void => void forgetters.add(forget);

export async function restoreSession(): Promise<void> {
  // A keychain that was restored from another device's backup can't be read.
  useSession.setState({ token: await loadToken().catch(() => null) });
}

/** Signs in with a token, or out with null. Nothing of the previous user stays on the device. */
export async function switchSession(token: string | null): Promise<void> {
  useSession.setState({ token: undefined });
  for (const forget of forgetters) forget();
  try {
    await AsyncStorage.clear();
    await saveToken(token);
  } finally {
    useSession.setState({ token });
  }
}
