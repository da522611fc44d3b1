import type { EntryKind, LedgerAccount, Subject } from "@peer-rental/core/ledger";
import type { Cents } from "@peer-rental/core/money";

import { lockNames } from "../../db/locks.ts";
import type { Context } from "../../kernel/context.ts";
import { subjectColumns } from "./tables.ts";

interface Posting {
  account: LedgerAccount;
  holderId: string | null;
  amount: Cents;
}

/** `holderId` is the user, or for unearned money the booking or sale. The platform's own accounts have none. */
export const debit = (account: LedgerAccount, amount: Cents, holderId: string | null = null): Posting => ({
  account,
  holderId,
  amount,
});
export const credit: typeof debit = (account, amount, holderId) => debit(account, -amount, holderId);

export interface NewEntry {
  /** Names the event, which the database then accepts only once. */
  key: string;
  kind: EntryKind;
  subject: Subject;
  memo: string;
  postings: Posting[];
}

/** Postings of zero are left out, and so is an entry that has no others. */
export async function postEntry(ctx: Context, { subject, postings, ...entry }: NewEntry): Promise<void> {
  const entryId = ctx.newId();
  const lines = postings
    .filter((posting) => posting.amount !== 0)
    .map((posting, index) => ({ ...posting, entryId, line: index + 1 }));
  if (lines.length === 0) return;
  await ctx.db
    .with("entry", (db) =>
      db
        .insertInto("ledgerEntries")
        .values({ ...entry, ...subjectColumns(subject), id: entryId, createdAt: ctx.clock.now() }),
    )
    .insertInto("ledgerPostings")
    .values(lines)
    .execute();
}

export async function isPosted(ctx: Context, key: string): Promise<boolean> {
  return Boolean(await ctx.db.selectFrom("ledgerEntries").select("id").where("key", "=", key).executeTakeFirst());
}

/** The money of one booking or sale changes in one transaction at a time. Take this before any payment row. */
export const lockMoney = (ctx: Context, subjectIds: string[]): Promise<void> =>
  lockNames(
    ctx.db,
    subjectIds.map((id) => `money/${id}`),
  );
