import { CATEGORIES, CATEGORY_LABELS, type Listing } from "@peer-rental/core/listings";
import { type WallTime, dateOf, describeTime, describeWhen } from "@peer-rental/core/time";
import type { Whereabouts } from "@peer-rental/core/today";

/** A public point can be half a mile off, so fractions of a mile would claim too much. */
export const describeMiles = (miles: number): string => (miles < 1 ? "Under 1 mi" : `${Math.round(miles)} mi`);

export const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

/** Why renters can't book a listing, for its owner. */
export function describeOff({ sold, takedownReason, offUntil }: Listing): string {
  if (sold) return "Sold. Copy it to offer another like it.";
  if (takedownReason) return `Taken down by support: ${takedownReason}`;
  return offUntil
    ? `Off until ${describeWhen(offUntil)}, when it comes back by itself.`
    : "Off. Renters can't find it.";
}

/** Whether an item is out, and when it next goes. `null` means that it has no rental ahead, and `undefined` that it isn't known yet. */
export function describeWhereabouts(
  { quantity, today, active, forRent }: Listing,
  whereabouts?: Whereabouts | null,
): string[] {
  const allIn = quantity > 1 ? `All ${quantity} with you` : "With you";
  if (!whereabouts) return whereabouts === null && active && forRent ? [allIn, "Nothing booked"] : [];

  const { out, overdue, dueBack, nextPickup } = whereabouts;
  const when = (time: WallTime) => (dateOf(time) === today ? describeTime(time) : describeWhen(dateOf(time)));
  const several = `${out} of ${quantity} out${overdue ? `, ${overdue} overdue` : ""}`;
  const place = !dueBack
    ? allIn
    : quantity > 1
      ? several
      : `${overdue ? "Overdue since" : "Out until"} ${when(dueBack)}`;
  return nextPickup ? [place, `Next out ${when(nextPickup)}`] : [place];
}
