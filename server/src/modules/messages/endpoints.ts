import { messageRoutes } from "@peer-rental/core/messages";

import { endpoint } from "../../http/endpoint.ts";
import { markRead, startConversation } from "./conversations.ts";
import { listConversations, listMessages, showConversation } from "./views.ts";

export const messageEndpoints = [
  endpoint(messageRoutes.start, async (ctx, { user, body }) =>
    showConversation(ctx, user.id, await startConversation(ctx, user.id, body)),
  ),
  endpoint(messageRoutes.list, (ctx, { user, query }) => listConversations(ctx, user.id, query)),
  endpoint(messageRoutes.get, (ctx, { user, params }) => showConversation(ctx, user.id, params.id)),
  endpoint(messageRoutes.history, (ctx, { user, params, query }) => listMessages(ctx, user.id, params.id, query)),
  endpoint(messageRoutes.read, async (ctx, { user, params, body }) => {
    await markRead(ctx, user.id, params.id, body.upTo);
    return {};
  }),
];
