import type { Generated, Selectable } from "kysely";

import type { Category, Condition, DeliveryOption } from "@peer-rental/core/listings";
import type { LocalDate } from "@peer-rental/core/time";

interface ListingsTable {
  id: string;
  ownerId: string;
  title: string;
  category: Category;
  description: string;
  condition: Condition;
  photos: string[];
  quantity: Generated<number>;
  rateHour: number | null;
  rateDay: number;
  rateWeek: number | null;
  rateMonth: number | null;
  weekdayRates: Record<string, number>;
  deposit: number;
  salePrice: number | null;
  forRent: boolean;
  forSale: boolean;
  pickupAddress: string;
  pickupInstructions: string;
  rentalTerms: Generated<string>;
  pickupZip: string | null;
  pickupLat: number;
  pickupLng: number;
  /** A fixed point up to half a mile from the pickup point. Strangers and the search know only this one. */
  publicLat: number;
  publicLng: number;
  timeZone: string;
  deliveryOptions: DeliveryOption[];
  active: boolean;
  offUntil: LocalDate | null;
  sold: Generated<boolean>;
  /** Set while support staff have it taken down. */
  takedownReason: string | null;
  /** An archived listing is in no list of its owner's, and only support staff can open it. */
  archivedAt: Date | null;
  trackerId: string | null;
  badge: string | null;
  rating: Generated<number>;
  reviewCount: Generated<number>;
  createdAt: Date;
}
export type ListingRow = Selectable<ListingsTable>;

declare module "../../db/schema.ts" {
  interface Tables {
    listings: ListingsTable;
    /** Kept apart, so that a view neither rewrites a listing nor waits for a booking's lock on it. */
    listingViews: { listingId: string; views: number };
  }
}
