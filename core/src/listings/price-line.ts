import { type Cents, formatPrice } from "../money/index.ts";
import type { Rates } from "./listing.ts";

type Offer = Rates & { rateMonth?: Cents | null; forRent: boolean; forSale?: boolean; salePrice?: Cents | null };

/** `$40/day`, or the sale price of an item that is only for sale. */
export const leadPrice = ({ forRent, rateDay, salePrice }: Offer): string =>
  forRent ? `${formatPrice(rateDay)}/day` : `${formatPrice(salePrice ?? 0)} to buy`;

/** `$40/day`, `$200/week`, `$900 to buy`. */
export function pricesOf(offer: Offer): string[] {
  const { forRent, forSale, rateHour, rateWeek, rateMonth, salePrice } = offer;
  const others = [
    rateHour && `${formatPrice(rateHour)}/hour`,
    rateWeek && `${formatPrice(rateWeek)}/week`,
    rateMonth && `${formatPrice(rateMonth)}/month`,
    forSale && salePrice && `${formatPrice(salePrice)} to buy`,
  ];
  return [leadPrice(offer), ...(forRent ? others : [])].filter((price) => typeof price === "string");
}

export const priceLine = (offer: Offer): string => pricesOf(offer).join(" · ");
