import { z } from "zod";

import { defineRoute, typedLine } from "../api/index.ts";
import { MAX_TITLE_LENGTH, categorySchema, ratesSchema } from "../listings/index.ts";
import { centsSchema } from "../money/index.ts";
import { latitudeSchema, longitudeSchema } from "../places/index.ts";

export const MARKET_MILES = 25;
export const MARKET_DAYS = 30;
/** With fewer, the figures would say more about one neighbour than about the market. */
export const MIN_COMPARABLES = 3;

const marketFiguresSchema = z.object({
  low: centsSchema,
  median: centsSchema,
  high: centsSchema,
  /** The part of the next 30 days that they are booked, from 0 to 1. */
  bookedShare: z.number(),
});

const marketSchema = z.object({
  count: z.int(),
  /** Whether these are items with a like title, or the whole category for want of such. */
  basis: z.enum(["similar", "category"]),
  /** Of daily rates. Null when there are too few comparables. */
  figures: marketFiguresSchema.nullable(),
});
export type Market = z.infer<typeof marketSchema>;

const itemSchema = z.object({
  category: categorySchema,
  title: typedLine("The title", MAX_TITLE_LENGTH).default(""),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type ItemToPrice = z.output<typeof itemSchema>;

const priceAdviceSchema = z.object({
  market: marketSchema,
  explanation: z.string(),
  rates: ratesSchema.nullable(),
  madeWithAi: z.boolean(),
});
export type PriceAdvice = z.infer<typeof priceAdviceSchema>;

export const priceAdviceRoutes = {
  market: defineRoute({
    method: "POST",
    path: "/pricing/market",
    topic: "assistant",
    summary: "What comparable items nearby rent for. No model is asked",
    body: itemSchema,
    response: marketSchema,
  }),
  suggest: defineRoute({
    method: "POST",
    path: "/pricing/suggest",
    topic: "assistant",
    summary: "The market, explained, with proposed rates. Nothing is changed",
    body: itemSchema,
    response: priceAdviceSchema,
  }),
};
