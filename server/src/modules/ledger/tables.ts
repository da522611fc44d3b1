import type { EntryKind, LedgerAccount, Subject } from "@peer-rental/core/ledger";

export interface SubjectColumns {
  subjectType: Subject["type"];
  subjectId: string;
}

export const subjectColumns = ({ type, id }: Subject): SubjectColumns => ({ subjectType: type, subjectId: id });
export const subjectOf = (row: SubjectColumns): Subject => ({ type: row.subjectType, id: row.subjectId });

declare module "../../db/schema.ts" {
  interface Tables {
    ledgerEntries: SubjectColumns & { id: string; key: string; kind: EntryKind; memo: string; createdAt: Date };
    ledgerPostings: { entryId: string; line: number; account: LedgerAccount; holderId: string | null; amount: number };
  }
}
