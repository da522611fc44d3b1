import { unauthorized } from "@peer-rental/core/api";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { endpoint } from "../../http/endpoint.ts";
import { bearerToken } from "../../http/mount.ts";
import { publicOrigin } from "../../http/public-url.ts";
import type { Module } from "../../kernel/module.ts";
import { hashSecret } from "../../kernel/secrets.ts";
import { dropAddress, eraseAddress, readAddress } from "./addresses.ts";
import { attachmentListeners, listUnitTrackers, setUnitTracker } from "./attachment.ts";
import { driveSampleTrackers } from "./demo-drive.ts";
import { pruneOldPings, receivePings, receiveReport } from "./intake.ts";
import { configureTracker, pageTrackedItems, readSharedPosition, readTrail } from "./positions.ts";
import { readBatch } from "./protocols.ts";

export { DRIVING_TRACKER_PREFIX } from "./demo-drive.ts";

export const trackingModule: Module = {
  endpoints: [
    endpoint(trackingRoutes.list, (ctx, { user, query }) => pageTrackedItems(ctx, user.id, query)),
    endpoint(trackingRoutes.trail, async (ctx, { user, params }) => ({
      positions: await readTrail(ctx, user.id, params.id),
    })),
    endpoint(trackingRoutes.configure, async (ctx, { user, params, body }) => {
      await configureTracker(ctx, user.id, params.id, body);
      return {};
    }),
    endpoint(trackingRoutes.ofUnits, async (ctx, { user, params }) => ({
      items: await listUnitTrackers(ctx, user.id, params.id),
      nextCursor: null,
    })),
    endpoint(trackingRoutes.attach, async (ctx, { user, params, body }) => {
      await setUnitTracker(ctx, user.id, params.id, body.trackerId || null);
      return {};
    }),
    endpoint(trackingRoutes.position, (ctx, { params }) => readSharedPosition(ctx, params.id)),
    endpoint(trackingRoutes.deliver, async (ctx, { request, body }) => {
      const key = ctx.settings.TRACKING_PARTNER_KEY;
      // Hashes are compared, so the time that it takes says nothing about the key.
      if (!key || hashSecret(bearerToken(request) ?? "") !== hashSecret(key))
        throw unauthorized("That partner key isn't right.");
      const { pings, skipped } = readBatch(body.pings);
      return { stored: await receivePings(ctx, pings), skipped };
    }),
    endpoint(trackingRoutes.address, (ctx, { user, request }) => readAddress(ctx, user.id, publicOrigin(ctx, request))),
    endpoint(trackingRoutes.replaceAddress, async (ctx, { user, request }) => {
      await dropAddress(ctx, user.id);
      return readAddress(ctx, user.id, publicOrigin(ctx, request));
    }),
    endpoint(trackingRoutes.reportByQuery, (ctx, { params, query }) => receiveReport(ctx, params.secret, query)),
    endpoint(trackingRoutes.report, (ctx, { params, query, body }) =>
      receiveReport(ctx, params.secret, { ...query, ...body }),
    ),
  ],
  sandboxEndpoints: [
    endpoint(trackingRoutes.sandboxPing, async (ctx, { body }) => ({ stored: await receivePings(ctx, [body]) })),
  ],
  jobs: [pruneOldPings, driveSampleTrackers],
  listeners: [...attachmentListeners, eraseAddress],
};
