import { type Channel, channelOf, contactsOf } from "@peer-rental/core/accounts";
import { conflict, invalid } from "@peer-rental/core/api";

import { lockNames } from "../../db/locks.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { redeemCode } from "./codes.ts";
import { requireContact } from "./contacts.ts";
import { signInChannels } from "./sign-in.ts";
import type { UserRow } from "./tables.ts";
import { readUser, selectByContact, updateUser } from "./users.ts";

const changeContacts = (
  ctx: Context,
  userId: string,
  change: (ctx: Context, held: string[]) => Promise<string[]> | string[],
) =>
  inTransaction(ctx, async (ctx): Promise<UserRow> => {
    const user = await ctx.db
      .selectFrom("users")
      .selectAll()
      .where("id", "=", userId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    const [contact, secondContact = null] = await change(ctx, contactsOf(user));
    return updateUser(ctx, userId, { contact, secondContact });
  });

/** An account has one email address and one phone number, so a new one takes the place of the old. */
export async function addContact(ctx: Context, userId: string, typedContact: string, code: string): Promise<UserRow> {
  const added = requireContact(typedContact);
  // The answer to an earlier try may have been lost, and its code is used up.
  const user = await readUser(ctx, userId);
  if (contactsOf(user).includes(added)) return user;
  // A 401 would tell the app that its session had ended.
  await redeemCode(ctx, added, code, 422);

  return changeContacts(ctx, userId, async (ctx, held) => {
    await lockNames(ctx.db, [added]);
    const holder = await selectByContact(ctx, added).executeTakeFirst();
    if (holder && holder.id !== userId) {
      throw invalid(
        "code",
        "That belongs to another account. Sign in with it and remove it there, or delete that account.",
      );
    }
    return [...held.filter((contact) => channelOf(contact) !== channelOf(added)), added];
  });
}

export const removeContact = (ctx: Context, userId: string, channel: Channel): Promise<UserRow> =>
  changeContacts(ctx, userId, (ctx, held) => {
    const kept = held.filter((contact) => channelOf(contact) !== channel);
    if (kept.some((contact) => signInChannels(ctx).includes(channelOf(contact)))) return kept;
    throw conflict("You would have no way to sign in, so this one has to stay.");
  });
