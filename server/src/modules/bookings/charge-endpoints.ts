import { notFound } from "@peer-rental/core/api";
import { type ExtraCharge, chargeRoutes } from "@peer-rental/core/bookings";

import { endpoint } from "../../http/endpoint.ts";
import type { Context } from "../../kernel/context.ts";
import { type ActionCall, act, actAsAdmin } from "./acting.ts";
import { toCharge } from "./charge-records.ts";
import { paymentUnconfirmed } from "./facts.ts";
import { readParties, sideIn } from "./records.ts";

const missing = () => notFound("extra charge");

const selectCharges = ({ db }: Context) => db.selectFrom("extraCharges").selectAll();

/** Takes an action on the booking of the charge that the path names, and gives the charge as it then stands. */
async function onCharge(
  ctx: Context,
  { params: { id }, ...caller }: ActionCall,
  take: (call: ActionCall, named: { chargeId: string }) => Promise<void>,
): Promise<ExtraCharge> {
  const read = () => selectCharges(ctx).where("id", "=", id).executeTakeFirstOrThrow(missing);
  const { bookingId } = await read();
  if (!caller.user.isAdmin && !sideIn(await readParties(ctx, bookingId), caller.user.id)) throw missing();
  await take({ ...caller, params: { id: bookingId } }, { chargeId: id });
  return toCharge(await read());
}

export const chargeEndpoints = [
  endpoint(chargeRoutes.add, async (ctx, call) => {
    await act(ctx, call, "addCharge", call.body);
    const newest = selectCharges(ctx).where("bookingId", "=", call.params.id).orderBy("id", "desc");
    return toCharge(await newest.executeTakeFirstOrThrow(missing));
  }),
  endpoint(chargeRoutes.accept, async (ctx, { body, ...call }) => {
    const charge = await onCharge(ctx, call, (call, named) => act(ctx, call, "acceptCharge", { ...body, ...named }));
    if (charge.status === "confirming") throw paymentUnconfirmed();
    return charge;
  }),
  endpoint(chargeRoutes.dispute, (ctx, { body, ...call }) =>
    onCharge(ctx, call, (call, named) => act(ctx, call, "disputeCharge", { ...body, ...named })),
  ),
  endpoint(chargeRoutes.withdraw, (ctx, call) =>
    onCharge(ctx, call, (call, named) => act(ctx, call, "withdrawCharge", named)),
  ),
  endpoint(chargeRoutes.decide, (ctx, { body, ...call }) =>
    onCharge(ctx, call, (call, named) => actAsAdmin(ctx, call, "decideCharge", { ...body, ...named })),
  ),
];
