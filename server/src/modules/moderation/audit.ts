import { sql } from "kysely";

import { type Page, type PageQuery, forbidden } from "@peer-rental/core/api";
import type { AdminAction } from "@peer-rental/core/moderation";

import { mapPage, pageById } from "../../db/paging.ts";
import type { Context } from "../../kernel/context.ts";
import { personIn } from "../accounts/index.ts";
import type { Subjects } from "./tables.ts";

/** Who decided something, and why. */
export interface Ruling {
  adminId: string;
  reason: string;
}

interface NewAdminAction extends Ruling, Subjects {
  /** What was done, as the audit log shows it: "Refunded $40.00". */
  action: string;
}

/** Support staff decide nothing in which they are a party. */
export function assertImpartial(adminId: string, partyIds: (string | null | undefined)[]): void {
  if (partyIds.includes(adminId)) throw forbidden("This concerns you, so a colleague must handle it.");
}

/** Call this in the transaction that carries the action out. It refuses an action on the admin's own account. */
export async function recordAdminAction(ctx: Context, action: NewAdminAction): Promise<void> {
  assertImpartial(action.adminId, [action.userId]);
  await ctx.db
    .insertInto("adminActions")
    .values({ ...action, id: ctx.newId(), createdAt: ctx.clock.now() })
    .execute();
}

export const concerning = (userId: string) =>
  sql<boolean>`(user_id = ${userId} or payer_id = ${userId} or owner_id = ${userId})`;

export async function listAdminActions(
  ctx: Context,
  { userId, ...page }: PageQuery & { userId?: string },
): Promise<Page<AdminAction>> {
  const all = ctx.db
    .selectFrom("adminActions")
    .selectAll()
    .select([personIn("adminActions.adminId").as("admin"), personIn("adminActions.userId").as("user")]);
  const rows = await pageById(userId ? all.where(concerning(userId)) : all, page);
  return mapPage(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
