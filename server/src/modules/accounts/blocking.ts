import type { Person } from "@peer-rental/core/accounts";
import { type Page, type PageQuery, conflict, forbidden } from "@peer-rental/core/api";

import { mapPage, pageById } from "../../db/paging.ts";
import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { personIn, readUser } from "./users.ts";

export const ACCOUNT_CLOSED = "This person has closed their account.";
const YOU_BLOCKED = "You have blocked this person. You can unblock them on their profile.";
// It doesn't say why, so that a block provokes nobody.
const THEY_BLOCKED = "This person isn't available to you.";

export async function setBlocked(ctx: Context, userId: string, blockedId: string, isBlocked: boolean): Promise<void> {
  if (blockedId === userId) throw conflict("You can't block yourself.");
  await readUser(ctx, blockedId);
  const block = { userId, blockedId };
  await (isBlocked
    ? ctx.db
        .insertInto("blockedPeople")
        .values(block)
        .onConflict((repeat) => repeat.doNothing())
        .execute()
    : ctx.db
        .deleteFrom("blockedPeople")
        .where((where) => where.and(block))
        .execute());
  announceChange(ctx, [userId, blockedId], ["accounts", "messages", "projects"]);
}

export async function listBlocked(ctx: Context, userId: string, query: PageQuery): Promise<Page<Person>> {
  const blocked = ctx.db
    .selectFrom("blockedPeople")
    .select(["blockedId as id", personIn("blockedPeople.blockedId").as("person")])
    .where("userId", "=", userId);
  return mapPage(await pageById(blocked, query, { column: "blockedId" }), ({ person }) => person);
}

/** For each of these people with whom a block stands, either way, a sentence that tells the user so. */
export async function findBlocks(ctx: Context, userId: string, otherIds: string[]): Promise<Map<string, string>> {
  const blocks = await ctx.db
    .selectFrom("blockedPeople")
    .selectAll()
    .where(({ eb, or }) =>
      or([
        eb("userId", "=", userId).and("blockedId", "=", anyId(otherIds)),
        eb("blockedId", "=", userId).and("userId", "=", anyId(otherIds)),
      ]),
    )
    .execute();
  const reasons = new Map(
    blocks.filter((block) => block.blockedId === userId).map((block) => [block.userId, THEY_BLOCKED]),
  );
  for (const block of blocks) if (block.userId === userId) reasons.set(block.blockedId, YOU_BLOCKED);
  return reasons;
}

export const hasBlocked = async (ctx: Context, userId: string, otherId: string): Promise<boolean> =>
  (await findBlocks(ctx, userId, [otherId])).get(otherId) === YOU_BLOCKED;

/**
 * Call this in a transaction that starts something between two people. It holds both accounts, so that a deletion
 * either waits for it or is seen by it.
 */
export async function assertMayDeal(ctx: Context, userId: string, otherId: string): Promise<void> {
  const both = await ctx.db
    .selectFrom("users")
    .select("deletedAt")
    .where("id", "in", [userId, otherId])
    .forKeyShare()
    .execute();
  if (both.some(({ deletedAt }) => deletedAt)) throw conflict(ACCOUNT_CLOSED);
  const block = (await findBlocks(ctx, userId, [otherId])).get(otherId);
  if (block) throw forbidden(block, "blocked");
}
