import { ledgerRoutes } from "@peer-rental/core/ledger";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { subjectEntries, subjectTotals } from "./reads.ts";

export { type NewEntry, credit, debit, isPosted, lockMoney, postEntry } from "./post.ts";
export {
  creditsWhere,
  sumWhere,
  ownerPostings,
  selectBalances,
  subjectEntries,
  subjectTotals,
  refundedBySupport,
} from "./reads.ts";
export { type SubjectColumns, subjectColumns, subjectOf } from "./tables.ts";

export const ledgerModule: Module = {
  endpoints: [
    endpoint(ledgerRoutes.entries, async (ctx, { params }) => ({
      entries: await subjectEntries(ctx, params.id),
      totals: await subjectTotals(ctx, params.id),
    })),
  ],
};
