import { z } from "zod";

import { defineRoute, idParams } from "../api/index.ts";

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 64;
/** The decoder holds whole rows, so a long thin picture takes far more memory than its pixels suggest. */
export const MAX_PHOTO_SIDE = 16_384;
/** A progressive JPEG or an interlaced PNG has to be held in memory whole. */
export const MAX_PROGRESSIVE_MEGAPIXELS = 16;
/** The longest side of a stored photo, in pixels. The app shrinks to this before it uploads. */
export const PHOTO_SIDE = 1600;
/** Uploads that one user may have waiting to be attached to something. */
export const MAX_LOOSE_PHOTOS = 200;
/** What one account may store, after shrinking. An ordinary photo then takes under half a megabyte. */
export const PHOTO_QUOTA_MEGABYTES = { daily: 200, total: 5000 };

const NOT_UPLOADED = "Add the photo by uploading it.";

/** An address that `POST /media` gave. */
export const photoUrlSchema = z
  .string(NOT_UPLOADED)
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, NOT_UPLOADED);

export const thumbnailUrl = (url: string): string => `${url}?size=thumbnail`;

const photoSizeSchema = z.enum(["full", "thumbnail"]);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const mediaRoutes = {
  upload: defineRoute({
    method: "POST",
    path: "/media",
    topic: "media",
    summary: "Upload a photo as the multipart field `file`. Only you can open it until it is attached to something",
    consumes: "multipart/form-data",
    response: z.object({ url: z.string() }),
  }),
  open: defineRoute({
    method: "GET",
    path: "/media/:id",
    topic: "media",
    summary: "Open a photo. A private one needs the session of someone it was shared with",
    access: "public",
    params: idParams,
    query: z.object({ size: photoSizeSchema.default("full") }),
    produces: "image/jpeg",
    response: z.unknown(),
  }),
};
