import { sql } from "kysely";

import { invalid, notFound, unauthorized } from "@peer-rental/core/api";

import { lockNames } from "../../db/locks.ts";
import type { Actor } from "../../kernel/actor.ts";
import { type Context, inTransaction } from "../../kernel/context.ts";
import { takingFairTurns } from "../../kernel/turns.ts";
import { writeFiles } from "./files.ts";
import { assertWithinQuota } from "./quota.ts";
import { type PhotoSource, renderPhoto } from "./render.ts";

const URL_PREFIX = "/media/";

export const photoIdOf = (url: string): string => url.slice(URL_PREFIX.length);

/** Photos are decoded one at a time, so that many at once take no more memory than one. Uploaders take turns. */
const inTurn = takingFairTurns();

/** Keeps a JPEG, PNG or WebP and gives its address. Only the uploader can open it until it is attached. */
export async function storePhoto(ctx: Context, uploaderId: string, source: PhotoSource): Promise<string> {
  const sizes = await inTurn(uploaderId, async () => {
    await assertWithinQuota(ctx, uploaderId);
    return renderPhoto(source);
  });
  const [id, bytes] = [ctx.newId(), sizes.full.length + sizes.thumbnail.length];
  // The row comes first, so that the files of an upload that was cut short are pruned with it.
  await inTransaction(ctx, async (ctx) => {
    // The first check only saved the work of decoding. This one holds against uploads that run side by side.
    await lockNames(ctx.db, [`photos of ${uploaderId}`]);
    await assertWithinQuota(ctx, uploaderId);
    await ctx.db.insertInto("photos").values({ id, uploaderId, bytes, createdAt: ctx.clock.now() }).execute();
  });
  await writeFiles(ctx, id, sizes);
  return URL_PREFIX + id;
}

interface Attachment {
  uploaderId: string;
  /** Each has passed `photoUrlSchema`. */
  urls: string[];
  /** The field to name in a refusal. */
  path: string;
  /** Who may open them besides the uploader. */
  audience: "public" | string[];
  /** Support staff may open them too. */
  staff?: boolean;
  /** They are erased with the uploader's account. */
  personal?: boolean;
  /** What the record already holds. These pass as they are, whoever uploaded them. */
  kept?: string[];
}

/** Call this in the transaction that saves the addresses. Only the uploader can widen an audience. */
export async function attachPhotos(
  ctx: Context,
  { uploaderId, urls, path, audience, staff = false, personal = false, kept = [] }: Attachment,
): Promise<void> {
  const ids = [...new Set(urls)].filter((url) => !kept.includes(url)).map(photoIdOf);
  if (ids.length === 0) return;

  const attached = await ctx.db
    .updateTable("photos")
    .set({
      isAttached: true,
      ...(audience === "public"
        ? { isPublic: true }
        : { viewerIds: sql`array(select distinct unnest(viewer_ids || ${audience}::uuid[]))` }),
      ...(staff && { isForStaff: true }),
      ...(personal && { isPersonal: true }),
    })
    .where("id", "in", ids)
    .where("uploaderId", "=", uploaderId)
    .returning("id")
    .execute();
  if (attached.length < ids.length) throw invalid(path, "A photo is no longer available. Remove it and add it again.");
}

/** Refuses a caller who may not open the photo, and says whether anyone may. */
export async function admitViewer(
  ctx: Context,
  id: string,
  identify: () => Promise<Actor | undefined>,
): Promise<{ isPublic: boolean }> {
  const photo = await ctx.db
    .selectFrom("photos")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("photo"));
  if (photo.isPublic) return photo;

  const viewer = await identify();
  if (!viewer) throw unauthorized();
  const isConcerned = viewer.id === photo.uploaderId || photo.viewerIds.includes(viewer.id);
  if (isConcerned || (viewer.isAdmin && photo.isForStaff)) return photo;
  throw notFound("photo");
}
