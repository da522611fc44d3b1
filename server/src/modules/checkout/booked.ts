import { sql } from "kysely";

import type { Page, PageQuery } from "@peer-rental/core/api";
import type { Booking } from "@peer-rental/core/bookings";

import { pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { showBookings } from "../bookings/index.ts";
import { readProject } from "../projects/index.ts";

export async function bookingsOfProject(
  ctx: Context,
  renterId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<Booking>> {
  await readProject(ctx, renterId, projectId);
  const booked = sql<string>`any(array(
    select unnest(booking_ids) from checkouts where project_id = ${projectId} and status = 'booked'
  ))`;
  const page = await pageById(ctx.db.selectFrom("bookings").select("id").where("id", "=", booked), query);
  const oldestFirst = page.items.length > 0 ? await showBookings(ctx, idsOf(page.items), renterId) : [];
  return { ...page, items: oldestFirst.reverse() };
}
