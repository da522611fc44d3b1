import { invalid } from "@peer-rental/core/api";
import { MAX_STOREFRONT_ADDRESSES } from "@peer-rental/core/storefronts";

import { lockNames } from "../../db/locks.ts";
import type { Context } from "../../kernel/context.ts";

declare module "../../db/schema.ts" {
  interface Tables {
    /** Every address that an owner has had. None is ever freed, because it may be printed on flyers. */
    storefrontAddresses: { slug: string; ownerId: string };
  }
}

/** Call this in the transaction that gives a storefront its address. */
export async function claimAddress(ctx: Context, ownerId: string, slug: string): Promise<void> {
  await lockNames(ctx.db, [`storefront:${ownerId}`]);
  const held = await ctx.db.selectFrom("storefrontAddresses").select("slug").where("ownerId", "=", ownerId).execute();
  if (held.some((address) => address.slug === slug)) return;
  if (held.length >= MAX_STOREFRONT_ADDRESSES) {
    throw invalid(
      "slug",
      `A storefront can have ${MAX_STOREFRONT_ADDRESSES} addresses in all. Use one that it has had.`,
    );
  }
  await ctx.db
    .insertInto("storefrontAddresses")
    .values({ slug, ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("slug")
    .executeTakeFirstOrThrow(() => invalid("slug", "Another owner has that address. Try a different one."));
}
