import { formatCents } from "@peer-rental/core/money";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@peer-rental/core/time";

import { schedule, unschedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { lockMoney, postEntry } from "../ledger/index.ts";
import type { Verdict } from "./ask.ts";
import { openDebt, reduceDebt } from "./debts.ts";
import { followDispute, newDispute } from "./disputes.ts";
import { flagPayment } from "./flags.ts";
import { screenDecline } from "./fraud.ts";
import { recordRelease } from "./holds.ts";
import { debitEnded, outcomesComing, outcomesRecorded, transferChanged } from "./hooks.ts";
import { FOLLOW_UP, followUpOn, readOperation, selectOperations } from "./operations.ts";
import { entryFor } from "./postings.ts";
import { rerouteRefund } from "./rerouting.ts";
import type { Operation, OperationStatus } from "./tables.ts";

export interface Heard {
  operation: Operation;
  verdict: Verdict;
}

/** A status only moves forward, so an answer that is repeated or overtaken changes nothing. */
function nextStatus({ kind, status }: Operation, verdict: Verdict): OperationStatus | null {
  const movesMoney = kind !== "hold" && kind !== "release";
  if (verdict.status === "unknown" || verdict.status === "waiting") return null;
  if (status === "open") return verdict.status === "pending" && !movesMoney ? null : verdict.status;
  if (!movesMoney || (status !== "pending" && status !== "succeeded")) return null;
  if (verdict.status === "declined") return "returned";
  return status === "pending" && verdict.status === "succeeded" ? "succeeded" : null;
}

/** When to look at an operation again, if ever. Unanswered ones are retried less often as they age. */
function nextLook({ createdAt }: Operation, verdict: Verdict, now: Date): Date | null {
  if (verdict.status === "unknown") {
    return after(now, Math.min(Math.max((now.getTime() - createdAt.getTime()) / 2, MINUTE_MS), HOUR_MS));
  }
  if (verdict.status !== "pending" && verdict.status !== "succeeded") return null;
  if (verdict.checkAt) return verdict.checkAt > now ? verdict.checkAt : after(now, MINUTE_MS);
  return verdict.status === "pending" ? after(now, DAY_MS) : null;
}

/** Whoever recorded a hold or a capture hears its first answer, and hears again if the charge comes back. */
function concernsCaller({ kind, isCharge, releasing }: Operation, from?: OperationStatus, to?: OperationStatus | null) {
  if (kind === "capture") return from === "open" || (from !== undefined && to === "returned");
  return kind === "hold" && from === "open" && !isCharge && !releasing;
}

export const isNews = ({ operation, verdict }: Heard): boolean =>
  nextStatus(operation, verdict) !== null || newDispute(operation, verdict) !== undefined;

export function lookAgainLater(ctx: Context, unchanged: Heard[]): Promise<void> {
  const looks = unchanged.flatMap(({ operation, verdict }) => {
    const at = nextLook(operation, verdict, ctx.clock.now());
    return at ? [followUpOn(operation, at)] : [];
  });
  return schedule(ctx, ...looks);
}

/**
 * Writes what the provider said, in the caller's transaction: the new statuses, their ledger entries and all that
 * follows. Requests, retries, the sweep and notices all end here, and of those that race only one makes each change.
 */
export async function writeOutcomes(
  ctx: Context,
  news: Heard[],
): Promise<{ updated: Operation[]; toSend: Operation[] }> {
  const operations = news.map(({ operation }) => operation);
  const awaited = news.flatMap(({ operation, verdict }) =>
    concernsCaller(operation, operation.status, nextStatus(operation, verdict)) ? [operation] : [],
  );
  if (awaited.length > 0) await outcomesComing.run(ctx, awaited);
  await lockMoney(
    ctx,
    operations.map(({ subjectId }) => subjectId),
  );

  const changes = [];
  for (const item of news) {
    const change = await advance(ctx, item);
    const paybacks = await followDispute(ctx, change.operation, item.verdict);
    changes.push({ ...change, toSend: [...(change.toSend ?? []), ...paybacks] });
  }
  const answered = changes.flatMap(({ operation, from }) =>
    concernsCaller(operation, from, operation.status) ? [operation] : [],
  );
  if (answered.length > 0) await outcomesRecorded.run(ctx, answered);
  return { updated: changes.map(({ operation }) => operation), toSend: changes.flatMap(({ toSend }) => toSend) };
}

interface Change {
  operation: Operation;
  from?: OperationStatus;
  toSend?: Operation[];
}

async function advance(ctx: Context, heard: Heard): Promise<Change> {
  const { operation: before, verdict } = heard;
  const status = nextStatus(before, verdict);
  if (!status) return { operation: before };

  const operation = await ctx.db
    .updateTable("paymentOperations")
    .set({
      status,
      reason: verdict.status === "declined" ? verdict.reason : null,
      cause: (verdict.status === "declined" && verdict.cause) || null,
      expiresAt: (verdict.status === "succeeded" && verdict.expiresAt) || before.expiresAt,
      expectedAt: (verdict.status === "pending" && verdict.checkAt) || before.expectedAt,
    })
    .where("id", "=", before.id)
    .where("status", "=", before.status)
    .returningAll()
    .executeTakeFirst();
  if (!operation) return advance(ctx, { operation: await readOperation(ctx, before.id), verdict });

  const entry = entryFor(operation, before.status);
  if (entry) await postEntry(ctx, entry);

  const lookAt = nextLook(operation, verdict, ctx.clock.now());
  if (lookAt) await schedule(ctx, followUpOn(operation, lookAt));
  // A provisional hold keeps its job, which releases it if nothing claims it.
  else if (!operation.claimBy) await unschedule(ctx, FOLLOW_UP, operation.id);

  const toSend = await CONSEQUENCES[operation.kind](ctx, operation, before.status);
  announceChange(ctx, [operation.userId], ["payments"]);
  return { operation, from: before.status, toSend };
}

async function endHold(ctx: Context, { parentId }: Operation, endedBy: "capture" | "release"): Promise<void> {
  await ctx.db
    .updateTable("paymentOperations")
    .set({ endedAt: ctx.clock.now(), endedBy })
    .where("id", "=", parentId)
    .execute();
}

/** It gives any operations that it has recorded and that should be sent now. */
type Consequence = (ctx: Context, operation: Operation, from: OperationStatus) => Promise<Operation[] | undefined>;

const CONSEQUENCES: Record<Operation["kind"], Consequence> = {
  async hold(ctx, { status, userId }) {
    if (status === "declined") await screenDecline(ctx, userId);
  },

  async capture(ctx, capture, from) {
    const { id, status, subjectId } = capture;
    if (status === "declined") return capture.isCharge ? recordRelease(ctx, capture.parentId as string) : [];
    if (from === "open") {
      await endHold(ctx, capture, "capture");
      if (capture.purpose === "debt") await reduceDebt(ctx, subjectId, capture.amount);
    }
    if (status === "returned") await openDebt(ctx, capture);
    if (from === "pending") {
      const waiting = await selectOperations(ctx)
        .where((where) => where.and({ userId: capture.userId, parentId: id, status: "open" }))
        .execute();
      await schedule(ctx, ...waiting.map((refund) => followUpOn(refund)));
      await debitEnded.run(ctx, { subjectId });
    }
  },

  async release(ctx, release) {
    if (release.status === "succeeded") await endHold(ctx, release, "release");
    if (release.status !== "declined") return;
    const reason = `A hold of ${formatCents(release.amount)} could not be released. ${release.reason}`;
    await flagPayment(ctx, release, "payment", reason);
  },

  async refund(ctx, refund) {
    if (refund.status === "declined" || refund.status === "returned") return rerouteRefund(ctx, refund);
  },

  async payout(ctx, transfer) {
    await transferChanged.run(ctx, transfer);
  },
};
