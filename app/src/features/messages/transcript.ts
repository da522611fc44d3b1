import type { Message, MessageContent } from "@peer-rental/core/messages";

import { describeDay } from "@/utils/instants";

import type { Unsent } from "./outbox";

export interface Entry extends MessageContent {
  /** The same before and after it is sent. */
  key: string;
  isMine: boolean;
  /** Set on the first message of each day. */
  day?: string;
  stored?: Message;
  unsent?: Unsent;
}

interface Sources {
  conversationId: string;
  myId: string;
  /** Newest first. */
  history: Message[];
  arrivals: Message[];
  queue: Unsent[];
}

/** A conversation as it is read, oldest first: what was fetched, what has arrived since, and what is still to go. */
export function buildTranscript({ conversationId, myId, history, arrivals, queue }: Sources): Entry[] {
  const newestFetched = history[0]?.id ?? "";
  const since = arrivals.filter((message) => message.conversationId === conversationId && message.id > newestFetched);
  const messages = [...history, ...since].sort((a, b) => (a.id < b.id ? -1 : 1));
  const days = messages.map((message) => describeDay(message.createdAt));
  const entries = messages.map((stored, position) => ({
    ...stored,
    stored,
    key: `${stored.senderId}/${stored.clientId}`,
    isMine: stored.senderId === myId,
    day: days[position] === days[position - 1] ? undefined : days[position],
  }));

  // A message whose acknowledgement was lost is in the history and in the queue at once.
  const storedKeys = new Set(entries.map(({ key }) => key));
  const waiting = queue
    .filter((unsent) => unsent.conversationId === conversationId)
    .map((unsent) => ({ ...unsent, unsent, key: `${myId}/${unsent.clientId}`, isMine: true }))
    .filter(({ key }) => !storedKeys.has(key));
  return [...entries, ...waiting];
}
