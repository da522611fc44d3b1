import type { Context } from "../../kernel/context.ts";
import { idsOf } from "../../kernel/rows.ts";
import type { Answer, PaymentsProvider } from "../../providers/payments/index.ts";
import { REQUEST_HEAD_START_MS } from "./operations.ts";
import type { Operation } from "./tables.ts";

/** The provider's answer, or ours where there is no call to make: it is needless, or must wait. */
export type Verdict = Answer | { status: "dropped" } | { status: "waiting" };

export const UNKNOWN = { status: "unknown" } as const;

/** A call that throws may still have taken effect, so it is unknown like any timeout. */
async function orUnknown<T>(ctx: Context, operationIds: string[], call: () => Promise<T>): Promise<T | typeof UNKNOWN> {
  if (ctx.db.isTransaction) throw new Error("The payment provider is never called inside a transaction.");
  try {
    return await call();
  } catch (err) {
    ctx.log.warn({ err, operationIds }, "the payment provider did not answer");
    return UNKNOWN;
  }
}

export async function lookUpAll(ctx: Context, operations: Operation[]): Promise<(Answer | null)[]> {
  const keys = idsOf(operations);
  const answers = await orUnknown(ctx, keys, () => ctx.providers.payments.lookUp(keys));
  return Array.isArray(answers) ? answers : keys.map(() => UNKNOWN);
}

export const lookUp = async (ctx: Context, operation: Operation): Promise<Answer | null> =>
  (await lookUpAll(ctx, [operation]))[0] ?? null;

/** A provider forgets idempotency keys in time, so only a fresh operation is sent without being looked up first. */
export async function send(ctx: Context, operation: Operation): Promise<Answer> {
  const isFresh = ctx.clock.now().getTime() - operation.createdAt.getTime() < REQUEST_HEAD_START_MS;
  const known = isFresh ? null : await lookUp(ctx, operation);
  return known ?? orUnknown(ctx, [operation.id], () => call(ctx.providers.payments, operation));
}

function call(provider: PaymentsProvider, operation: Operation): Promise<Answer> {
  const { id: key, instrumentId, amount } = operation;
  const parentKey = operation.parentId as string;
  switch (operation.kind) {
    case "hold":
      return provider.hold({ key, instrumentId, amount });
    case "capture":
      return provider.capture({ key, holdKey: parentKey, amount });
    case "release":
      return provider.release({ key, holdKey: parentKey });
    case "refund": {
      const toInstrumentId = operation.destination ? instrumentId : undefined;
      return provider.refund({ key, captureKey: parentKey, amount, toInstrumentId });
    }
    case "payout":
      return provider.payout({ key, ownerId: operation.userId, instrumentId, amount });
  }
}
