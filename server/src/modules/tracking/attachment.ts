import { sql } from "kysely";

import { invalid } from "@peer-rental/core/api";
import { DAY_MS } from "@peer-rental/core/time";

import { after as later } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { accountDeleted } from "../accounts/index.ts";
import { type ListingRow, listingChanged } from "../listings/index.ts";
import { DEFAULT_GEOFENCE_MILES } from "./geofence.ts";

/** Device IDs are copied off a label, so their case means nothing. */
export const deviceIsOneOf = (trackerIds: string[]) =>
  sql<boolean>`upper(trackers.tracker_id) = any(array(select upper(unnest(${trackerIds}::text[]))))`;

/** Someone else's claim counts once the partner has confirmed it with a ping, or for a day, so an ID can't be squatted on. */
async function refuseIfClaimed(ctx: Context, ownerId: string, trackerId: string): Promise<void> {
  const claims = await ctx.db
    .selectFrom("trackers")
    .select(["ownerId", "at", "attachedAt"])
    .where(deviceIsOneOf([trackerId]))
    .execute();
  if (claims.some((claim) => claim.ownerId === ownerId)) {
    throw invalid("trackerId", "That tracker is on another of your listings. Take it off that one first.");
  }
  if (claims.some((claim) => claim.at !== null || later(claim.attachedAt, DAY_MS) > ctx.clock.now())) {
    throw invalid("trackerId", "That tracker belongs to another owner. Check the ID on its label.");
  }
}

async function followListing(ctx: Context, before: ListingRow | null, after: ListingRow): Promise<void> {
  const { trackerId } = after;
  if (trackerId === (before?.trackerId ?? null)) return;

  // The settings belong to the item, so a new device takes them over.
  const settings = await ctx.db
    .deleteFrom("trackers")
    .where("listingId", "=", after.id)
    .returning(["geofenceMiles", "shared"])
    .executeTakeFirst();
  if (trackerId) {
    await refuseIfClaimed(ctx, after.ownerId, trackerId);
    await ctx.db
      .insertInto("trackers")
      .values({
        listingId: after.id,
        ownerId: after.ownerId,
        trackerId,
        attachedAt: ctx.clock.now(),
        geofenceMiles: DEFAULT_GEOFENCE_MILES,
        ...settings,
      })
      .execute();
  }
  announceChange(ctx, [after.ownerId], ["tracking"]);
}

export const attachmentListeners = [
  listingChanged.on((ctx, { before, after }) => followListing(ctx, before, after)),
  accountDeleted.on(async (ctx, { userId }) => {
    await ctx.db.deleteFrom("trackers").where("ownerId", "=", userId).execute();
  }),
];
