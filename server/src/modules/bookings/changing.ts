import { sql } from "kysely";

import { ApiError, forbidden } from "@peer-rental/core/api";
import { type BookingAction, MOVES, type Side } from "@peer-rental/core/bookings";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { inPaymentTransaction, performOperations, readOperation } from "../payments/index.ts";
import { advance, awaitedOperationIds, catchUp } from "./catch-up.ts";
import { assertMove } from "./facts.ts";
import { type BookingRecord, lockBookings, missingBooking, readRecord, save, sideIn, sideOf } from "./records.ts";

type Work<Result> = (ctx: Context, booking: BookingRecord) => Promise<Result>;

/** Runs `work` on a locked booking that is up to date, then sends whatever it recorded to the payment provider. */
export function changeBooking<Result>(ctx: Context, id: string, work: Work<Result>): Promise<Result> {
  return inPaymentTransaction(ctx, async (ctx) => {
    const [booking] = await lockBookings(ctx, [id]);
    if (!booking) throw missingBooking();
    await catchUp(ctx, booking);
    const result = await work(ctx, booking);
    await advance(ctx, booking);
    return result;
  });
}

/** Like `changeBooking`, but a repeat of a request that has already changed the booking does nothing. */
const changeOnce = (ctx: Context, id: string, requestKey: string | undefined, work: Work<unknown>) =>
  changeBooking(ctx, id, async (ctx, booking) => {
    if (requestKey && booking.requestKeys.includes(requestKey)) return;
    await work(ctx, booking);
    if (requestKey) await save(ctx, booking, { requestKeys: [...booking.requestKeys, requestKey] });
  });

/** A change by support staff, who may not rule on a booking of their own. */
export const ruleOn = (
  ctx: Context,
  id: string,
  { admin, requestKey }: { admin: Actor; requestKey: string },
  work: Work<unknown>,
) =>
  changeOnce(ctx, id, requestKey, (ctx, booking) => {
    if (sideIn(booking, admin.id)) throw forbidden("This booking is your own, so a colleague must handle it.");
    return work(ctx, booking);
  });

export interface MoveCall {
  user: Actor;
  params: { id: string };
  requestKey?: string;
}

interface Move {
  action: BookingAction;
  make: (ctx: Context, booking: BookingRecord, side: Side) => Promise<unknown>;
  /** Whether this very move has begun and waits for the provider, in which case a retry only asks again. */
  hasBegun?: (booking: BookingRecord) => boolean;
}

/** A refused payment has changed nothing, so its request is forgotten and may be sent again. */
export async function refusePayment(ctx: Context, { params, requestKey }: MoveCall, message: string): Promise<never> {
  await ctx.db
    .updateTable("bookings")
    .set({ requestKeys: sql`array_remove(request_keys, ${requestKey})` })
    .where("id", "=", params.id)
    .execute();
  throw new ApiError(402, "payment_declined", message);
}

/** Makes a move from the table as one of the booking's two sides. */
export async function makeMove(ctx: Context, { user, params, requestKey }: MoveCall, move: Move): Promise<void> {
  const { action, make, hasBegun } = move;
  const seen = await readRecord(ctx, params.id);
  const side = sideOf(seen, user.id);
  const isRetry = (booking: BookingRecord) => MOVES[action].by.includes(side) && hasBegun?.(booking);

  const awaited = await Promise.all(awaitedOperationIds(seen).map((id) => readOperation(ctx, id)));
  if (awaited.length > 0) await performOperations(ctx, awaited);
  if (isRetry(seen)) return;

  await changeOnce(ctx, seen.id, requestKey, async (ctx, booking) => {
    if (isRetry(booking)) return;
    assertMove(ctx, booking, action, side);
    await make(ctx, booking, side);
  });
}
