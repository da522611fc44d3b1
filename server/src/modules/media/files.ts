import fs from "node:fs/promises";
import path from "node:path";

import type { PhotoSize } from "@peer-rental/core/media";

import type { Context } from "../../kernel/context.ts";
import { flushFolder } from "../../kernel/disk.ts";
import type { Settings } from "../../settings.ts";

export const mediaFolder = ({ dataDir }: Pick<Settings, "dataDir">): string => path.join(dataDir, "media");

/** Ids end in random digits, which spread the files over 256 folders. */
const folderOf = (ctx: Context, id: string) => path.join(mediaFolder(ctx.settings), id.slice(-2));
const fileOf = (ctx: Context, id: string, size: PhotoSize) => path.join(folderOf(ctx, id), `${id}-${size}.jpg`);

export async function writeFiles(ctx: Context, id: string, sizes: Record<PhotoSize, Buffer>): Promise<void> {
  const isNewFolder = await fs.mkdir(folderOf(ctx, id), { recursive: true, mode: 0o700 });
  await Promise.all(
    Object.entries(sizes).map(([size, bytes]) =>
      fs.writeFile(fileOf(ctx, id, size as PhotoSize), bytes, { flush: true }),
    ),
  );
  flushFolder(folderOf(ctx, id));
  if (isNewFolder) [mediaFolder(ctx.settings), ctx.settings.dataDir].forEach(flushFolder);
}

/** A photo can be erased between finding its name and reading it. */
export const readIfThere = (file: string): Promise<Buffer | undefined> =>
  fs
    .readFile(file)
    .catch((error: NodeJS.ErrnoException) => (error.code === "ENOENT" ? undefined : Promise.reject(error)));

export const readFile = (ctx: Context, id: string, size: PhotoSize) => readIfThere(fileOf(ctx, id, size));

export async function removeFiles(ctx: Context, id: string): Promise<void> {
  await fs.rm(fileOf(ctx, id, "full"), { force: true });
  await fs.rm(fileOf(ctx, id, "thumbnail"), { force: true });
}
