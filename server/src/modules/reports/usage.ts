import { sql } from "kysely";

import {
  MINUTE_MS,
  type Span,
  addDays,
  dateOf,
  daysBetween,
  fromMillis,
  toInterval,
  toMillis,
} from "@peer-rental/core/time";

import { inBatches } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import type { Year } from "./year.ts";

type Rental = Span & { listingId: string };

/** How many rentals each listing had on each day of the year so far. A rental by the hour counts for its day. */
async function countByDay(year: Year, batches: AsyncIterable<Rental[]>): Promise<Map<string, Uint16Array>> {
  const length = Math.max(0, daysBetween(year.firstDay, year.lastDay) + 1);
  const counts = new Map<string, Uint16Array>();
  for await (const rentals of batches) {
    for (const rental of rentals) {
      const days = counts.get(rental.listingId) ?? new Uint16Array(length);
      counts.set(rental.listingId, days);
      const lastMinute = fromMillis(toMillis(toInterval(rental).until) - MINUTE_MS);
      const first = Math.max(0, daysBetween(year.firstDay, dateOf(rental.start)));
      const last = Math.min(length - 1, daysBetween(year.firstDay, dateOf(lastMinute)));
      for (let day = first; day <= last; day++) days[day] = (days[day] ?? 0) + 1;
    }
  }
  return counts;
}

const readListings = (ctx: Context, ownerId: string) =>
  ctx.db
    .selectFrom("listings")
    .select(["id", "title", "quantity", "forRent", "createdAt"])
    .select([
      sql<number>`greatest(quantity, (select count(*) from units where listing_id = listings.id))`.as("unitsEver"),
      sql<Date | null>`least(archived_at, case when sold then (
        select max(created_at) from sales where owner_id = ${ownerId} and listing_id = listings.id
      ) end)`.as("goneAt"),
    ])
    .where("ownerId", "=", ownerId)
    .execute();

/** Each of an owner's listings, with its days in use and on offer in each of the year's months. */
export async function readUsage(ctx: Context, ownerId: string, year: Year) {
  const dayAfter = addDays(year.lastDay, 1);
  const handedOver = ctx.db
    .selectFrom("bookings")
    .innerJoin("bookingLines as line", "line.bookingId", "bookings.id")
    .select(["line.id", "line.listingId", "line.start", "line.paidThrough as end"])
    .where("bookings.ownerId", "=", ownerId)
    .where("line.status", "not in", ["waiting", "dropped"])
    .where("line.start", "<", dayAfter)
    .where("line.paidThrough", ">=", year.firstDay);
  const madeElsewhere = ctx.db
    .selectFrom("outsideRentals")
    .select(["id", "listingId", "start", "end"])
    .where("ownerId", "=", ownerId)
    .where("start", "<", dayAfter)
    .where("end", ">=", year.firstDay);
  const here = await countByDay(year, inBatches(handedOver, "line.id"));
  const elsewhere = await countByDay(year, inBatches(madeElsewhere));

  const indexOf = (date: string) => daysBetween(year.firstDay, date);
  const monthStarts = [...year.months.map(({ month }) => indexOf(`${month}-01`)), indexOf(dayAfter)];

  return (await readListings(ctx, ownerId)).map(({ id, title, quantity, unitsEver, forRent, createdAt, goneAt }) => {
    const [rented, lent] = [here.get(id), elsewhere.get(id)];
    const isRental = forRent || rented !== undefined || lent !== undefined;
    const [listed, gone] = [indexOf(year.dayOf(createdAt)), goneAt ? indexOf(year.dayOf(goneAt)) : Infinity];
    const months = year.months.map((_, month) => {
      const sums = { daysRented: 0, daysElsewhere: 0, daysOffered: 0 };
      for (let day = monthStarts[month] ?? 0; day < (monthStarts[month + 1] ?? 0); day++) {
        // A unit that goes out twice in a day is in use for one day.
        const outHere = Math.min(rented?.[day] ?? 0, unitsEver);
        const outElsewhere = Math.min(lent?.[day] ?? 0, unitsEver - outHere);
        const offered = isRental && listed <= day && day <= gone ? quantity : 0;
        sums.daysRented += outHere;
        sums.daysElsewhere += outElsewhere;
        sums.daysOffered += Math.max(offered, outHere + outElsewhere);
      }
      return sums;
    });
    return { listingId: id, title, quantity, months };
  });
}
