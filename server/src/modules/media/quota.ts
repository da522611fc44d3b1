import { sql } from "kysely";

import { ApiError } from "@peer-rental/core/api";
import { MAX_LOOSE_PHOTOS, PHOTO_QUOTA_MEGABYTES } from "@peer-rental/core/media";
import { DAY_MS } from "@peer-rental/core/time";

import { after } from "../../kernel/clock.ts";
import type { Context } from "../../kernel/context.ts";
import { tooLarge } from "./render.ts";

const MEGABYTE = 2 ** 20;

const tooFast = (message: string) => new ApiError(429, "too_fast", message, [{ path: "file", message }]);

/** Refuses an upload from an account that has stored all that it may. */
export async function assertWithinQuota(ctx: Context, uploaderId: string): Promise<void> {
  const dayAgo = after(ctx.clock.now(), -DAY_MS);
  const { loose, lastDay, total } = await ctx.db
    .selectFrom("photos")
    .select([
      sql<number>`count(*) filter (where not is_attached)`.as("loose"),
      sql<number>`coalesce(sum(bytes) filter (where created_at > ${dayAgo}), 0)`.as("lastDay"),
      sql<number>`coalesce(sum(bytes), 0)`.as("total"),
    ])
    .where("uploaderId", "=", uploaderId)
    .executeTakeFirstOrThrow();

  if (total >= PHOTO_QUOTA_MEGABYTES.total * MEGABYTE) {
    throw tooLarge(`Your account holds ${PHOTO_QUOTA_MEGABYTES.total / 1000} GB of photos, which is the most it can.`);
  }
  if (lastDay >= PHOTO_QUOTA_MEGABYTES.daily * MEGABYTE) {
    throw tooFast(`You have uploaded ${PHOTO_QUOTA_MEGABYTES.daily} MB of photos in a day. Try again tomorrow.`);
  }
  // The demo never prunes unused photos, so there this limit would never lift.
  if (loose >= MAX_LOOSE_PHOTOS && ctx.settings.mode === "serve") {
    throw tooFast("You have uploaded many photos without using them. Try again in a few days.");
  }
}
