import { invalidFields } from "@peer-rental/core/api";
import { DEFAULT_RULES, type RentalRules, type ShownRules, ruleConflicts } from "@peer-rental/core/calendar";

import { anyId } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { listingCopied, readListing, saveListingTerms } from "../listings/index.ts";
import { announceCalendars, lockOwnListings } from "./own-listings.ts";

/** Gives a lookup of each listing's rules. */
export async function readRules(ctx: Context, listingIds: string[]): Promise<(listingId: string) => RentalRules> {
  const rows = await ctx.db.selectFrom("rentalRules").selectAll().where("listingId", "=", anyId(listingIds)).execute();
  const rules = new Map(rows.map(({ listingId, ...fields }) => [listingId, fields]));
  return (listingId) => rules.get(listingId) ?? DEFAULT_RULES;
}

export async function showRules(ctx: Context, listingId: string): Promise<ShownRules> {
  const { weekdayRates, rentalTerms } = await readListing(ctx, listingId);
  return { ...(await readRules(ctx, [listingId]))(listingId), weekdayRates, rentalTerms };
}

export const copyRules = listingCopied.on(async (ctx, { sourceId, copyId }) => {
  const rulesOf = await readRules(ctx, [sourceId]);
  await ctx.db
    .insertInto("rentalRules")
    .values({ listingId: copyId, ...rulesOf(sourceId) })
    .execute();
  const { rentalTerms } = await readListing(ctx, sourceId);
  const copy = await readListing(ctx, copyId);
  await saveListingTerms(ctx, copy.ownerId, [{ ...copy, rentalTerms }]);
});

export const changeRules = (
  ctx: Context,
  ownerId: string,
  listingIds: string[],
  { weekdayRates, rentalTerms, ...changes }: Partial<ShownRules>,
) =>
  inTransaction(ctx, async (ctx) => {
    const listings = await lockOwnListings(ctx, ownerId, listingIds);
    const rulesOf = await readRules(ctx, listingIds);
    const changedRulesOf = (listingId: string): RentalRules => ({ ...rulesOf(listingId), ...changes });

    const problems = listings.flatMap(({ id, title }) =>
      ruleConflicts(changedRulesOf(id)).map(({ path, message }) => ({
        path,
        message: listings.length > 1 ? `${title}: ${message}` : message,
      })),
    );
    if (problems.length > 0) throw invalidFields(problems);

    await ctx.db.deleteFrom("rentalRules").where("listingId", "in", listingIds).execute();
    await ctx.db
      .insertInto("rentalRules")
      .values(listingIds.map((listingId) => ({ listingId, ...changedRulesOf(listingId) })))
      .execute();
    if (weekdayRates || rentalTerms !== undefined) {
      const changed = listings.map((listing) => ({
        id: listing.id,
        weekdayRates: weekdayRates ?? listing.weekdayRates,
        rentalTerms: rentalTerms ?? listing.rentalTerms,
      }));
      await saveListingTerms(ctx, ownerId, changed);
    }
    announceCalendars(ctx, listings);
  });
