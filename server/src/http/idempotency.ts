import { createHash } from "node:crypto";

import type { FastifyRequest } from "fastify";
import { type Generated, sql } from "kysely";

import { invalid } from "@peer-rental/core/api";
import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import { jsonb } from "../db/schema.ts";
import { defineChore } from "../jobs/job.ts";
import type { Actor } from "../kernel/actor.ts";
import { after } from "../kernel/clock.ts";
import type { Context } from "../kernel/context.ts";

declare module "../db/schema.ts" {
  interface Tables {
    requestKeys: { key: string; fingerprint: string; response: Generated<unknown>; createdAt: Date };
  }
}

const HEADER = "idempotency-key";
const MAX_KEY_LENGTH = 200;
const KEPT_FOR_MS = 7 * DAY_MS;

/**
 * Answers a repeated request with its first success. After a refusal, a timeout or a crash, or while the first is
 * still running, the repeat runs too, with the same `requestKey`: the service uses that to carry on, not start again.
 */
export async function oncePerKey(
  ctx: Context,
  user: Actor,
  request: FastifyRequest,
  run: (requestKey: string) => Promise<unknown>,
): Promise<unknown> {
  const sent = request.headers[HEADER];
  if (typeof sent !== "string" || sent === "") return run(ctx.newId());
  if (sent.length > MAX_KEY_LENGTH)
    throw invalid(HEADER, `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`);

  const key = `${user.id}:${sent}`;
  const fingerprint = createHash("sha256")
    .update(JSON.stringify([request.method, request.url, request.body]))
    .digest("base64url");
  const first = await ctx.db
    .insertInto("requestKeys")
    .values({ key, fingerprint, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ key: sql`excluded.key` }))
    .returning(["fingerprint", "response"])
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== fingerprint) {
    throw invalid(HEADER, "That Idempotency-Key was already used for a different request.", "key_reused");
  }
  if (first.response !== null) return first.response;

  const response = await run(key);
  await ctx.db
    .updateTable("requestKeys")
    .set({ response: jsonb(response) })
    .where("key", "=", key)
    .execute();
  return response;
}

export const forgetOldRequestKeys = defineChore("requests.forget-keys", HOUR_MS, async ({ db, clock }) => {
  await db.deleteFrom("requestKeys").where("createdAt", "<", after(clock.now(), -KEPT_FOR_MS)).execute();
});
