import { sql } from "kysely";

import { invalid, notFound } from "@peer-rental/core/api";
import type { ConversationSubject } from "@peer-rental/core/messages";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { assertMayDeal } from "../accounts/index.ts";
import { readParties } from "../bookings/index.ts";
import { readListing } from "../listings/index.ts";
import { quoteSubject } from "../quotes/index.ts";
import { readOwnSale } from "../sales/index.ts";
import type { ConversationRow } from "./tables.ts";

type Parties = Pick<ConversationRow, "listingId" | "bookingId" | "renterId" | "ownerId">;

const missing = () => notFound("conversation");

const selectOwn = (ctx: Context, userId: string, id: string) =>
  ctx.db
    .selectFrom("conversations")
    .selectAll()
    .where("id", "=", id)
    .where((where) => where("renterId", "=", userId).or("ownerId", "=", userId));

export const readConversation = (ctx: Context, userId: string, id: string): Promise<ConversationRow> =>
  selectOwn(ctx, userId, id).executeTakeFirstOrThrow(missing);

/** Every write to a conversation takes this lock, which keeps its order and its unread counts true. */
export const lockConversation = (ctx: Context, userId: string, id: string): Promise<ConversationRow> =>
  selectOwn(ctx, userId, id).forNoKeyUpdate().executeTakeFirstOrThrow(missing);

export const otherOf = ({ renterId, ownerId }: Parties, userId: string) => (userId === renterId ? ownerId : renterId);

async function partiesTo(ctx: Context, userId: string, subject: ConversationSubject): Promise<Parties> {
  const { listingId = "", bookingId, saleId, quoteId } = subject;
  if (quoteId) return { ...(await quoteSubject(ctx, userId, quoteId)), bookingId: null };
  if (saleId) {
    const { buyerId, ...sale } = await readOwnSale(ctx, userId, saleId);
    return { listingId: sale.listingId, bookingId: null, renterId: buyerId, ownerId: sale.ownerId };
  }
  if (bookingId) {
    const { title, ...parties } = await readParties(ctx, bookingId);
    if (userId !== parties.renterId && userId !== parties.ownerId) throw notFound("booking");
    return { ...parties, bookingId };
  }
  const { ownerId } = await readListing(ctx, listingId);
  if (ownerId === userId) throw invalid("listingId", "This is your own listing.");
  return { listingId, bookingId: null, renterId: userId, ownerId };
}

/** Gives the id of the user's conversation on this subject, which it makes if there is none. */
export function startConversation(ctx: Context, userId: string, subject: ConversationSubject): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    const parties = await partiesTo(ctx, userId, subject);
    const made = await ctx.db
      .insertInto("conversations")
      .values({ ...parties, id: ctx.newId(), createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    // One that exists can still be read.
    if (made) await assertMayDeal(ctx, userId, otherOf(parties, userId));
    const { listingId, renterId, bookingId } = parties;
    const { id } = await ctx.db
      .selectFrom("conversations")
      .select("id")
      .where((where) => where.and(bookingId ? { bookingId } : { listingId, renterId, bookingId }))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();

    await ctx.db
      .insertInto("conversationMembers")
      .values([
        { conversationId: id, userId, latestId: id },
        { conversationId: id, userId: otherOf(parties, userId), latestId: null },
      ])
      .onConflict((conflict) =>
        conflict
          .columns(["conversationId", "userId"])
          .doUpdateSet({ latestId: sql`coalesce(conversation_members.latest_id, excluded.latest_id)` }),
      )
      .execute();
    announceChange(ctx, [userId], ["messages"]);
    return id;
  });
}

export function markRead(ctx: Context, userId: string, id: string, upTo: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { renterId, ownerId } = await lockConversation(ctx, userId, id);
    const history = ctx.db.selectFrom("messages").where("conversationId", "=", id);
    await history
      .select("id")
      .where("id", "=", upTo)
      .executeTakeFirstOrThrow(() => notFound("message"));

    const laterOnes = history
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where("id", ">", upTo)
      .where("senderId", "<>", userId);
    const moved = await ctx.db
      .updateTable("conversationMembers")
      .set({ readUpTo: upTo, unread: laterOnes })
      .where("conversationId", "=", id)
      .where("userId", "=", userId)
      .where((where) => where("readUpTo", "is", null).or("readUpTo", "<", upTo))
      .returning("userId")
      .executeTakeFirst();
    if (moved) announceChange(ctx, [renterId, ownerId], ["messages"]);
  });
}
