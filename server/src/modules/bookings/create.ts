import { ANSWER_WITHIN_MS, type Booking, titleOf } from "@peer-rental/core/bookings";
import { SLOT_MINUTES } from "@peer-rental/core/calendar";
import { formatCents } from "@peer-rental/core/money";
import { FEE_RATES } from "@peer-rental/core/pricing";
import { HOUR_MS, MINUTE_MS, describeSpan, hasTime } from "@peer-rental/core/time";

import { jsonb } from "../../db/schema.ts";
import { schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { firstOf, lookupBy } from "../../kernel/rows.ts";
import { notify } from "../notices/index.ts";
import type { OwnerGroup, PricedItem } from "../projects/index.ts";
import { announceBooking, eventOf, noticeOf } from "./history.ts";
import { pickupPlaceOf } from "./pickup-place.ts";
import { type BookingRecord, missingBooking } from "./records.ts";
import { bookingLife } from "./table.ts";
import type { BookingRow, LineRow } from "./tables.ts";
import { PEOPLE, toBooking } from "./view.ts";

const REMINDER_LEAD_MS = 4 * HOUR_MS;

export interface Draft extends OwnerGroup<PricedItem> {
  id: string;
  holdId: string | null;
  instant: boolean;
  /** From the renter to the owner. */
  note?: string;
}

interface Payer {
  renterId: string;
  methodId: string;
  depositMethodId: string | null;
}

async function lineOf(ctx: Context, bookingId: string, { listing, ...item }: PricedItem): Promise<LineRow> {
  const { deliveryAddress, deliveryZip } = item;
  const zipIsGiven = deliveryZip && deliveryAddress?.endsWith(deliveryZip);
  return {
    id: ctx.newId(),
    bookingId,
    listingId: listing.id,
    title: listing.title,
    photo: listing.photos[0] ?? null,
    status: "waiting",
    start: item.start,
    end: item.end,
    paidThrough: item.end,
    timeZone: listing.timeZone,
    pickupTime: item.pickup,
    dueTime: item.due,
    pickupAt: item.pickupAt,
    dueAt: item.dueAt,
    ...item.tariff,
    subtotal: item.subtotal,
    deposit: item.deposit,
    deliveryFee: item.deliveryFee,
    quoteCredit: 0,
    taxPlace: item.taxPlace,
    taxPercent: item.taxPercent,
    deliveryLabel: item.deliveryLabel,
    deliveryAddress: [deliveryAddress, !zipIsGiven && deliveryZip].filter(Boolean).join(", ") || null,
    pickup: await pickupPlaceOf(listing),
    rentalTerms: listing.rentalTerms,
    remindAt: null,
    markedOverdue: false,
    backAt: null,
    handedOverAt: null,
    returnMarkedAt: null,
    returnDenied: false,
  };
}

/** A rental by the day that is wanted within the half hour is wanted as soon as the owner can answer. */
const startsAtOnce = ({ start, pickupAt }: LineRow, now: Date) =>
  pickupAt <= after(now, hasTime(start) ? 0 : SLOT_MINUTES * MINUTE_MS);

/** A day from now, or sooner at the first pickup, or at the end of a line that starts at once. */
const expiryOf = (lines: LineRow[], now: Date): Date =>
  lines
    .map((line) => (startsAtOnce(line, now) ? line.dueAt : line.pickupAt))
    .reduce((first, next) => (next < first ? next : first), after(now, ANSWER_WITHIN_MS));

function rowOf(draft: Draft, lines: LineRow[], payer: Payer, now: Date): BookingRow {
  const { lines: items, note, ...bill } = draft;
  const expiresAt = expiryOf(lines, now);
  const remindAt = after(expiresAt, -REMINDER_LEAD_MS);
  return {
    ...bill,
    ...payer,
    ...FEE_RATES,
    listingId: items[0]?.listingId ?? "",
    title: titleOf(lines),
    status: "requested",
    discount: 0,
    refundable: 0,
    paymentState: "held",
    paymentProblem: null,
    nextHoldId: null,
    captureId: null,
    depositState: bill.deposit > 0 ? "scheduled" : "none",
    depositHoldId: null,
    nextDepositHoldId: null,
    depositRenewsAt: null,
    depositLapsesAt: null,
    depositTaken: 0,
    award: null,
    cancelledBySupport: false,
    freeCancellationEndedAt: null,
    disputed: false,
    reviewedBy: [],
    remindAt: remindAt > now ? remindAt : null,
    expiresAt,
    returnedAt: null,
    createdAt: now,
  };
}

/** Makes a checkout's requests, with one statement a table however many there are, and shows them to the renter. */
export async function createRequests(ctx: Context, payer: Payer, drafts: Draft[]): Promise<Booking[]> {
  const now = ctx.clock.now();
  const listingById = new Map(drafts.flatMap((draft) => draft.lines.map(({ listing }) => [listing.id, listing])));
  const lines: LineRow[] = [];
  for (const draft of drafts) {
    for (const item of draft.lines) lines.push(await lineOf(ctx, draft.id, item));
  }
  const linesOf = lookupBy("bookingId", lines);

  const rows = drafts.map((draft) => rowOf(draft, linesOf(draft.id), payer, now));
  const peopleOf = lookupBy(
    "id",
    await ctx.db.insertInto("bookings").values(rows).returning("id").returning(PEOPLE).execute(),
  );
  await ctx.db
    .insertInto("bookingLines")
    .values(lines.map((line) => ({ ...line, datePrices: jsonb(line.datePrices) })))
    .execute();
  const bookings = rows.map((row) => ({
    ...row,
    ...firstOf(peopleOf(row.id), missingBooking),
    lines: linesOf(row.id).map((line) => ({
      ...line,
      tracked: Boolean(listingById.get(line.listingId)?.trackerId),
      pickupInstructions: listingById.get(line.listingId)?.pickupInstructions ?? "",
      lateElsewhere: false,
    })),
    changes: [],
    extensions: [],
    charges: [],
    claims: [],
  }));

  const events = drafts.map(({ id, note }) =>
    eventOf(ctx, id, { kind: "requested", by: "renter", note, text: "The renter asked to book." }),
  );
  await ctx.db.insertInto("bookingEvents").values(events).execute();
  await schedule(ctx, ...bookings.flatMap(bookingLife.appointments));
  const asked = bookings.filter(({ instant }) => !instant);
  await notify(ctx, ...asked.map((booking) => noticeOf(booking, "owner", "New request", describeRequest(booking))));
  for (const booking of bookings) announceBooking(ctx, booking);

  const eventsOf = lookupBy("bookingId", events);
  return bookings.map((booking) => toBooking(booking, eventsOf(booking.id), payer.renterId, now));
}

function describeRequest({ lines, subtotal, deliveryFee }: BookingRecord): string {
  const all = [...new Set(lines.map(describeSpan))];
  const spans = all.slice(0, 3).join("; ") + (all.length > 3 ? `; and ${all.length - 3} more` : "");
  return `${spans}. You would earn ${formatCents(subtotal + deliveryFee)}. Approve or decline it before it expires.`;
}
