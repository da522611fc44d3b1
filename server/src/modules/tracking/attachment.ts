import { sql } from "kysely";

import { invalid, notFound } from "@peer-rental/core/api";
import { DAY_MS } from "@peer-rental/core/time";

import { after as later } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { announceChange } from "../../realtime/publish.ts";
import { accountDeleted } from "../accounts/index.ts";
import { lockOwnListing, readUnits } from "../calendar/index.ts";
import { type ListingRow, editListing, listingChanged, readOwnListing } from "../listings/index.ts";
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

const selectOnListing = (ctx: Context, listingId: string) =>
  ctx.db.selectFrom("trackers").select(["unitId", "trackerId"]).where("listingId", "=", listingId);

async function attach(ctx: Context, listing: ListingRow, unitId: string, trackerId: string | null): Promise<void> {
  const present = await selectOnListing(ctx, listing.id).where("unitId", "=", unitId).executeTakeFirst();
  if (trackerId === (present?.trackerId ?? null)) return;

  // The settings belong to the item, so a new device takes them over.
  const settings = await ctx.db
    .deleteFrom("trackers")
    .where("unitId", "=", unitId)
    .returning(["geofenceMiles", "shared"])
    .executeTakeFirst();
  if (trackerId) {
    await refuseIfClaimed(ctx, listing.ownerId, trackerId);
    await ctx.db
      .insertInto("trackers")
      .values({
        unitId,
        listingId: listing.id,
        ownerId: listing.ownerId,
        trackerId,
        attachedAt: ctx.clock.now(),
        geofenceMiles: DEFAULT_GEOFENCE_MILES,
        ...settings,
      })
      .execute();
  }
  announceChange(ctx, [listing.ownerId], ["tracking"]);
}

const unitIdsOf = async (ctx: Context, { id }: ListingRow) => idsOf((await readUnits(ctx, [id]))(id));

/** A listing's own `trackerId` is that of its first unit, which is another one after the first has been removed. */
async function mirrorFirstUnit(ctx: Context, listing: ListingRow): Promise<void> {
  const [firstId] = await unitIdsOf(ctx, listing);
  const trackers = await selectOnListing(ctx, listing.id).execute();
  const trackerId = trackers.find(({ unitId }) => unitId === firstId)?.trackerId ?? null;
  if (trackerId !== listing.trackerId) await editListing(ctx, listing.ownerId, listing.id, { trackerId });
}

async function followListing(ctx: Context, before: ListingRow | null, after: ListingRow): Promise<void> {
  const hasFewerUnits = before !== null && after.quantity < before.quantity;
  const hasNewTracker = after.trackerId !== (before?.trackerId ?? null);
  if (!hasFewerUnits && !hasNewTracker && !after.archivedAt) return;

  // An archived listing gives up all its devices, so that they can go on other items.
  const unitIds = after.archivedAt ? [] : await unitIdsOf(ctx, after);
  for (const { unitId } of await selectOnListing(ctx, after.id).execute()) {
    if (!unitIds.includes(unitId)) await attach(ctx, after, unitId, null);
  }
  if (hasNewTracker && unitIds[0]) await attach(ctx, after, unitIds[0], after.trackerId);
  else if (hasFewerUnits) await mirrorFirstUnit(ctx, after);
}

export async function listUnitTrackers(ctx: Context, ownerId: string, listingId: string) {
  await readOwnListing(ctx, ownerId, listingId);
  return selectOnListing(ctx, listingId).execute();
}

export const setUnitTracker = (ctx: Context, ownerId: string, unitId: string, trackerId: string | null) =>
  inTransaction(ctx, async (ctx) => {
    const unit = await ctx.db.selectFrom("units").select("listingId").where("id", "=", unitId).executeTakeFirst();
    const listing = unit && (await lockOwnListing(ctx, ownerId, unit.listingId));
    if (!listing || !(await unitIdsOf(ctx, listing)).includes(unitId)) throw notFound("listing");
    await attach(ctx, listing, unitId, trackerId);
    await mirrorFirstUnit(ctx, listing);
  });

export const attachmentListeners = [
  listingChanged.on((ctx, { before, after }) => followListing(ctx, before, after)),
  accountDeleted.on(async (ctx, { userId }) => {
    await ctx.db.deleteFrom("trackers").where("ownerId", "=", userId).execute();
  }),
];
