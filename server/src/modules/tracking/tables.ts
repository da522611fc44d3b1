import type { Generated } from "kysely";

import type { Context } from "../../kernel/context.ts";

declare module "../../db/schema.ts" {
  interface Tables {
    trackers: {
      listingId: string;
      ownerId: string;
      trackerId: string;
      attachedAt: Date;
      geofenceMiles: number | null;
      shared: Generated<boolean>;
      /** The newest ping, whatever order they came in. */
      lat: number | null;
      lng: number | null;
      at: Date | null;
      speedMph: number | null;
      outsideGeofence: Generated<boolean>;
    };
    trackerAddresses: { ownerId: string; secret: string };
    trackerPings: { listingId: string; at: Date; lat: number; lng: number; speedMph: number };
  }
}

export const selectTrackers = (ctx: Context) =>
  ctx.db
    .selectFrom("trackers")
    .innerJoin("listings", "listings.id", "trackers.listingId")
    .selectAll("trackers")
    .select(["listings.id", "listings.title", "listings.pickupLat", "listings.pickupLng"]);

export type Tracker = Awaited<ReturnType<ReturnType<typeof selectTrackers>["executeTakeFirstOrThrow"]>>;
