import { sql } from "kysely";

import { appLink } from "@peer-rental/core/links";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@peer-rental/core/time";
import type { Ping } from "@peer-rental/core/tracking";

import { jsonb } from "../../db/schema.ts";
import { defineChore } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { pushFrame } from "../../realtime/publish.ts";
import { type NewNotice, notify } from "../notices/index.ts";
import { ownerOfAddress } from "./addresses.ts";
import { deviceIsOneOf } from "./attachment.ts";
import { isOutside } from "./geofence.ts";
import { readReport } from "./protocols.ts";
import { type Tracker, selectTrackers } from "./tables.ts";

const KEPT_FOR_MS = 30 * DAY_MS;
// A ping from further ahead than this would stand as the newest and hide every true one after it.
const CLOCK_DRIFT_MS = 5 * MINUTE_MS;

/** The partner, or the secret address, says whose device each ping is from. Only the demo leaves that out. */
type OwnedPing = Ping & { ownerId?: string };
type Reading = Omit<Ping, "at"> & { at: Date };

/** A device with no fix reports 0, 0, which is in the open sea. */
const hasFix = ({ lat, lng }: Reading) => Math.abs(lat) > 0.01 || Math.abs(lng) > 0.01;

const addressOf = ({ trackerId }: { trackerId: string }, ownerId = "") => `${ownerId} ${trackerId.toUpperCase()}`;

/** Stores the pings that are new and belong to a listing, and gives how many those were. */
export function receivePings(ctx: Context, pings: OwnedPing[]): Promise<number> {
  return inTransaction(ctx, async (ctx) => {
    const trackers = await selectTrackers(ctx)
      .where(deviceIsOneOf(pings.map((ping) => ping.trackerId)))
      .orderBy("trackers.unitId")
      .forUpdate("trackers")
      .execute();
    const journeys = groupByTracker(trackers, pings, after(ctx.clock.now(), CLOCK_DRIFT_MS));
    const rows = [...journeys].flatMap(([{ unitId }, readings]) =>
      readings.map(({ lat, lng, at, speedMph }) => ({ unitId, lat, lng, at, speedMph })),
    );
    if (rows.length === 0) return 0;

    const stored = await ctx.db
      .insertInto("trackerPings")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    await moveTrackers(ctx, journeys);
    return Number(stored.numInsertedOrUpdatedRows);
  });
}

/** Takes a device's report at an owner's secret address. It can move only that owner's items. */
export async function receiveReport(ctx: Context, secret: string, fields: Record<string, unknown>) {
  const ownerId = await ownerOfAddress(ctx, secret);
  const pings = readReport(fields, ctx.clock.now()).map((ping) => ({ ...ping, ownerId }));
  return { stored: await receivePings(ctx, pings) };
}

function groupByTracker(trackers: Tracker[], pings: OwnedPing[], latest: Date): Map<Tracker, Reading[]> {
  const byAddress = new Map(
    trackers.flatMap((tracker) => [
      [addressOf(tracker, tracker.ownerId), tracker],
      [addressOf(tracker), tracker],
    ]),
  );
  const journeys = new Map<Tracker, Reading[]>();
  const readings = pings.map((ping) => ({ ...ping, at: new Date(ping.at) })).sort((a, b) => +a.at - +b.at);
  for (const reading of readings) {
    const tracker = byAddress.get(addressOf(reading, reading.ownerId));
    if (!tracker || reading.at > latest || !hasFix(reading)) continue;
    if (!journeys.has(tracker)) journeys.set(tracker, []);
    journeys.get(tracker)?.push(reading);
  }
  return journeys;
}

/** Follows each tracker through the pings that are newer than its last, with an alert for each exit on the way. */
async function moveTrackers(ctx: Context, journeys: Map<Tracker, Reading[]>): Promise<void> {
  const moves = [];
  const alerts: NewNotice[] = [];
  for (const [tracker, readings] of journeys) {
    const fresh = readings.filter(({ at }) => tracker.at === null || at > tracker.at);
    const last = fresh.at(-1);
    if (!last) continue;

    let { outsideGeofence } = tracker;
    for (const reading of fresh) {
      const wasOutside = outsideGeofence;
      outsideGeofence = isOutside({ ...tracker, outsideGeofence }, reading);
      if (outsideGeofence && !wasOutside) alerts.push(exitAlert(tracker));
    }
    const position = {
      lat: last.lat,
      lng: last.lng,
      at: last.at.toISOString(),
      speedMph: last.speedMph,
      outsideGeofence,
    };
    moves.push({ id: tracker.unitId, ...position });
    pushFrame(ctx, [tracker.ownerId], { type: "ping", trackerId: tracker.trackerId, ...position });
  }

  await sql`
    update trackers set lat = move.lat, lng = move.lng, at = move.at, speed_mph = move."speedMph", outside_geofence = move."outsideGeofence"
    from jsonb_to_recordset(${jsonb(moves)})
      as move(id uuid, lat float8, lng float8, at timestamptz, "speedMph" float8, "outsideGeofence" boolean)
    where unit_id = move.id`.execute(ctx.db);
  await notify(ctx, ...alerts);
}

const exitAlert = ({ ownerId, title, geofenceMiles }: Tracker): NewNotice => ({
  userId: ownerId,
  kind: "action",
  tab: "MyListings",
  title: `${title} left its geofence`,
  body: `It went more than ${geofenceMiles} mi from its pickup point.`,
  link: appLink("MyListings", "Tracking"),
});

export const pruneOldPings = defineChore("tracking.prune", HOUR_MS, async ({ db, clock }) => {
  await db.deleteFrom("trackerPings").where("at", "<", after(clock.now(), -KEPT_FOR_MS)).execute();
});
