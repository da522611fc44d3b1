import { sql } from "kysely";

import { notFound } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import type { SaleStatus } from "@peer-rental/core/sales";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { lockListings } from "../listings/index.ts";
import { notify } from "../notices/index.ts";
import type { TaxTerms } from "../tax/index.ts";

export interface SaleRow extends TaxTerms {
  id: string;
  listingId: string;
  buyerId: string;
  ownerId: string;
  title: string;
  photo: string | null;
  price: number;
  tax: number;
  /** The seller has agreed to the sale, so the buyer may know the address. */
  confirmed: boolean;
  /** Follows the listing's until the handover, and is kept until the sale is over. */
  pickupAddress: string | null;
  status: SaleStatus | "declined";
  chargeId: string;
  problem: string | null;
  payoutAt: Date | null;
  createdAt: Date;
}

declare module "../../db/schema.ts" {
  interface Tables {
    sales: SaleRow;
  }
}

export const selectSales = (ctx: Context) => ctx.db.selectFrom("sales").selectAll("sales");
export const involving = (userId: string) => sql<boolean>`(buyer_id = ${userId} or owner_id = ${userId})`;
export const IS_OPEN = sql<boolean>`(status in ('confirming', 'paid') or payout_at is not null)`;
export const subjectOf = ({ id }: { id: string }) => ({ type: "sale", id }) as const;
/** Names a sale and both its sides, for a flag or an entry in the audit log. */
export const aboutSale = ({ id, buyerId, ownerId }: SaleRow) => ({ saleId: id, payerId: buyerId, ownerId });
export const totalOf = ({ price, tax }: Pick<SaleRow, "price" | "tax">): number => price + tax;
export const missingSale = () => notFound("sale");

export const readOwnSale = (ctx: Context, userId: string, id: string): Promise<SaleRow> =>
  selectSales(ctx).where("id", "=", id).where(involving(userId)).executeTakeFirstOrThrow(missingSale);

export const readSale = (ctx: Context, id: string): Promise<SaleRow> =>
  selectSales(ctx).where("id", "=", id).executeTakeFirstOrThrow(missingSale);

/** A sale changes only under its listing's lock. */
export async function lockSale(ctx: Context, id: string): Promise<SaleRow> {
  await lockListings(ctx, [(await readSale(ctx, id)).listingId]);
  return readSale(ctx, id);
}

export async function saveSale(ctx: Context, sale: SaleRow, changes: Partial<SaleRow>): Promise<void> {
  Object.assign(sale, changes);
  await ctx.db.updateTable("sales").set(changes).where("id", "=", sale.id).execute();
}

export const announceSale = (ctx: Context, { buyerId, ownerId }: SaleRow) =>
  announceChange(ctx, [buyerId, ownerId], ["sales", "payouts"]);

export type SaleSide = "buyer" | "owner" | "admin";

/** An admin who is a party to the sale acts only as that party. To anyone else, the sale does not exist. */
export function sideOf(sale: SaleRow, user: Actor): SaleSide {
  if (user.id === sale.buyerId) return "buyer";
  if (user.id === sale.ownerId) return "owner";
  if (user.isAdmin) return "admin";
  throw missingSale();
}

export const tell = (ctx: Context, { id }: SaleRow, userIds: string[], title: string, body: string): Promise<void> =>
  notify(
    ctx,
    ...userIds.map((userId) => ({
      userId,
      kind: "action" as const,
      tab: "Bookings" as const,
      title,
      body,
      link: appLink("Bookings", "Sale", { id }),
    })),
  );
