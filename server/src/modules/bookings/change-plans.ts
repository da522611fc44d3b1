import { forbidden, invalid } from "@peer-rental/core/api";
import type { ChangeWish, Side } from "@peer-rental/core/bookings";
import type { Rental } from "@peer-rental/core/calendar";
import { type Tariff, priceSpan, pricesWithin, tariffForChange } from "@peer-rental/core/pricing";
import { type Span, describeWhen, hasTime, spanProblem } from "@peer-rental/core/time";

import type { Context } from "../../kernel/context.ts";
import { planMoves, readTariffs } from "../calendar/index.ts";
import { type ListingRow, listingsOf, readListings } from "../listings/index.ts";
import type { StoredMove } from "./change-records.ts";
import { toRental } from "./dates.ts";
import { chooseLines } from "./facts.ts";
import { type BookingRecord, type Line, lastDue, linesIn } from "./records.ts";

// From what someone asks for to the moves that a change stores. Nothing here writes.

const movableLines = (booking: BookingRecord): Line[] => linesIn(booking, "waiting", "out");

function linesNamedBy(booking: BookingRecord, { lineId, lineIds }: ChangeWish): Line[] {
  const lines = movableLines(booking);
  if (lineId) return chooseLines(lines, [lineId], "lineId");
  if (!lineIds && lines.length > 1) throw invalid("lineId", "Choose which item to change.");
  return chooseLines(lines, lineIds);
}

export interface ExtensionWish {
  newEnd: string;
  lineId?: string;
}

/** An extension moves one line's end or, with none named, that of all the lines that end last. */
export function wishToExtend(booking: BookingRecord, { newEnd, lineId }: ExtensionWish): ChangeWish {
  const candidates = chooseLines(movableLines(booking), lineId ? [lineId] : undefined, "lineId");
  const { end } = lastDue(candidates);
  if (newEnd <= end) throw invalid("newEnd", `Choose an end after ${describeWhen(end)}.`, "dates_unavailable");
  return { end: newEnd, lineIds: candidates.filter((line) => line.end === end).map(({ id }) => id) };
}

/** The listing must still be one that its owner could rent out. */
export async function readSubstitute(ctx: Context, { ownerId }: BookingRecord, id: string): Promise<ListingRow> {
  const [listing] = await readListings(ctx, [id]);
  if (listing?.ownerId !== ownerId) throw invalid("listingId", "Choose one of your own listings.");
  if (!listing.active || !listing.forRent) throw invalid("listingId", `${listing.title} isn't on offer for rent.`);
  return listing;
}

async function substituteFor(
  ctx: Context,
  booking: BookingRecord,
  lines: Line[],
  listingId: string | undefined,
  by: Side,
) {
  if (!listingId || lines.every((line) => line.listingId === listingId)) return undefined;
  if (by !== "owner") throw forbidden("Only the owner can offer another item.");
  if (lines.length > 1) throw invalid("listingId", "Offer another item in place of one item at a time.");
  if (lines.some(({ status }) => status === "out"))
    throw invalid("listingId", "It has been handed over, so only its end can move.");
  return readSubstitute(ctx, booking, listingId);
}

/**
 * A line's price moves by what its rates say the change is worth, whether it was quoted or not. What would take it below
 * zero is kept as a credit, so that moving back costs no more than the quote. Late time that was billed stays paid for.
 */
function priceMove(line: Line, span: Span, today: Tariff): Pick<StoredMove, "subtotal" | "terms"> {
  const paidFor = { start: line.start, end: line.paidThrough };
  const wanted = { start: span.start, end: paidThroughAfter(line, span.end) };
  const tariff = tariffForChange({ ...line, ...paidFor }, today.datePrices, wanted);
  const worth = priceSpan(tariff, wanted).subtotal - priceSpan(line, paidFor).subtotal;
  const price = line.subtotal - line.quoteCredit + worth;
  const terms = { datePrices: tariff.datePrices, quoteCredit: Math.max(0, -price) };
  return { subtotal: Math.max(0, price) - line.subtotal, terms };
}

