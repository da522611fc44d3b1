import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import { type Position, type TrackedItem, type TrackerSettings, isStale } from "@peer-rental/core/tracking";

import { mapPage, pageById } from "../../db/paging.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { announceChange } from "../../realtime/publish.ts";
import { isOutside } from "./geofence.ts";
import { type Tracker, selectTrackers } from "./tables.ts";

const TRAIL_LENGTH = 20;

function positionOf(ctx: Context, { lat, lng, at, speedMph }: Tracker) {
  if (lat === null || lng === null || at === null || speedMph === null) return null;
  return { lat, lng, speedMph, at: at.toISOString(), stale: isStale(at.toISOString(), ctx.clock.now().getTime()) };
}

export async function pageTrackedItems(ctx: Context, ownerId: string, query: PageQuery): Promise<Page<TrackedItem>> {
  const page = await pageById(selectTrackers(ctx).where("trackers.ownerId", "=", ownerId), query, {
    column: "trackers.unitId",
  });
  return mapPage(page, (tracker) => ({ ...tracker, at: null, stale: false, ...positionOf(ctx, tracker) }));
}

const selectOwn = (ctx: Context, ownerId: string, unitId: string) =>
  selectTrackers(ctx).where("trackers.unitId", "=", unitId).where("trackers.ownerId", "=", ownerId);

export async function readTrail(ctx: Context, ownerId: string, unitId: string): Promise<Position[]> {
  await selectOwn(ctx, ownerId, unitId).executeTakeFirstOrThrow(() => notFound("tracker"));
  const pings = await ctx.db
    .selectFrom("trackerPings")
    .selectAll()
    .where("unitId", "=", unitId)
    .orderBy("at", "desc")
    .limit(TRAIL_LENGTH)
    .execute();
  return pings.map((ping) => ({ ...ping, at: ping.at.toISOString() }));
}

export function configureTracker(
  ctx: Context,
  ownerId: string,
  unitId: string,
  settings: Partial<TrackerSettings>,
): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const tracker = await selectOwn(ctx, ownerId, unitId)
      .forUpdate("trackers")
      .executeTakeFirstOrThrow(() => notFound("tracker"));
    const position = positionOf(ctx, tracker);
    const outsideGeofence =
      position !== null && isOutside({ ...tracker, ...settings, outsideGeofence: false }, position);
    await ctx.db
      .updateTable("trackers")
      .set({ ...settings, outsideGeofence })
      .where("unitId", "=", unitId)
      .execute();
    announceChange(ctx, [ownerId], ["tracking"]);
  });
}

/** What anyone may know. A position from a rental is never shown, not even once the item is back. */
export async function readSharedPosition(ctx: Context, listingId: string) {
  const tracker = await selectTrackers(ctx)
    .select(["listings.active", "listings.timeZone"])
    .where("trackers.listingId", "=", listingId)
    .orderBy("trackers.shared", "desc")
    .orderBy("units.number")
    .executeTakeFirst();
  const isShown =
    tracker?.shared &&
    tracker.active &&
    tracker.at &&
    !(await wasWithRenterSince(ctx, listingId, tracker.timeZone, tracker.at));
  return { tracked: tracker !== undefined, position: isShown ? positionOf(ctx, tracker) : null };
}

async function wasWithRenterSince(ctx: Context, listingId: string, timeZone: string, since: Date): Promise<boolean> {
  const marked = ctx.db
    .selectFrom("bookingLines")
    .select("id")
    .where("listingId", "=", listingId)
    .where((where) => where("status", "in", ["out", "reported", "lost"]).or("returnMarkedAt", ">=", since));
  // The calendar also knows rentals that were made elsewhere, and those whose handover nobody marked.
  const [from, until] = [wallTimeAt(since, timeZone), wallTimeAt(ctx.clock.now(), timeZone)];
  const onCalendar = ctx.db
    .selectFrom("blocks")
    .select("id")
    .where("listingId", "=", listingId)
    .where("reason", "=", "booking")
    .where((where) => where("stage", "=", "out").or(where("pickup", "<=", until).and("due", ">=", from)));
  return (await marked.unionAll(onCalendar).limit(1).executeTakeFirst()) !== undefined;
}
