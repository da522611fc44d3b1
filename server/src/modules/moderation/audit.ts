import type { Context } from "../../kernel/context.ts";
import type { Subjects } from "./tables.ts";

interface NewAdminAction extends Subjects {
  adminId: string;
  /** What was done, as the audit log shows it: "Refunded $40.00". */
  action: string;
  reason: string;
}

/** Call this in the transaction that carries the action out. */
export async function recordAdminAction(ctx: Context, action: NewAdminAction): Promise<void> {
  await ctx.db
    .insertInto("adminActions")
    .values({ ...action, id: ctx.newId(), createdAt: ctx.clock.now() })
    .execute();
}
