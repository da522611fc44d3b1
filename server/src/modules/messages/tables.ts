import type { Generated } from "kysely";

import type { Message } from "@peer-rental/core/messages";

export interface ConversationRow {
  id: string;
  listingId: string;
  bookingId: string | null;
  renterId: string;
  ownerId: string;
  createdAt: Date;
}

export type MessageRow = Omit<Message, "createdAt"> & { createdAt: Date };

declare module "../../db/schema.ts" {
  interface Tables {
    conversations: ConversationRow;
    messages: MessageRow;
    conversationMembers: {
      conversationId: string;
      userId: string;
      /**
       * Orders this user's list: the newest message's id. Before the first message it is the conversation's own for
       * whoever started it, and null for the other, who is not yet shown it.
       */
      latestId: string | null;
      readUpTo: string | null;
      unread: Generated<number>;
    };
  }
}
