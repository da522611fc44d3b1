import { setImmediate as nextTurn } from "node:timers/promises";

import { sumOf } from "@peer-rental/core/pricing";

import type { Context } from "../../kernel/context.ts";
import type { StatementLine, StatementQuery } from "../../providers/payments/index.ts";

export async function* providerLines(ctx: Context, query: StatementQuery = {}): AsyncGenerator<StatementLine> {
  let cursor: string | undefined;
  do {
    const page = await ctx.providers.payments.statement({ ...query, cursor });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
    // The embedded database answers without leaving the event loop, so a long read would let no request in.
    await nextTurn();
  } while (cursor);
}

/** For the lines of one user, or of some keys. */
export async function readLines(ctx: Context, query: StatementQuery): Promise<StatementLine[]> {
  const lines = [];
  for await (const line of providerLines(ctx, query)) lines.push(line);
  return lines;
}

export async function providerTotals(ctx: Context, userId: string) {
  const lines = await readLines(ctx, { userId });
  const total = (counts: (line: StatementLine) => boolean) => sumOf(lines.filter(counts), "amount");
  return {
    held: total(({ isHeld }) => isHeld),
    captured: total(({ kind, status }) => kind === "capture" && status !== "declined") - sumOf(lines, "withheld"),
    refunded: total(({ kind, status }) => kind === "refund" && status !== "declined"),
    paidOut: total(({ kind, status }) => kind === "payout" && status === "succeeded"),
  };
}
