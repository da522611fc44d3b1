import { conflict, invalid } from "@peer-rental/core/api";

import { effectsOf, recordEffect } from "../../http/idempotency.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { assertMayDeal } from "../accounts/index.ts";
import { assertAmountShown, hasBookingUnderWay } from "../bookings/index.ts";
import { type ListingRow, lockListings, readListing, setListingSold } from "../listings/index.ts";
import { hasOutsideRentalAhead } from "../outside-rentals/index.ts";
import {
  type Operation,
  assertMayPay,
  assertSucceeded,
  outcomesComing,
  outcomesRecorded,
  performAfterCommit,
  performOperations,
  readOperation,
  recordCharge,
} from "../payments/index.ts";
import { priceSale } from "./price.ts";
import { type SaleRow, lockSale, selectSales, subjectOf, totalOf } from "./records.ts";
import { saleLife } from "./table.ts";

interface Purchase {
  buyerId: string;
  listingId: string;
  paymentMethodId: string;
  expectedTotal: number;
  requestKey: string;
}

async function priceIfOnSale(ctx: Context, listing: ListingRow, { buyerId, expectedTotal }: Purchase) {
  if (listing.ownerId === buyerId) throw invalid("listingId", "You can't buy your own item.", "own_listing");
  await assertMayDeal(ctx, buyerId, listing.ownerId);
  const bill = await priceSale(ctx, listing);
  if ((await hasBookingUnderWay(ctx, listing.id)) || (await hasOutsideRentalAhead(ctx, listing))) {
    throw conflict("This item is booked by a renter, so it can't be sold until that rental is over.");
  }
  assertAmountShown("The price", totalOf(bill), expectedTotal);
  return bill;
}

/** Sets the item aside for this buyer and records the charge. Only the first of several buyers gets this far. */
async function reserve(ctx: Context, purchase: Purchase): Promise<SaleRow> {
  const { buyerId, listingId, requestKey } = purchase;
  await lockListings(ctx, [listingId]);
  const listing = await readListing(ctx, listingId);

  const own = await selectSales(ctx)
    .select((where) => where("sales.id", "in", effectsOf(ctx, requestKey)).as("isRepeat"))
    .where("buyerId", "=", buyerId)
    .where("listingId", "=", listingId)
    .where("status", "<>", "declined")
    .execute();
  const repeated = own.find((sale) => sale.isRepeat);
  if (repeated) return repeated;
  const unanswered = own.find((sale) => sale.status === "confirming");
  if (unanswered) {
    await recordEffect(ctx, requestKey, unanswered.id);
    return unanswered;
  }
  if (listing.sold) {
    const isTheirs = own.some((sale) => sale.status !== "refunded");
    throw conflict(isTheirs ? "You have already bought this item." : "Someone else has just bought this item.", "sold");
  }

  const bill = await priceIfOnSale(ctx, listing, purchase);
  const method = await assertMayPay(ctx, buyerId, purchase.paymentMethodId);
  const { title, ownerId, pickupAddress, photos } = listing;
  const id = ctx.newId();
  await setListingSold(ctx, listingId, true);
  const charge = await recordCharge(ctx, method, {
    key: `sale:${id}`,
    subject: subjectOf({ id }),
    purpose: "sale",
    amount: totalOf(bill),
    title,
    payeeId: ownerId,
  });
  await recordEffect(ctx, requestKey, id);
  return ctx.db
    .insertInto("sales")
    .values({
      id,
      listingId,
      buyerId,
      ownerId,
      title,
      photo: photos[0],
      ...bill,
      pickupAddress,
      confirmed: false,
      status: "confirming",
      chargeId: charge.id,
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives the sale's id. The charge's outcome finishes the sale, whether this request hears it or the sweep does. */
export async function buy(ctx: Context, purchase: Purchase): Promise<string> {
  const sale = await inTransaction(ctx, (ctx) => reserve(ctx, purchase));
  for (const charge of await performOperations(ctx, [await readOperation(ctx, sale.chargeId)])) assertSucceeded(charge);
  return sale.id;
}

const ofSales = (operations: Operation[]) => operations.filter(({ purpose }) => purpose === "sale");

export const chargeListeners = [
  outcomesComing.on(async (ctx, operations) => {
    for (const { subjectId } of ofSales(operations)) await lockSale(ctx, subjectId);
  }),
  outcomesRecorded.on(async (ctx, operations) => {
    for (const { subjectId } of ofSales(operations)) performAfterCommit(ctx, await saleLife.catchUp(ctx, subjectId));
  }),
];
