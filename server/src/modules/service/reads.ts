import { sql } from "kysely";

import { type Page, type PageQuery, notFound } from "@peer-rental/core/api";
import type { ServiceRecord } from "@peer-rental/core/service";
import { type LocalDate, addDays, toInterval } from "@peer-rental/core/time";

import { mapPage, toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { wallTimeAt } from "../../kernel/zones.ts";
import { nowAt } from "../calendar/index.ts";
import type { ServiceRow } from "./tables.ts";

const selectRecords = (ctx: Context, ownerId: string) =>
  ctx.db
    .selectFrom("serviceRecords as record")
    .innerJoin("listings", "listings.id", "record.listingId")
    .leftJoin("units", (join) => join.onRef("units.id", "=", "record.unitId").on("listings.quantity", ">", 1))
    .selectAll("record")
    .select(["listings.title as listingTitle", "listings.timeZone", "units.name as unitName"])
    .where("record.ownerId", "=", ownerId)
    .where("listings.archivedAt", "is", null);

function toRecord(
  ctx: Context,
  row: ServiceRow & Pick<ServiceRecord, "listingTitle" | "unitName"> & { timeZone: string },
): ServiceRecord {
  const [now, { from, until }] = [nowAt(ctx, row), toInterval(row)];
  const status = row.doneAt ? "done" : now < from ? "scheduled" : now < until ? "due" : "overdue";
  return { ...row, status, doneAt: row.doneAt?.toISOString() ?? null };
}

export async function readServiceRecord(ctx: Context, ownerId: string, id: string): Promise<ServiceRecord> {
  const row = await selectRecords(ctx, ownerId)
    .where("record.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("service record"));
  return toRecord(ctx, row);
}

/** The work that has started by the end of a day, and is either not done or runs on to that day. */
export async function readServiceUpTo(ctx: Context, ownerId: string, date: LocalDate): Promise<ServiceRecord[]> {
  const rows = await selectRecords(ctx, ownerId)
    .where("record.start", "<", addDays(date, 1))
    .where((where) => where("doneAt", "is", null).or("record.end", ">=", date))
    .execute();
  const wasDoneEarlier = ({ doneAt, timeZone }: (typeof rows)[number]) =>
    doneAt !== null && wallTimeAt(doneAt, timeZone) < date;
  return rows.filter((row) => !wasDoneEarlier(row)).map((row) => toRecord(ctx, row));
}

export async function listServiceRecords(
  ctx: Context,
  ownerId: string,
  { view, listingId, cursor, limit }: PageQuery & { view: "due" | "history"; listingId?: string },
): Promise<Page<ServiceRecord>> {
  const direction = view === "due" ? "asc" : "desc";
  let query = selectRecords(ctx, ownerId).where("doneAt", view === "due" ? "is" : "is not", null);
  if (listingId) query = query.where("record.listingId", "=", listingId);
  if (cursor) {
    const lastSeen = sql`(select start, id from service_records where id = ${cursor} and owner_id = ${ownerId})`;
    query = query.where(sql`(record.start, record.id)`, view === "due" ? ">" : "<", lastSeen);
  }
  const rows = await query
    .orderBy("record.start", direction)
    .orderBy("record.id", direction)
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, ({ id }) => id),
    (row) => toRecord(ctx, row),
  );
}
