import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import type { Conversation, Message } from "@peer-rental/core/messages";
import { MAX_BADGE_COUNT } from "@peer-rental/core/notices";

import { mapPage, pageById, toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { ACCOUNT_CLOSED, findBlocks, personIn } from "../accounts/index.ts";
import { readConversation } from "./conversations.ts";
import type { MessageRow } from "./tables.ts";

export const toMessage = (row: MessageRow): Message => ({ ...row, createdAt: row.createdAt.toISOString() });

const selectConversations = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom("conversationMembers as me")
    .innerJoin("conversationMembers as other", (join) =>
      join.onRef("other.conversationId", "=", "me.conversationId").onRef("other.userId", "<>", "me.userId"),
    )
    .innerJoin("conversations", "conversations.id", "me.conversationId")
    .innerJoin("listings", "listings.id", "conversations.listingId")
    .select(["conversations.id", "conversations.listingId", "conversations.bookingId"])
    .select(["listings.title", "listings.photos", "me.latestId", "me.unread", "other.readUpTo as readByOtherUpTo"])
    .select(personIn("other.userId").as("other"))
    .where("me.userId", "=", userId);
type SelectedConversation = Awaited<ReturnType<ReturnType<typeof selectConversations>["executeTakeFirstOrThrow"]>>;

/** Fetches the last message of each of these, and gives the way to show one. */
async function presenterFor(ctx: Context, userId: string, rows: SelectedConversation[]) {
  const ids = rows.flatMap((row) => row.latestId ?? []);
  const latest =
    ids.length === 0 ? [] : await ctx.db.selectFrom("messages").selectAll().where("id", "in", ids).execute();
  const byConversation = new Map(latest.map((row) => [row.conversationId, toMessage(row)]));
  const blocks = await findBlocks(
    ctx,
    userId,
    rows.map(({ other }) => other.id),
  );
  return (row: SelectedConversation): Conversation => ({
    ...row,
    photo: row.photos[0] ?? null,
    closedBecause: row.other.isFormer ? ACCOUNT_CLOSED : (blocks.get(row.other.id) ?? null),
    lastMessage: byConversation.get(row.id) ?? null,
  });
}

export async function showConversation(ctx: Context, userId: string, id: string): Promise<Conversation> {
  const row = await selectConversations(ctx, userId)
    .where("me.conversationId", "=", id)
    .executeTakeFirstOrThrow(() => notFound("conversation"));
  return (await presenterFor(ctx, userId, [row]))(row);
}

export async function listConversations(
  ctx: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const rows = await selectConversations(ctx, userId)
    .where((where) => (cursor ? where("me.latestId", "<", cursor) : where("me.latestId", "is not", null)))
    .orderBy("me.latestId", "desc")
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => row.latestId ?? row.id);
  return mapPage(page, await presenterFor(ctx, userId, page.items));
}

export async function listMessages(ctx: Context, userId: string, id: string, query: PageQuery): Promise<Page<Message>> {
  await readConversation(ctx, userId, id);
  const history = ctx.db.selectFrom("messages").selectAll().where("conversationId", "=", id);
  return mapPage(await pageById(history, query), toMessage);
}

/** A message from one of the user's own conversations. */
export const readMessage = (ctx: Context, userId: string, id: string): Promise<MessageRow> =>
  ctx.db
    .selectFrom("messages")
    .innerJoin("conversationMembers as me", "me.conversationId", "messages.conversationId")
    .selectAll("messages")
    .where("messages.id", "=", id)
    .where("me.userId", "=", userId)
    .executeTakeFirstOrThrow(() => notFound("message"));

export async function countUnread(ctx: Context, userId: string): Promise<number> {
  const rows = await ctx.db
    .selectFrom("conversationMembers")
    .select("unread")
    .where("userId", "=", userId)
    .where("unread", ">", 0)
    .limit(MAX_BADGE_COUNT)
    .execute();
  return rows.reduce((sum, row) => sum + row.unread, 0);
}

/** An owner's conversations in which the renter spoke last, with what they said. The newest come first. */
export const listUnansweredMessages = (ctx: Context, ownerId: string, limit = 10) =>
  selectConversations(ctx, ownerId)
    .innerJoin("messages", "messages.id", "me.latestId")
    .select(["messages.text", "messages.createdAt"])
    .where("conversations.ownerId", "=", ownerId)
    .where("messages.senderId", "<>", ownerId)
    .where("messages.text", "<>", "")
    .orderBy("me.latestId", "desc")
    .limit(limit)
    .execute();
