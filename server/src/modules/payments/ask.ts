import type { Context } from "../../kernel/context.ts";
import type { Answer, PaymentsProvider } from "../../providers/payments/index.ts";
import { REQUEST_HEAD_START_MS } from "./operations.ts";
import type { Operation } from "./tables.ts";

/** The provider's answer, or ours where there is no call to make: it is needless, or waits for a debit to settle. */
export type Verdict = Answer | { status: "dropped" } | { status: "waiting" };

export const UNKNOWN = { status: "unknown" } as const;

/** A call that throws may still have taken effect, so it is unknown like any timeout. */
async function orUnknown<T>(ctx: Context, { id }: Operation, call: () => Promise<T>): Promise<T | Answer> {
  if (ctx.db.isTransaction) throw new Error("The payment provider is never called inside a transaction.");
  try {
    return await call();
  } catch (err) {
    ctx.log.warn({ err, operationId: id }, "the payment provider did not answer");
    return UNKNOWN;
  }
}

export const lookUp = (ctx: Context, operation: Operation): Promise<Answer | null> =>
  orUnknown(ctx, operation, () => ctx.providers.payments.lookUp(operation.id));

/** A provider forgets idempotency keys in time, so only a fresh operation is sent without being looked up first. */
export async function send(ctx: Context, operation: Operation): Promise<Answer> {
  const isFresh = ctx.clock.now().getTime() - operation.createdAt.getTime() < REQUEST_HEAD_START_MS;
  const known = isFresh ? null : await lookUp(ctx, operation);
  return known ?? orUnknown(ctx, operation, () => call(ctx.providers.payments, operation));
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
    case "refund":
      return provider.refund({ key, captureKey: parentKey, amount });
    case "payout":
      return provider.payout({ key, ownerId: operation.userId, instrumentId, amount });
  }
}
