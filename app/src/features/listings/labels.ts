import { CATEGORIES, CATEGORY_LABELS, type Listing, type ListingSummary } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";
import { describeWhen } from "@peer-rental/core/time";

/** `$40/day`, or the sale price of an item that is only for sale. */
export const leadPrice = ({ forRent, rateDay, salePrice }: ListingSummary): string =>
  forRent ? `${formatPrice(rateDay)}/day` : `${formatPrice(salePrice ?? 0)} to buy`;

/** `$40/day · $200/week · $900 to buy`. */
export function priceLine(listing: ListingSummary): string {
  const { forRent, forSale, rateHour, rateWeek, salePrice } = listing;
  const others = [
    rateHour && `${formatPrice(rateHour)}/hour`,
    rateWeek && `${formatPrice(rateWeek)}/week`,
    forSale && salePrice && `${formatPrice(salePrice)} to buy`,
  ];
  return [leadPrice(listing), ...(forRent ? others : [])].filter(Boolean).join(" · ");
}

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
