import { z } from "zod";

import { personSchema } from "../accounts/index.ts";
import { idSchema, instantSchema, requiredLine, typedLine } from "../api/index.ts";
import { centsSchema } from "../money/index.ts";
import { zipSchema } from "../places/index.ts";
import { totalsSchema } from "../pricing/index.ts";
import { checkTimedSpan, timedSpanFields } from "../time/index.ts";

export const MAX_PROJECT_ITEMS = 50;
export const MAX_PROJECT_NAME = 80;
export const MAX_ADDRESS = 200;

const QUANTITY_MESSAGE = `Enter a whole number from 1 to ${MAX_PROJECT_ITEMS}.`;
/** How many units of a listing to add. Each becomes an item of its own. */
export const itemQuantitySchema = z
  .int(QUANTITY_MESSAGE)
  .min(1, QUANTITY_MESSAGE)
  .max(MAX_PROJECT_ITEMS, QUANTITY_MESSAGE);

export const projectNameSchema = z.object({ name: requiredLine("Project name", MAX_PROJECT_NAME) });

const deliveryFields = {
  deliveryLabel: typedLine("Delivery option", 100).nullish(),
  deliveryZip: zipSchema.nullish(),
  deliveryAddress: typedLine("Delivery address", MAX_ADDRESS).nullish(),
};

/** When an item is wanted, and how it gets there. Without `deliveryLabel` it is picked up. */
export const itemChoiceSchema = z.object({ ...timedSpanFields, ...deliveryFields }).superRefine(checkTimedSpan);
export type ItemChoice = z.output<typeof itemChoiceSchema>;

export const newItemSchema = itemChoiceSchema.safeExtend({ listingId: idSchema });
export type NewItem = z.output<typeof newItemSchema>;

/** What would mend a line: removing it, other dates, another way to get it, or having one's ID checked. */
const itemProblemCodeSchema = z.enum([
  "own_listing",
  "listing_unavailable",
  "dates_unavailable",
  "no_delivery",
  "id_required",
]);
export type ItemProblemCode = z.infer<typeof itemProblemCodeSchema>;

const verdictFields = {
  chargedAs: z.string(),
  reason: z.string().nullable(),
  deposit: centsSchema,
  /** Why it can't be booked as it stands. */
  problem: z.string().nullable(),
  problemCode: itemProblemCodeSchema.nullable(),
  /** What the renter should know before booking it, such as that they have asked for it already. */
  warning: z.string().nullable(),
  /** When it is picked up or delivered, and when it is due back, on the listing's wall clock. */
  pickup: z.string(),
  due: z.string(),
};

export const listingPriceSchema = totalsSchema.extend({ ...verdictFields, taxPercent: z.number() });
export type ListingPrice = z.infer<typeof listingPriceSchema>;

const cartItemSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  ownerId: idSchema,
  title: z.string(),
  photo: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  /** The times of day that the renter chose, if any. */
  pickupTime: z.string().nullable(),
  returnTime: z.string().nullable(),
  deliveryLabel: z.string().nullable(),
  deliveryZip: z.string().nullable(),
  deliveryAddress: z.string().nullable(),
  /** The owner's price, which holds until `quotedUntil` for the whole quote on exactly its dates. */
  quotedPrice: centsSchema.nullable(),
  quotedUntil: instantSchema.nullable(),
  /** The owner's own terms, to be accepted at checkout. Empty if there are none. */
  rentalTerms: z.string(),
  subtotal: centsSchema,
  deliveryFee: centsSchema,
  ...verdictFields,
});
export type CartItem = z.infer<typeof cartItemSchema>;

/** One owner's part of a project. Checkout turns it into one booking. */
const ownerBillSchema = totalsSchema.extend({
  owner: personSchema,
  deposit: centsSchema,
  /** All its items have instant booking, so checkout approves and charges it at once. */
  instant: z.boolean(),
});
export type OwnerBill = z.infer<typeof ownerBillSchema>;

const projectFields = { id: idSchema, renterId: idSchema, name: z.string() };

export const projectSchema = totalsSchema.extend({
  ...projectFields,
  items: z.array(cartItemSchema),
  bills: z.array(ownerBillSchema),
  /** The total's two parts: what checkout charges for instant bookings, and what it holds until owners answer. */
  chargedNow: centsSchema,
  heldNow: centsSchema,
  /** Names the owners' terms as they stand. Checkout takes it as `acceptedTerms`. Null if there are none. */
  termsVersion: z.string().nullable(),
  deposit: centsSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const projectSummarySchema = z.object({
  ...projectFields,
  items: z.array(cartItemSchema.pick({ id: true, listingId: true, title: true, photo: true, start: true, end: true })),
  total: centsSchema,
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
