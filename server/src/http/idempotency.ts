import { createHash } from "node:crypto";

import type { FastifyRequest } from "fastify";
import { sql } from "kysely";

import { REPLAYED_HEADER, type Route, invalid } from "@peer-rental/core/api";
import { DAY_MS, HOUR_MS } from "@peer-rental/core/time";

import { defineChore } from "../jobs/job.ts";
import { after } from "../kernel/clock.ts";
import { type Context, inTransaction } from "../kernel/context.ts";
import { barProviders } from "../providers/barred.ts";
import type { Call, CommitOnce, Endpoint } from "./endpoint.ts";

declare module "../db/schema.ts" {
  interface Tables {
    requestKeys: { key: string; fingerprint: string; response: string | null; createdAt: Date };
    /** The record that a request which moves money has made or changed. */
    requestEffects: { key: string; subjectId: string };
  }
}

const HEADER = "idempotency-key";
const MAX_KEY_LENGTH = 200;
const KEPT_FOR_MS = 7 * DAY_MS;

interface KeyedRequest {
  /** What the client sent, after the user's id. */
  key: string;
  fingerprint: string;
}

function readKey(userId: string, { headers, method, url, body }: FastifyRequest): KeyedRequest | undefined {
  const sent = headers[HEADER];
  if (typeof sent !== "string" || sent === "") return undefined;
  if (sent.length > MAX_KEY_LENGTH) {
    throw invalid(HEADER, `Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters.`);
  }
  const fingerprint = createHash("sha256")
    .update(JSON.stringify([method, url, body]))
    .digest("base64url");
  return { key: `${userId}:${sent}`, fingerprint };
}

/** Gives the stored answer, if any. In a transaction, the key's row stays locked, so a twin waits here for the commit. */
async function claimKey(ctx: Context, keyed: KeyedRequest): Promise<string | null> {
  const first = await ctx.db
    .insertInto("requestKeys")
    .values({ ...keyed, createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ key: sql`excluded.key` }))
    .returning(["fingerprint", "response"])
    .executeTakeFirstOrThrow();
  if (first.fingerprint !== keyed.fingerprint) {
    throw invalid(HEADER, "That Idempotency-Key was already used for a different request.", "key_reused");
  }
  return first.response;
}

/** The latest request under each key that this process is working on. */
const running = new Map<string, Promise<unknown>>();

/** A twin waits here for the first request, so that it holds no connection and repeats no slow work. */
function afterTwins(key: string, work: () => Promise<unknown>): Promise<unknown> {
  const turn = (running.get(key) ?? Promise.resolve()).then(work, work).finally(() => {
    if (running.get(key) === turn) running.delete(key);
  });
  running.set(key, turn);
  return turn;
}

/**
 * Runs a signed-in POST so that a repeat under the same `Idempotency-Key` has no second effect, and gets the first success
 * as its answer. A refusal is never stored.
 *
 * - An ordinary endpoint runs in one transaction, which also stores its answer, so a crash loses both or neither.
 * - A `slowEndpoint` waits outside any transaction, and then gets the same guarantee from `commitOnce`.
 * - A route that moves money commits before it asks the provider. A repeat with no stored answer therefore runs again,
 *   with the same `requestKey`, and the service uses `recordEffect` to carry on where the first one stopped.
 */
export function handleOnce(
  ctx: Context,
  { route, handle, isSlow }: Endpoint,
  call: Omit<Call<Route>, "requestKey">,
): Promise<unknown> {
  const keyed = readKey(call.user.id, call.request);

  async function replayOr<Answer>(ctx: Context, work: (ctx: Context) => Answer | Promise<Answer>): Promise<Answer> {
    if (!keyed) return work(ctx);
    const stored = await claimKey(ctx, keyed);
    if (stored !== null) {
      void call.reply.header(REPLAYED_HEADER, "true");
      return JSON.parse(stored) as Answer;
    }
    const answer = await work(ctx);
    const response = JSON.stringify(answer);
    await ctx.db.updateTable("requestKeys").set({ response }).where("key", "=", keyed.key).execute();
    return answer;
  }

  const commitOnce: CommitOnce<unknown> = (work) =>
    inTransaction(ctx, (ctx) => replayOr({ ...ctx, providers: barProviders(ctx.providers) }, work));

  function run() {
    if (!route.movesMoney && !isSlow) return commitOnce(async (ctx) => handle(ctx, call as never));
    const requestKey = route.movesMoney && (keyed?.key ?? ctx.newId());
    return replayOr(ctx, (ctx) =>
      handle(ctx, (requestKey ? { ...call, requestKey } : { ...call, commitOnce }) as never),
    );
  }
  return keyed ? afterTwins(keyed.key, run) : run();
}

/**
 * Notes that a request which moves money has made or changed a record, and says whether this is the first time. Call it in
 * the transaction that makes the change. The note outlives the stored answer, so a retry weeks later still pays nothing.
 */
export async function recordEffect({ db }: Context, requestKey: string, subjectId: string): Promise<boolean> {
  const inserted = await db
    .insertInto("requestEffects")
    .values({ key: requestKey, subjectId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .execute();
  return inserted.length > 0;
}

/** A subquery for the ids of the records that a request has made or changed. */
export const effectsOf = ({ db }: Context, requestKey: string) =>
  db.selectFrom("requestEffects").select("subjectId").where("key", "=", requestKey);

/** For a request whose payment was refused. It has changed nothing, so it may be sent again. */
export async function forgetEffects({ db }: Context, requestKey: string): Promise<void> {
  await db.deleteFrom("requestEffects").where("key", "=", requestKey).execute();
}

/** Stored answers repeat what a user wrote, so they are erased with the account. */
export async function forgetAnswersTo({ db }: Context, userId: string): Promise<void> {
  // A semicolon sorts right after the colon that ends the id.
  await db.deleteFrom("requestKeys").where("key", ">", `${userId}:`).where("key", "<", `${userId};`).execute();
}

export const forgetOldRequestKeys = defineChore("requests.forget-keys", HOUR_MS, async ({ db, clock }) => {
  await db.deleteFrom("requestKeys").where("createdAt", "<", after(clock.now(), -KEPT_FOR_MS)).execute();
});
