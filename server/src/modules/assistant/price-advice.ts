import { requiredText } from "@peer-rental/core/api";
import { type ItemToPrice, MARKET_MILES, type Market, type PriceAdvice } from "@peer-rental/core/assistant";
import type { Rates } from "@peer-rental/core/listings";

import type { Context } from "../../kernel/context.ts";
import { QUOTING_RULE, consultModel, dollarRatesSchema, quoted, toRates } from "./consult.ts";
import { marketInDollars, readMarket } from "./market.ts";

const INSTRUCTIONS = `You advise a private owner on what to charge neighbors to rent one piece of equipment.
You are given the item and figures for comparable listings within ${MARKET_MILES} miles, in US dollars.
If dailyRates is null there are too few comparables: say so, and that your rates are only a general estimate.
${QUOTING_RULE}
Answer with one JSON object and nothing else:
{"explanation": "two or three plain sentences", "hour": dollars, "day": dollars, "week": dollars}`;

const adviceSchema = dollarRatesSchema
  .extend({ explanation: requiredText("The explanation", 1500) })
  .refine(({ hour, day, week }) => (hour ?? day) <= day && day <= (week ?? day));

/** The trade's rule of thumb: an hour costs a fifth of a day, and a week costs four days. */
export function ratesAround(rateDay: number): Rates {
  const wholeDollars = (cents: number) => Math.max(1, Math.round(cents / 100)) * 100;
  return { rateHour: wholeDollars(rateDay / 5), rateDay: wholeDollars(rateDay), rateWeek: wholeDollars(rateDay * 4) };
}

const MEDIAN_OF: Record<Market["basis"], string> = {
  similar: "The daily rate matches the median nearby.",
  category:
    "Too few items nearby are like this one, so this is the median of its whole category. Ask more if yours is worth more than most.",
};

const adviceFromFigures = (market: Market): PriceAdvice => ({
  market,
  madeWithAi: false,
  rates: market.figures && ratesAround(market.figures.median),
  explanation: market.figures
    ? `${MEDIAN_OF[market.basis]} An hour is about a fifth of a day, and a week is four days.`
    : "A common start is 3 to 5% of what the item would cost to replace, per day.",
});

export async function suggestPrice(ctx: Context, ownerId: string, item: ItemToPrice): Promise<PriceAdvice> {
  const market = await readMarket(ctx, ownerId, item);
  const { model } = ctx.providers;
  if (!model) return adviceFromFigures(market);

  const content = quoted({ title: item.title, category: item.category, market: marketInDollars(market) });
  const advice = await consultModel(ctx, ownerId, () =>
    model.fill({ system: INSTRUCTIONS, messages: [{ role: "user", content }] }, adviceSchema),
  );
  return { market, explanation: advice.explanation, rates: toRates(advice), madeWithAi: true };
}
