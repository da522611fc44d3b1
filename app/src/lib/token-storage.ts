import * as SecureStore from "expo-secure-store";

const KEY = "session-token";

export const loadToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const saveToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
