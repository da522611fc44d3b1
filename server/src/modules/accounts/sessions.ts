import type { Session } from "@peer-rental/core/accounts";
import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import { defineChore } from "../../jobs/job.ts";
import type { Actor } from "../../kernel/actor.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { hashSecret, newSecret } from "../../kernel/secrets.ts";
import { closeSockets } from "../../realtime/publish.ts";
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
  return (
    ctx.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select(["users.id", "users.isAdmin", "sessions.id as sessionId", "sessions.expiresAt"])
      .where("tokenHash", "=", hashSecret(token))
      // A sign-in that raced a suspension or a deletion can leave a session behind.
      .where("suspendedAt", "is", null)
      .where("deletedAt", "is", null)
      .where((where) => where("expiresAt", "is", null).or("expiresAt", ">", ctx.clock.now()))
      .executeTakeFirst()
  );
}

/** Ends one of a user's sessions, or all of them, and closes their sockets. */
export async function endSessions(ctx: Context, userId: string, sessionId?: string): Promise<void> {
  const all = ctx.db.deleteFrom("sessions").where("userId", "=", userId);
  const ended = await (sessionId ? all.where("id", "=", sessionId) : all).returning("id").execute();
  closeSockets(
    ctx,
    userId,
    ended.map((session) => session.id),
  );
}

export const forgetExpiredSessions = defineChore("accounts.forget-sessions", HOUR_MS, async ({ db, clock }) => {
  await db.deleteFrom("sessions").where("expiresAt", "<", clock.now()).execute();
});
