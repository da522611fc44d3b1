import { checkoutRoutes } from "@peer-rental/core/checkout";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { bookingsOfProject } from "./booked.ts";
import { checkOut } from "./check-out.ts";
import { confirmJob } from "./confirm.ts";

export const checkoutModule: Module = {
  endpoints: [
    endpoint(checkoutRoutes.checkOut, async (ctx, { user, body, requestKey }) => ({
      bookings: await checkOut(ctx, user.id, body, requestKey),
    })),
    endpoint(checkoutRoutes.ofProject, (ctx, { user, params, query }) =>
      bookingsOfProject(ctx, user.id, params.id, query),
    ),
  ],
  jobs: [confirmJob],
};
