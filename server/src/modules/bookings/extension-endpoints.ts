import { notFound } from "@peer-rental/core/api";
import { type Extension, bookingRoutes as routes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { act, refusePayment } from "./acting.ts";
import { priceOfChanges } from "./bill.ts";
import { planExtension } from "./extensions.ts";
import { paymentUnconfirmed } from "./facts.ts";
import { readRecord, sideOf } from "./records.ts";
import { bookingLife } from "./table.ts";
import { toExtension } from "./view.ts";

const missing = () => notFound("extension");

const readExtension = async ({ db }: Context, id: string): Promise<Extension> =>
  toExtension(await db.selectFrom("extensions").selectAll().where("id", "=", id).executeTakeFirstOrThrow(missing));

export const extensionEndpoints = [
  endpoint(routes.priceExtension, async (ctx, { user, params, query }) => {
    const booking = await readRecord(ctx, params.id);
    bookingLife.assertOpen("extend", booking, sideOf(booking, user.id), ctx.clock.now());
    return priceOfChanges(booking, await planExtension(ctx, booking, query));
  }),

  endpoint(routes.extend, async (ctx, call) => {
    await act(ctx, call, "extend", call.body);
    const latest = (await readRecord(ctx, call.params.id)).extensions.findLast(({ kind }) => kind === "asked");
    if (!latest) throw missing();
    return toExtension(latest);
  }),

  endpoint(routes.approveExtension, async (ctx, { user, params: { id }, requestKey }) => {
    const call = { user, params: { id: (await readExtension(ctx, id)).bookingId }, requestKey };
    await act(ctx, call, "approveExtension", { extensionId: id });
    const extension = await readExtension(ctx, id);
    if (extension.status === "confirming") throw paymentUnconfirmed();
    if (extension.status === "approved") return extension;
    return refusePayment(ctx, call, "The renter's payment was declined, so nothing has changed.");
  }),

  endpoint(routes.declineExtension, async (ctx, { user, params: { id }, requestKey }) => {
    const call = { user, params: { id: (await readExtension(ctx, id)).bookingId }, requestKey };
    await act(ctx, call, "declineExtension", { extensionId: id });
    return readExtension(ctx, id);
  }),
];
