import { conflict } from "@peer-rental/core/api";

import { forgetAnswersTo } from "../../http/idempotency.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { erasePersonalPhotos } from "../media/index.ts";
import { accountDeleted, deletionBlockers } from "./hooks.ts";
import { endSessions } from "./sessions.ts";
import { announceToStaff, updateUser } from "./users.ts";

const NAMELESS = {
  contact: null,
  displayName: "Former member",
  avatarUrl: null,
  zip: null,
  city: null,
  lat: null,
  lng: null,
  isOwner: false,
  isAdmin: false,
  idVerified: false,
};

async function refuseIfBlocked(ctx: Context, userId: string): Promise<void> {
  const blockers = (await deletionBlockers.run(ctx, { userId })).filter(Boolean);
  if (blockers.length > 0) throw conflict(blockers.join(" "), "account_in_use");
}

/** The row stays, because the ledger and other people's bookings point to it. */
export const deleteAccount = (ctx: Context, userId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    await refuseIfBlocked(ctx, userId);
    await accountDeleted.run(ctx, { userId });
    await ctx.db.deleteFrom("identityChecks").where("userId", "=", userId).execute();
    await forgetAnswersTo(ctx, userId);
    await erasePersonalPhotos(ctx, userId);
    await updateUser(ctx, userId, { ...NAMELESS, deletedAt: ctx.clock.now() });
    // The locks above waited for any booking that was being made, so it can be seen now.
    await refuseIfBlocked(ctx, userId);
    await endSessions(ctx, userId);
    await announceToStaff(ctx);
  });
