import { sql } from "kysely";

import { conflict, invalid } from "@peer-rental/core/api";
import {
  MAX_PRICED_DAYS,
  type PriceEdit,
  type PricePlan,
  datesFromTo,
  earlier,
  plannedRate,
  weekdayOf,
} from "@peer-rental/core/calendar";
import type { ListedRates } from "@peer-rental/core/listings";
import { type DatePrice, type Tariff, pricesOutside, pricesWithin, toTariff } from "@peer-rental/core/pricing";
import { type Span, addDays, dateOf, daysBetween, withoutBlanks } from "@peer-rental/core/time";

import { anyId, jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { idsOf, lookupBy } from "../../kernel/rows.ts";
import { type ListingRow, saveListingTerms } from "../listings/index.ts";
import { announceCalendars, lockOwnListings, nowAt } from "./own-listings.ts";

interface PriceRow extends DatePrice {
  listingId: string;
}

/** Each owner's last change of prices, kept for undo. */
interface PriceEditRow extends Span {
  ownerId: string;
  id: string;
  listingIds: string[];
  /** The prices that its dates had before. */
  replaced: PriceRow[];
  /** For a change to weekdays, the prices that each listing's had before. */
  weekdayRates: Record<string, ListedRates["weekdayRates"]> | null;
}

declare module "../../db/schema.ts" {
  interface Tables {
    /** A listing's prices never overlap, because they are changed only under its lock. */
    datePrices: PriceRow;
    priceEdits: PriceEditRow;
  }
}

const touching = (listingIds: string[], { start, end }: Span) =>
  sql<boolean>`listing_id = ${anyId(listingIds)} and "end" >= ${dateOf(start)}::date and start <= ${dateOf(end)}::date`;

/** The listings' tariffs for the dates of a span, in one query. */
export async function readTariffs(
  ctx: Context,
  listings: (ListedRates & { id: string })[],
  span: Span,
): Promise<(listingId: string) => Tariff> {
  const rows = await ctx.db
    .selectFrom("datePrices")
    .selectAll()
    .where(touching(idsOf(listings), span))
    .orderBy("listingId")
    .orderBy("end")
    .execute();
  const rowsOf = lookupBy("listingId", rows);
  const ratesOf = new Map(listings.map((listing) => [listing.id, listing]));
  return (listingId) => {
    const rates = ratesOf.get(listingId);
    if (!rates) throw new Error(`The tariff of listing ${listingId} was not read.`);
    return toTariff(
      rates,
      rowsOf(listingId).map(({ start, end, rateDay }) => ({ start, end, rateDay })),
    );
  };
}

/** Gives a span's dates these prices and no others, and returns those that they had. The listings are locked. */
async function overwrite(ctx: Context, listingIds: string[], span: Span, prices: PriceRow[]): Promise<PriceRow[]> {
  const old = await ctx.db.deleteFrom("datePrices").where(touching(listingIds, span)).returningAll().execute();
  // As one value, because undo can bring back more rows than a statement has parameters.
  await sql`
    insert into date_prices (listing_id, start, "end", rate_day)
    select * from jsonb_to_recordset(${jsonb([...pricesOutside(old, span), ...prices])})
      as price ("listingId" uuid, start date, "end" date, "rateDay" integer)`.execute(ctx.db);
  return pricesWithin(old, span);
}

type Undo = Pick<PriceEditRow, "listingIds" | "replaced" | "weekdayRates">;

async function priceDates(ctx: Context, listings: ListingRow[], plan: PricePlan): Promise<Undo> {
  const prices = listings.flatMap((listing) => {
    const rateDay = plannedRate(plan, listing.rateDay);
    return rateDay === null ? [] : [{ listingId: listing.id, start: plan.start, end: plan.end, rateDay }];
  });
  const replaced = await overwrite(ctx, idsOf(listings), plan, prices);
  const listingIds = [...new Set([...prices, ...replaced].map(({ listingId }) => listingId))];
  return { listingIds, replaced, weekdayRates: null };
}

async function priceWeekdays(ctx: Context, ownerId: string, listings: ListingRow[], plan: PricePlan): Promise<Undo> {
  const weekdays = datesFromTo(plan.start, earlier(plan.end, addDays(plan.start, 6))).map(weekdayOf);
  const changed = listings.map((listing) => {
    const planned = Object.fromEntries(weekdays.map((weekday) => [weekday, plannedRate(plan, listing.rateDay)]));
    return { ...listing, weekdayRates: withoutBlanks({ ...listing.weekdayRates, ...planned }) };
  });
  await saveListingTerms(ctx, ownerId, changed);
  const weekdayRates = Object.fromEntries(listings.map((listing) => [listing.id, listing.weekdayRates]));
  return { listingIds: idsOf(listings), replaced: [], weekdayRates };
}

function assertWithinReach(ctx: Context, { start, end }: Span): void {
  const today = dateOf(nowAt(ctx, { timeZone: "UTC" }));
  for (const [path, date] of Object.entries({ start, end })) {
    if (Math.abs(daysBetween(today, date)) > MAX_PRICED_DAYS) {
      throw invalid(path, `Choose a date within ${MAX_PRICED_DAYS} days of today.`);
    }
  }
}

export const setPrices = (ctx: Context, ownerId: string, listingIds: string[], plan: PricePlan) =>
  inTransaction(ctx, async (ctx): Promise<PriceEdit> => {
    assertWithinReach(ctx, plan);
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    const undo = await (plan.weekly ? priceWeekdays(ctx, ownerId, listings, plan) : priceDates(ctx, listings, plan));
    if (undo.listingIds.length === 0) return { editId: null, changed: [] };

    const edit = { ...undo, id: ctx.newId(), start: plan.start, end: plan.end, replaced: jsonb(undo.replaced) };
    await ctx.db
      .insertInto("priceEdits")
      .values({ ownerId, ...edit })
      .onConflict((existing) => existing.column("ownerId").doUpdateSet(edit))
      .execute();
    announceCalendars(ctx, listings);
    return { editId: edit.id, changed: undo.listingIds };
  });

export const undoPrices = (ctx: Context, ownerId: string, id: string) =>
  inTransaction(ctx, async (ctx): Promise<PriceEdit> => {
    const tooLate = () => conflict("Only your last change of prices can be undone, and only once.");
    const { listingIds } = await ctx.db
      .selectFrom("priceEdits")
      .select("listingIds")
      .where((where) => where.and({ ownerId, id }))
      .executeTakeFirstOrThrow(tooLate);
    const listings = await lockOwnListings(ctx, ownerId, listingIds);

    // Another change may have come in while this one waited for the listings.
    const edit = await ctx.db
      .deleteFrom("priceEdits")
      .where((where) => where.and({ ownerId, id }))
      .returningAll()
      .executeTakeFirstOrThrow(tooLate);
    const { weekdayRates } = edit;
    if (weekdayRates) {
      const restored = listings.map((listing) => ({ ...listing, weekdayRates: weekdayRates[listing.id] ?? {} }));
      await saveListingTerms(ctx, ownerId, restored);
    } else await overwrite(ctx, listingIds, edit, edit.replaced);
    announceCalendars(ctx, listings);
    return { editId: null, changed: listingIds };
  });
