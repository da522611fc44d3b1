import { conflict, invalidFields, notFound } from "@peer-rental/core/api";
import { type ListingChanges, type ListingEntry, entryProblems, termsOf } from "@peer-rental/core/listings";

import { jsonb } from "../../db/schema.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { assertOwner } from "../accounts/index.ts";
import { attachPhotos } from "../media/index.ts";
import { changeListing, publishChange } from "./changes.ts";
import { listingCopied } from "./hooks.ts";
import { locate } from "./pickup-point.ts";
import { readOwnListing } from "./reads.ts";
import { switchColumns } from "./switching.ts";
import type { ListingRow } from "./tables.ts";

const detailsOf = (entry: ListingEntry) => {
  const { title, category, photos, pickupAddress } = entry;
  return { title, category, photos, pickupAddress, ...termsOf(entry) };
};

const publishPhotos = (ctx: Context, uploaderId: string, urls: string[], kept?: string[]) =>
  attachPhotos(ctx, { uploaderId, urls, kept, path: "photos", audience: "public", personal: true });

export function createListing(
  ctx: Context,
  ownerId: string,
  { copyOf, ...entry }: ListingEntry & { copyOf?: string },
): Promise<ListingRow> {
  return inTransaction(ctx, async (ctx) => {
    await assertOwner(ctx, ownerId, "list an item");

    await publishPhotos(ctx, ownerId, entry.photos);
    const details = detailsOf(entry);
    const listing = await ctx.db
      .insertInto("listings")
      .values({
        ...details,
        ...(await locate(ctx, entry)),
        deliveryOptions: jsonb(details.deliveryOptions),
        id: ctx.newId(),
        ownerId,
        active: entry.active ?? true,
        createdAt: ctx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (copyOf) {
      const { takedownReason } = await readOwnListing(ctx, ownerId, copyOf);
      if (takedownReason !== null)
        throw conflict(`Support took that listing down, so it can't be copied: ${takedownReason}`);
      await listingCopied.run(ctx, { sourceId: copyOf, copyId: listing.id });
    }
    await publishChange(ctx, null, listing);
    return entry.offUntil ? editListing(ctx, ownerId, listing.id, { offUntil: entry.offUntil }) : listing;
  });
}

/** A new ZIP code without a point moves the item to that ZIP code's centre. */
function applyChanges(before: ListingRow, changes: ListingChanges): ListingEntry {
  const movedByZip = changes.pickupZip && changes.pickupZip !== before.pickupZip;
  return { ...before, ...(movedByZip && { pickupLat: null, pickupLng: null }), ...changes } as ListingEntry;
}

export function editListing(ctx: Context, ownerId: string, id: string, changes: ListingChanges): Promise<ListingRow> {
  return changeListing(ctx, id, async (ctx, before) => {
    if (before.ownerId !== ownerId || before.archivedAt) throw notFound("listing");
    const entry = applyChanges(before, changes);
    const problems = entryProblems(entry);
    if (problems.length > 0) throw invalidFields(problems);

    await publishPhotos(ctx, ownerId, entry.photos, before.photos);
    const place = await locate(ctx, entry);
    return { ...detailsOf(entry), ...place, ...(await switchColumns(ctx, { ...before, ...place }, changes)) };
  });
}
