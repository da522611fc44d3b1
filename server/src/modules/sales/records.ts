import { sql } from "kysely";

import { notFound } from "@peer-rental/core/api";
import { appLink } from "@peer-rental/core/links";
import type { SaleStatus } from "@peer-rental/core/sales";

import type { Context } from "../../kernel/context.ts";
import { announceChange } from "../../realtime/publish.ts";
import { lockListings } from "../listings/index.ts";
import { notify } from "../notices/index.ts";

export interface SaleRow {
  id: string;
  listingId: string;
  buyerId: string;
  ownerId: string;
  title: string;
  photo: string | null;
  price: number;
  /** Kept only until the item is collected or the sale is off. */
  pickupAddress: string | null;
  status: SaleStatus | "declined";
  chargeId: string;
  /** The requests that have changed it, so that a repeat changes nothing. */
  requestKeys: string[];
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
export const missingSale = () => notFound("sale");

export const readOwnSale = (ctx: Context, userId: string, id: string): Promise<SaleRow> =>
  selectSales(ctx).where("id", "=", id).where(involving(userId)).executeTakeFirstOrThrow(missingSale);

/** A sale changes only under its listing's lock. */
export async function lockSale(ctx: Context, id: string): Promise<SaleRow> {
  const read = () => selectSales(ctx).where("id", "=", id).executeTakeFirstOrThrow(missingSale);
  await lockListings(ctx, [(await read()).listingId]);
  return read();
}

export async function saveSale(ctx: Context, sale: SaleRow, changes: Partial<SaleRow>): Promise<void> {
  await ctx.db.updateTable("sales").set(changes).where("id", "=", sale.id).execute();
  announceChange(ctx, [sale.buyerId, sale.ownerId], ["sales", "payouts"]);
}

export const tell = (ctx: Context, { id }: SaleRow, userIds: string[], title: string, body: string): Promise<void> =>
  notify(
    ctx,
    ...userIds.map((userId) => ({
      userId,
      tab: "Bookings" as const,
      title,
      body,
      link: appLink("Bookings", "Sale", { id }),
    })),
  );
