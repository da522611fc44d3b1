import { sql } from "kysely";

import { notFound } from "@peer-rental/core/api";
import { type LineStatus, OVERDUE_GRACE_MS, type Side, isOpenChange } from "@peer-rental/core/bookings";

import { type Tables, jsonb } from "../../db/schema.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { firstOf, idsOf, lookupBy } from "../../kernel/rows.ts";
import { lockListings } from "../listings/index.ts";
import type { ChangeRow } from "./change-records.ts";
import type { ChargeRow } from "./charge-records.ts";
import type { BookingRow, ClaimRow, ExtensionRow, LineRow } from "./tables.ts";

export type Line = LineRow & { tracked: boolean; pickupInstructions: string; lateElsewhere: boolean };

/** A booking with its parts. The `save…` functions keep it and the database in step. */
export type BookingRecord = BookingRow & {
  lines: Line[];
  changes: ChangeRow[];
  /** The bills for late time. */
  extensions: ExtensionRow[];
  charges: ChargeRow[];
  claims: ClaimRow[];
};

export const missingBooking = () => notFound("booking");

/** The line's own unit is overdue with another renter, who may have booked it elsewhere. Other units don't matter. */
const unitIsOverdue = (now: Date) => sql`exists (
  select from blocks own
    join blocks held on held.unit_id = own.unit_id and held.stage = 'out'
    left join booking_lines other on other.id = held.id
  where own.id = line.id and held.origin_id <> line.booking_id and other.status is distinct from 'reported'
    and held.due at time zone listings.time_zone <= ${after(now, -OVERDUE_GRACE_MS)})`;

/** A lost unit has a block under its own id. A listing of one item is turned off instead. */
const UNIT_IS_LOST = sql`(
  exists (select from blocks own join blocks lost on lost.id = own.unit_id where own.id = line.id and lost.reason = 'lost')
  or not listings.active and exists (
    select from booking_lines other where other.listing_id = line.listing_id and other.status = 'lost'))`;

function readLines({ db, clock }: Context, bookingIds: string[]): Promise<Line[]> {
  return db
    .selectFrom("bookingLines as line")
    .innerJoin("listings", "listings.id", "line.listingId")
    .selectAll("line")
    .select([
      "listings.pickupInstructions",
      sql<boolean>`listings.tracker_id is not null`.as("tracked"),
      sql<boolean>`line.status = 'waiting' and (${unitIsOverdue(clock.now())} or ${UNIT_IS_LOST})`.as("lateElsewhere"),
    ])
    .where("line.bookingId", "in", bookingIds)
    .orderBy("line.id")
    .execute();
}

type Part = "bookingChanges" | "extensions" | "extraCharges" | "claims";

async function readPart<Table extends Part>({ db }: Context, table: Table, bookingIds: string[]) {
  const rows = await db
    .selectFrom<Part>(table)
    .selectAll()
    .where("bookingId", "in", bookingIds)
    .orderBy("id")
    .execute();
  return lookupBy("bookingId", rows as unknown as Tables[Table][]);
}

export async function withParts<Row extends BookingRow>(ctx: Context, rows: Row[]): Promise<(Row & BookingRecord)[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const linesOf = lookupBy("bookingId", await readLines(ctx, ids));
  const [changesOf, extensionsOf, chargesOf, claimsOf] = await Promise.all([
    readPart(ctx, "bookingChanges", ids),
    readPart(ctx, "extensions", ids),
    readPart(ctx, "extraCharges", ids),
    readPart(ctx, "claims", ids),
  ]);
  return rows.map((row) => ({
    ...row,
    lines: linesOf(row.id),
    changes: changesOf(row.id),
    extensions: extensionsOf(row.id),
    charges: chargesOf(row.id),
    claims: claimsOf(row.id),
  }));
}

export async function readRecord(ctx: Context, id: string): Promise<BookingRecord> {
  const [booking] = await withParts(
    ctx,
    await ctx.db.selectFrom("bookings").selectAll().where("id", "=", id).execute(),
  );
  if (!booking) throw missingBooking();
  return booking;
}

/** Enough for a change that takes and frees no dates, by a caller that already holds other listings' locks. */
export async function lockRecords(ctx: Context, ids: string[]): Promise<BookingRecord[]> {
  if (ids.length === 0) return [];
  return withParts(
    ctx,
    await ctx.db.selectFrom("bookings").selectAll().where("id", "in", ids).orderBy("id").forNoKeyUpdate().execute(),
  );
}

