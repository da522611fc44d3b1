import type { Module } from "../../kernel/module.ts";
import { mediaEndpoints } from "./endpoints.ts";
import { pruneLoosePhotos, removeErasedFiles } from "./erasing.ts";

export { erasePersonalPhotos } from "./erasing.ts";
export { attachPhotos, storePhoto } from "./photos.ts";

export const mediaModule: Module = { endpoints: mediaEndpoints, jobs: [pruneLoosePhotos, removeErasedFiles] };
