import { z } from "zod";

import { type FieldProblem, idSchema, requiredLine, typedLine, typedText } from "../api/index.ts";
import { photoUrlSchema } from "../media/index.ts";
import { enteredCents } from "../money/index.ts";
import { latitudeSchema, longitudeSchema, zipSchema } from "../places/index.ts";
import { byWeekday, localDateSchema, withoutBlanks } from "../time/index.ts";
import { categorySchema, conditionSchema } from "./listing.ts";

export const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_INSTRUCTIONS_LENGTH = 1000;
export const MAX_LISTING_PHOTOS = 12;
export const MAX_DELIVERY_OPTIONS = 6;
const MAX_DELIVERY_MILES = 500;
const MAX_QUANTITY = 100;
const QUANTITY_MESSAGE = `Enter a whole number from 1 to ${MAX_QUANTITY}.`;
/** $50,000, for a rate, a deposit or a delivery fee. */
export const MAX_RATE = 5_000_000;

const rate = (label: string, min: number) => enteredCents(label, { min, max: MAX_RATE });

export const dayPriceSchema = rate("The price", 1);

/** Replaces all the weekday prices. A weekday that is left out, or null, has the usual day rate. */
export const weekdayRatesEntrySchema = byWeekday(dayPriceSchema).nullable();

const deliveryEntrySchema = z.object({
  label: requiredLine("The delivery name", 40),
  maxMiles: z
    .number("Enter the distance in miles.")
    .positive("The distance must be more than 0 miles.")
    .max(MAX_DELIVERY_MILES, `The distance can be at most ${MAX_DELIVERY_MILES} miles.`),
  fee: rate("The delivery fee", 0),
});

const entrySchema = z.object({
  title: requiredLine("The title", MAX_TITLE_LENGTH),
  category: categorySchema,
  description: typedText("The description", MAX_DESCRIPTION_LENGTH).nullish(),
  condition: conditionSchema.nullish(),
  photos: z
    .array(photoUrlSchema, "Add at least one photo.")
    .min(1, "Add at least one photo.")
    .max(MAX_LISTING_PHOTOS, `A listing holds at most ${MAX_LISTING_PHOTOS} photos.`),
  /** How many identical units the listing stands for. */
  quantity: z.int(QUANTITY_MESSAGE).min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE).nullish(),
  forRent: z.boolean().nullish(),
  rateHour: rate("The hourly rate", 1).nullish(),
  rateDay: rate("The daily rate", 0).nullish(),
  rateWeek: rate("The weekly rate", 1).nullish(),
  rateMonth: rate("The monthly rate", 1).nullish(),
  weekdayRates: weekdayRatesEntrySchema.optional(),
  deposit: rate("The deposit", 0).nullish(),
  forSale: z.boolean().nullish(),
  salePrice: enteredCents("The sale price", { min: 1 }).nullish(),
  pickupAddress: requiredLine("The pickup address", 200),
  pickupInstructions: typedText("The instructions", MAX_INSTRUCTIONS_LENGTH).nullish(),
  /** Places the listing at the ZIP code's centre, unless a point is given too. */
  pickupZip: zipSchema.nullish(),
  pickupLat: latitudeSchema.nullish(),
  pickupLng: longitudeSchema.nullish(),
  deliveryOptions: z
    .array(deliveryEntrySchema)
    .max(MAX_DELIVERY_OPTIONS, `A listing holds at most ${MAX_DELIVERY_OPTIONS} delivery options.`)
    .nullish(),
  trackerId: typedLine("The tracker ID", 64).nullish(),
  active: z.boolean().nullish(),
  /** Turns the listing off until this date, when it comes back by itself. */
  offUntil: localDateSchema.nullish(),
});
export type ListingEntry = z.output<typeof entrySchema>;

/** The terms of an entry, with what was left blank filled in. */
export const termsOf = (entry: Partial<ListingEntry>) => ({
  description: entry.description ?? "",
  condition: entry.condition ?? "good",
  quantity: entry.quantity ?? 1,
  forRent: entry.forRent ?? true,
  rateHour: entry.rateHour ?? null,
  rateDay: entry.rateDay ?? 0,
  rateWeek: entry.rateWeek ?? null,
  rateMonth: entry.rateMonth ?? null,
  weekdayRates: withoutBlanks(entry.weekdayRates),
  deposit: entry.deposit ?? 0,
  forSale: entry.forSale ?? entry.salePrice != null,
  salePrice: entry.salePrice ?? null,
  pickupInstructions: entry.pickupInstructions ?? "",
  deliveryOptions: entry.deliveryOptions ?? [],
  trackerId: entry.trackerId || null,
});

/** The rules that span several fields. They hold for a new listing, and for a listing after any edit. */
export function entryProblems(entry: Partial<ListingEntry>): FieldProblem[] {
  const { quantity, forRent, forSale, rateDay, salePrice, deliveryOptions } = termsOf(entry);
  const labels = deliveryOptions.map(({ label }) => label.toLowerCase());
  const repeated = labels.findIndex((label, index) => labels.indexOf(label) < index);
  const hasPoint = entry.pickupLat != null && entry.pickupLng != null;
  const hasHalfPoint = !hasPoint && (entry.pickupLat ?? entry.pickupLng) != null;

  return [
    !forRent && !forSale && { path: "forRent", message: "Offer it for rent, for sale, or both." },
    forRent && rateDay === 0 && { path: "rateDay", message: "Enter a daily rate." },
    forSale &&
      quantity > 1 && { path: "quantity", message: "Several units can only be rented. List one apart to sell it." },
    forSale && salePrice === null && { path: "salePrice", message: "Enter a sale price." },
    repeated >= 0 && { path: `deliveryOptions.${repeated}.label`, message: "Give each delivery option its own name." },
    hasHalfPoint && { path: "pickupLat", message: "Give both the latitude and the longitude." },
    !hasPoint && !entry.pickupZip && { path: "pickupZip", message: "Enter the pickup ZIP code." },
  ].filter((problem) => problem !== false);
}

const readableOptions = z.object({ deliveryOptions: z.array(z.object({ label: z.string() })).nullish() });

export const listingEntrySchema = entrySchema
  .extend({
    /** Another of the owner's listings, whose rental rules the new one takes. */
    copyOf: idSchema.optional(),
  })
  .superRefine(
    (entry, context) => {
      for (const { path, message } of entryProblems(entry)) {
        context.addIssue({ code: "custom", path: path.split("."), message });
      }
    },
    // So that a form shows these together with the problems of single fields.
    { when: ({ value }) => readableOptions.safeParse(value).success },
  );

/** A field that is left out stays as it is. Null clears it. */
export const listingChangesSchema = entrySchema.partial();
export type ListingChanges = z.output<typeof listingChangesSchema>;
