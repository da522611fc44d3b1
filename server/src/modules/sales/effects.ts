import { formatCents } from "@peer-rental/core/money";
import { SALE_HOLD_HOURS } from "@peer-rental/core/sales";
import { HOUR_MS } from "@peer-rental/core/time";

import type { Actor } from "../../kernel/actor.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { declineRequestsFor } from "../bookings/index.ts";
import { type ListingRow, editListing, setListingActive, setListingSold } from "../listings/index.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import { recordRefund } from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { recordTax } from "../tax/index.ts";
import {
  type SaleRow,
  type SaleSide,
  aboutSale,
  announceSale,
  saveSale,
  selectSales,
  subjectOf,
  tell,
  totalOf,
} from "./records.ts";

export async function completePurchase(ctx: Context, sale: SaleRow): Promise<void> {
  await recordTax(ctx, subjectOf(sale), [{ ...sale, taxable: sale.price }]);
  await declineRequestsFor(ctx, sale.listingId, "The item has been sold.");
  const toSeller = `The buyer has paid ${formatCents(sale.price)}. Confirm the sale to give them your address.`;
  await tell(ctx, sale, [sale.ownerId], `${sale.title} is sold`, toSeller);
  const toBuyer = "Your payment went through. You get the address once the seller confirms the sale.";
  await tell(ctx, sale, [sale.buyerId], `You bought ${sale.title}`, toBuyer);
}

export async function putBackOnSale(ctx: Context, sale: SaleRow): Promise<void> {
  await saveSale(ctx, sale, { pickupAddress: null, problem: null, payoutAt: null });
  await setListingSold(ctx, sale.listingId, false);
}

async function refund(ctx: Context, sale: SaleRow, reason: string): Promise<void> {
  await putBackOnSale(ctx, sale);
  await recordTax(ctx, subjectOf(sale), [{ ...sale, taxable: 0, tax: 0 }]);
  await recordRefund(ctx, { key: `sale:${sale.id}/refund`, subject: subjectOf(sale), amount: totalOf(sale), reason });
}

export async function paySeller(ctx: Context, sale: SaleRow): Promise<void> {
  await saveSale(ctx, sale, { pickupAddress: null, problem: null, payoutAt: null });
  const { ownerId, title, price: amount } = sale;
  await payOwner(ctx, { key: "sale", subject: subjectOf(sale), ownerId, title, reason: "sale", amount });
}

export async function confirm(ctx: Context, sale: SaleRow): Promise<void> {
  await saveSale(ctx, sale, { confirmed: true });
  const body = "Its page now has the address. Message the seller to agree a time.";
  await tell(ctx, sale, [sale.buyerId], `The seller confirmed ${sale.title}`, body);
}

/** Call this when a listing's address has changed, under the listing's lock. */
export async function followAddress(ctx: Context, { id, ownerId, pickupAddress }: ListingRow): Promise<void> {
  const waiting = await selectSales(ctx)
    .where((where) => where.and({ ownerId, listingId: id }))
    .where("status", "in", ["confirming", "paid"])
    .execute();
  for (const sale of waiting) {
    await saveSale(ctx, sale, { pickupAddress });
    announceSale(ctx, sale);
    if (!sale.confirmed) continue;
    await tell(
      ctx,
      sale,
      [sale.buyerId],
      `New address for ${sale.title}`,
      "The seller has corrected where to collect it.",
    );
  }
}

export async function handOver(ctx: Context, sale: SaleRow): Promise<void> {
  await saveSale(ctx, sale, { confirmed: true, payoutAt: after(ctx.clock.now(), SALE_HOLD_HOURS * HOUR_MS) });
  // The buyer must not be followed home by a tracker that was left on the item.
  await editListing(ctx, sale.ownerId, sale.listingId, { trackerId: null });
  const body = `If something is wrong, report it within ${SALE_HOLD_HOURS} hours.`;
  await tell(ctx, sale, [sale.buyerId], `${sale.title} is yours`, body);
}

export async function cancel(ctx: Context, sale: SaleRow, { by }: { by: SaleSide }): Promise<void> {
  const [who, otherId] = by === "buyer" ? ["buyer", sale.ownerId] : ["seller", sale.buyerId];
  await refund(ctx, sale, `Cancelled by the ${who}`);
  const body = `The ${who} cancelled it, and all ${formatCents(totalOf(sale))} is refunded.`;
  await tell(ctx, sale, [otherId], `The sale of ${sale.title} is off`, body);
}

/** The refund is set against the debt that the returned charge left, so nobody owes anything. */
export async function cancelUnpaid(ctx: Context, sale: SaleRow): Promise<void> {
  await refund(ctx, sale, "The payment came back");
  const title = `The sale of ${sale.title} is off`;
  const toSeller = "The buyer's bank took the payment back. Don't hand the item over. It is listed again.";
  await tell(ctx, sale, [sale.ownerId], title, toSeller);
  await tell(
    ctx,
    sale,
    [sale.buyerId],
    title,
    "Your bank took the payment back, so it is cancelled. You owe nothing for it.",
  );
}

export async function reportProblem(ctx: Context, sale: SaleRow, { reason }: { reason: string }): Promise<void> {
  await saveSale(ctx, sale, { problem: reason });
  await raiseFlag(ctx, { kind: "dispute", reason, ...aboutSale(sale), reporterId: sale.buyerId });
  const body = "The buyer reported it. Your payout waits while support looks into it.";
  await tell(ctx, sale, [sale.ownerId], `A problem with ${sale.title}`, body);
}

interface Ruling {
  admin: Actor;
  reason: string;
}

async function closeProblem(ctx: Context, sale: SaleRow, action: string, { admin, reason }: Ruling): Promise<void> {
  await closeFlag(ctx, { kind: "dispute", saleId: sale.id, resolution: `${action}: ${reason}` });
  await recordAdminAction(ctx, { adminId: admin.id, action, reason, ...aboutSale(sale) });
  const title = `Support settled the sale of ${sale.title}`;
  await tell(ctx, sale, [sale.buyerId, sale.ownerId], title, `${action}. ${reason}`);
}

export async function settleForSeller(ctx: Context, sale: SaleRow, ruling: Ruling): Promise<void> {
  await paySeller(ctx, sale);
  await closeProblem(ctx, sale, `Paid the seller ${formatCents(sale.price)}`, ruling);
}

export async function settleForBuyer(ctx: Context, sale: SaleRow, ruling: Ruling): Promise<void> {
  await refund(ctx, sale, "Refunded by support");
  // The seller may not have the item back yet.
  await setListingActive(ctx, sale.listingId, false);
  await closeProblem(ctx, sale, `Refunded the buyer ${formatCents(totalOf(sale))}`, ruling);
}
