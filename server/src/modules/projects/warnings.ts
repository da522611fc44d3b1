import { describeSpan, overlaps, toInterval } from "@peer-rental/core/time";

import { anyId } from "../../db/schema.ts";
import type { Context } from "../../kernel/context.ts";
import { lookupBy } from "../../kernel/rows.ts";
import type { Cost, Wish } from "./bills.ts";

const QUOTE_LAPSED = "The quote has run out, so this is priced at the listing's rates.";

/** Gives a lookup of what a renter should know of a line that they may still book. */
export async function readWarnings(
  ctx: Context,
  renterId: string | undefined,
  lines: Wish[],
): Promise<(line: Wish & Cost) => string | null> {
  if (!renterId) return () => null;
  const standing = await ctx.db
    .selectFrom("bookings")
    .innerJoin("bookingLines as line", "line.bookingId", "bookings.id")
    .select(["line.listingId", "line.start", "line.end", "bookings.status"])
    .where("bookings.renterId", "=", renterId)
    .where("bookings.status", "in", ["requested", "approved", "active"])
    .where("line.listingId", "=", anyId(lines.map(({ listingId }) => listingId)))
    .where("line.status", "in", ["waiting", "out"])
    .execute();
  const standingOf = lookupBy("listingId", standing);

  return (line) => {
    const twin = standingOf(line.listingId).find((other) => overlaps(toInterval(other), toInterval(line)));
    if (!twin) return line.quoteLapsed ? QUOTE_LAPSED : null;
    return twin.status === "requested"
      ? `You have already asked for this item for ${describeSpan(twin)}. Checking out sends a second request.`
      : `You have already booked this item for ${describeSpan(twin)}.`;
  };
}
