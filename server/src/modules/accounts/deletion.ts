import { FORMER_MEMBER } from "@peer-rental/core/accounts";
import { conflict } from "@peer-rental/core/api";
import { MINUTE_MS } from "@peer-rental/core/time";

import { forgetAnswersTo } from "../../http/idempotency.ts";
import { defineJob, schedule } from "../../jobs/job.ts";
import { after } from "../../kernel/clock.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { erasePersonalPhotos } from "../media/index.ts";
import { accountDeleted, accountSuspended, deletionBlockers } from "./hooks.ts";
import { endSessions } from "./sessions.ts";
import { announceToStaff, updateUser } from "./users.ts";

const NAMELESS = {
  contact: null,
  secondContact: null,
  displayName: FORMER_MEMBER,
  avatarUrl: null,
  zip: null,
  city: null,
  lat: null,
  lng: null,
  isOwner: false,
  isAdmin: false,
  idVerified: false,
};

/** Longer than any request of the user's that was already running when the account closed. */
const ERASE_AGAIN_AFTER_MS = 5 * MINUTE_MS;

async function refuseIfBlocked(ctx: Context, userId: string): Promise<void> {
  const blockers = (await deletionBlockers.run(ctx, { userId })).filter(Boolean);
  if (blockers.length > 0) throw conflict(blockers.join(" "), "account_in_use");
}

const closeAccount = (ctx: Context, userId: string): Promise<void> =>
  inTransaction(ctx, async (ctx) => {
    await refuseIfBlocked(ctx, userId);
    await accountSuspended.run(ctx, { userId });
    // This lock waits for every transaction that is adding a row for the user, so a new booking can be seen after it.
    await ctx.db.selectFrom("users").select("id").where("id", "=", userId).forUpdate().execute();
    await refuseIfBlocked(ctx, userId);
    await updateUser(ctx, userId, { ...NAMELESS, deletedAt: ctx.clock.now() });
    await endSessions(ctx, userId);
    await schedule(ctx, { job: eraseAccount, subject: userId, at: after(ctx.clock.now(), ERASE_AGAIN_AFTER_MS) });
  });

/** Runs at once, and again as a job in case of a crash or a late write. */
export const eraseAccount = defineJob("accounts.erase", async (ctx, userId) => {
  await updateUser(ctx, userId, NAMELESS);
  await inTransaction(ctx, async (ctx) => {
    await accountDeleted.run(ctx, { userId });
    await ctx.db.deleteFrom("identityChecks").where("userId", "=", userId).execute();
    await ctx.db
      .deleteFrom("blockedPeople")
      .where((where) => where("userId", "=", userId).or("blockedId", "=", userId))
      .execute();
    await forgetAnswersTo(ctx, userId);
    await erasePersonalPhotos(ctx, userId);
    await announceToStaff(ctx);
  });
});

/**
 * The row stays, because the ledger and other people's bookings point to it. Closing and erasing are two transactions:
 * one that locked both the user's row and their records would deadlock with anyone who was writing to them.
 */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  await closeAccount(ctx, userId);
  await eraseAccount.run(ctx, userId);
}
