import { ApiError } from "@peer-rental/core/api";
import { paymentRoutes } from "@peer-rental/core/payments";

import { endpoint, slowEndpoint } from "../../http/endpoint.ts";
import { paymentHistory } from "./activity.ts";
import { listDebts } from "./debts.ts";
import { showMethods } from "./methods.ts";
import { payDebt } from "./pay-debt.ts";
import { performOperations } from "./perform.ts";
import { reconcile } from "./reconcile/index.ts";
import { directRefund, listWaitingRefunds } from "./rerouting.ts";
import { providerTotals } from "./statement.ts";
import { chooseDefaultMethod, registerInstrument, removeMethod, saveMethod } from "./wallet.ts";

export const paymentEndpoints = [
  endpoint(paymentRoutes.listMethods, async (ctx, { user }) => ({
    items: await showMethods(ctx, user.id),
    nextCursor: null,
  })),
  slowEndpoint(paymentRoutes.addMethod, async (ctx, { user, body, commitOnce }) => {
    const instrument = await registerInstrument(ctx, user.id, body.token);
    return commitOnce((ctx) => saveMethod(ctx, user.id, instrument));
  }),
  slowEndpoint(paymentRoutes.openEntryPage, async ({ providers }, { user, body }) => ({
    page: (await providers.payments.openEntryPage?.(user.id, body.purpose)) ?? null,
  })),
  endpoint(paymentRoutes.chooseDefault, async (ctx, { user, params }) => {
    await chooseDefaultMethod(ctx, user.id, params.id);
    return {};
  }),
  endpoint(paymentRoutes.removeMethod, async (ctx, { user, params }) => {
    await removeMethod(ctx, user.id, params.id);
    return {};
  }),
  endpoint(paymentRoutes.history, (ctx, { user, query }) => paymentHistory(ctx, user.id, query)),
  endpoint(paymentRoutes.listDebts, async (ctx, { user }) => ({
    items: await listDebts(ctx, user.id),
    nextCursor: null,
  })),
  endpoint(paymentRoutes.payDebt, (ctx, { user, params, body }) =>
    payDebt(ctx, { ...body, userId: user.id, debtId: params.id }),
  ),
  endpoint(paymentRoutes.listWaitingRefunds, async (ctx, { user }) => ({
    items: await listWaitingRefunds(ctx, user.id),
    nextCursor: null,
  })),
  endpoint(paymentRoutes.directRefund, async (ctx, { user, params, body }) => {
    const refund = await directRefund(ctx, user.id, params.id, body.paymentMethodId);
    const [sent] = await performOperations(ctx, [refund]);
    if (sent?.status === "declined")
      throw new ApiError(402, "payment_declined", `${sent.reason} Choose another method.`);
    return {};
  }),
  endpoint(paymentRoutes.reconcile, (ctx) => reconcile(ctx)),
];

export const providerEndpoints = [
  endpoint(paymentRoutes.providerTotals, (ctx, { params }) => providerTotals(ctx, params.userId)),
];
