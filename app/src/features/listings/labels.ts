import type { ListingSummary } from "@peer-rental/core/listings";
import { formatPrice } from "@peer-rental/core/money";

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
