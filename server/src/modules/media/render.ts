import { ApiError, invalid } from "@peer-rental/core/api";
import {
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTO_SIDE,
  MAX_PROGRESSIVE_MEGAPIXELS,
  PHOTO_SIDE,
  type PhotoSize,
} from "@peer-rental/core/media";

const THUMBNAIL_SIDE = 640;

export const tooLarge = (message: string) => new ApiError(413, "too_large", message, [{ path: "file", message }]);

function refuseUnreadable(): never {
  throw invalid("file", "We can't read that file. Use a JPEG, PNG or WebP photo, and save a HEIC as a JPEG first.");
}

/** Loaded on first use and not at start-up. No photo is rendered twice, so its cache would only hold memory. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  return sharp;
}

/** The bytes, or the path of a file that holds them. */
export type PhotoSource = Buffer | string;

/** Makes upright JPEGs in both sizes. They carry no metadata, and so no location. */
export async function renderPhoto(original: PhotoSource): Promise<Record<PhotoSize, Buffer>> {
  const sharp = await loadSharp();
  const { format, width, height, isProgressive } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!["jpeg", "png", "webp"].includes(format)) refuseUnreadable();
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    throw tooLarge(`A photo can be at most ${MAX_PHOTO_SIDE.toLocaleString("en-US")} pixels on each side.`);
  }
  const megapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_PHOTO_MEGAPIXELS;
  if (width * height > megapixels * 1e6) {
    throw tooLarge(`A ${isProgressive ? "progressive " : ""}photo can be at most ${megapixels} megapixels.`);
  }

  const shrink = (source: PhotoSource, side: number) =>
    // Phone cameras often write JPEGs that draw a warning but show correctly.
    sharp(source, { autoOrient: true, failOn: "error" })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer();
  const full = await shrink(original, PHOTO_SIDE).catch(refuseUnreadable);
  return { full, thumbnail: await shrink(full, THUMBNAIL_SIDE) };
}
