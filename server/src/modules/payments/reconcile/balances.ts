import { setImmediate as nextTurn } from "node:timers/promises";

import { type Expression, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { LedgerAccount } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";

import type { Context } from "../../../kernel/context.ts";
import { selectBalances } from "../../ledger/index.ts";
import { BATCH, WITHHELD, cashOf } from "./lines.ts";

/** Ranges of subjects that cover them all, each with about a batch of operations. */
async function* subjectRanges(ctx: Context): AsyncGenerator<Expression<boolean>, void, void> {
  let afterLast = sql<boolean>`true`;
  for (;;) {
    const last = await ctx.db
      .selectFrom("paymentOperations")
      .select("subjectId")
      .where(afterLast)
      .orderBy("subjectId")
      .offset(sql.lit(BATCH))
      .limit(sql.lit(1))
      .executeTakeFirst();
    if (!last) return yield afterLast;
    yield sql<boolean>`${afterLast} and subject_id <= ${last.subjectId}`;
    afterLast = sql<boolean>`subject_id > ${last.subjectId}`;
  }
}

/**
 * The ledger's balances, and the cash that our operations have moved. An operation's status and its entry commit
 * together under one subject, and one statement reads both, so the two sums agree however much moves meanwhile.
 */
export async function addUpBooks(ctx: Context) {
  const totals = new Map<LedgerAccount, Cents>();
  let operationsCash = 0;
  for await (const inRange of subjectRanges(ctx)) {
    const operations = ctx.db
      .selectFrom("paymentOperations as op")
      .select(({ fn }) => [
        "kind",
        "status",
        fn.sum<Cents>("amount").as("amount"),
        fn.sum<Cents>(WITHHELD).as("withheld"),
      ])
      .where(inRange)
      .groupBy(["kind", "status"]);
    const { posted, moved } = await ctx.db
      .selectNoFrom([jsonArrayFrom(selectBalances(ctx, inRange)).as("posted"), jsonArrayFrom(operations).as("moved")])
      .executeTakeFirstOrThrow();
    for (const { account, balance } of posted) totals.set(account, (totals.get(account) ?? 0) + balance);
    for (const sum of moved) operationsCash += cashOf(sum);
    await nextTurn();
  }

  const balances = [...totals.keys()].sort().map((account) => ({ account, balance: totals.get(account) ?? 0 }));
  return { balances, ledgerCash: totals.get("cash") ?? 0, operationsCash };
}
