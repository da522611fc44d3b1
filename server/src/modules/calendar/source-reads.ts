import { sql } from "kysely";

import { FEED_READ_MINUTES } from "@peer-rental/core/calendar";
import { appLink } from "@peer-rental/core/links";
import { DAY_MS, MINUTE_MS, dateOf, describeSpan } from "@peer-rental/core/time";

import { defineChore } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { FeedUnavailable } from "../../providers/feeds/index.ts";
import { type ListingRow, readListings } from "../listings/index.ts";
import { notify } from "../notices/index.ts";
import { readClashes } from "./clashes.ts";
import type { BusyTimes } from "./ical/read.ts";
import type { Reading } from "./ical/worker.ts";
import { syncImportedBlocks, withSource } from "./imported-blocks.ts";
import { announceCalendars, nowAt } from "./own-listings.ts";
import { readRules } from "./rules.ts";
import type { SourceRow } from "./tables.ts";

const READS_AT_ONCE = 8;
const ROUNDS_PER_CHORE = 25;
const EMPTY_WARNING = "This calendar has no events any more. Its dates stay blocked until you confirm that.";

export const NO_BUSY_TIMES: BusyTimes = { eventCount: 0, intervals: [], skipped: null, timetable: null };

export const nextLinkRead = (ctx: Context): Date => after(ctx.clock.now(), FEED_READ_MINUTES * MINUTE_MS);
/** An upload's repeats are worked out again each day, so that one with no end goes on blocking. */
const nextUploadRead = (ctx: Context): Date => after(ctx.clock.now(), DAY_MS);

/** Fetches and parses, outside any transaction. */
export async function readSource(
  ctx: Context,
  listing: ListingRow,
  from: { url: string } | { text: string },
): Promise<Reading> {
  // Loaded only when used, to keep start-up short.
  const { readInWorker } = await import("./ical/read-in-worker.ts");
  const { horizonDays } = (await readRules(ctx, [listing.id]))(listing.id);
  const place = { timeZone: listing.timeZone, today: dateOf(nowAt(ctx, listing)), horizonDays };
  try {
    const text = "url" in from ? await ctx.providers.feeds.fetch(from.url) : from.text;
    return await readInWorker(listing.ownerId, text, place);
  } catch (error) {
    if (error instanceof FeedUnavailable) return { failure: error.message };
    throw error;
  }
}

/** Puts the blocks of a read in place of the source's old ones, and tells the owner of anything new that needs them. */
export const replaceBlocks = (ctx: Context, listing: ListingRow, source: SourceRow, busy: BusyTimes) =>
  syncImportedBlocks(ctx, source, busy.intervals, async (ctx, current) => {
    const clashes = await readClashes(ctx, [source.id]);
    const fresh = clashes.find(({ bookingId }) => !current.clashingBookings.includes(bookingId));
    if (fresh) {
      const body = `An event in "${source.name}" overlaps ${fresh.renterName}'s booking (${describeSpan(fresh)}).`;
      await tellOwner(ctx, listing, `${listing.title} is wanted twice`, body);
    }
    // On the first read the owner is looking at the result.
    if (current.lastReadAt && busy.skipped && busy.skipped !== current.skipped && source.url) {
      await askToCheck(ctx, listing, source, busy.skipped);
    }
    await updateSource(ctx, listing, source, {
      blockCount: busy.intervals.length,
      lastReadAt: ctx.clock.now(),
      warning: null,
      skipped: busy.skipped,
      awaitsConfirmation: false,
      clashingBookings: clashes.map(({ bookingId }) => bookingId),
      ...(!source.url && { timetable: busy.timetable, nextReadAt: busy.timetable ? nextUploadRead(ctx) : null }),
    });
  });

/** Only a read that found events changes blocks. Any other becomes the source's warning. */
export async function storeReading(ctx: Context, listing: ListingRow, source: SourceRow, reading: Reading) {
  const failed = "failure" in reading;
  // Feeds drop their events as they pass, so one that has outlived its last block is rightly empty.
  if (!failed && (reading.eventCount > 0 || !(await hasBlocksAhead(ctx, listing, source)))) {
    return replaceBlocks(ctx, listing, source, reading);
  }

  const warning = failed ? `${reading.failure} Its dates stay as they were last read.` : EMPTY_WARNING;
  await withSource(ctx, source, async (ctx, current) => {
    const isNews = !current.warning || (!failed && !current.awaitsConfirmation);
    if (isNews && (source.url || failed)) await askToCheck(ctx, listing, source, warning);
    await updateSource(ctx, listing, source, { warning, awaitsConfirmation: !failed });
  });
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
    kind: "action",
    tab: "MyListings",
    title,
    body,
    link: appLink("MyListings", "LinkedCalendars", { id }),
  });

const askToCheck = (ctx: Context, listing: ListingRow, source: SourceRow, why: string) =>
  tellOwner(ctx, listing, `Check "${source.name}" on ${listing.title}`, why);

/** Fetches a link again, or follows an upload's repeats from today. */
export async function readAgain(ctx: Context, listing: ListingRow, source: SourceRow): Promise<void> {
  if (source.url) return storeReading(ctx, listing, source, await readSource(ctx, listing, { url: source.url }));
  if (!source.timetable || source.awaitsConfirmation) return;

  const reading = await readSource(ctx, listing, { text: source.timetable });
  const isCurrent = await withSource(ctx, source, async (_ctx, current) => current.fingerprint === source.fingerprint);
  // The timetable holds only the events that could be read, so the upload's own list of skipped ones stays.
  if (isCurrent) await storeReading(ctx, listing, source, { ...reading, skipped: source.skipped });
}

/** Moving the next read first shares the work between processes, and keeps one bad feed from being tried in a loop. */
const claimDueSources = (ctx: Context): Promise<SourceRow[]> =>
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
    .set({
      nextReadAt: sql`case when url is null then ${nextUploadRead(ctx)}::timestamptz else ${nextLinkRead(ctx)} end`,
    })
    .where("id", "in", (db) => db.selectFrom("due").select("id"))
    .returningAll()
    .execute();

export const readLinkedCalendars = defineChore("calendar.read-links", MINUTE_MS, async (ctx) => {
  for (let round = 0; round < ROUNDS_PER_CHORE; round++) {
    const due = await claimDueSources(ctx);
    if (due.length === 0) return;
    const listings = await readListings(
      ctx,
      due.map(({ listingId }) => listingId),
    );
    const reads = listings.flatMap((listing) =>
      due.filter(({ listingId }) => listingId === listing.id).map((source) => readAgain(ctx, listing, source)),
    );
    for (const read of await Promise.allSettled(reads)) {
      if (read.status === "rejected") ctx.log.error({ err: read.reason }, "a linked calendar could not be stored");
    }
  }
});
