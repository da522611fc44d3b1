import type { Module } from "../../kernel/module.ts";
import { mediaEndpoints } from "./endpoints.ts";
import { pruneLoosePhotos, removeErasedFiles } from "./erasing.ts";

export { erasePersonalPhotos } from "./erasing.ts";
export { mediaFolder, readIfThere } from "./files.ts";
export { attachPhotos, storePhoto } from "./photos.ts";
export { photosOnShow, withdrawPhotos } from "./withdrawing.ts";

export const mediaModule: Module = { endpoints: mediaEndpoints, jobs: [pruneLoosePhotos, removeErasedFiles] };
