import { payoutRoutes } from "@peer-rental/core/payouts";

import { endpoint } from "../../http/endpoint.ts";
import { listDebts, paymentHistory, showMethods } from "../payments/index.ts";
import { readPayoutAccount, setPayoutAccount } from "./account.ts";
import { listPayouts, listUpcoming, ownerBalance, payoutSummary } from "./reads.ts";
import { yearStatement } from "./statement.ts";

const LATEST = { limit: 10 };

export const payoutEndpoints = [
  endpoint(payoutRoutes.list, (ctx, { user, query }) => listPayouts(ctx, user.id, query)),
  endpoint(payoutRoutes.summary, (ctx, { user }) => payoutSummary(ctx, user.id)),
  endpoint(payoutRoutes.statement, (ctx, { user, query, reply }) => {
    void reply.header("content-disposition", `attachment; filename="statement-${query.year}.csv"`);
    return yearStatement(ctx, user.id, query.year);
  }),
  endpoint(payoutRoutes.account, (ctx, { user }) => readPayoutAccount(ctx, user.id)),
  endpoint(payoutRoutes.setAccount, (ctx, { user, body }) => setPayoutAccount(ctx, user.id, body.token)),
  endpoint(payoutRoutes.userMoney, async (ctx, { params: { id } }) => ({
    methods: await showMethods(ctx, id),
    debts: await listDebts(ctx, id),
    payments: (await paymentHistory(ctx, id, LATEST)).items,
    account: await readPayoutAccount(ctx, id),
    balance: await ownerBalance(ctx, id),
    upcoming: await listUpcoming(ctx, id),
    payouts: (await listPayouts(ctx, id, LATEST)).items,
  })),
];
