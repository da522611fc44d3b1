import type { Page, PageQuery } from "@peer-rental/core/api";
import { SALE_ACTIONS, type Sale, type SaleStatus, type SaleSummary } from "@peer-rental/core/sales";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { moneyTimeline } from "../payments/index.ts";
import { type SaleRow, involving, missingSale, selectSales, sideOf, totalOf } from "./records.ts";
import { saleLife } from "./table.ts";

const selectShown = (ctx: Context) =>
  selectSales(ctx)
    .select([personIn("sales.buyerId").as("buyer"), personIn("sales.ownerId").as("owner")])
    .where("status", "<>", "declined")
    .$narrowType<{ status: SaleStatus }>();

const toSummary = (row: SaleRow & Pick<SaleSummary, "status" | "buyer" | "owner">): SaleSummary => ({
  ...row,
  total: totalOf(row),
  payoutAt: row.payoutAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export async function pageSales(ctx: Context, userId: string, query: PageQuery): Promise<Page<SaleSummary>> {
  return mapPage(await pageById(selectShown(ctx).where(involving(userId)), query), toSummary);
}

export async function showSale(ctx: Context, user: Actor, id: string): Promise<Sale> {
  const row = await selectShown(ctx).where("id", "=", id).executeTakeFirstOrThrow(missingSale);
  const side = sideOf(row, user);
  return {
    ...toSummary(row),
    pickupAddress: side === "owner" || (side === "buyer" && row.confirmed) ? row.pickupAddress : null,
    actions: SALE_ACTIONS.filter((action) => !saleLife.refusal(action, row, side, ctx.clock.now())),
    money: await moneyTimeline(ctx, id, side === "buyer" ? "payer" : side),
  };
}
