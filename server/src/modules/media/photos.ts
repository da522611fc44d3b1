import { sql } from "kysely";

import { ApiError, invalid, notFound, unauthorized } from "@peer-rental/core/api";
import { MAX_LOOSE_PHOTOS } from "@peer-rental/core/media";

import type { Actor } from "../../kernel/actor.ts";
import type { Context } from "../../kernel/context.ts";
import { writeFiles } from "./files.ts";
import { type PhotoSource, renderPhoto } from "./render.ts";

const URL_PREFIX = "/media/";

export const photoIdOf = (url: string): string => url.slice(URL_PREFIX.length);

/** Keeps a JPEG, PNG or WebP and gives its address. Only the uploader can open it until it is attached. */
export async function storePhoto(ctx: Context, uploaderId: string, source: PhotoSource): Promise<string> {
  if (ctx.settings.mode === "serve") await refuseHoarding(ctx, uploaderId);
  const sizes = await renderPhoto(source);
  const id = ctx.newId();
  // The row comes first, so that the files of an upload that was cut short are pruned with it.
  await ctx.db.insertInto("photos").values({ id, uploaderId, createdAt: ctx.clock.now() }).execute();
  await writeFiles(ctx, id, sizes);
  return URL_PREFIX + id;
}

async function refuseHoarding(ctx: Context, uploaderId: string): Promise<void> {
  const { loose } = await ctx.db
    .selectFrom("photos")
    .select(({ fn }) => fn.countAll<number>().as("loose"))
    .where("uploaderId", "=", uploaderId)
    .where("isAttached", "=", false)
    .executeTakeFirstOrThrow();
  if (loose >= MAX_LOOSE_PHOTOS) {
    throw new ApiError(429, "too_fast", "You have uploaded many photos without using them. Try again in a few days.");
  }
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
