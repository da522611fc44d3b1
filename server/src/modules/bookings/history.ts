import type { Side } from "@peer-rental/core/bookings";
import { appLink } from "@peer-rental/core/links";
import type { NoticeKind } from "@peer-rental/core/notices";
import { REVIEW_DAYS } from "@peer-rental/core/reviews";
import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { attachPhotos } from "../media/index.ts";
import { type NewNotice, notify } from "../notices/index.ts";
import { type BookingRecord, type Parties, partyIds, save } from "./records.ts";
import type { BookingRow, EventRow } from "./tables.ts";

type Heading = Parties & Pick<BookingRow, "id" | "title">;

type Happening = Pick<EventRow, "kind" | "text"> &
  Partial<Pick<EventRow, "by" | "note" | "photos">> & {
    /** Who gets a notice of it, under which title. */
    tell?: Partial<Record<Side, string>>;
  };

export const both = (title: string): Record<Side, string> => ({ renter: title, owner: title });
export const otherThan = (side: Side, title: string) => ({ [side === "renter" ? "owner" : "renter"]: title });

/** Most news of a booking needs an answer or changes someone's plans, so only the rest is listed. */
const QUIET_NOTICES: Record<string, NoticeKind> = {
  "Pickup soon": "reminder",
  "Delivery soon": "reminder",
  "Due back soon": "reminder",
  "Handed over": "update",
  "Return confirmed": "update",
  "Rental complete": "update",
  "Refund on its way": "update",
  "Refund from the owner": "update",
  "Deposit waived": "update",
  "Late time waived": "update",
  "Extra charge paid": "update",
  "Extra charge withdrawn": "update",
  "Claim accepted": "update",
  "Claim answered": "update",
  "Request withdrawn": "update",
};

export const noticeOf = (booking: Heading, side: Side, title: string, body: string): NewNotice => ({
  userId: booking[`${side}Id`],
  kind: QUIET_NOTICES[title] ?? "action",
  tab: "Bookings",
  title: `${title}: ${booking.title}`,
  body,
  link: appLink("Bookings", "Booking", { id: booking.id }),
});

export const eventOf = (ctx: Context, bookingId: string, { kind, text, by, note, photos }: Happening): EventRow => ({
  id: ctx.newId(),
  bookingId,
  kind,
  text,
  by: by ?? null,
  note: note || null,
  photos: photos ?? [],
  at: ctx.clock.now(),
});

/** Lets both sides and support staff, and nobody else, open the photos. */
export const sharePhotos = (ctx: Context, booking: Parties, by: Side, urls: string[], kept?: string[]) =>
  attachPhotos(ctx, {
    uploaderId: booking[`${by}Id`],
    urls,
    kept,
    path: "photos",
    audience: partyIds(booking),
    staff: true,
  });

/** Puts a happening on the timeline. */
export async function recordEvent(ctx: Context, booking: Heading, happening: Happening): Promise<void> {
  const { by, photos = [], tell = {}, text } = happening;
  if (by === "renter" || by === "owner") await sharePhotos(ctx, booking, by, photos);
  await ctx.db
    .insertInto("bookingEvents")
    .values(eventOf(ctx, booking.id, happening))
    .execute();
  const told = Object.entries(tell) as [Side, string][];
  await notify(ctx, ...told.map(([side, title]) => noticeOf(booking, side, title, text)));
  announceBooking(ctx, booking);
}

export const announceBooking = (ctx: Context, booking: Parties) =>
  announceChange(ctx, partyIds(booking), ["bookings", "calendar", "payouts"]);

export const noteReview = (ctx: Context, booking: BookingRecord, { by }: { by: Side }) =>
  save(ctx, booking, {
    reviewedBy: [...booking.reviewedBy, by],
    reviewBy: booking.reviewBy ?? after(ctx.clock.now(), REVIEW_DAYS * DAY_MS),
  });
