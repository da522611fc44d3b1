import type { Module } from "../../kernel/module.ts";
import { accountDeleted, deletionBlockers } from "../accounts/index.ts";
import { debitEnded, transferChanged } from "../payments/index.ts";
import { payoutEndpoints } from "./endpoints.ts";
import { payoutsBlockingDeletion } from "./reads.ts";
import { followTransfer, sendPayout, sendUnsent } from "./transfers.ts";

export { setPayoutAccount } from "./account.ts";
export { payOwner } from "./earn.ts";
export { upcomingEarnings } from "./hooks.ts";

export const payoutsModule: Module = {
  endpoints: payoutEndpoints,
  jobs: [sendPayout],
  listeners: [
    transferChanged.on(followTransfer),
    debitEnded.on(sendUnsent),
    deletionBlockers.on((ctx, { userId }) => payoutsBlockingDeletion(ctx, userId)),
    accountDeleted.on(async (ctx, { userId }) => {
      await ctx.db.deleteFrom("payoutAccounts").where("ownerId", "=", userId).execute();
    }),
  ],
};
