import { sql } from "kysely";

import { invalidFields } from "@peer-rental/core/api";
import { type Message, type OutgoingMessage, outgoingMessageSchema } from "@peer-rental/core/messages";

import { type Context, inTransaction } from "../../kernel/context.ts";
import type { FrameHandler } from "../../realtime/frames.ts";
import { pushFrame } from "../../realtime/publish.ts";
import { assertMayDeal } from "../accounts/index.ts";
import { attachPhotos } from "../media/index.ts";
import { lockConversation, otherOf } from "./conversations.ts";
import { scheduleReminder } from "./reminder.ts";
import type { MessageRow } from "./tables.ts";
import { toMessage } from "./views.ts";

/** Stores a message and pushes it to both sides. A repeat goes back to its sender alone, as it was first stored. */
export function sendMessage(ctx: Context, senderId: string, outgoing: OutgoingMessage): Promise<Message> {
  return inTransaction(ctx, async (ctx) => {
    const { conversationId, text, photoUrls, clientId = ctx.newId() } = outgoing;
    const recipientId = otherOf(await lockConversation(ctx, senderId, conversationId), senderId);

    const earlier = await ctx.db
      .selectFrom("messages")
      .selectAll()
      .where((where) => where.and({ senderId, conversationId, clientId }))
      .executeTakeFirst();
    const row = earlier ?? {
      id: ctx.newId(),
      conversationId,
      senderId,
      clientId,
      text,
      photoUrls,
      createdAt: ctx.clock.now(),
    };
    if (!earlier) await store(ctx, row, recipientId);

    const message = toMessage(row);
    pushFrame(ctx, earlier ? [senderId] : [senderId, recipientId], { type: "msg", ...message });
    return message;
  });
}

async function store(ctx: Context, row: MessageRow, recipientId: string): Promise<void> {
  await assertMayDeal(ctx, row.senderId, recipientId);
  await attachPhotos(ctx, {
    uploaderId: row.senderId,
    urls: row.photoUrls,
    path: "photoUrls",
    audience: [recipientId],
    personal: true,
  });
  await ctx.db.insertInto("messages").values(row).execute();

  const members = await ctx.db
    .updateTable("conversationMembers")
    .set({ latestId: row.id, unread: sql`unread + (user_id = ${recipientId})::integer` })
    .where("conversationId", "=", row.conversationId)
    .returning(["userId", "unread"])
    .execute();
  const isFirstUnread = members.some(({ userId, unread }) => userId === recipientId && unread === 1);
  if (isFirstUnread) await scheduleReminder(ctx, recipientId, row.conversationId);
}

export const messageFrames: FrameHandler = {
  type: "msg",
  async handle(ctx, user, frame) {
    const { data, error } = outgoingMessageSchema.safeParse(frame);
    if (error) throw invalidFields(error.issues.map(({ path, message }) => ({ path: path.join("."), message })));
    await sendMessage(ctx, user.id, data);
    return undefined;
  },
};
