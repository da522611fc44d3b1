import { createHash } from "node:crypto";

import { FEED_READ_MINUTES } from "@peer-rental/core/calendar";
import { appLink } from "@peer-rental/core/links";
import { type Interval, MINUTE_MS, dateOf, describeSpan } from "@peer-rental/core/time";

import { defineChore } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { FeedUnavailable } from "../../providers/feeds/index.ts";
import { type ListingRow, lockListings, readListings } from "../listings/index.ts";
import { notify } from "../notices/index.ts";
import { readClashes } from "./clashes.ts";
import type { BusyTimes } from "./ical/read.ts";
import { UnreadableCalendar } from "./ical/unreadable.ts";
import { syncImportedBlocks } from "./imported-blocks.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { SourceRow } from "./tables.ts";

const READS_AT_ONCE = 8;
const ROUNDS_PER_CHORE = 25;
const EMPTY_WARNING = "This calendar has no events any more. Its dates stay blocked until you confirm that.";

export type Reading = BusyTimes | { failure: string };

export const nextReadTime = (ctx: Context): Date => after(ctx.clock.now(), FEED_READ_MINUTES * MINUTE_MS);

/** Fetches and parses, outside any transaction. */
export async function readSource(
  ctx: Context,
  listing: ListingRow,
  from: { url: string } | { text: string },
): Promise<Reading> {
  // Loaded only when used: the zone tables cost start-up time.
  const { readBusyTimes } = await import("./ical/read.ts");
  const { horizonDays } = (await readRules(ctx, [listing.id]))(listing.id);
  try {
    const text = "url" in from ? await ctx.providers.feeds.fetch(from.url) : from.text;
    return await readBusyTimes(text, { timeZone: listing.timeZone, today: dateOf(nowAt(ctx, listing)), horizonDays });
  } catch (error) {
    if (error instanceof UnreadableCalendar || error instanceof FeedUnavailable) return { failure: error.message };
    throw error;
  }
}

/** Puts these blocks in place of the source's old ones. The listing must be locked. */
export async function replaceBlocks(ctx: Context, listing: ListingRow, source: SourceRow, intervals: Interval[]) {
  const fingerprint = createHash("sha256").update(JSON.stringify(intervals)).digest("base64url");
  if (fingerprint !== source.fingerprint) await syncImportedBlocks(ctx, source, intervals);

  const clashes = await readClashes(ctx, [source.id]);
  const fresh = clashes.find(({ bookingId }) => !source.clashingBookings.includes(bookingId));
  if (fresh) {
    const body = `An event in "${source.name}" overlaps ${fresh.renterName}'s booking (${describeSpan(fresh)}).`;
    await tellOwner(ctx, listing, `${listing.title} is wanted twice`, body);
  }
  await updateSource(ctx, listing, source, {
    fingerprint,
    blockCount: intervals.length,
    lastReadAt: ctx.clock.now(),
    warning: null,
    awaitsConfirmation: false,
    clashingBookings: clashes.map(({ bookingId }) => bookingId),
  });
}

/** Only a read that found events changes blocks. Any other becomes the source's warning. The listing must be locked. */
export async function storeReading(ctx: Context, listing: ListingRow, source: SourceRow, reading: Reading) {
  const failed = "failure" in reading;
  if (!failed && (reading.eventCount > 0 || source.blockCount === 0)) {
    return replaceBlocks(ctx, listing, source, reading.intervals);
  }
  // Feeds drop their events as they pass, so one that has outlived its last block is rightly empty.
  if (!failed && !(await hasBlocksAhead(ctx, listing, source))) return replaceBlocks(ctx, listing, source, []);

  const warning = failed ? `${reading.failure} Its dates stay as they were last read.` : EMPTY_WARNING;
  if (source.url && (!source.warning || (!failed && !source.awaitsConfirmation))) {
    await tellOwner(ctx, listing, `Check "${source.name}" on ${listing.title}`, warning);
  }
  await updateSource(ctx, listing, source, { warning, awaitsConfirmation: !failed });
}

const hasBlocksAhead = (ctx: Context, listing: ListingRow, source: SourceRow) =>
  ctx.db
    .selectFrom("blocks")
    .select("id")
    .where("originId", "=", source.id)
    .where("ends", ">", nowAt(ctx, listing))
    .limit(1)
    .executeTakeFirst();

async function updateSource(ctx: Context, listing: ListingRow, source: SourceRow, changes: Partial<SourceRow>) {
  await ctx.db.updateTable("calendarSources").set(changes).where("id", "=", source.id).execute();
  announceCalendars(ctx, [listing]);
}

const tellOwner = (ctx: Context, { id, ownerId }: ListingRow, title: string, body: string) =>
  notify(ctx, {
    userId: ownerId,
    tab: "MyListings",
    title,
    body,
    link: appLink("MyListings", "LinkedCalendars", { id }),
  });

/** Locks the listing, and gives the source as it then is: another request may have changed or removed it. */
export async function lockSource(ctx: Context, { id, listingId }: SourceRow): Promise<SourceRow | undefined> {
  await lockListings(ctx, [listingId]);
  return ctx.db.selectFrom("calendarSources").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function refreshLink(ctx: Context, listing: ListingRow, source: SourceRow): Promise<void> {
  if (!source.url) return;
  const reading = await readSource(ctx, listing, { url: source.url });
  await inTransaction(ctx, async (ctx) => {
    const current = await lockSource(ctx, source);
    if (current) await storeReading(ctx, listing, current, reading);
  });
}

/** Moving the next read first shares the work between processes, and keeps one bad feed from being tried in a loop. */
const claimDueLinks = (ctx: Context): Promise<SourceRow[]> =>
  ctx.db
    .with("due", (db) =>
      db
        .selectFrom("calendarSources")
        .select("id")
        .where("nextReadAt", "<=", ctx.clock.now())
        .orderBy("nextReadAt")
        .limit(READS_AT_ONCE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable("calendarSources")
    .set({ nextReadAt: nextReadTime(ctx) })
    .where("id", "in", (db) => db.selectFrom("due").select("id"))
    .returningAll()
    .execute();

export const readLinkedCalendars = defineChore("calendar.read-links", MINUTE_MS, async (ctx) => {
  for (let round = 0; round < ROUNDS_PER_CHORE; round++) {
    const due = await claimDueLinks(ctx);
    if (due.length === 0) return;
    const listings = await readListings(
      ctx,
      due.map(({ listingId }) => listingId),
    );
    const reads = listings.flatMap((listing) =>
      due.filter(({ listingId }) => listingId === listing.id).map((source) => refreshLink(ctx, listing, source)),
    );
    for (const read of await Promise.allSettled(reads)) {
      if (read.status === "rejected") ctx.log.error({ err: read.reason }, "a linked calendar could not be stored");
    }
  }
});
