import type { Generated, Selectable } from "kysely";

import type { EarningReason, Payout } from "@peer-rental/core/payouts";

import type { SubjectColumns } from "../ledger/index.ts";

interface PayoutsTable extends SubjectColumns {
  id: string;
  ownerId: string;
  title: string;
  reason: EarningReason;
  amount: number;
  status: Generated<Payout["status"]>;
  /** Its latest transfer. A pending payout without one has not been sent yet. */
  transferId: string | null;
  paidAt: Date | null;
  createdAt: Date;
}
export type PayoutRow = Selectable<PayoutsTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    payouts: PayoutsTable;
    /** `failure` stops every transfer until the details change. */
    payoutAccounts: { ownerId: string; instrumentId: string; label: string; failure: string | null };
  }
}
