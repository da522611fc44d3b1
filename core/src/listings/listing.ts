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

export const deliveryOptionSchema = z.object({ label: z.string(), maxMiles: z.number(), fee: centsSchema });
export type DeliveryOption = z.infer<typeof deliveryOptionSchema>;

export const ratesSchema = z.object({
  rateHour: centsSchema.nullable(),
  rateDay: centsSchema,
  rateWeek: centsSchema.nullable(),
});
export type Rates = z.infer<typeof ratesSchema>;

export const listingSchema = ratesSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  owner: personSchema,
  title: z.string(),
  category: categorySchema,
  description: z.string(),
  condition: conditionSchema,
  photos: z.array(z.string()),
  deposit: centsSchema,
  salePrice: centsSchema.nullable(),
  forRent: z.boolean(),
  forSale: z.boolean(),
  /** Exact only where `pickupAddress` is given; otherwise up to half a mile off. */
  pickupLat: z.number(),
  pickupLng: z.number(),
  /** Only for the owner and for a renter with an approved booking. */
  pickupAddress: z.string().optional(),
  timeZone: z.string(),
  deliveryOptions: z.array(deliveryOptionSchema),
  active: z.boolean(),
  /** Only for the owner. */
  trackerId: z.string().nullable().optional(),
  rating: z.number(),
  reviewCount: z.int(),
  views: z.int(),
  createdAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;
