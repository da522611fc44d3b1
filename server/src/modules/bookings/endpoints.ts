import { type Booking, bookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { approve, changeMethod } from "./approval.ts";
import { type MoveCall, makeMove, refusePayment } from "./changing.ts";
import { changeDepositCard, waiveDeposit } from "./deposits.ts";
import { reportProblem } from "./disputes.ts";
import { cancel, declineRequest } from "./endings.ts";
import { paymentUnconfirmed } from "./facts.ts";
import { handOver, markReturned, prepareHandover, reportReturned } from "./handovers.ts";
import { dropLine } from "./lines.ts";
import { listBookings } from "./lists.ts";
import { readReceipt } from "./receipt.ts";
import { readRecord } from "./records.ts";
import { findRivals } from "./rivals.ts";
import { showBooking } from "./view.ts";

async function move(ctx: Context, call: MoveCall, what: Parameters<typeof makeMove>[2]): Promise<Booking> {
  await makeMove(ctx, call, what);
  return showBooking(ctx, call.params.id, call.user);
}

const DECLINED = "The payment was declined.";

export const bookingEndpoints = [
  endpoint(routes.list, (ctx, { user, query }) => listBookings(ctx, user.id, query)),
  endpoint(routes.read, (ctx, { user, params }) => showBooking(ctx, params.id, user)),
  endpoint(routes.receipt, (ctx, { user, params }) => readReceipt(ctx, params.id, user)),
  endpoint(routes.rivals, (ctx, { user, params }) => findRivals(ctx, params.id, user.id)),

  endpoint(routes.approve, async (ctx, call) => {
    const booking = await move(ctx, call, {
      action: "approve",
      make: approve,
      hasBegun: ({ paymentState }) => paymentState === "confirming" || paymentState === "failed",
    });
    if (booking.paymentState === "confirming") throw paymentUnconfirmed();
    if (booking.paymentState === "paid") return booking;
    return refusePayment(ctx, call, "The renter's payment was declined. We have asked them for another method.");
  }),

  endpoint(routes.decline, (ctx, call) =>
    move(ctx, call, { action: "decline", make: (ctx, booking) => declineRequest(ctx, booking, call.body.note) }),
  ),

  endpoint(routes.cancel, (ctx, call) =>
    move(ctx, call, { action: "cancel", make: (ctx, booking, side) => cancel(ctx, booking, side, call.body) }),
  ),

  endpoint(routes.changeMethod, async (ctx, call) => {
    const { paymentMethodId } = call.body;
    const booking = await move(ctx, call, {
      action: "changeMethod",
      make: (ctx, booking) => changeMethod(ctx, booking, paymentMethodId),
    });
    if (booking.paymentState !== "failed") return booking;
    const { nextHoldId } = await readRecord(ctx, booking.id);
    if (nextHoldId) throw paymentUnconfirmed();
    return refusePayment(ctx, call, booking.paymentProblem ?? DECLINED);
  }),

  endpoint(routes.changeDepositCard, async (ctx, call) => {
    const { paymentMethodId } = call.body;
    const booking = await move(ctx, call, {
      action: "changeDepositCard",
      make: (ctx, booking) => changeDepositCard(ctx, booking, paymentMethodId),
      hasBegun: ({ depositState, depositMethodId }) =>
        depositState === "placing" && depositMethodId === paymentMethodId,
    });
    if (booking.depositState === "placing") throw paymentUnconfirmed();
    if (booking.depositState === "declined") return refusePayment(ctx, call, booking.paymentProblem ?? DECLINED);
    return booking;
  }),

  endpoint(routes.waiveDeposit, (ctx, call) => move(ctx, call, { action: "waiveDeposit", make: waiveDeposit })),

  endpoint(routes.handover, async (ctx, call) => {
    const { user, params, body } = call;
    const before = await showBooking(ctx, params.id, user);
    if (before.depositState === "scheduled") {
      await makeMove(
        ctx,
        { user, params },
        { action: "handover", make: (ctx, booking) => prepareHandover(ctx, booking, body) },
      );
      if ((await readRecord(ctx, params.id)).depositState === "placing") throw paymentUnconfirmed();
    }
    return move(ctx, call, { action: "handover", make: (ctx, booking) => handOver(ctx, booking, body) });
  }),

  endpoint(routes.return, (ctx, call) =>
    move(ctx, call, { action: "return", make: (ctx, booking) => markReturned(ctx, booking, call.body) }),
  ),

  endpoint(routes.reportReturned, (ctx, call) =>
    move(ctx, call, { action: "reportReturned", make: (ctx, booking) => reportReturned(ctx, booking, call.body) }),
  ),

  endpoint(routes.dropLine, (ctx, call) =>
    move(ctx, call, { action: "dropLine", make: (ctx, booking) => dropLine(ctx, booking, call.body) }),
  ),

  endpoint(routes.reportProblem, (ctx, call) =>
    move(ctx, call, {
      action: "reportProblem",
      make: (ctx, booking, side) => reportProblem(ctx, booking, side, call.body),
    }),
  ),
];
