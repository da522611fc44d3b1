import type { Logger } from "pino";

import type { Db } from "../db/schema.ts";
import type { Providers } from "../providers/index.ts";
import type { Bus } from "../realtime/bus.ts";
import type { Settings } from "../settings.ts";
import type { Clock } from "./clock.ts";

/** Everything that a service depends on. Inside `inTransaction`, `db` is that transaction. */
export interface Context {
  readonly db: Db;
  readonly clock: Clock;
  /** Ids grow with time, so ordering by id is ordering by creation, even while the demo's clock is held. */
  readonly newId: () => string;
  readonly log: Logger;
  readonly settings: Settings;
  readonly providers: Providers;
  readonly bus: Bus;
  readonly listeners: ReadonlyMap<object, readonly ((ctx: Context, input: never) => unknown)[]>;
  readonly commitCallbacks?: CommitCallback[];
}

/** Is given the context from outside the transaction. `inTransaction` waits for it before it returns. */
type CommitCallback = (ctx: Context) => unknown;

/**
 * Runs `work` in a transaction, or in the caller's if there is one. Use only the context that `work` is given: the
 * embedded database has one connection, so a query on the outer context would wait for ever.
 */
export async function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);

  const commitCallbacks: CommitCallback[] = [];
  const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, commitCallbacks }));
  for (const callback of commitCallbacks) await callback(ctx);
  return result;
}

/** Runs `callback` once the current transaction has committed, or at once outside a transaction. */
export function afterCommit(ctx: Context, callback: CommitCallback): void {
  if (ctx.commitCallbacks) ctx.commitCallbacks.push(callback);
  else callback(ctx);
}
