import { conflict } from "@peer-rental/core/api";

import type { Context } from "../../kernel/context.ts";
import { requireContact } from "./contacts.ts";
import { accountSuspended } from "./hooks.ts";
import { endSessions } from "./sessions.ts";
import type { UserRow } from "./tables.ts";
import { readUser, updateUser, userOfContact } from "./users.ts";

/** Call this in a transaction. */
export async function suspendAccount(ctx: Context, userId: string): Promise<void> {
  const user = await readUser(ctx, userId);
  if (user.deletedAt) throw conflict("This account was deleted.");
  if (user.suspendedAt) throw conflict("This account is already suspended.");
  // Listeners lock listings and bookings, which come before the user's row in the order of locks.
  await accountSuspended.run(ctx, { userId });
  await updateUser(ctx, userId, { suspendedAt: ctx.clock.now() });
  await endSessions(ctx, userId);
}

export async function reinstateAccount(ctx: Context, userId: string): Promise<void> {
  if (!(await readUser(ctx, userId)).suspendedAt) throw conflict("This account isn't suspended.");
  await updateUser(ctx, userId, { suspendedAt: null });
}

export async function setAdmin(ctx: Context, typedContact: string, isAdmin: boolean): Promise<UserRow> {
  const { id } = await userOfContact(ctx, requireContact(typedContact));
  return updateUser(ctx, id, { isAdmin });
}
