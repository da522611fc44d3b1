import { DateTime } from "luxon";
import { z } from "zod";

import { invalid } from "@peer-rental/core/api";
import { type Ping, partnerPingSchema, pingSchema } from "@peer-rental/core/tracking";

const MPH_PER_KNOT = 1.150779;
const MPH_PER_METRE_A_SECOND = 2.236936;
/** A Unix time below this is in seconds, and one above it in milliseconds. */
const FIRST_IN_MILLISECONDS = 1e11;

const word = z.union([z.string(), z.number(), z.boolean()]).transform(String);
const anything = z.unknown().optional();

/** A report in any protocol, before its values are checked. */
interface Report {
  id: string | undefined;
  lat: unknown;
  lng: unknown;
  time: unknown;
  speedMph: number;
  hasFix: boolean;
}

/** What a Traccar server posts when `forward.type` is `json`. It keeps speeds in knots. */
const traccarForward = z
  .object({
    device: z.object({ uniqueId: word }),
    position: z.object({
      latitude: anything,
      longitude: anything,
      fixTime: anything,
      speed: anything,
      valid: anything,
    }),
  })
  .transform(({ device, position }): Report => ({
    id: device.uniqueId,
    lat: position.latitude,
    lng: position.longitude,
    time: position.fixTime,
    speedMph: Number(position.speed) * MPH_PER_KNOT,
    hasFix: position.valid !== false,
  }));

/** The JSON form of OsmAnd, which Traccar Client sends from version 9. Its speeds are in metres a second. */
const osmAndJson = z
  .object({
    device_id: word,
    location: z.object({
      timestamp: anything,
      coords: z.object({ latitude: anything, longitude: anything, speed: anything }).optional(),
    }),
  })
  .transform(({ device_id: id, location: { timestamp, coords } }): Report => ({
    id,
    lat: coords?.latitude,
    lng: coords?.longitude,
    time: timestamp,
    speedMph: Number(coords?.speed) * MPH_PER_METRE_A_SECOND,
    hasFix: true,
  }));

/** OsmAnd's query or form. Its speeds are in knots. */
const osmAndFields = z
  .object({ id: word, deviceid: word, lat: word, lon: word, location: word, timestamp: word, speed: word, valid: word })
  .partial()
  .transform(({ id, deviceid, lat, lon, location, timestamp, speed, valid }): Report => ({
    id: id ?? deviceid,
    lat: lat ?? location?.split(",")[0],
    lng: lon ?? location?.split(",")[1],
    time: timestamp,
    speedMph: Number(speed) * MPH_PER_KNOT,
    hasFix: !/^(false|0)$/i.test(valid ?? ""),
  }));

const anyReport = z.union([traccarForward, osmAndJson, osmAndFields]);

/** A Unix time, ISO 8601 or `2027-06-03 09:00:00`. One that names no zone is in UTC. */
function toInstant(time: string): string | null {
  const unix = Number(time);
  const options = { zone: "utc" };
  if (unix >= 0) return DateTime.fromMillis(unix < FIRST_IN_MILLISECONDS ? unix * 1000 : unix, options).toISO();
  // In a query, the plus sign of an offset arrives as a space.
  return DateTime.fromISO(time.replace(/^(.{10}) /, "$1T").replace(" ", "+"), options).toISO();
}

/**
 * The ping in a device's report. A report with no usable position gives none and is not refused, because a device sends
 * a refused report again and again, and nothing newer.
 */
export function readReport(fields: Record<string, unknown>, now: Date): Ping[] {
  const { id, lat, lng, time, speedMph, hasFix } = anyReport.safeParse(fields).data ?? {};
  if (!id) throw invalid("id", "Send the device's ID as `id`, or send Traccar's forwarded JSON.");
  const at = time ? toInstant(String(time)) : now.toISOString();
  const { data } = pingSchema.safeParse({
    trackerId: id,
    lat: Number(lat || NaN),
    lng: Number(lng || NaN),
    at,
    speedMph,
  });
  return data && hasFix ? [data] : [];
}

/** The partner's good pings, and what is wrong with the others. A batch with no good ping is refused. */
export function readBatch(sent: unknown[]) {
  const results = sent.map((ping) => partnerPingSchema.safeParse(ping));
  const pings = results.flatMap(({ data }) => data ?? []);
  const skipped = results.flatMap(({ error }, index) =>
    (error?.issues.slice(0, 1) ?? []).map(({ path, message }) => ({
      path: ["pings", index, ...path].join("."),
      message,
    })),
  );
  if (skipped[0] && pings.length === 0) throw invalid(skipped[0].path, skipped[0].message);
  return { pings, skipped: skipped.length > 0 ? skipped : undefined };
}
