import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain.
export const loadSecret = (name: string): Promise<string | null> => AsyncStorage.getItem(name);

export const saveSecret = (name: string, secret: string | null): Promise<void> =>
  secret ? AsyncStorage.setItem(name, secret) : AsyncStorage.removeItem(name);
