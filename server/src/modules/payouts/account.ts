import { invalid } from "@peer-rental/core/api";
import type { PayoutAccount } from "@peer-rental/core/payouts";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { updateUser } from "../accounts/index.ts";
import { findAccount, lockOwner, resendFailed } from "./transfers.ts";

export async function readPayoutAccount(ctx: Context, ownerId: string): Promise<PayoutAccount> {
  const account = await findAccount(ctx, ownerId);
  if (!account) return { status: "missing", label: null, failure: null };
  return { status: account.failure ? "failed" : "ready", label: account.label, failure: account.failure };
}

export async function setPayoutAccount(ctx: Context, ownerId: string, token: string): Promise<PayoutAccount> {
  const { instrument, refusal } = await ctx.providers.payments.addPayoutAccount(ownerId, token);
  if (!instrument) throw invalid("token", refusal);

  const details = { instrumentId: instrument.id, label: instrument.label, failure: null };
  await inTransaction(ctx, async (ctx) => {
    await lockOwner(ctx, ownerId);
    await ctx.db
      .insertInto("payoutAccounts")
      .values({ ownerId, ...details })
      .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(details))
      .execute();
    await updateUser(ctx, ownerId, { payoutAccountId: instrument.id });
    await resendFailed(ctx, ownerId);
    announceChange(ctx, [ownerId], ["payouts"]);
  });
  return { status: "ready", label: instrument.label, failure: null };
}
