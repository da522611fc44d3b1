import { adminClaimRoutes, claimRoutes } from "@peer-rental/core/claims";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { awardMade, makeMove, markLost } from "../bookings/index.ts";
import { waitingClaims } from "../moderation/index.ts";
import { answerClaim, decideClaim, editClaim, fileClaim, noteShares } from "./claims.ts";
import { followPayout, transferListener } from "./payout.ts";
import { countOpenClaims, listClaims, showCase, showClaim } from "./reads.ts";

const endpoints = [
  endpoint(claimRoutes.file, async (ctx, call) => {
    await makeMove(ctx, call, { action: "fileClaim", make: (ctx, booking) => fileClaim(ctx, booking, call.body) });
    return showClaim(ctx, { bookingId: call.params.id }, call.user);
  }),

  endpoint(claimRoutes.reportLost, async (ctx, call) => {
    await makeMove(ctx, call, {
      action: "reportLost",
      async make(ctx, booking) {
        await markLost(ctx, booking, call.body.lineIds);
        if (!booking.claim) await fileClaim(ctx, booking, call.body);
      },
    });
    return showClaim(ctx, { bookingId: call.params.id }, call.user);
  }),

  endpoint(claimRoutes.ofBooking, (ctx, { user, params }) => showClaim(ctx, { bookingId: params.id }, user)),

  endpoint(claimRoutes.edit, async (ctx, { user, params, body }) => {
    await editClaim(ctx, params.id, user, body);
    return showClaim(ctx, params, user);
  }),

  endpoint(claimRoutes.answer, async (ctx, { user, params, body }) => {
    await answerClaim(ctx, params.id, user, body);
    return showClaim(ctx, params, user);
  }),

  endpoint(adminClaimRoutes.queue, (ctx, { user, query }) => listClaims(ctx, query, user)),
  endpoint(adminClaimRoutes.read, (ctx, { user, params }) => showCase(ctx, params.id, user)),

  endpoint(adminClaimRoutes.approve, async (ctx, { user: admin, params, body, requestKey }) => {
    await decideClaim(ctx, { ...params, ...body, admin, requestKey });
    return showClaim(ctx, params, admin);
  }),

  endpoint(adminClaimRoutes.deny, async (ctx, { user: admin, params, body, requestKey }) => {
    await decideClaim(ctx, { ...params, ...body, amount: 0, admin, requestKey });
    return showClaim(ctx, params, admin);
  }),
];

export const claimsModule: Module = {
  endpoints,
  jobs: [followPayout],
  listeners: [
    transferListener,
    waitingClaims.on(countOpenClaims),
    awardMade.on((ctx, { booking, ...shares }) => noteShares(ctx, booking, shares)),
  ],
};
