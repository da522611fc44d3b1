import fs from "node:fs/promises";
import path from "node:path";

import type { PhotoSize } from "@peer-rental/core/media";

import type { Context } from "../../kernel/context.ts";

/** Ids end in random digits, which spread the files over 256 folders. */
const folderOf = (ctx: Context, id: string) => path.join(ctx.settings.dataDir, "media", id.slice(-2));
const fileOf = (ctx: Context, id: string, size: PhotoSize) => path.join(folderOf(ctx, id), `${id}-${size}.jpg`);

export async function writeFiles(ctx: Context, id: string, sizes: Record<PhotoSize, Buffer>): Promise<void> {
  await fs.mkdir(folderOf(ctx, id), { recursive: true });
  await Promise.all(
    Object.entries(sizes).map(([size, bytes]) =>
      fs.writeFile(fileOf(ctx, id, size as PhotoSize), bytes, { flush: true }),
    ),
  );
}

export const readFile = (ctx: Context, id: string, size: PhotoSize): Promise<Buffer> =>
  fs.readFile(fileOf(ctx, id, size));

export async function removeFiles(ctx: Context, id: string): Promise<void> {
  await fs.rm(fileOf(ctx, id, "full"), { force: true });
  await fs.rm(fileOf(ctx, id, "thumbnail"), { force: true });
}
