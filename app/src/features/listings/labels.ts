import { CATEGORIES, CATEGORY_LABELS, type Listing } from "@peer-rental/core/listings";
import { describeWhen } from "@peer-rental/core/time";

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
