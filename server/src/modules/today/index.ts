import { todayRoutes } from "@peer-rental/core/today";

import { endpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { readWhereabouts } from "./whereabouts.ts";
import { readDaysWork } from "./work.ts";

export const todayModule: Module = {
  endpoints: [
    endpoint(todayRoutes.work, (ctx, { user, query }) => readDaysWork(ctx, user.id, query.date)),
    endpoint(todayRoutes.whereabouts, async (ctx, { user }) => ({
      items: await readWhereabouts(ctx, user.id),
      nextCursor: null,
    })),
  ],
};
