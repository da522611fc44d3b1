import { OPEN_BOOKING_STATUSES } from "@peer-rental/core/bookings";

import { defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { toInstant } from "../../kernel/zones.ts";
import { changeListing } from "../listings/index.ts";
import { timeZoneAt } from "../places/index.ts";
import { lockBookings, saveLines } from "./records.ts";
import { bookingLife } from "./table.ts";

const PAGE_SIZE = 500;

/** Moves a listing and its unfinished bookings to a zone. Their local times stay, and so their deadlines move. */
const moveToZone = (ctx: Context, listingId: string, timeZone: string) =>
  inTransaction(ctx, async (ctx) => {
    const open = await ctx.db
      .selectFrom("bookingLines")
      .innerJoin("bookings", "bookings.id", "bookingLines.bookingId")
      .select("bookings.id")
      .distinct()
      .where("bookingLines.listingId", "=", listingId)
      .where("bookings.status", "in", OPEN_BOOKING_STATUSES)
      .execute();
    const bookings = await lockBookings(
      ctx,
      open.map(({ id }) => id),
    );
    let formerZone = "";
    await changeListing(ctx, listingId, (_ctx, before) => ((formerZone = before.timeZone), { timeZone }));

    // A line in any other zone was booked before the owner moved the listing, and is right as it is.
    const lines = bookings.flatMap(({ lines }) => lines);
    for (const line of lines.filter((line) => line.listingId === listingId && line.timeZone === formerZone)) {
      const [pickupAt, dueAt] = [toInstant(line.pickupTime, timeZone), toInstant(line.dueTime, timeZone)];
      const remindAt = line.remindAt && after(line.remindAt, dueAt.getTime() - line.dueAt.getTime());
      await saveLines(ctx, [line], { timeZone, pickupAt, dueAt, remindAt });
    }
    await schedule(ctx, ...bookings.flatMap(bookingLife.appointments));
  });

/**
 * Release 0.1.0 took zones from an approximate map, which was an hour off near some borders. SQL can't read the exact
 * one, so a migration schedules this job, once.
 */
export const mendZones = defineJob("listings.mend-zones", async (ctx) => {
  let lastId: string | undefined = "00000000-0000-0000-0000-000000000000";
  while (lastId) {
    const page: { id: string; lat: number; lng: number; timeZone: string }[] = await ctx.db
      .selectFrom("listings")
      .select(["id", "pickupLat as lat", "pickupLng as lng", "timeZone"])
      .where("id", ">", lastId)
      .orderBy("id")
      .limit(PAGE_SIZE)
      .execute();
    for (const listing of page) {
      const timeZone = timeZoneAt(listing);
      if (timeZone !== listing.timeZone) await moveToZone(ctx, listing.id, timeZone);
    }
    lastId = page.at(-1)?.id;
  }
});
