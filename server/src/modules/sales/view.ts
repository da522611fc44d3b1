import type { Page, PageQuery } from "@peer-rental/core/api";
import type { Sale, SaleStatus, SaleSummary } from "@peer-rental/core/sales";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import { moneyTimeline } from "../payments/index.ts";
import { actionsFor, roleIn } from "./moves.ts";
import { type SaleRow, involving, missingSale, selectSales } from "./records.ts";

const selectShown = (ctx: Context) =>
  selectSales(ctx)
    .select([personIn("sales.buyerId").as("buyer"), personIn("sales.ownerId").as("owner")])
    .where("status", "<>", "declined")
    .$narrowType<{ status: SaleStatus }>();

const toSummary = (row: SaleRow & Pick<SaleSummary, "status" | "buyer" | "owner">): SaleSummary => ({
  ...row,
  payoutAt: row.payoutAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export async function pageSales(ctx: Context, userId: string, query: PageQuery): Promise<Page<SaleSummary>> {
  return mapPage(await pageById(selectShown(ctx).where(involving(userId)), query), toSummary);
}

export async function showSale(ctx: Context, user: Actor, id: string): Promise<Sale> {
  const row = await selectShown(ctx).where("id", "=", id).executeTakeFirstOrThrow(missingSale);
  const role = roleIn(row, user);
  return {
    ...toSummary(row),
    pickupAddress: row.status === "paid" && role !== "admin" ? row.pickupAddress : null,
    actions: actionsFor(ctx, row, role),
    money: await moneyTimeline(ctx, id, role === "buyer" ? "payer" : role),
  };
}
