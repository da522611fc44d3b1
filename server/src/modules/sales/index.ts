import { saleRoutes } from "@peer-rental/core/sales";

import { endpoint } from "../../http/endpoint.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import type { Module } from "../../kernel/module.ts";
import { deletionBlockers } from "../accounts/index.ts";
import type { BodyOf } from "../lifecycle/index.ts";
import { listingChanged, readListing, removedPhotos } from "../listings/index.ts";
import { performOperations } from "../payments/index.ts";
import { upcomingEarnings } from "../payouts/index.ts";
import { buy, chargeListeners } from "./buying.ts";
import { followAddress } from "./effects.ts";
import { priceSale } from "./price.ts";
import { IS_OPEN, involving, readSale, selectSales, sideOf, subjectOf, totalOf } from "./records.ts";
import { type SALE_TABLE, saleLife } from "./table.ts";
import { pageSales, showSale } from "./view.ts";

export { readOwnSale } from "./records.ts";

type Actions = (typeof SALE_TABLE)["actions"];

/** Takes an action, sends the payment operations that it leads to, and answers with the sale. */
async function act<Name extends keyof Actions>(
  ctx: Context,
  { user, params: { id }, requestKey }: { user: Actor; params: { id: string }; requestKey: string },
  name: Name,
  body: BodyOf<Actions[Name]>,
) {
  const by = sideOf(await readSale(ctx, id), user);
  const request = { ...body, by, admin: user, requestKey } as never;
  await performOperations(ctx, await saleLife.run(ctx, id, name, request));
  return showSale(ctx, user, id);
}

export const salesModule: Module = {
  endpoints: [
    endpoint(saleRoutes.buy, async (ctx, { user, params, body, requestKey }) =>
      showSale(ctx, user, await buy(ctx, { ...body, buyerId: user.id, listingId: params.id, requestKey })),
    ),
    endpoint(saleRoutes.price, async (ctx, { params }) => {
      const bill = await priceSale(ctx, await readListing(ctx, params.id));
      return { ...bill, total: totalOf(bill) };
    }),
    endpoint(saleRoutes.list, (ctx, { user, query }) => pageSales(ctx, user.id, query)),
    endpoint(saleRoutes.read, (ctx, { user, params }) => showSale(ctx, user, params.id)),
    endpoint(saleRoutes.confirm, (ctx, call) => act(ctx, call, "confirm", {})),
    endpoint(saleRoutes.handover, (ctx, call) => act(ctx, call, "handover", {})),
    endpoint(saleRoutes.cancel, (ctx, call) => act(ctx, call, "cancel", {})),
    endpoint(saleRoutes.report, (ctx, call) => act(ctx, call, "report", call.body)),
    endpoint(saleRoutes.settle, (ctx, call) =>
      act(ctx, call, call.body.outcome === "refund" ? "settleAsRefund" : "settle", call.body),
    ),
  ],
  jobs: [saleLife.job],
  listeners: [
    ...chargeListeners,
    listingChanged.on(async (ctx, { before, after }) => {
      if (before && before.pickupAddress !== after.pickupAddress) await followAddress(ctx, after);
    }),
    listingChanged.on(async ({ db }, change) => {
      const removed = removedPhotos(change);
      if (removed.length === 0) return;
      const { id, ownerId, photos } = change.after;
      await db
        .updateTable("sales")
        .set({ photo: photos[0] ?? null })
        .where("ownerId", "=", ownerId)
        .where("listingId", "=", id)
        .where("photo", "in", removed)
        .execute();
    }),
    deletionBlockers.on(async (ctx, { userId }) => {
      const open = await selectSales(ctx).where(involving(userId)).where(IS_OPEN).limit(1).executeTakeFirst();
      return open ? `The sale of ${open.title} isn't finished.` : null;
    }),
    upcomingEarnings.on(async (ctx, { ownerId }) => {
      const sales = await selectSales(ctx)
        .where("ownerId", "=", ownerId)
        .where(IS_OPEN)
        .where("status", "<>", "confirming")
        .execute();
      return sales.map((sale) => ({
        subject: subjectOf(sale),
        title: sale.title,
        amount: sale.price,
        expectedAt: sale.problem ? null : sale.payoutAt,
        heldBecause: sale.problem && "The buyer reported a problem, and support is looking into it.",
      }));
    }),
  ],
};
