import { adminBookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import { ruleOn } from "./changing.ts";
import { refundAtOurCost, settle, showToAdmin } from "./disputes.ts";
import { findByReference, listBookings } from "./lists.ts";

export const adminEndpoints = [
  endpoint(routes.find, (ctx, { user, query }) => findByReference(ctx, query, user.id)),
  endpoint(routes.ofUser, (ctx, { user, params, query }) => listBookings(ctx, params.id, query, user.id)),
  endpoint(routes.read, (ctx, { user, params }) => showToAdmin(ctx, params.id, user)),

  endpoint(routes.settle, async (ctx, { user: admin, params, body, requestKey }) => {
    await ruleOn(ctx, params.id, { admin, requestKey }, (ctx, booking) => settle(ctx, booking, { ...body, admin }));
    return showToAdmin(ctx, params.id, admin);
  }),

  endpoint(routes.refund, async (ctx, { user: admin, params, body: { amount, reason }, requestKey }) => {
    await ruleOn(ctx, params.id, { admin, requestKey }, (ctx, booking) =>
      refundAtOurCost(ctx, booking, amount, { admin, reason }),
    );
    return showToAdmin(ctx, params.id, admin);
  }),
];
