import { fillPath, notFound } from "@peer-rental/core/api";
import { trackingRoutes } from "@peer-rental/core/tracking";

import type { Context } from "../../kernel/context.ts";
import { newSecret } from "../../kernel/secrets.ts";
import { accountDeleted, assertOwner } from "../accounts/index.ts";

/** An owner's secret address, which is made when it is first asked for. */
export async function readAddress(ctx: Context, ownerId: string, origin: string): Promise<{ url: string }> {
  await assertOwner(ctx, ownerId, "link a tracker");
  const address = await ctx.db
    .insertInto("trackerAddresses")
    .values({ ownerId, secret: newSecret() })
    // This update changes nothing, but makes the statement return a row that was already there.
    .onConflict((existing) => existing.column("ownerId").doUpdateSet({ ownerId }))
    .returning("secret")
    .executeTakeFirstOrThrow();
  return { url: origin + fillPath(trackingRoutes.report.path, address) };
}

export async function dropAddress({ db }: Context, ownerId: string): Promise<void> {
  await db.deleteFrom("trackerAddresses").where("ownerId", "=", ownerId).execute();
}

export async function ownerOfAddress({ db }: Context, secret: string): Promise<string> {
  const { ownerId } = await db
    .selectFrom("trackerAddresses")
    .select("ownerId")
    .where("secret", "=", secret)
    .executeTakeFirstOrThrow(() => notFound("address"));
  return ownerId;
}

export const eraseAddress = accountDeleted.on((ctx, { userId }) => dropAddress(ctx, userId));
