import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Message, MessageContent } from "@peer-rental/core/messages";

import { onSessionEnd, useSession } from "@/lib/session";
import { showToast } from "@/lib/toast";

import { removeAllPhotoFiles } from "./photo-files";
import { forgetPhotos } from "./unsent-photos";

const ARRIVALS_KEPT = 100;

export interface Unsent extends MessageContent {
  clientId: string;
  conversationId: string;
  /** Why the server refused it. It then stays where it is, and the queue goes past it. */
  problem?: string;
}

interface Outbox {
  /** Who wrote the queue. */
  senderId: string | null;
  /** Oldest first. A message leaves only when the server says that it has it. */
  queue: Unsent[];
  /** What the socket has brought lately, to show until the fetched history includes it. */
  arrivals: Message[];
  /** The conversation that each stand-in turned out to be. */
  realIds: Record<string, string>;
}

const EMPTY: Outbox = { senderId: null, queue: [], arrivals: [], realIds: {} };

export const useOutbox = create<Outbox>()(
  persist(() => EMPTY, {
    name: "outbox",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ senderId, queue }) => ({ senderId, queue }),
  }),
);

function emptyOutbox(): void {
  useOutbox.setState(EMPTY);
  removeAllPhotoFiles().catch(() => undefined);
}

// Where a session is ended from elsewhere, the queue waits for its writer to sign in again.
onSessionEnd(({ isByChoice }) => {
  const { senderId, queue } = useOutbox.getState();
  if (isByChoice || !senderId || queue.length === 0) emptyOutbox();
  else useOutbox.setState({ ...EMPTY, senderId, queue });
});

// A change of session clears the device's storage, so a queue that is waiting is stored again.
useSession.subscribe(({ token }) => {
  if (token !== undefined && useOutbox.getState().queue.length > 0) useOutbox.setState({});
});

/** Makes the outbox this user's. What another account left in it is dropped, never sent or shown. */
export function claimOutbox(userId: string): void {
  const { senderId } = useOutbox.getState();
  if (senderId === userId) return;
  if (senderId) {
    emptyOutbox();
    showToast("Unsent messages from the last account on this device were removed.");
  }
  useOutbox.setState({ senderId: userId });
}

const changeQueue = (change: (queue: Unsent[]) => Unsent[]): void =>
  void useOutbox.setState(({ queue }) => ({ queue: change(queue) }));

export const enqueue = (conversationId: string, content: MessageContent): void =>
  changeQueue((queue) => [...queue, { ...content, conversationId, clientId: randomUUID() }]);

export function discard({ clientId, photoUrls }: Unsent): void {
  changeQueue((queue) => queue.filter((unsent) => unsent.clientId !== clientId));
  forgetPhotos(photoUrls);
}

export function recordUpload(name: string, url: string): void {
  changeQueue((queue) =>
    queue.map((unsent) => ({ ...unsent, photoUrls: unsent.photoUrls.map((photo) => (photo === name ? url : photo)) })),
  );
  forgetPhotos([name]);
}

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
