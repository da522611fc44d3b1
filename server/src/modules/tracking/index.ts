import { unauthorized } from "@peer-rental/core/api";
import { trackingRoutes } from "@peer-rental/core/tracking";

import { endpoint } from "../../http/endpoint.ts";
import { bearerToken } from "../../http/mount.ts";
import type { Module } from "../../kernel/module.ts";
import { hashSecret } from "../../kernel/secrets.ts";
import { attachmentListeners } from "./attachment.ts";
import { driveSampleTrackers } from "./demo-drive.ts";
import { pruneOldPings, receivePings } from "./intake.ts";
import { configureTracker, pageTrackedItems, readSharedPosition, readTrail } from "./positions.ts";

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
    endpoint(trackingRoutes.position, (ctx, { params }) => readSharedPosition(ctx, params.id)),
    endpoint(trackingRoutes.deliver, async (ctx, { request, body }) => {
      const key = ctx.settings.TRACKING_PARTNER_KEY;
      // Hashes are compared, so the time that it takes says nothing about the key.
      if (!key || hashSecret(bearerToken(request) ?? "") !== hashSecret(key))
        throw unauthorized("That partner key isn't right.");
      return { stored: await receivePings(ctx, body.pings) };
    }),
  ],
  sandboxEndpoints: [
    endpoint(trackingRoutes.sandboxPing, async (ctx, { body }) => ({ stored: await receivePings(ctx, [body]) })),
  ],
  jobs: [pruneOldPings, driveSampleTrackers],
  listeners: attachmentListeners,
};
