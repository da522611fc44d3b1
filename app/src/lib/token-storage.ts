import * as SecureStore from "expo-secure-store";

export const loadSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name);

export const saveSecret = (name: string, secret: string | null): Promise<void> =>
  secret ? SecureStore.setItemAsync(name, secret) : SecureStore.deleteItemAsync(name);
