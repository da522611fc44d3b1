import { ApiError } from "@peer-rental/core/api";
import { milesBetween } from "@peer-rental/core/places";
import { deliveryRangeProblem } from "@peer-rental/core/pricing";
import type { ItemProblemCode } from "@peer-rental/core/projects";

import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import { findBlocks, readUser } from "../accounts/index.ts";
import { type SpanVerdict, checkAvailability, readRules } from "../calendar/index.ts";
import type { ListingRow } from "../listings/index.ts";
import { placeOfZip } from "../places/index.ts";
import { type Cost, type Wish, optionOf, withCosts } from "./bills.ts";
import type { ItemRow } from "./tables.ts";

export interface ItemProblem {
  code: ItemProblemCode;
  message: string;
}

interface DeliveryProblem extends ItemProblem {
  field: "deliveryLabel" | "deliveryZip";
}

interface Verdict extends Omit<SpanVerdict, "refusal"> {
  /** The first thing that stops it from being booked. */
  problem: ItemProblem | null;
  deliveryProblem: DeliveryProblem | null;
  instantBook: boolean;
}
export type PricedItem = ItemRow & Cost & Verdict;

const ID_REQUIRED: ItemProblem = {
  code: "id_required",
  message: "The owner rents this only to people whose ID has been checked.",
};

function listingProblem(
  listing: ListingRow,
  renterId: string | undefined,
  block: string | undefined,
): ItemProblem | null {
  if (listing.ownerId === renterId) return { code: "own_listing", message: "You can't book your own listing." };
  if (block) return { code: "listing_unavailable", message: block };
  if (!listing.active) return { code: "listing_unavailable", message: "This listing has been turned off." };
  if (!listing.forRent) return { code: "listing_unavailable", message: "This item is for sale only, not for rent." };
  return null;
}

async function deliveryProblemOf(line: Wish & Cost): Promise<DeliveryProblem | null> {
  if (line.deliveryLabel === null) return null;
  const refuse = (field: DeliveryProblem["field"], message: string) => ({
    code: "no_delivery" as const,
    field,
    message,
  });

  const option = optionOf(line, line.listing);
  if (!option) return refuse("deliveryLabel", `The owner doesn't offer "${line.deliveryLabel}". Choose another way.`);
  if (!line.deliveryZip) return refuse("deliveryZip", "Add the ZIP code to deliver to.");
  try {
    // Measured from the public point: answers about the exact one would let a stranger close in on it.
    const from = { lat: line.listing.publicLat, lng: line.listing.publicLng };
    const tooFar = deliveryRangeProblem(option, milesBetween(from, await placeOfZip(line.deliveryZip)));
    return tooFar ? refuse("deliveryZip", tooFar) : null;
  } catch (error) {
    if (error instanceof ApiError) return refuse("deliveryZip", error.message);
    throw error;
  }
}

/** Prices a cart's items and says what stops each from being booked. `listings` holds every item's listing. */
export async function priceItems<Item extends Wish>(
  ctx: Context,
  renterId: string | undefined,
  items: Item[],
  listings: ListingRow[],
): Promise<(Item & Cost & Verdict)[]> {
  if (items.length === 0) return [];
  const verdicts = await checkAvailability(ctx, listings, items);
  const rulesOf = await readRules(ctx, idsOf(listings));
  const needsId = ({ listingId }: Wish) => rulesOf(listingId).renterIdRequired;
  const lacksId = items.some(needsId) && !(renterId && (await readUser(ctx, renterId)).idVerified);
  const ownerIds = listings.map(({ ownerId }) => ownerId);
  const blocks = renterId ? await findBlocks(ctx, renterId, ownerIds) : undefined;
  return Promise.all(
    (await withCosts(ctx, items, listings)).map(async (line, position) => {
      const { refusal, ...times } = verdicts[position] as SpanVerdict;
      const datesProblem = refusal && { code: "dates_unavailable" as const, message: refusal.message };
      const deliveryProblem = await deliveryProblemOf(line);
      const problem =
        listingProblem(line.listing, renterId, blocks?.get(line.listing.ownerId)) ??
        datesProblem ??
        deliveryProblem ??
        (lacksId && needsId(line) ? ID_REQUIRED : null);
      return { ...line, ...times, deliveryProblem, problem, instantBook: rulesOf(line.listingId).instantBook };
    }),
  );
}
