import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey } from "@tanstack/react-query";
import { getRandomValues } from "expo-crypto";

import { joinOrStart } from "@/utils/join-or-start";

import { onSessionEnd } from "./session";

const inFlight = new Map<string, Promise<unknown>>();
/** A copy of the stored keys, for a device whose storage is full. */
const undecided = new Map<string, string>();

onSessionEnd(() => {
  inFlight.clear();
  undecided.clear();
});

// A browser has `randomUUID` only over HTTPS.
const newKey = () => getRandomValues(new Uint32Array(4)).join("-");
const ignore = () => undefined;

async function takeKey(name: string): Promise<string> {
  const key = undecided.get(name) ?? (await AsyncStorage.getItem(name).catch(ignore)) ?? newKey();
  undecided.set(name, key);
  await AsyncStorage.setItem(name, key).catch(ignore);
  return key;
}

async function dropKey(name: string): Promise<void> {
  undecided.delete(name);
  await AsyncStorage.removeItem(name).catch(ignore);
}

/**
 * Sends a request under an idempotency key. The key is stored before the request leaves and kept until the server has said
 * yes or no, so the same request from any screen, even after a restart, is a retry. After an answer it is a new action.
 */
export function withRequestKey<Answer>(
  request: unknown[],
  send: (key: string) => Promise<Answer>,
  isUndecided: (error: unknown) => boolean,
): Promise<Answer> {
  const name = `request:${hashKey(request)}`;
  return joinOrStart(inFlight as Map<string, Promise<Answer>>, name, async () => {
    try {
      const answer = await send(await takeKey(name));
      await dropKey(name);
      return answer;
    } catch (error) {
      if (!isUndecided(error)) await dropKey(name);
      throw error;
    }
  });
}
