import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain.
const KEY = "session-token";

export const loadToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);

export const saveToken = (token: string | null): Promise<void> =>
  token ? AsyncStorage.setItem(KEY, token) : AsyncStorage.removeItem(KEY);
