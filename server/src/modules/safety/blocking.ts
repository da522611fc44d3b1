import { type Context, inTransaction } from "../../kernel/context.ts";
import { setBlocked } from "../accounts/index.ts";
import { declineRequestsBetween } from "../bookings/index.ts";
import { closeQuotesOf } from "../quotes/index.ts";

/** Also ends whatever one of the two has asked of the other and is still waiting for. */
export const blockPerson = (ctx: Context, userId: string, otherId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    await declineRequestsBetween(ctx, [userId, otherId], "This request can't go ahead.");
    await closeQuotesOf(ctx, { userId, otherId });
    await setBlocked(ctx, userId, otherId, true);
  });
