import { ApiError, idSchema } from "@peer-rental/core/api";
import { MINUTE_MS } from "@peer-rental/core/time";

import { type Appointment, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import type { NewOperation, Operation } from "./tables.ts";

/** How long the sweep leaves a hold or a capture to the request that recorded it. */
export const REQUEST_HEAD_START_MS = MINUTE_MS;

/** Every operation has one job, which follows it until nothing more can happen to it. */
export const FOLLOW_UP = { kind: "payments.follow-up" };
export const followUpOn = ({ id }: { id: string }, at?: Date): Appointment => ({ job: FOLLOW_UP, subject: id, at });

/** The provider may also know keys that were never ours, such as those of charges made in its own dashboard. */
export const isOperationId = (key: string): boolean => idSchema.safeParse(key).data === key;

export const selectOperations = (ctx: Context) => ctx.db.selectFrom("paymentOperations").selectAll();

export const readOperation = (ctx: Context, id: string): Promise<Operation> =>
  selectOperations(ctx).where("id", "=", id).executeTakeFirstOrThrow();

export const subjectOperations = (ctx: Context, subjectId: string): Promise<Operation[]> =>
  selectOperations(ctx).where("subjectId", "=", subjectId).orderBy("id").execute();

/** Records operations with their jobs, in the order given. A key that is known gives what was recorded under it. */
export async function recordOperations(ctx: Context, wanted: NewOperation[], sendAt?: Date): Promise<Operation[]> {
  if (wanted.length === 0) return [];
  const createdAt = ctx.clock.now();
  const rows = wanted.map((operation) => ({ ...operation, id: ctx.newId(), createdAt }));
  const stored = await ctx.db
    .insertInto("paymentOperations")
    .values(rows)
    .onConflict((conflict) => conflict.column("key").doUpdateSet(({ ref }) => ({ key: ref("excluded.key") })))
    .returningAll()
    .execute();

  const newIds = new Set(rows.map((row) => row.id));
  const dueAt = ({ kind }: Operation) =>
    sendAt ?? (kind === "hold" || kind === "capture" ? after(createdAt, REQUEST_HEAD_START_MS) : createdAt);
  await schedule(ctx, ...stored.filter(({ id }) => newIds.has(id)).map((row) => followUpOn(row, dueAt(row))));

  const byKey = new Map(stored.map((row) => [row.key, row]));
  return wanted.flatMap(({ key }) => byKey.get(key) ?? []);
}

export async function recordOperation(ctx: Context, wanted: NewOperation, sendAt?: Date): Promise<Operation> {
  const [operation] = await recordOperations(ctx, [wanted], sendAt);
  return operation as Operation;
}

/** Runs `work`, and gives the operations that it recorded for the subject. Ids grow with time, which tells them apart. */
export async function operationsRecordedBy(
  ctx: Context,
  subjectId: string,
  work: () => Promise<unknown>,
): Promise<Operation[]> {
  const before = ctx.newId();
  await work();
  const recorded = await selectOperations(ctx)
    .where("subjectId", "=", subjectId)
    .where("id", ">", before)
    .where("status", "=", "open")
    .orderBy("id")
    .execute();
  // A charge's capture sends its own hold first.
  return recorded.filter(({ kind, isCharge }) => kind !== "hold" || !isCharge);
}

/** What a capture, a release or a refund takes over from the operation that it draws on. */
export function drawnOn(parent: Operation) {
  const { id, purpose, subjectType, subjectId, userId, methodId, instrumentId, amount, title, reference } = parent;
  return { parentId: id, purpose, subjectType, subjectId, userId, methodId, instrumentId, amount, title, reference };
}

/** A bank debit counts as a success from the moment it starts: if it comes back, that is a debt and no decline. */
export function outcomeOf({ status }: Pick<Operation, "status">): "succeeded" | "declined" | "unknown" {
  if (status === "open") return "unknown";
  return status === "declined" ? "declined" : "succeeded";
}

export function assertSucceeded(operation: Pick<Operation, "status" | "reason">): void {
  const outcome = outcomeOf(operation);
  if (outcome === "declined") {
    throw new ApiError(402, "payment_declined", `${operation.reason} Nothing was charged. Try another payment method.`);
  }
  if (outcome === "unknown") {
    const message = "The bank didn't answer in time, so this isn't confirmed. Try again: nobody is charged twice.";
    throw new ApiError(504, "payment_unknown", message);
  }
}

/** A hold that can still be captured. */
export const isLiveHold = (hold: Operation, now: Date): boolean =>
  hold.kind === "hold" &&
  hold.status === "succeeded" &&
  !hold.releasing &&
  !hold.endedAt &&
  (!hold.expiresAt || hold.expiresAt > now);