/** Locks the bookings' listings, with any that an open change would move to, and then the bookings. Ids that name no booking are left out. */
export async function lockBookings(ctx: Context, ids: string[]): Promise<BookingRecord[]> {
  if (ids.length === 0) return [];
  const lines = await ctx.db
    .selectFrom("bookingLines")
    .select(["bookingId", "listingId"])
    .where("bookingId", "in", ids)
    .unionAll(
      ctx.db
        .selectFrom("bookingChanges")
        .select(["bookingId", sql<string>`unnest(listing_ids)`.as("listingId")])
        .where("bookingId", "in", ids)
        .where("status", "in", ["requested", "confirming"]),
    )
    .execute();
  await lockListings(
    ctx,
    lines.map((line) => line.listingId),
  );
  return lockRecords(
    ctx,
    lines.map((line) => line.bookingId),
  );
}

export const lockBooking = async (ctx: Context, id: string): Promise<BookingRecord> =>
  firstOf(await lockBookings(ctx, [id]), missingBooking);

export const readParties = (ctx: Context, bookingId: string) =>
  ctx.db
    .selectFrom("bookings")
    .select(["renterId", "ownerId", "listingId", "title"])
    .where("id", "=", bookingId)
    .executeTakeFirstOrThrow(missingBooking);

export async function save(ctx: Context, booking: BookingRecord, changes: Partial<BookingRow>): Promise<void> {
  Object.assign(booking, changes);
  await ctx.db.updateTable("bookings").set(changes).where("id", "=", booking.id).execute();
}

export async function saveLines(ctx: Context, lines: Line[], changes: Partial<LineRow>): Promise<void> {
  if (lines.length === 0) return;
  for (const line of lines) Object.assign(line, changes);
  await ctx.db
    .updateTable("bookingLines")
    .set({ ...changes, datePrices: changes.datePrices && jsonb(changes.datePrices) })
    .where("id", "in", idsOf(lines))
    .execute();
}

export async function saveExtension(
  ctx: Context,
  extension: ExtensionRow,
  changes: Partial<Pick<ExtensionRow, "status" | "chargeId" | "paymentProblem" | "changes">>,
): Promise<void> {
  Object.assign(extension, changes);
  await ctx.db
    .updateTable("extensions")
    .set({ ...changes, changes: jsonb(extension.changes) })
    .where("id", "=", extension.id)
    .execute();
}

export const linesIn = ({ lines }: BookingRecord, ...statuses: LineStatus[]): Line[] =>
  lines.filter((line) => statuses.includes(line.status));

export const keptLines = ({ lines }: BookingRecord): Line[] => lines.filter((line) => line.status !== "dropped");

export const firstPickup = (booking: BookingRecord): Line =>
  keptLines(booking).reduce((first, line) => (line.pickupAt < first.pickupAt ? line : first));

export const lastDue = (lines: Line[]): Line => lines.reduce((last, line) => (line.dueAt > last.dueAt ? line : last));

/** The bill for late time whose charge is unanswered, if there is one. */
export const openLateBill = ({ extensions }: BookingRecord): ExtensionRow | undefined => extensions.find(isOpenChange);

/** Whether nothing is left to hand over or to bring back. */
export const isAllBack = (booking: BookingRecord): boolean =>
  linesIn(booking, "waiting", "out", "reported").length === 0;

export const isUnderWay = ({ status }: Pick<BookingRow, "status">): boolean =>
  status === "approved" || status === "active";

export const subjectOf = ({ id }: Pick<BookingRow, "id">) => ({ type: "booking" as const, id });

export type Parties = Pick<BookingRow, "renterId" | "ownerId">;

export const partyIds = ({ renterId, ownerId }: Parties): string[] => [renterId, ownerId];

/** Names a booking and both its sides, for a flag or an entry in the audit log. */
export const aboutBooking = ({ id, renterId, ownerId }: BookingRecord) => ({
  bookingId: id,
  payerId: renterId,
  ownerId,
});

export const sideIn = ({ renterId, ownerId }: Parties, userId: string): Side | null =>
  userId === renterId ? "renter" : userId === ownerId ? "owner" : null;

/** To anyone else, the booking does not exist. */
export function sideOf(booking: Parties, userId: string): Side {
  const side = sideIn(booking, userId);
  if (!side) throw missingBooking();
  return side;
}
