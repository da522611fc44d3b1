import { feedRoutes } from "@peer-rental/core/calendar";

import { endpoint, slowEndpoint } from "../../http/endpoint.ts";
import { publicOrigin } from "../../http/public-url.ts";
import { dropAddress, openFeed, readAddresses } from "./feeds-out.ts";
import { confirmEmpty, linkCalendar, listSources, refreshSource, removeSource, uploadCalendar } from "./sources.ts";

export const feedEndpoints = [
  endpoint(feedRoutes.sources, async (ctx, { user, params }) => ({
    items: await listSources(ctx, user.id, params.id),
    nextCursor: null,
  })),
  slowEndpoint(feedRoutes.upload, (ctx, { user, params, body }) => uploadCalendar(ctx, user.id, params.id, body)),
  slowEndpoint(feedRoutes.link, (ctx, { user, params, body, commitOnce }) =>
    linkCalendar(ctx, user.id, params.id, body, commitOnce),
  ),
  slowEndpoint(feedRoutes.refresh, (ctx, { user, params }) => refreshSource(ctx, user.id, params.id)),
  endpoint(feedRoutes.confirmEmpty, (ctx, { user, params }) => confirmEmpty(ctx, user.id, params.id)),
  endpoint(feedRoutes.unlink, async (ctx, { user, params }) => {
    await removeSource(ctx, user.id, params.id);
    return {};
  }),

  endpoint(feedRoutes.addresses, (ctx, { user, params, request }) =>
    readAddresses(ctx, user.id, params.id, publicOrigin(ctx, request)),
  ),
  endpoint(feedRoutes.replaceAddress, async (ctx, { user, params, body, request }) => {
    await dropAddress(ctx, user.id, params.id, body.scope);
    return readAddresses(ctx, user.id, params.id, publicOrigin(ctx, request));
  }),
  endpoint(feedRoutes.feed, async (ctx, { params, query, reply }) => {
    const feed = await openFeed(ctx, params.secret, query.unit);
    void reply.type("text/calendar; charset=utf-8").header("cache-control", "private, no-cache");
    return feed;
  }),
];
