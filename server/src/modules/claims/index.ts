import { adminClaimRoutes, claimRoutes } from "@peer-rental/core/claims";
import { moderationRoutes } from "@peer-rental/core/moderation";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import type { Module } from "../../kernel/module.ts";
import { type ActionCall, act, actAsAdmin, paymentUnconfirmed, readRecord, refusePayment } from "../bookings/index.ts";
import { countQueues } from "../moderation/index.ts";
import { followPayout, transferListener } from "./payout.ts";
import { countOpenClaims, listClaims, showBookingClaim, showCase, showClaim, showLatestClaim } from "./reads.ts";

/** Turns a call that names a claim into one that names its booking. */
const onBooking = async (ctx: Context, call: ActionCall): Promise<ActionCall> => ({
  ...call,
  params: { id: (await showClaim(ctx, call.params.id, call.user)).bookingId },
});

const endpoints = [
  endpoint(claimRoutes.file, async (ctx, call) => {
    await act(ctx, call, "fileClaim", call.body);
    return showLatestClaim(ctx, call.params.id, call.user);
  }),

  endpoint(claimRoutes.reportLost, async (ctx, call) => {
    await act(ctx, call, "reportLost", call.body);
    return showLatestClaim(ctx, call.params.id, call.user);
  }),

  endpoint(claimRoutes.ofBooking, (ctx, { user, params, query }) =>
    showBookingClaim(ctx, params.id, query.claimId, user),
  ),

  endpoint(claimRoutes.edit, async (ctx, call) => {
    await act(ctx, await onBooking(ctx, call), "editClaim", { ...call.body, claimId: call.params.id });
    return showClaim(ctx, call.params.id, call.user);
  }),

  endpoint(claimRoutes.answer, async (ctx, call) => {
    await act(ctx, await onBooking(ctx, call), "answerClaim", { ...call.body, claimId: call.params.id });
    return showClaim(ctx, call.params.id, call.user);
  }),

  endpoint(claimRoutes.accept, async (ctx, call) => {
    const onItsBooking = await onBooking(ctx, call);
    await act(ctx, onItsBooking, "acceptClaim", { ...call.body, claimId: call.params.id });
    const { award } = await readRecord(ctx, onItsBooking.params.id);
    if (award?.claimId === call.params.id) throw paymentUnconfirmed();
    const claim = await showClaim(ctx, call.params.id, call.user);
    if (claim.decision) return claim;
    return refusePayment(
      ctx,
      onItsBooking,
      "The payment was declined, so nothing was charged. Try another payment method, or give your side.",
    );
  }),

  endpoint(moderationRoutes.queues, async (ctx) => ({
    ...(await countQueues(ctx)),
    claims: await countOpenClaims(ctx),
  })),
  endpoint(adminClaimRoutes.queue, (ctx, { user, query }) => listClaims(ctx, query, user)),
  endpoint(adminClaimRoutes.read, (ctx, { user, params }) => showCase(ctx, params.id, user)),

  endpoint(adminClaimRoutes.approve, async (ctx, call) => {
    await actAsAdmin(ctx, await onBooking(ctx, call), "decideClaim", { ...call.body, claimId: call.params.id });
    return showClaim(ctx, call.params.id, call.user);
  }),

  endpoint(adminClaimRoutes.deny, async (ctx, call) => {
    await actAsAdmin(ctx, await onBooking(ctx, call), "decideClaim", {
      ...call.body,
      claimId: call.params.id,
      amount: 0,
    });
    return showClaim(ctx, call.params.id, call.user);
  }),
];

export const claimsModule: Module = {
  endpoints,
  jobs: [followPayout],
  listeners: [transferListener],
};
