import { sql } from "kysely";

import type { Context } from "../../kernel/context.ts";
import { defineHook } from "../../kernel/hooks.ts";
import { photoIdOf } from "./photos.ts";

/** Asks for the addresses of a user's photos that a module shows to everyone. One photo may be in several places. */
export const photosOnShow = defineHook<{ uploaderId: string }, (string | null)[]>();

/**
 * Call this after saving a record that no longer holds these photos. Those that are on show nowhere else stop being
 * public, and unless they were also shared with someone, they are pruned like any loose upload.
 */
export async function withdrawPhotos(
  ctx: Context,
  uploaderId: string,
  urls: (string | null | undefined)[],
): Promise<void> {
  const ids = urls.flatMap((url) => (url ? photoIdOf(url) : []));
  if (ids.length === 0) return;
  // Locked before asking, so that a photo that is being attached elsewhere is seen there.
  await ctx.db.selectFrom("photos").select("id").where("id", "in", ids).orderBy("id").forUpdate().execute();
  const onShow = (await photosOnShow.run(ctx, { uploaderId })).flat().map((url) => url && photoIdOf(url));
  const withdrawn = ids.filter((id) => !onShow.includes(id));
  if (withdrawn.length === 0) return;
  await ctx.db
    .updateTable("photos")
    .set({ isPublic: false, isAttached: sql`is_for_staff or cardinality(viewer_ids) > 0` })
    .where("id", "in", withdrawn)
    .execute();
}
