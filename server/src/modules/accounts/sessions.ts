import type { Session } from "@peer-rental/core/accounts";
import { DAY_MS } from "@peer-rental/core/time";

import type { Actor } from "../../kernel/actor.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { hashSecret, newSecret } from "../../kernel/secrets.ts";
import type { UserRow } from "./tables.ts";
import { toUser } from "./users.ts";

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export async function openSession(ctx: Context, user: UserRow): Promise<Session> {
  const token = newSecret();
  const now = ctx.clock.now();
  // The demo's clock jumps, and a jump must not sign anyone out.
  const expiresAt = ctx.settings.mode === "demo" ? null : after(now, SESSION_LIFETIME_MS);
  await ctx.db
    .insertInto("sessions")
    .values({ id: ctx.newId(), userId: user.id, tokenHash: hashSecret(token), expiresAt, createdAt: now })
    .execute();
  return { token, user: toUser(user) };
}

export function authenticate(ctx: Context, token: string): Promise<Actor | undefined> {
  return ctx.db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.isAdmin", "sessions.id as sessionId", "sessions.expiresAt"])
    .where("tokenHash", "=", hashSecret(token))
    .where((where) => where("expiresAt", "is", null).or("expiresAt", ">", ctx.clock.now()))
    .executeTakeFirst();
}
