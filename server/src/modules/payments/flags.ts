import type { Context } from "../../kernel/context.ts";
import { raiseFlag } from "../moderation/index.ts";
import type { Operation } from "./tables.ts";

export function flagPayment(
  ctx: Context,
  operation: Operation,
  kind: "debt" | "payment",
  reason: string,
): Promise<void> {
  const { userId, subjectType, subjectId } = operation;
  return raiseFlag(ctx, {
    kind,
    reason,
    userId,
    ...(subjectType === "booking" && { bookingId: subjectId }),
    ...(subjectType === "sale" && { saleId: subjectId }),
  });
}
