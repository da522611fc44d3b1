import { marketingRoutes } from "@peer-rental/core/marketing";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { pagePerformance, promote } from "./promotions.ts";

export const marketingModule: Module = {
  endpoints: [
    endpoint(marketingRoutes.performance, (ctx, { user, query }) => pagePerformance(ctx, user.id, query)),
    endpoint(marketingRoutes.promote, async (ctx, { user, params, body }) => {
      await promote(ctx, user.id, params.id, body);
      return {};
    }),
  ],
};
