import type { Module } from "../../kernel/module.ts";
import { accountDeleted } from "../accounts/index.ts";
import { waitingCounts } from "../notices/index.ts";
import { messageEndpoints } from "./endpoints.ts";
import { remindOfUnread } from "./reminder.ts";
import { messageFrames } from "./sending.ts";
import { countUnread } from "./views.ts";

export { sendMessage } from "./sending.ts";
export { listUnansweredMessages, readMessage } from "./views.ts";

export const messagesModule: Module = {
  endpoints: messageEndpoints,
  frames: [messageFrames],
  jobs: [remindOfUnread],
  listeners: [
    waitingCounts.on(async (ctx, { userId }) => ({ Messages: await countUnread(ctx, userId) })),
    accountDeleted.on(async ({ db }, { userId }) => {
      await db.updateTable("messages").set({ text: "", photoUrls: [] }).where("senderId", "=", userId).execute();
      await db.updateTable("conversationMembers").set({ unread: 0 }).where("userId", "=", userId).execute();
    }),
  ],
};
