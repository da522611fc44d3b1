import type { AccountRecord } from "@peer-rental/core/moderation";

import type { Context } from "../../kernel/context.ts";
import { type UserRow, toUser } from "../accounts/index.ts";

export const toAccountRecord = (row: UserRow): AccountRecord => ({
  ...toUser(row),
  standing: row.deletedAt ? "deleted" : row.suspendedAt ? "suspended" : "active",
});

export async function countQueues(ctx: Context) {
  const count = ctx.db.fn.countAll<number>().as("count");
  const [identities, flags] = await Promise.all([
    ctx.db.selectFrom("identityChecks").select(count).where("status", "=", "pending").executeTakeFirstOrThrow(),
    ctx.db.selectFrom("flags").select(count).where("status", "=", "open").executeTakeFirstOrThrow(),
  ]);
  return { identities: identities.count, flags: flags.count };
}
