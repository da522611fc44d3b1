import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Message, MessageContent } from "@peer-rental/core/messages";

import { onSessionEnd } from "@/lib/session";

const ARRIVALS_KEPT = 100;

export interface Unsent extends MessageContent {
  clientId: string;
  conversationId: string;
  /** Why the server refused it. It then stays where it is, and the queue goes past it. */
  problem?: string;
}

interface Outbox {
  /** Oldest first. A message leaves only when the server says that it has it. */
  queue: Unsent[];
  /** What the socket has brought lately, to show until the fetched history includes it. */
  arrivals: Message[];
  /** The conversation that each stand-in turned out to be. */
  realIds: Record<string, string>;
}

const EMPTY: Outbox = { queue: [], arrivals: [], realIds: {} };

export const useOutbox = create<Outbox>()(
  persist(() => EMPTY, {
    name: "outbox",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ queue }) => ({ queue }),
  }),
);

onSessionEnd(() => void useOutbox.setState(EMPTY));

const changeQueue = (change: (queue: Unsent[]) => Unsent[]): void =>
  void useOutbox.setState(({ queue }) => ({ queue: change(queue) }));

export const enqueue = (conversationId: string, content: MessageContent): void =>
  changeQueue((queue) => [...queue, { ...content, conversationId, clientId: randomUUID() }]);

export const discard = (clientId: string): void =>
  changeQueue((queue) => queue.filter((unsent) => unsent.clientId !== clientId));

/** Without a problem, the message is back in line. */
export const setProblem = (clientId: string, problem: string | undefined): void =>
  changeQueue((queue) => queue.map((unsent) => (unsent.clientId === clientId ? { ...unsent, problem } : unsent)));

export const replaceStandIn = (standIn: string, id: string): void =>
  void useOutbox.setState(({ queue, realIds }) => ({
    queue: queue.map((unsent) => (unsent.conversationId === standIn ? { ...unsent, conversationId: id } : unsent)),
    realIds: { ...realIds, [standIn]: id },
  }));

/** In one step, so that a sent message never blinks out between the queue and the history. */
export const recordArrival = (message: Message): void =>
  void useOutbox.setState(({ queue, arrivals }) => ({
    queue: queue.filter((unsent) => unsent.clientId !== message.clientId),
    arrivals: [...arrivals.filter(({ id }) => id !== message.id), message].slice(-ARRIVALS_KEPT),
  }));
