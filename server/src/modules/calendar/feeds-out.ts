import { ICalCalendar, type ICalEventData } from "ical-generator";

import { fillPath, notFound } from "@peer-rental/core/api";
import {
  DAY_MINUTES,
  type FeedAddresses,
  addMinutes,
  daysTouched,
  feedRoutes,
  startOfDay,
  toSpan,
} from "@peer-rental/core/calendar";
import { type Interval, addDays, hasTime } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import { newSecret } from "../../kernel/secrets.ts";
import { toInstant } from "../../kernel/zones.ts";
import { type ListingRow, readOwnListing } from "../listings/index.ts";
import { selectBlocks } from "./blocks.ts";
import { occurrencesIn } from "./occurrences.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { BlockRow } from "./tables.ts";

const PAST_DAYS = 90;
/** How far past the horizon a weekly block is written out. */
const REPEAT_MARGIN_DAYS = 31;
const END_OF_TIME = "3000-01-02T00:00";
const LABELS = { booking: "Booked", owner: "Blocked", service: "Service" };

export async function readAddresses(
  ctx: Context,
  ownerId: string,
  listingId: string,
  origin: string,
): Promise<FeedAddresses> {
  await readOwnListing(ctx, ownerId, listingId);
  const rows = await ctx.db
    .insertInto("feedAddresses")
    .values([ownerId, listingId].map((subjectId) => ({ subjectId, ownerId, secret: newSecret() })))
    // Changing nothing, but so that a row that was there is returned too.
    .onConflict((existing) => existing.column("subjectId").doUpdateSet({ ownerId }))
    .returning(["subjectId", "secret"])
    .execute();
  const addressOf = (id: string) =>
    origin +
    fillPath(
      feedRoutes.feed.path,
      rows.find((row) => row.subjectId === id),
    );
  return { listing: addressOf(listingId), fleet: addressOf(ownerId) };
}

export async function dropAddress(ctx: Context, ownerId: string, listingId: string, scope: "listing" | "fleet") {
  const listing = await readOwnListing(ctx, ownerId, listingId);
  const subjectId = scope === "listing" ? listingId : ownerId;
  await ctx.db.deleteFrom("feedAddresses").where("subjectId", "=", subjectId).execute();
  announceCalendars(ctx, [listing]);
}

function timesOf(taken: Interval, timeZone: string): Pick<ICalEventData, "start" | "end" | "allDay"> {
  if (hasTime(toSpan(taken).start))
    return { start: toInstant(taken.from, timeZone), end: toInstant(taken.until, timeZone) };
  const { start, end } = daysTouched(taken);
  return { allDay: true, start: new Date(start), end: new Date(addDays(end, 1)) };
}

/** The address is handed to other services, so an event carries no note and no renter's name. */
const eventOf = (listing: ListingRow, block: BlockRow, taken: Interval): ICalEventData => ({
  id: `${block.weekly ? `${block.originId}-${taken.from.replace(/\D/g, "")}` : block.id}@peer-rental`,
  summary: `${LABELS[block.reason as keyof typeof LABELS]}: ${listing.title}`,
  ...timesOf(taken, listing.timeZone),
});

export async function writeFeed(ctx: Context, secret: string): Promise<string> {
  const { subjectId, ownerId } = await ctx.db
    .selectFrom("feedAddresses")
    .selectAll()
    .where("secret", "=", secret)
    .executeTakeFirstOrThrow(() => notFound("calendar"));
  const isFleet = subjectId === ownerId;
  const listings = await ctx.db
    .selectFrom("listings")
    .selectAll()
    .where(isFleet ? "ownerId" : "id", "=", subjectId)
    .execute();
  const ids = listings.map(({ id }) => id);

  const from = addMinutes(startOfDay(nowAt(ctx, { timeZone: "UTC" })), -PAST_DAYS * DAY_MINUTES);
  const rulesOf = await readRules(ctx, ids);
  // Sending imported events back out would make two linked calendars echo each other.
  const blocksOf = lookupBy(
    "listingId",
    await selectBlocks(ctx, ids, { from, until: null }).where("reason", "!=", "imported").orderBy("starts").execute(),
  );

  // ical-generator escapes an event's text, but not the calendar's name.
  const name = isFleet ? "My rentals" : listings[0]?.title.replace(/[\s\p{Cc}\\;,]+/gu, " ");
  const calendar = new ICalCalendar({ name, prodId: { company: "Peer Peer Equipment Rental", product: "Calendar" } });
  for (const listing of listings) {
    const now = nowAt(ctx, listing);
    const repeatsEnd = addMinutes(now, (rulesOf(listing.id).horizonDays + REPEAT_MARGIN_DAYS) * DAY_MINUTES);
    for (const block of blocksOf(listing.id)) {
      for (const taken of occurrencesIn(block, { from, until: block.weekly ? repeatsEnd : END_OF_TIME }, now)) {
        calendar.createEvent({ ...eventOf(listing, block, taken), stamp: ctx.clock.now() });
      }
    }
  }
  return `${calendar.toString()}\r\n`;
}
