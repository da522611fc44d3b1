import { setImmediate as nextTurn } from "node:timers/promises";

import { sql } from "kysely";

import type { Session } from "@peer-rental/core/accounts";
import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import { listOf } from "../../db/schema.ts";
import { defineChore } from "../../jobs/job.ts";
import type { Actor, Authenticate } from "../../kernel/actor.ts";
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

async function findActors({ db, clock }: Context, tokenHashes: string[]): Promise<Map<string, Actor>> {
  // The user is checked too, because a sign-in that raced a suspension or a deletion can leave a session behind.
  const { rows } = await sql<Actor & { tokenHash: string }>`
    select found.* from unnest(${listOf(tokenHashes, "text")}) wanted, lateral (
      select token_hash, users.id, is_admin, sessions.id as session_id, expires_at
      from sessions join users on users.id = user_id
      where token_hash = wanted and suspended_at is null and deleted_at is null
        and (expires_at is null or expires_at > ${clock.now()})
      limit 1
    ) found`.execute(db);
  return new Map(rows.map(({ tokenHash, ...actor }) => [tokenHash, actor]));
}

/** Requests that arrive together share one query. Nothing is remembered, so an ended session stops working at once. */
export function createAuthenticator(ctx: Context): Authenticate {
  let gathering: { tokenHashes: string[]; actors: Promise<Map<string, Actor>> } | undefined;

  function gather() {
    const tokenHashes: string[] = [];
    const actors = nextTurn().then(() => {
      gathering = undefined;
      return findActors(ctx, tokenHashes);
    });
    return { tokenHashes, actors };
  }

  return async (token) => {
    const tokenHash = hashSecret(token);
    gathering ??= gather();
    gathering.tokenHashes.push(tokenHash);
    return (await gathering.actors).get(tokenHash);
  };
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
