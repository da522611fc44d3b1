import { photosOnShow, withdrawPhotos } from "../media/index.ts";
import { listingChanged } from "./hooks.ts";
import type { ListingRow } from "./tables.ts";

export const removedPhotos = ({ before, after }: { before: ListingRow | null; after: ListingRow }): string[] =>
  before?.photos.filter((url) => !after.photos.includes(url)) ?? [];

export const photoListeners = [
  listingChanged.on((ctx, change) => withdrawPhotos(ctx, change.after.ownerId, removedPhotos(change))),
  photosOnShow.on(async ({ db }, { uploaderId }) => {
    const owned = await db.selectFrom("listings").select("photos").where("ownerId", "=", uploaderId).execute();
    return owned.flatMap(({ photos }) => photos);
  }),
];
