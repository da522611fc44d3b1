import { ApiError, forbidden } from "@peer-rental/core/api";

import { forgetEffects } from "../../http/idempotency.ts";
import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import type { BodyOf } from "../lifecycle/index.ts";
import { performOperations, readOperation } from "../payments/index.ts";
import { readParties, readRecord, sideIn, sideOf } from "./records.ts";
import { type BOOKING_TABLE, bookingLife } from "./table.ts";

type Actions = (typeof BOOKING_TABLE)["actions"];
export type ActionName = keyof Actions;
export type ActionBody<Name extends ActionName> = BodyOf<Actions[Name]>;

export interface ActionCall {
  user: Actor;
  params: { id: string };
  requestKey?: string;
}

/** Takes an action as the booking's renter or owner, and sends the payment operations that it leads to. */
export async function act<Name extends ActionName>(
  ctx: Context,
  { user, params: { id }, requestKey }: ActionCall,
  name: Name,
  body: ActionBody<Name>,
): Promise<void> {
  const seen = await readRecord(ctx, id);
  const request = { ...body, by: sideOf(seen, user.id), requestKey } as never;

  // An unanswered payment would hold the action up, so the provider is asked again first.
  const awaited = await Promise.all(bookingLife.awaitedOperationIds(seen).map((id) => readOperation(ctx, id)));
  await performOperations(ctx, awaited);
  if (bookingLife.hasBegun(name, seen, request)) return;

  await performOperations(ctx, await bookingLife.run(ctx, id, name, request));
}

/** The same for support staff, who may not act on a booking of their own. */
export async function actAsAdmin<Name extends ActionName>(
  ctx: Context,
  { user: admin, params: { id }, requestKey }: ActionCall,
  name: Name,
  body: ActionBody<Name>,
): Promise<void> {
  if (sideIn(await readParties(ctx, id), admin.id)) {
    throw forbidden("This booking is your own, so a colleague must handle it.");
  }
  const request = { ...body, by: "admin", admin, requestKey } as never;
  await performOperations(ctx, await bookingLife.run(ctx, id, name, request));
}

/** A refused payment has changed nothing, so its request is forgotten and may be sent again. */
export async function refusePayment(ctx: Context, { requestKey }: ActionCall, message: string): Promise<never> {
  if (requestKey) await forgetEffects(ctx, requestKey);
  throw new ApiError(402, "payment_declined", message);
}
