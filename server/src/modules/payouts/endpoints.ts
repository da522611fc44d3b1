import { payoutRoutes } from "@peer-rental/core/payouts";

import { endpoint } from "../../http/endpoint.ts";
import { listDebts, paymentHistory, showMethods } from "../payments/index.ts";
import { readPayoutAccount, setPayoutAccount } from "./account.ts";
import { listPayouts, ownerBalance, payoutSummary, readUpcoming } from "./reads.ts";

const LATEST = { limit: 10 };

export const payoutEndpoints = [
  endpoint(payoutRoutes.list, (ctx, { user, query }) => listPayouts(ctx, user.id, query)),
  endpoint(payoutRoutes.summary, (ctx, { user }) => payoutSummary(ctx, user.id)),
  endpoint(payoutRoutes.account, (ctx, { user }) => readPayoutAccount(ctx, user.id)),
  endpoint(payoutRoutes.setAccount, (ctx, { user, body }) => setPayoutAccount(ctx, user.id, body.token)),
  endpoint(payoutRoutes.userMoney, async (ctx, { params: { id } }) => {
    const [payments, payouts] = [await paymentHistory(ctx, id, LATEST), await listPayouts(ctx, id, LATEST)];
    return {
      methods: await showMethods(ctx, id),
      debts: await listDebts(ctx, id),
      payments: payments.items,
      paymentsCursor: payments.nextCursor,
      account: await readPayoutAccount(ctx, id),
      balance: await ownerBalance(ctx, id),
      ...(await readUpcoming(ctx, id)),
      payouts: payouts.items,
      payoutsCursor: payouts.nextCursor,
    };
  }),
  endpoint(payoutRoutes.userPayments, (ctx, { params, query }) => paymentHistory(ctx, params.id, query)),
  endpoint(payoutRoutes.userPayouts, (ctx, { params, query }) => listPayouts(ctx, params.id, query)),
];
