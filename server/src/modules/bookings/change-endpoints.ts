import { forbidden, notFound } from "@peer-rental/core/api";
import { bookingRoutes, changeRoutes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { type ActionCall, act, refusePayment } from "./acting.ts";
import { effectOf, linesAfter, priceMoves } from "./change-effects.ts";
import { planChange } from "./change-plans.ts";
import type { ChangeRow } from "./change-records.ts";
import { toChange, toExtension } from "./change-views.ts";
import { planExtension } from "./changes.ts";
import { paymentUnconfirmed } from "./facts.ts";
import { readParties, readRecord, sideIn, sideOf } from "./records.ts";
import { displacedBy } from "./rivals.ts";
import { bookingLife } from "./table.ts";

const selectChanges = ({ db }: Context) => db.selectFrom("bookingChanges").selectAll();

/** The newest change that the caller proposed, which is the one that their request has just made. */
async function ownLatest(ctx: Context, { user, params }: ActionCall): Promise<ChangeRow> {
  const by = sideOf(await readParties(ctx, params.id), user.id);
  return selectChanges(ctx)
    .where((where) => where.and({ bookingId: params.id, by }))
    .orderBy("id", "desc")
    .executeTakeFirstOrThrow(() => notFound("change"));
}

type Answer = "acceptChange" | "declineChange" | "withdrawChange";

/** Answers the change that the path names, which may be an extension, and gives it as it then stands. */
async function answer(
  ctx: Context,
  { params: { id }, ...caller }: ActionCall,
  name: Answer,
  body = {},
): Promise<ChangeRow> {
  const read = () =>
    selectChanges(ctx)
      .where("id", "=", id)
      .executeTakeFirstOrThrow(() => notFound("change"));
  const seen = await read();
  const side = sideIn(await readParties(ctx, seen.bookingId), caller.user.id);
  if (!side) throw notFound("change");
  if ((side === seen.by) !== (name === "withdrawChange")) {
    throw forbidden(
      side === seen.by ? "The other side must answer your change." : "Only its sender can withdraw a change.",
    );
  }

  const call = { ...caller, params: { id: seen.bookingId } };
  await act(ctx, call, name, { ...body, changeId: id });
  const change = await read();
  if (name !== "acceptChange" || change.status === "approved") return change;
  if (change.status === "confirming") throw paymentUnconfirmed();
  return refusePayment(
    ctx,
    call,
    side === "renter"
      ? "The payment was declined, so nothing has changed. Try another payment method."
      : "The renter's payment was declined, so nothing has changed.",
  );
}

export const changeEndpoints = [
  endpoint(changeRoutes.preview, async (ctx, { user, params, body }) => {
    const booking = await readRecord(ctx, params.id);
    const [by, now] = [sideOf(booking, user.id), ctx.clock.now()];
    bookingLife.assertOpen("change", booking, by, now);
    const moves = await planChange(ctx, booking, body, by);
    const displaced = by === "owner" ? Object.values(await displacedBy(ctx, booking, linesAfter(booking, moves))) : [];
    return { ...effectOf(booking, { by, moves }, now), displaces: displaced.flat().length };
  }),
  endpoint(changeRoutes.propose, async (ctx, call) => {
    await act(ctx, call, "change", call.body);
    return toChange(await ownLatest(ctx, call));
  }),
  endpoint(changeRoutes.accept, (ctx, call) => answer(ctx, call, "acceptChange", call.body).then(toChange)),
  endpoint(changeRoutes.decline, (ctx, call) => answer(ctx, call, "declineChange").then(toChange)),
  endpoint(changeRoutes.withdraw, (ctx, call) => answer(ctx, call, "withdrawChange").then(toChange)),

  // An extension is a change, under the names that the API first had for it.
  endpoint(bookingRoutes.priceExtension, async (ctx, { user, params, query }) => {
    const booking = await readRecord(ctx, params.id);
    bookingLife.assertOpen("extend", booking, sideOf(booking, user.id), ctx.clock.now());
    return priceMoves(booking, await planExtension(ctx, booking, query)).difference;
  }),
  endpoint(bookingRoutes.extend, async (ctx, call) => {
    await act(ctx, call, "extend", call.body);
    return toExtension(await ownLatest(ctx, call));
  }),
  endpoint(bookingRoutes.approveExtension, (ctx, call) => answer(ctx, call, "acceptChange").then(toExtension)),
  endpoint(bookingRoutes.declineExtension, (ctx, call) => answer(ctx, call, "declineChange").then(toExtension)),
];
