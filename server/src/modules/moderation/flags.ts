import type { FlagKind } from "@peer-rental/core/moderation";

import type { Context } from "../../kernel/context.ts";
import { announceToStaff } from "../accounts/index.ts";
import type { Subjects } from "./tables.ts";
import { tellStaff } from "./telling.ts";

interface NewFlag extends Subjects {
  kind: FlagKind;
  /** A sentence that tells support staff what happened. */
  reason: string;
  /** The user who raised it, if one did. */
  reporterId?: string;
  /** Tells apart flags of one kind on the same records, such as two fraud rules. */
  rule?: string;
  /** Those of a reported message. */
  photos?: string[];
  reviewId?: string;
}

/** Puts a matter in the Flag queue, unless the same one is already open there. */
export async function raiseFlag(ctx: Context, flag: NewFlag): Promise<void> {
  await insertFlag(ctx, flag);
}

/** Gives false if the same flag is already open. */
export async function insertFlag(ctx: Context, { rule, ...flag }: NewFlag): Promise<boolean> {
  const { kind, userId, bookingId, saleId, listingId, reporterId } = flag;
  const fingerprint = [kind, userId, bookingId, saleId, listingId, reporterId, rule].join("/");
  const raised = await ctx.db
    .insertInto("flags")
    .values({ ...flag, fingerprint, id: ctx.newId(), createdAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (raised) await tellStaff(ctx, "flags");
  return raised !== undefined;
}

type Subject =
  { bookingId: string } | { saleId: string } | { listingId: string } | { userId: string } | { reviewId: string };

/** Closes every open flag of a kind on one record. `resolution` tells support staff how it ended. */
export async function closeFlag(
  ctx: Context,
  { resolution, ...match }: Subject & { kind: FlagKind; resolution: string },
): Promise<void> {
  const closed = await ctx.db
    .updateTable("flags")
    .set({ status: "closed", resolution })
    .where((where) => where.and({ ...match, status: "open" }))
    .returning("id")
    .execute();
  if (closed.length > 0) await announceToStaff(ctx);
}
