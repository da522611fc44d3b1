import { z } from "zod";

import { idSchema, instantSchema } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";

/** What money moves for. */
export const subjectSchema = z.object({ type: z.enum(["booking", "sale", "debt"]), id: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

export const ACCOUNT_LABELS = {
  cash: "Processor cash",
  receivable: "Receivable",
  unearned: "Unearned",
  uncollected: "Extra charges not collected",
  owner_payable: "Owner payable",
  refunds_payable: "Refunds payable",
  fee_income: "Fee income",
  tax_payable: "Sales tax payable",
  platform_costs: "Platform costs",
} as const;
export type LedgerAccount = keyof typeof ACCOUNT_LABELS;
export const ledgerAccountSchema = z.enum(Object.keys(ACCOUNT_LABELS) as LedgerAccount[]);

export const ENTRY_LABELS = {
  charge: "Charge",
  debit_settled: "Bank debit settled",
  debit_returned: "Charge came back",
  dispute_opened: "Charge disputed",
  dispute_won: "Dispute won",
  refund: "Refund owed",
  refund_sent: "Refund sent",
  refund_returned: "Refund came back",
  refund_offset: "Refund set against a debt",
  tax: "Sales tax",
  earning: "Earned",
  payout_sent: "Payout sent",
  payout_returned: "Payout came back",
} as const;
export type EntryKind = keyof typeof ENTRY_LABELS;

export const ledgerEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(ENTRY_LABELS) as EntryKind[]),
  memo: z.string(),
  /** A debit is positive and a credit negative, so they sum to zero. */
  postings: z.array(z.object({ line: z.int(), account: ledgerAccountSchema, amount: centsSchema })),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** `charged + platformAdded = refunded + ownerShare + fees + tax + unearned`, always. */
export const subjectTotalsSchema = z.object({
  charged: centsSchema,
  platformAdded: centsSchema,
  refunded: centsSchema,
  ownerShare: centsSchema,
  fees: centsSchema,
  tax: centsSchema,
  unearned: centsSchema,
});
export type SubjectTotals = z.infer<typeof subjectTotalsSchema>;
