import { mapPage, toPage } from "../../../db/paging.ts";
import { type Db, anyOf } from "../../../db/schema.ts";
import type { Clock } from "../../../kernel/clock.ts";
import type { PaymentsProvider, StatementLine } from "../provider.ts";
import { type Books, type OperationState, STATE_COLUMNS, answerAt, withheldAt } from "./books.ts";
import { instrumentCalls } from "./instruments.ts";
import { moneyCalls } from "./money.ts";

const STATEMENT_PAGE = 1000;
const NOTICES_AT_ONCE = 100;

function toLine(operation: OperationState, now: Date): StatementLine {
  const { key, kind, amount, refusal, ended, expiresAt, instrumentId } = operation;
  const isHeld = !refusal && !ended && expiresAt !== null && expiresAt > now;
  return {
    key,
    kind,
    amount,
    isHeld,
    instrumentId,
    withheld: withheldAt(operation, now),
    status: answerAt(operation, now).status,
  };
}

/** A processor that moves no real money. It keeps books of its own, written apart from the product's transactions. */
export function createLocalProvider(parts: { db: Db; clock: Clock; newId: () => string }): PaymentsProvider {
  const { clock, newId } = parts;
  const books = parts.db as unknown as Books;
  const operations = books.selectFrom("providerOperations").select(STATE_COLUMNS);

  return {
    isTestMode: true,
    ...instrumentCalls(books, clock, newId),
    ...moneyCalls(books, clock),

    async lookUp(keys) {
      const rows = await operations.where("key", "=", anyOf(keys, "text")).execute();
      const answers = new Map(rows.map((row) => [row.key, answerAt(row, clock.now())]));
      return keys.map((key) => answers.get(key) ?? null);
    },

    // Newest first, so that nothing comes to rely on their order.
    notices: () =>
      books
        .selectFrom("providerNotices")
        .select(["id", "key"])
        .where("dueAt", "<=", clock.now())
        .orderBy("dueAt", "desc")
        .limit(NOTICES_AT_ONCE)
        .execute(),

    async acknowledge(noticeIds) {
      if (noticeIds.length > 0) await books.deleteFrom("providerNotices").where("id", "in", noticeIds).execute();
    },

    async statement({ userId, keys, cursor = "" }) {
      const theirs = userId ? operations.where("customerId", "=", userId) : operations;
      const rows = await (keys ? theirs.where("key", "=", anyOf(keys, "text")) : theirs)
        .where("key", ">", cursor)
        .orderBy("key")
        .limit(STATEMENT_PAGE + 1)
        .execute();
      const now = clock.now();
      return mapPage(
        toPage(rows, STATEMENT_PAGE, (row) => row.key),
        (row) => toLine(row, now),
      );
    },
  };
}
