import { type RawBuilder, sql } from "kysely";

import type { Page, PageQuery } from "@peer-rental/core/api";
import type { Booking, Segment } from "@peer-rental/core/bookings";

import { pageById, toPage } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { awaiting, involving, selectBookings, showAll } from "./view.ts";

function selectSegment(ctx: Context, userId: string, segment: Segment | undefined) {
  const theirs = selectBookings(ctx).$call(involving(userId));
  switch (segment) {
    case "requests":
      return selectBookings(ctx).$call(awaiting(userId));
    case "upcoming":
      return theirs.where((where) =>
        where("status", "=", "approved").or(where.and({ status: "requested", renterId: userId })),
      );
    case "active":
      return theirs.where("status", "=", "active");
    case "past":
      return theirs.where("status", "not in", ["requested", "approved", "active"]);
    case undefined:
      return theirs;
  }
}

/**
 * The moment that each open segment is sorted by. It is never null, because the booking that a cursor names may have
 * left the segment since its page was read.
 */
const NEXT_MOMENT: Partial<Record<Segment, RawBuilder<Date>>> = {
  upcoming: sql`(select coalesce(min(pickup_at) filter (where status <> 'dropped'), min(pickup_at))
    from booking_lines where booking_id = bookings.id)`,
  active: sql`(select coalesce(min(due_at) filter (where status in ('waiting', 'out')), max(due_at))
    from booking_lines where booking_id = bookings.id)`,
  requests: sql`coalesce((select max(expires_at) from booking_changes where booking_id = bookings.id), bookings.expires_at)`,
};

async function pageSegment(ctx: Context, userId: string, query: PageQuery & { segment?: Segment }) {
  const { segment, cursor, limit } = query;
  const bookings = selectSegment(ctx, userId, segment);
  const moment = segment && NEXT_MOMENT[segment];
  if (!moment) return pageById(bookings, query);

  const lastSeen = sql`(select ${moment}, id from bookings where id = ${cursor})`;
  const rest = cursor ? bookings.where(sql<boolean>`(${moment}, bookings.id) > ${lastSeen}`) : bookings;
  const rows = await rest
    .orderBy(moment)
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.id);
}

export async function findByReference(ctx: Context, query: PageQuery & { reference: string }, viewerId: string) {
  const matches = selectBookings(ctx).where(sql`right(bookings.id::text, 8)`, "=", query.reference.toLowerCase());
  const page = await pageById(matches, query);
  return { ...page, items: await showAll(ctx, page.items, viewerId) };
}

export async function listBookings(
  ctx: Context,
  userId: string,
  query: PageQuery & { segment?: Segment },
  viewerId = userId,
): Promise<Page<Booking>> {
  const page = await pageSegment(ctx, userId, query);
  return { ...page, items: await showAll(ctx, page.items, viewerId) };
}
