import { type Generated, sql } from "kysely";

import type { Context } from "../../kernel/context.ts";

declare module "../../db/schema.ts" {
  interface Tables {
    trackers: {
      unitId: string;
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
    trackerPings: { unitId: string; at: Date; lat: number; lng: number; speedMph: number };
  }
}

export const selectTrackers = (ctx: Context) =>
  ctx.db
    .selectFrom("trackers")
    .innerJoin("listings", "listings.id", "trackers.listingId")
    .innerJoin("units", "units.id", "trackers.unitId")
    .selectAll("trackers")
    .select(["units.id", "listings.pickupLat", "listings.pickupLng"])
    .select(
      sql<string>`listings.title || case when listings.quantity > 1 then ' · ' || units.name else '' end`.as("title"),
    );

export type Tracker = Awaited<ReturnType<ReturnType<typeof selectTrackers>["executeTakeFirstOrThrow"]>>;
