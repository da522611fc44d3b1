import { type Cents, formatCents } from "@peer-rental/core/money";
import { type Difference, MAX_DIFFERENCES, type Reconciliation } from "@peer-rental/core/payments";
import { sumOf } from "@peer-rental/core/pricing";
import { HOUR_MS } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import type { StatementLine } from "../../providers/payments/index.ts";
import { subjectOf, trialBalance } from "../ledger/index.ts";
import { selectOperations } from "./operations.ts";
import type { Operation } from "./tables.ts";

const BATCH = 1000;
/** An attempt that is still unanswered after this long is a difference. */
const OVERDUE_MS = HOUR_MS;

async function providerLines(ctx: Context, userId?: string): Promise<StatementLine[]> {
  const lines: StatementLine[] = [];
  let cursor: string | undefined;
  do {
    const page = await ctx.providers.payments.statement({ userId, cursor });
    lines.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return lines;
}

async function* ourOperations(ctx: Context): AsyncGenerator<Operation> {
  const firstBatch = selectOperations(ctx).orderBy("id").limit(BATCH);
  let batch = await firstBatch.execute();
  for (let last = batch.at(-1); last; last = batch.at(-1)) {
    yield* batch;
    batch = await firstBatch.where("id", ">", last.id).execute();
  }
}

function cashOf({ kind, status, amount }: StatementLine): Cents {
  if (kind === "capture") return status === "succeeded" ? amount : 0;
  return (kind === "refund" || kind === "payout") && status !== "declined" ? -amount : 0;
}

/** What an operation comes to, in words. One that was refused, came back or was never sent comes to nothing. */
function effectOf(line?: Pick<Operation, "kind" | "amount" | "status"> & { isHeld: boolean }): string {
  if (line?.status === "open") return `${formatCents(line.amount)} ${line.kind}, unanswered`;
  if (line?.status !== "succeeded" && line?.status !== "pending") return "Nothing";
  const state = line.kind !== "hold" ? line.status : line.isHeld ? "still held" : "ended";
  return `${formatCents(line.amount)} ${line.kind}, ${state}`;
}

export async function reconcile(ctx: Context): Promise<Reconciliation> {
  const now = ctx.clock.now();
  const theirs = new Map((await providerLines(ctx)).map((line) => [line.key, line]));
  const differences = new Map<string, Difference>();
  const unsettled = new Set<string>();
  let [compared, inFlight, providerCash] = [0, 0, 0];

  for await (const operation of ourOperations(ctx)) {
    const { id: key, status, createdAt, endedAt, expiresAt, parentId } = operation;
    const line = theirs.get(key);
    theirs.delete(key);
    if (status === "pending") unsettled.add(key);
    if (status === "open" && (createdAt > after(now, -OVERDUE_MS) || (parentId && unsettled.has(parentId)))) {
      inFlight += 1;
      // An unanswered capture or release explains a hold that has ended only at the provider.
      if (line && parentId && operation.kind !== "refund") differences.delete(parentId);
      continue;
    }
    compared += 1;
    if (line) providerCash += cashOf(line);
    const isHeld = !endedAt && expiresAt !== null && expiresAt > now;
    const sides = { ours: effectOf({ ...operation, isHeld }), theirs: effectOf(line) };
    if (sides.ours !== sides.theirs) differences.set(key, { key, subject: subjectOf(operation), ...sides });
  }

  for (const line of theirs.values()) {
    providerCash += cashOf(line);
    const sides = { ours: effectOf(), theirs: effectOf(line) };
    if (sides.ours !== sides.theirs) differences.set(line.key, { key: line.key, subject: null, ...sides });
  }

  const balances = await trialBalance(ctx);
  const ledgerCash = balances.find(({ account }) => account === "cash")?.balance ?? 0;
  const cash = { key: "cash", subject: null, ours: formatCents(ledgerCash), theirs: formatCents(providerCash) };
  return {
    differences: [...(ledgerCash === providerCash ? [] : [cash]), ...differences.values()].slice(0, MAX_DIFFERENCES),
    compared,
    inFlight,
    ledgerCash,
    providerCash,
    balances,
    checkedAt: now.toISOString(),
  };
}

export async function providerTotals(ctx: Context, userId: string) {
  const lines = await providerLines(ctx, userId);
  const total = (counts: (line: StatementLine) => boolean) => sumOf(lines.filter(counts), "amount");
  return {
    held: total(({ isHeld }) => isHeld),
    captured: total(({ kind, status }) => kind === "capture" && status !== "declined"),
    refunded: total(({ kind, status }) => kind === "refund" && status !== "declined"),
    paidOut: total(({ kind, status }) => kind === "payout" && status === "succeeded"),
  };
}
