import { AGENTS, agentRoutes, priceAdviceRoutes } from "@peer-rental/core/assistant";

import { endpoint, slowEndpoint } from "../../http/endpoint.ts";
import type { Module } from "../../kernel/module.ts";
import { accountDeleted, assertOwner } from "../accounts/index.ts";
import { askAgent, clearChats, pageChat } from "./agents.ts";
import { readMarket } from "./market.ts";
import { suggestPrice } from "./price-advice.ts";

export const assistantModule: Module = {
  endpoints: [
    endpoint(priceAdviceRoutes.market, (ctx, { user, body }) => readMarket(ctx, user.id, body)),
    slowEndpoint(priceAdviceRoutes.suggest, async (ctx, { user, body }) => {
      await assertOwner(ctx, user.id, "ask for price advice");
      return suggestPrice(ctx, user.id, body);
    }),
    endpoint(agentRoutes.history, (ctx, { user, params, query }) => pageChat(ctx, user.id, params.agent, query)),
    slowEndpoint(agentRoutes.ask, async (ctx, { user, params, body, commitOnce }) => {
      await assertOwner(ctx, user.id, "use the agents");
      return askAgent(ctx, user.id, params.agent, body.text, commitOnce);
    }),
    endpoint(agentRoutes.clear, async (ctx, { user, params }) => {
      await clearChats(ctx, user.id, [params.agent]);
      return {};
    }),
  ],
  listeners: [accountDeleted.on((ctx, { userId }) => clearChats(ctx, userId, AGENTS))],
};
