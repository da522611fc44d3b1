import { adminClaimRoutes, claimRoutes } from "@peer-rental/core/claims";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import type { Module } from "../../kernel/module.ts";
import { type ActionCall, act, actAsAdmin, readClaim } from "../bookings/index.ts";
import { waitingClaims } from "../moderation/index.ts";
import { followPayout, transferListener } from "./payout.ts";
import { countOpenClaims, listClaims, showCase, showClaim } from "./reads.ts";

/** Turns a call that names a claim into one that names its booking. */
const onBooking = async (ctx: Context, call: ActionCall): Promise<ActionCall> => ({
  ...call,
  params: { id: (await readClaim(ctx, call.params)).bookingId },
});

const endpoints = [
  endpoint(claimRoutes.file, async (ctx, call) => {
    await act(ctx, call, "fileClaim", call.body);
    return showClaim(ctx, { bookingId: call.params.id }, call.user);
  }),

  endpoint(claimRoutes.reportLost, async (ctx, call) => {
    await act(ctx, call, "reportLost", call.body);
    return showClaim(ctx, { bookingId: call.params.id }, call.user);
  }),

  endpoint(claimRoutes.ofBooking, (ctx, { user, params }) => showClaim(ctx, { bookingId: params.id }, user)),

  endpoint(claimRoutes.edit, async (ctx, call) => {
    await act(ctx, await onBooking(ctx, call), "editClaim", call.body);
    return showClaim(ctx, call.params, call.user);
  }),

  endpoint(claimRoutes.answer, async (ctx, call) => {
    await act(ctx, await onBooking(ctx, call), "answerClaim", call.body);
    return showClaim(ctx, call.params, call.user);
  }),

  endpoint(adminClaimRoutes.queue, (ctx, { user, query }) => listClaims(ctx, query, user)),
  endpoint(adminClaimRoutes.read, (ctx, { user, params }) => showCase(ctx, params.id, user)),

  endpoint(adminClaimRoutes.approve, async (ctx, call) => {
    await actAsAdmin(ctx, await onBooking(ctx, call), "decideClaim", call.body);
    return showClaim(ctx, call.params, call.user);
  }),

  endpoint(adminClaimRoutes.deny, async (ctx, call) => {
    await actAsAdmin(ctx, await onBooking(ctx, call), "decideClaim", { ...call.body, amount: 0 });
    return showClaim(ctx, call.params, call.user);
  }),
];

export const claimsModule: Module = {
  endpoints,
  jobs: [followPayout],
  listeners: [transferListener, waitingClaims.on(countOpenClaims)],
};
