import { notFound } from "@peer-rental/core/api";
import { type Extension, bookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { type MoveCall, makeMove, refusePayment } from "./changing.ts";
import {
  approveExtension,
  billLateTime,
  declineExtension,
  planExtension,
  requestExtension,
  waitingExtension,
} from "./extensions.ts";
import { assertMove, paymentUnconfirmed, priceOfChanges } from "./facts.ts";
import { openExtension, readRecord, sideOf } from "./records.ts";
import { showBooking, toExtension } from "./view.ts";

const missing = () => notFound("extension");

const readExtension = async ({ db }: Context, id: string): Promise<Extension> =>
  toExtension(await db.selectFrom("extensions").selectAll().where("id", "=", id).executeTakeFirstOrThrow(missing));

async function assertCharged(ctx: Context, call: MoveCall, extension: Extension | undefined): Promise<void> {
  if (extension?.status === "confirming") throw paymentUnconfirmed();
  if (extension?.status !== "approved")
    await refusePayment(ctx, call, "The renter's payment was declined, so nothing has changed.");
}

export const extensionEndpoints = [
  endpoint(routes.priceExtension, async (ctx, { user, params, query }) => {
    const booking = await readRecord(ctx, params.id);
    assertMove(ctx, booking, "extend", sideOf(booking, user.id));
    return priceOfChanges(booking, await planExtension(ctx, booking, query));
  }),

  endpoint(routes.extend, async (ctx, call) => {
    await makeMove(ctx, call, { action: "extend", make: (ctx, booking) => requestExtension(ctx, booking, call.body) });
    const latest = (await readRecord(ctx, call.params.id)).extensions.findLast(({ kind }) => kind === "asked");
    if (!latest) throw missing();
    return toExtension(latest);
  }),

  endpoint(routes.approveExtension, async (ctx, { user, params: { id }, requestKey }) => {
    const params = { id: (await readExtension(ctx, id)).bookingId };
    await makeMove(
      ctx,
      { user, params, requestKey },
      {
        action: "approveExtension",
        make: (ctx, booking) => approveExtension(ctx, booking, waitingExtension(booking, id)),
        hasBegun: ({ extensions }) => extensions.some((other) => other.id === id && other.status === "confirming"),
      },
    );
    const extension = await readExtension(ctx, id);
    await assertCharged(ctx, { user, params, requestKey }, extension);
    return extension;
  }),

  endpoint(routes.declineExtension, async (ctx, { user, params: { id }, requestKey }) => {
    const params = { id: (await readExtension(ctx, id)).bookingId };
    await makeMove(
      ctx,
      { user, params, requestKey },
      {
        action: "declineExtension",
        make: (ctx, booking) => declineExtension(ctx, booking, waitingExtension(booking, id)),
      },
    );
    return readExtension(ctx, id);
  }),

  endpoint(routes.billLateTime, async (ctx, call) => {
    await makeMove(ctx, call, {
      action: "billLateTime",
      make: (ctx, booking) => billLateTime(ctx, booking, call.body.expectedAmount),
      hasBegun: (booking) => openExtension(booking)?.kind === "late",
    });
    const booking = await showBooking(ctx, call.params.id, call.user);
    await assertCharged(
      ctx,
      call,
      booking.extensions.findLast(({ kind }) => kind === "late"),
    );
    return booking;
  }),
];
