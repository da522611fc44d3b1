import { conflict, invalid } from "@peer-rental/core/api";
import type { ListingChanges } from "@peer-rental/core/listings";
import { type LocalDate, dateOf } from "@peer-rental/core/time";

import { defineJob, schedule } from "../../jobs/job.ts";
import type { Context } from "../../kernel/context.ts";
import { toInstant, wallTimeAt } from "../../kernel/zones.ts";
import { readUser } from "../accounts/index.ts";
import { type Columns, changeListing } from "./changes.ts";
import type { ListingRow } from "./tables.ts";

export const OFF = { active: false, offUntil: null };

export const todayIn = (ctx: Context, timeZone: string): LocalDate => dateOf(wallTimeAt(ctx.clock.now(), timeZone));

/** Why a listing has to stay off, if it does. */
async function keptOffBecause(ctx: Context, listing: ListingRow): Promise<string | null> {
  if (listing.archivedAt) return "This listing is archived.";
  if (listing.sold) return "This item was sold. Copy the listing to offer another like it.";
  if (listing.takedownReason !== null) return `Support took this listing down: ${listing.takedownReason}`;
  const owner = await readUser(ctx, listing.ownerId);
  return owner.suspendedAt || owner.deletedAt ? "Listings stay off while their account is suspended." : null;
}

const onIfAllowed = async (ctx: Context, listing: ListingRow): Promise<Columns> => ({
  active: (await keptOffBecause(ctx, listing)) === null,
  offUntil: null,
});

/** For other modules. A listing that has to stay off does so, without an error. */
export const setListingActive = (ctx: Context, id: string, active: boolean) =>
  changeListing(ctx, id, (ctx, listing) => (active ? onIfAllowed(ctx, listing) : OFF));

/** A sold listing is off and its owner can't turn it on. When the sale is undone, it comes back. */
export const setListingSold = (ctx: Context, id: string, sold: boolean) =>
  changeListing(ctx, id, async (ctx, listing) => ({
    sold,
    ...(sold ? OFF : await onIfAllowed(ctx, { ...listing, sold })),
  }));

const scheduleComeBack = (ctx: Context, { id, timeZone }: ListingRow, date: LocalDate): Promise<void> =>
  schedule(ctx, { job: comeBackJob, subject: id, at: toInstant(`${date}T00:00`, timeZone) });

export const comeBackJob = defineJob("listings.come-back", async (ctx, id) => {
  await changeListing(ctx, id, async (ctx, listing) => {
    if (listing.offUntil === null) return {};
    if (listing.offUntil <= todayIn(ctx, listing.timeZone)) return onIfAllowed(ctx, listing);
    // It has moved to a zone where the day hasn't begun.
    await scheduleComeBack(ctx, listing, listing.offUntil);
    return {};
  });
});

/** The columns for an owner's wish to turn a listing on, off, or off until a date. */
export async function switchColumns(
  ctx: Context,
  listing: ListingRow,
  wish: Pick<ListingChanges, "active" | "offUntil">,
): Promise<Columns> {
  const { active, offUntil } = wish;
  if (!active && !offUntil) return active === false ? OFF : offUntil === null ? { offUntil } : {};

  const obstacle = await keptOffBecause(ctx, listing);
  if (obstacle) throw conflict(obstacle);
  if (active || !offUntil) return { active: true, offUntil: null };

  if (offUntil <= todayIn(ctx, listing.timeZone)) throw invalid("offUntil", "Choose a date after today.");
  await scheduleComeBack(ctx, listing, offUntil);
  return { active: false, offUntil };
}
