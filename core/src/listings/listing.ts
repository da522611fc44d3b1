import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";

export const CATEGORIES = ["trailers", "tools", "adventure", "heavy", "event", "cameras"] as const;
export const categorySchema = z.enum(CATEGORIES, "Choose a category.");
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  trailers: "Trailers",
  tools: "Tools",
  adventure: "Adventure gear",
  heavy: "Heavy equipment",
  event: "Event gear",
  cameras: "Cameras",
};

export const conditionSchema = z.enum(["new", "good", "fair"], "Choose a condition.");
export type Condition = z.infer<typeof conditionSchema>;

export const CONDITION_LABELS: Record<Condition, string> = { new: "Like new", good: "Good", fair: "Fair" };

export const deliveryOptionSchema = z.object({ label: z.string(), maxMiles: z.number(), fee: centsSchema });
export type DeliveryOption = z.infer<typeof deliveryOptionSchema>;

export const ratesSchema = z.object({
  rateHour: centsSchema.nullable(),
  rateDay: centsSchema,
  rateWeek: centsSchema.nullable(),
});
export type Rates = z.infer<typeof ratesSchema>;

/** The rates once a proposal is applied. One that the proposal leaves out stays as it is. */
export const ratesAfter = (current: Rates, proposal: Rates): Rates => ({
  rateHour: proposal.rateHour ?? current.rateHour,
  rateDay: proposal.rateDay,
  rateWeek: proposal.rateWeek ?? current.rateWeek,
});

/** With the rate for 28 days, and the day rates of weekdays that have their own. 0 is Sunday. */
export const listedRatesSchema = ratesSchema.extend({
  rateMonth: centsSchema.nullable(),
  weekdayRates: z.record(z.string(), centsSchema),
});
export type ListedRates = z.infer<typeof listedRatesSchema>;

/** What a card shows. */
export const listingSummarySchema = ratesSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  owner: personSchema,
  title: z.string(),
  category: categorySchema,
  photos: z.array(z.string()),
  deposit: centsSchema,
  salePrice: centsSchema.nullable(),
  forRent: z.boolean(),
  forSale: z.boolean(),
  /** Exact only where `pickupAddress` is given; otherwise up to half a mile off. */
  pickupLat: z.number(),
  pickupLng: z.number(),
  deliveryOptions: z.array(deliveryOptionSchema),
  /** A promotion's short label. */
  badge: z.string().nullable(),
  rating: z.number(),
  reviewCount: z.int(),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

const ownerOnlySchema = z.object({
  pickupZip: z.string().nullable(),
  trackerId: z.string().nullable(),
  takedownReason: z.string().nullable(),
});

export const listingSchema = listingSummarySchema.extend({
  ...listedRatesSchema.shape,
  ...ownerOnlySchema.partial().shape,
  description: z.string(),
  condition: conditionSchema,
  quantity: z.int(),
  /** Only for the owner and for a renter with an approved booking. */
  pickupAddress: z.string().optional(),
  pickupInstructions: z.string().optional(),
  /** The owner's own terms, which a renter accepts at checkout. Empty if there are none. */
  rentalTerms: z.string(),
  timeZone: z.string(),
  /** The date in the listing's zone. */
  today: z.string(),
  active: z.boolean(),
  /** The date on which a listing that is off comes back by itself. */
  offUntil: z.string().nullable(),
  sold: z.boolean(),
  views: z.int(),
  createdAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;