export const paidThroughAfter = ({ end, paidThrough }: Line, newEnd: string): string =>
  paidThrough > end && paidThrough > newEnd ? paidThrough : newEnd;

/** The renter pays the lower of the two items' prices, on that item's rates, and holds the lower of the two deposits. */
function priceSubstitute(
  line: Line,
  span: Span,
  asBooked: Pick<StoredMove, "subtotal" | "terms">,
  listing: ListingRow,
  tariff: Tariff,
) {
  const own = {
    subtotal: priceSpan(tariff, span).subtotal - line.subtotal,
    terms: { ...tariff, datePrices: pricesWithin(tariff.datePrices, span), quoteCredit: 0 },
  };
  const { subtotal, terms } = own.subtotal < asBooked.subtotal ? own : asBooked;
  return {
    subtotal,
    terms: { ...terms, deposit: Math.min(line.deposit, listing.deposit), timeZone: listing.timeZone },
  };
}

const isSame = (line: Line, moved: Rental) =>
  line.start === moved.start &&
  line.end === moved.end &&
  line.pickupTime === moved.pickup &&
  line.dueTime === moved.due;

/** Checks and prices a wish, or throws a 422. A refusal of the dates goes to the field `path`. */
export async function planChange(
  ctx: Context,
  booking: BookingRecord,
  wish: ChangeWish,
  by: Side,
  path = "start",
): Promise<StoredMove[]> {
  const lines = linesNamedBy(booking, wish);
  const substitute = await substituteFor(ctx, booking, lines, wish.listingId, by);
  const wanted = lines.map((line) => {
    const { start = line.start, end = line.end, pickupTime, returnTime } = wish;
    const isOut = line.status === "out";
    const listingId = substitute?.id ?? line.listingId;
    const to = { listingId, start, end, pickupTime: isOut ? undefined : pickupTime, returnTime };
    if ((pickupTime || returnTime) && hasTime(start)) {
      throw invalid(
        pickupTime ? "pickupTime" : "returnTime",
        "A rental by the hour has its times in its start and end.",
      );
    }
    if (isOut && (start !== line.start || !line.pickupTime.endsWith(pickupTime ?? "")))
      throw invalid("start", `${line.title} has been handed over, so only its end can move.`);
    const problem = spanProblem(to);
    if (problem) throw invalid(path === "start" ? "end" : path, problem);
    return { booked: line, line: toRental(line), to };
  });

  const listings = [...(await listingsOf(ctx, lines)), ...(substitute ? [substitute] : [])];
  const plans = await planMoves(ctx, listings, wanted, by === "owner");
  const days = wanted.flatMap(({ to }) => [to.start, to.end]).sort();
  const tariffOf = await readTariffs(ctx, listings, { start: days[0] ?? "", end: days.at(-1) ?? "" });
  const moves = plans.flatMap(({ move: { booked: line, to }, moved, refusal }) => {
    if (!substitute && isSame(line, moved) && refusal?.code !== "bad_span") return [];
    if (refusal)
      throw invalid(path, (lines.length > 1 ? `${line.title}: ` : "") + refusal.message, "dates_unavailable");
    const asBooked = priceMove(line, moved, tariffOf(line.listingId));
    return {
      ...(substitute ? priceSubstitute(line, moved, asBooked, substitute, tariffOf(substitute.id)) : asBooked),
      lineId: line.id,
      listingId: to.listingId,
      title: substitute?.title ?? line.title,
      start: moved.start,
      end: moved.end,
      pickupTime: moved.pickup,
      dueTime: moved.due,
      reservationId: ctx.newId(),
    };
  });
  if (moves.length === 0) throw invalid(path, "That is what is booked already. Choose other dates or times.");
  return moves;
}
