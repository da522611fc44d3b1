import { conflict, forbidden } from "@peer-rental/core/api";
import { formatCents } from "@peer-rental/core/money";
import { SALE_HOLD_HOURS, type SaleAction } from "@peer-rental/core/sales";
import { HOUR_MS } from "@peer-rental/core/time";

import { defineJob, schedule } from "../../jobs/job.ts";
import type { Actor } from "../../kernel/actor.ts";
import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { editListing, setListingActive, setListingSold } from "../listings/index.ts";
import { closeFlag, raiseFlag, recordAdminAction } from "../moderation/index.ts";
import { inPaymentTransaction, recordRefund } from "../payments/index.ts";
import { payOwner } from "../payouts/index.ts";
import { type SaleRow, lockSale, missingSale, saveSale, subjectOf, tell } from "./records.ts";

type Role = "buyer" | "owner" | "admin";

const MOVES: Record<SaleAction, { by: Role[]; isOpen: (sale: SaleRow, now: Date) => boolean; otherwise: string }> = {
  handover: {
    by: ["owner"],
    isOpen: ({ status }) => status === "paid",
    otherwise: "This sale isn't waiting for a handover.",
  },
  cancel: {
    by: ["buyer", "owner"],
    isOpen: ({ status }) => status === "paid",
    otherwise: "A sale can be cancelled only after the payment and before the handover.",
  },
  report: {
    by: ["buyer"],
    isOpen: ({ payoutAt, problem }, now) => payoutAt !== null && payoutAt > now && problem === null,
    otherwise: `A problem can be reported once, within ${SALE_HOLD_HOURS} hours of the handover.`,
  },
  settle: { by: ["admin"], isOpen: ({ problem }) => problem !== null, otherwise: "No problem is open on this sale." },
};

/** An admin who is a party to the sale acts only as that party. */
export function roleIn(sale: SaleRow, user: Actor): Role {
  if (user.id === sale.buyerId) return "buyer";
  if (user.id === sale.ownerId) return "owner";
  if (user.isAdmin) return "admin";
  throw missingSale();
}

export const actionsFor = (ctx: Context, sale: SaleRow, role: Role): SaleAction[] =>
  (Object.keys(MOVES) as SaleAction[]).filter(
    (action) => MOVES[action].by.includes(role) && MOVES[action].isOpen(sale, ctx.clock.now()),
  );

export interface Move {
  saleId: string;
  user: Actor;
  requestKey: string;
}

function makeMove(
  ctx: Context,
  action: SaleAction,
  { saleId, user, requestKey }: Move,
  effect: (ctx: Context, sale: SaleRow) => Promise<void>,
): Promise<void> {
  return inPaymentTransaction(ctx, async (ctx) => {
    const sale = await lockSale(ctx, saleId);
    if (!MOVES[action].by.includes(roleIn(sale, user))) throw forbidden("That step of the sale isn't yours to take.");
    if (sale.requestKeys.includes(requestKey)) return;
    if (!MOVES[action].isOpen(sale, ctx.clock.now())) throw conflict(MOVES[action].otherwise);
    await saveSale(ctx, sale, { requestKeys: [...sale.requestKeys, requestKey] });
    await effect(ctx, sale);
  });
}

async function refund(ctx: Context, sale: SaleRow, reason: string): Promise<void> {
  await saveSale(ctx, sale, { status: "refunded", pickupAddress: null, problem: null, payoutAt: null });
  await setListingSold(ctx, sale.listingId, false);
  await recordRefund(ctx, { key: `sale:${sale.id}/refund`, subject: subjectOf(sale), amount: sale.price, reason });
}

async function payOut(ctx: Context, sale: SaleRow): Promise<void> {
  await saveSale(ctx, sale, { problem: null, payoutAt: null });
  await payOwner(ctx, {
    key: "sale",
    subject: subjectOf(sale),
    ownerId: sale.ownerId,
    title: sale.title,
    reason: "sale",
    amount: sale.price,
  });
}

export const payOutJob = defineJob("sales.pay-out", (ctx, id) =>
  inPaymentTransaction(ctx, async (ctx) => {
    const sale = await lockSale(ctx, id);
    if (sale.payoutAt !== null && sale.problem === null) await payOut(ctx, sale);
  }),
);

export const handOver = (ctx: Context, move: Move) =>
  makeMove(ctx, "handover", move, async (ctx, sale) => {
    const payoutAt = after(ctx.clock.now(), SALE_HOLD_HOURS * HOUR_MS);
    await saveSale(ctx, sale, { status: "handed_over", pickupAddress: null, payoutAt });
    await schedule(ctx, { job: payOutJob, subject: sale.id, at: payoutAt });
    // The buyer must not be followed home by a tracker that was left on the item.
    await editListing(ctx, sale.ownerId, sale.listingId, { trackerId: null });
    await tell(
      ctx,
      sale,
      [sale.buyerId],
      `${sale.title} is yours`,
      `If something is wrong, report it within ${SALE_HOLD_HOURS} hours.`,
    );
  });

export const cancel = (ctx: Context, move: Move) =>
  makeMove(ctx, "cancel", move, async (ctx, sale) => {
    const [who, otherId] = move.user.id === sale.buyerId ? ["buyer", sale.ownerId] : ["seller", sale.buyerId];
    await refund(ctx, sale, `Cancelled by the ${who}`);
    await tell(
      ctx,
      sale,
      [otherId],
      `The sale of ${sale.title} is off`,
      `The ${who} cancelled it, and all ${formatCents(sale.price)} is refunded.`,
    );
  });

export const reportProblem = (ctx: Context, move: Move, { reason: problem }: { reason: string }) =>
  makeMove(ctx, "report", move, async (ctx, sale) => {
    await saveSale(ctx, sale, { problem });
    await raiseFlag(ctx, { kind: "dispute", reason: problem, saleId: sale.id, reporterId: sale.buyerId });
    await tell(
      ctx,
      sale,
      [sale.ownerId],
      `A problem with ${sale.title}`,
      "The buyer reported it. Your payout waits while support looks into it.",
    );
  });

export const settle = (ctx: Context, move: Move, { outcome, reason }: { outcome: "refund" | "pay"; reason: string }) =>
  makeMove(ctx, "settle", move, async (ctx, sale) => {
    if (outcome === "refund") {
      await refund(ctx, sale, "Refunded by support");
      // The seller may not have the item back yet.
      await setListingActive(ctx, sale.listingId, false);
    } else await payOut(ctx, sale);

    const action = `${outcome === "refund" ? "Refunded the buyer" : "Paid the seller"} ${formatCents(sale.price)}`;
    await closeFlag(ctx, { kind: "dispute", saleId: sale.id, resolution: `${action}: ${reason}` });
    await recordAdminAction(ctx, { adminId: move.user.id, action, reason, saleId: sale.id });
    await tell(
      ctx,
      sale,
      [sale.buyerId, sale.ownerId],
      `Support settled the sale of ${sale.title}`,
      `${action}. ${reason}`,
    );
  });
