import { saleRoutes } from "@peer-rental/core/sales";

import { endpoint } from "../../http/endpoint.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import type { Module } from "../../kernel/module.ts";
import { deletionBlockers } from "../accounts/index.ts";
import { listingChanged, removedPhotos } from "../listings/index.ts";
import { upcomingEarnings } from "../payouts/index.ts";
import { buy, chargeListeners } from "./buying.ts";
import { type Move, cancel, handOver, payOutJob, reportProblem, settle } from "./moves.ts";
import { IS_OPEN, involving, selectSales, subjectOf } from "./records.ts";
import { pageSales, showSale } from "./view.ts";

export { readOwnSale } from "./records.ts";

const thenShow =
  <Body>(make: (ctx: Context, move: Move, body: Body) => Promise<void>) =>
  async (
    ctx: Context,
    { user, params, requestKey, body }: { user: Actor; params: { id: string }; requestKey: string; body?: Body },
  ) => {
    await make(ctx, { saleId: params.id, user, requestKey }, body as Body);
    return showSale(ctx, user, params.id);
  };

export const salesModule: Module = {
  endpoints: [
    endpoint(saleRoutes.buy, async (ctx, { user, params, body, requestKey }) =>
      showSale(ctx, user, await buy(ctx, { ...body, buyerId: user.id, listingId: params.id, requestKey })),
    ),
    endpoint(saleRoutes.list, (ctx, { user, query }) => pageSales(ctx, user.id, query)),
    endpoint(saleRoutes.read, (ctx, { user, params }) => showSale(ctx, user, params.id)),
    endpoint(saleRoutes.handover, thenShow(handOver)),
    endpoint(saleRoutes.cancel, thenShow(cancel)),
    endpoint(saleRoutes.report, thenShow(reportProblem)),
    endpoint(saleRoutes.settle, thenShow(settle)),
  ],
  jobs: [payOutJob],
  listeners: [
    ...chargeListeners,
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
