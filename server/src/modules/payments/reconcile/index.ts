import { formatCents } from "@peer-rental/core/money";
import { type Difference, MAX_DIFFERENCES, type Reconciliation } from "@peer-rental/core/payments";

import type { Context } from "../../../kernel/context.ts";
import { addUpBooks } from "./balances.ts";
import { BATCH, describeSides } from "./lines.ts";
import { type Pair, pairedLines } from "./pairs.ts";
import { takeSecondLook } from "./second-look.ts";

async function compareOperations(ctx: Context) {
  const total = { differences: [] as Difference[], compared: 0, inFlight: 0, cashGap: 0 };
  const suspects: Pair[] = [];
  async function judgeSuspects() {
    const { differences, compared, inFlight, cashGap } = await takeSecondLook(ctx, suspects.splice(0));
    total.differences = [...total.differences, ...differences].slice(0, MAX_DIFFERENCES);
    total.compared += compared;
    total.inFlight += inFlight;
    total.cashGap += cashGap;
  }

  for await (const pair of pairedLines(ctx)) {
    const sides = describeSides(pair.ours, pair.theirs);
    if (sides.ours !== sides.theirs) suspects.push(pair);
    else if (pair.ours) total.compared += 1;
    if (suspects.length === BATCH) await judgeSuspects();
  }
  await judgeSuspects();
  return total;
}

/** Reads all the books, since nothing else would show that an old row has been changed or lost on either side. */
export async function reconcile(ctx: Context): Promise<Reconciliation> {
  const checkedAt = ctx.clock.now().toISOString();
  const [{ differences, cashGap, ...counts }, { operationsCash, ...ledger }] = await Promise.all([
    compareOperations(ctx),
    addUpBooks(ctx),
  ]);

  // The sum of the provider's lines, less the money that moved after the ledger was read.
  const providerCash = operationsCash + cashGap;
  const cash = { key: "cash", subject: null, ours: formatCents(ledger.ledgerCash), theirs: formatCents(providerCash) };
  return {
    differences: [...(ledger.ledgerCash === providerCash ? [] : [cash]), ...differences].slice(0, MAX_DIFFERENCES),
    ...counts,
    ...ledger,
    providerCash,
    checkedAt,
  };
}
