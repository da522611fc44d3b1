import { sql } from "kysely";

import { CATEGORIES } from "@peer-rental/core/listings";
import { describeSpan } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { listUnansweredMessages } from "../messages/index.ts";
import { listServiceRecords } from "../service/index.ts";
import { bookedShare, findComparables, summariseMarket } from "./market.ts";

// These bound the prompt, however large the fleet.
const MOST_LISTINGS = 50;
const MOST_BOOKINGS = 30;
const MOST_QUESTIONS = 10;
const MOST_SERVICE = 15;
const QUESTION_LENGTH = 400;

/** An overdue item has no booked days ahead, but it is not free. */
const IS_OUT = sql<boolean>`exists (select from blocks where listing_id = listings.id and stage = 'out')`;

/** All that an agent knows. Every query here is for this one owner; of others there are only market figures. */
export async function gatherFacts(ctx: Context, ownerId: string) {
  // One more than the limit is read, to learn whether any were left out.
  const listings = await readListings(ctx, ownerId);
  const bookings = await readOpenBookings(ctx, ownerId);
  const messages = await listUnansweredMessages(ctx, ownerId, MOST_QUESTIONS + 1);
  const service = await listServiceRecords(ctx, ownerId, { view: "due", limit: MOST_SERVICE });
  const only = (isCut: boolean, part: string) => (isCut ? `This covers only ${part}.` : "");
  return {
    listings: await withMarkets(ctx, ownerId, listings.slice(0, MOST_LISTINGS)),
    bookings: bookings.slice(0, MOST_BOOKINGS),
    questions: messages.slice(0, MOST_QUESTIONS).map(({ id, other, title, text }) => ({
      conversationId: id,
      from: other.displayName,
      about: title,
      text: [...text].slice(0, QUESTION_LENGTH).join(""),
    })),
    service: service.items.map((record) => ({
      item: record.listingTitle,
      work: record.title,
      when: describeSpan(record),
      status: record.status,
    })),
    /** For each list that is not whole, a sentence that says so. */
    limits: {
      listings: only(listings.length > MOST_LISTINGS, `your ${MOST_LISTINGS} newest listings`),
      bookings: only(bookings.length > MOST_BOOKINGS, `${MOST_BOOKINGS} of your open bookings. Bookings has them all`),
      questions: only(messages.length > MOST_QUESTIONS, `the ${MOST_QUESTIONS} newest. Messages has them all`),
      service: only(service.nextCursor !== null, `the first ${MOST_SERVICE} jobs. Service has them all`),
    },
  };
}
export type Facts = Awaited<ReturnType<typeof gatherFacts>>;

const readListings = (ctx: Context, ownerId: string) =>
  ctx.db
    .selectFrom("listings")
    .leftJoin("listingViews", "listingViews.listingId", "listings.id")
    .select([
      "id",
      "title",
      "category",
      "active",
      "forRent",
      "rateHour",
      "rateDay",
      "rateWeek",
      "deposit",
      "publicLat as lat",
      "publicLng as lng",
      "views",
      bookedShare(ctx).as("bookedShare"),
      IS_OUT.as("isOut"),
    ])
    .where("ownerId", "=", ownerId)
    .where("sold", "=", false)
    .where("archivedAt", "is", null)
    .orderBy("id", "desc")
    .limit(MOST_LISTINGS + 1)
    .execute();

async function withMarkets(ctx: Context, ownerId: string, listings: Awaited<ReturnType<typeof readListings>>) {
  const fleet = [];
  // A fleet is kept in one place or nearly, so the market is read once for each category and not for each listing.
  for (const category of CATEGORIES) {
    const ofCategory = listings.filter((listing) => listing.category === category);
    const nearby = ofCategory[0] ? await findComparables(ctx, ownerId, ofCategory[0]) : [];
    fleet.push(
      ...ofCategory.map((listing) => ({
        ...listing,
        views: listing.views ?? 0,
        market: summariseMarket(nearby, listing),
      })),
    );
  }
  return fleet;
}

async function readOpenBookings(ctx: Context, ownerId: string) {
  const lines = await ctx.db
    .selectFrom("bookings")
    .innerJoin("bookingLines", "bookingLines.bookingId", "bookings.id")
    .innerJoin("users", "users.id", "bookings.renterId")
    .select(["bookingLines.status as lineStatus", "bookingLines.dueAt"])
    .select(["bookings.status", "bookingLines.title", "bookingLines.start", "bookingLines.end", "users.displayName"])
    .where("bookings.ownerId", "=", ownerId)
    .where("bookings.status", "in", ["requested", "approved", "active"])
    .where("bookingLines.status", "in", ["waiting", "out"])
    // Requests and items that are out need the owner most, so they are the last to be left out.
    .orderBy(sql`bookings.status = 'approved'`)
    .orderBy("bookingLines.start")
    .limit(MOST_BOOKINGS + 1)
    .execute();
  return lines.map((line) => ({
    item: line.title,
    renter: line.displayName,
    when: describeSpan(line),
    status: line.lineStatus === "out" && line.dueAt < ctx.clock.now() ? "overdue" : line.status,
  }));
}
