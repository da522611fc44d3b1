import type { Context } from "../../kernel/context.ts";
import { termsVersion } from "../pages/index.ts";

/** Keeps the first time that the user agreed to each version of the terms. */
export async function recordConsent(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .insertInto("consents")
    .values({ userId, version: await termsVersion(ctx), acceptedAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readConsent(ctx: Context, userId: string): Promise<{ acceptedAt: string | null }> {
  const consent = await ctx.db
    .selectFrom("consents")
    .select("acceptedAt")
    .where("userId", "=", userId)
    .where("version", "=", await termsVersion(ctx))
    .executeTakeFirst();
  return { acceptedAt: consent?.acceptedAt.toISOString() ?? null };
}
