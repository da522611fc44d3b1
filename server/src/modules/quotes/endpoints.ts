import { quoteRoutes } from "@peer-rental/core/quotes";

import { endpoint } from "../../http/endpoint.ts";
import { acceptQuote, declineQuote, requestQuote, sendQuote } from "./moves.ts";
import { listQuotes, showQuote } from "./reads.ts";

export const quoteEndpoints = [
  endpoint(quoteRoutes.request, async (ctx, { user, body }) =>
    showQuote(ctx, user.id, await requestQuote(ctx, user.id, body)),
  ),
  endpoint(quoteRoutes.list, (ctx, { user, query }) => listQuotes(ctx, user.id, query)),
  endpoint(quoteRoutes.get, (ctx, { user, params }) => showQuote(ctx, user.id, params.id)),
  endpoint(quoteRoutes.send, async (ctx, { user, params, body }) => {
    await sendQuote(ctx, user.id, params.id, body);
    return showQuote(ctx, user.id, params.id);
  }),
  endpoint(quoteRoutes.accept, async (ctx, { user, params }) => {
    await acceptQuote(ctx, user.id, params.id);
    return showQuote(ctx, user.id, params.id);
  }),
  endpoint(quoteRoutes.decline, async (ctx, { user, params }) => {
    await declineQuote(ctx, user.id, params.id);
    return showQuote(ctx, user.id, params.id);
  }),
];
