import { type Booking, discountRoutes, bookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { type ActionBody, type ActionCall, type ActionName, act, refusePayment } from "./acting.ts";
import { priceDiscount } from "./discounts.ts";
import { paymentUnconfirmed } from "./facts.ts";
import { priceLateTime } from "./late-time.ts";
import { listBookings } from "./lists.ts";
import { readRecord, sideOf } from "./records.ts";
import { findRivals } from "./rivals.ts";
import { bookingLife } from "./table.ts";
import { showBooking } from "./view.ts";

/** Takes the action with the request's body, and answers with the booking. */
const taking =
  <Name extends ActionName>(name: Name) =>
  async (ctx: Context, call: ActionCall & { body: ActionBody<Name> }): Promise<Booking> => {
    await act(ctx, call, name, call.body);
    return showBooking(ctx, call.params.id, call.user);
  };

const DECLINED = "The payment was declined.";

export const bookingEndpoints = [
  endpoint(routes.list, (ctx, { user, query }) => listBookings(ctx, user.id, query)),
  endpoint(routes.read, (ctx, { user, params }) => showBooking(ctx, params.id, user)),
  endpoint(routes.rivals, (ctx, { user, params }) => findRivals(ctx, params.id, user.id)),
  endpoint(routes.priceLateTime, async (ctx, { user, params, query }) => {
    const booking = await readRecord(ctx, params.id);
    bookingLife.assertOpen("billLateTime", booking, sideOf(booking, user.id), ctx.clock.now());
    return priceLateTime(booking, ctx.clock.now(), query);
  }),

  endpoint(routes.decline, taking("decline")),
  endpoint(routes.cancel, taking("cancel")),
  endpoint(routes.waiveDeposit, taking("waiveDeposit")),
  endpoint(routes.return, taking("return")),
  endpoint(routes.reportReturned, taking("reportReturned")),
  endpoint(routes.dropLine, taking("dropLine")),
  endpoint(routes.reportProblem, taking("reportProblem")),
  endpoint(discountRoutes.give, taking("discount")),
  endpoint(discountRoutes.price, async (ctx, { user, params, query }) => {
    const booking = await readRecord(ctx, params.id);
    bookingLife.assertOpen("discount", booking, sideOf(booking, user.id), ctx.clock.now());
    return priceDiscount(booking, query.amount);
  }),

  // These wait for a payment, and answer 402 if it is declined or 504 if its outcome is unknown.
  endpoint(routes.approve, async (ctx, call) => {
    const booking = await taking("approve")(ctx, call);
    if (booking.paymentState === "confirming") throw paymentUnconfirmed();
    if (booking.paymentState === "paid") return booking;
    return refusePayment(ctx, call, "The renter's payment was declined. We have asked them for another method.");
  }),

  endpoint(routes.changeMethod, async (ctx, call) => {
    const booking = await taking("changeMethod")(ctx, call);
    if (booking.paymentState !== "failed") return booking;
    if ((await readRecord(ctx, booking.id)).nextHoldId) throw paymentUnconfirmed();
    return refusePayment(ctx, call, booking.paymentProblem ?? DECLINED);
  }),

  endpoint(routes.changeDepositCard, async (ctx, call) => {
    const booking = await taking("changeDepositCard")(ctx, call);
    if (booking.depositState === "placing") throw paymentUnconfirmed();
    if (booking.depositState === "declined") return refusePayment(ctx, call, booking.paymentProblem ?? DECLINED);
    return booking;
  }),

  endpoint(routes.handover, async (ctx, call) => {
    const { user, params, body } = call;
    if ((await readRecord(ctx, params.id)).depositState === "scheduled") {
      await act(ctx, { user, params }, "prepareHandover", body);
      if ((await readRecord(ctx, params.id)).depositState === "placing") throw paymentUnconfirmed();
    }
    return taking("handover")(ctx, call);
  }),

  endpoint(routes.billLateTime, async (ctx, call) => {
    const booking = await taking("billLateTime")(ctx, call);
    if (booking.extensions.some(({ status }) => status === "confirming")) throw paymentUnconfirmed();
    return booking;
  }),
];
