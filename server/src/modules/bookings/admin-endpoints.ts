import { adminBookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import { actAsAdmin } from "./acting.ts";
import { isCancellation } from "./disputes.ts";
import { findByReference, listBookings } from "./lists.ts";
import { readRecord } from "./records.ts";
import { showToAdmin } from "./view.ts";

export const adminEndpoints = [
  endpoint(routes.find, (ctx, { user, query }) => findByReference(ctx, query, user.id)),
  endpoint(routes.ofUser, (ctx, { user, params, query }) => listBookings(ctx, params.id, query, user.id)),
  endpoint(routes.read, (ctx, { user, params }) => showToAdmin(ctx, params.id, user)),

  endpoint(routes.settle, async (ctx, call) => {
    const { status } = await readRecord(ctx, call.params.id);
    const cancellation = status === "approved" ? "cancelBeforeHandover" : "cancelAfterHandover";
    await actAsAdmin(ctx, call, isCancellation(call.body.outcome) ? cancellation : "settle", call.body);
    return showToAdmin(ctx, call.params.id, call.user);
  }),

  endpoint(routes.refund, async (ctx, call) => {
    await actAsAdmin(ctx, call, "refund", call.body);
    return showToAdmin(ctx, call.params.id, call.user);
  }),
];
