import type { Profile } from "@peer-rental/core/accounts";

import { type Context, inTransaction } from "../../kernel/context.ts";
import { attachPhotos, photosOnShow, withdrawPhotos } from "../media/index.ts";
import { placeOfZip } from "../places/index.ts";
import type { UserRow } from "./tables.ts";
import { readUser, updateUser } from "./users.ts";

export async function saveProfile(ctx: Context, id: string, { zip, ...face }: Partial<Profile>): Promise<UserRow> {
  const changes = { ...face, ...(zip && (await placeOfZip(zip))) };
  if (Object.keys(changes).length === 0) return readUser(ctx, id);

  return inTransaction(ctx, async (ctx) => {
    const urls = face.avatarUrl ? [face.avatarUrl] : [];
    await attachPhotos(ctx, { uploaderId: id, urls, path: "avatarUrl", audience: "public", personal: true });
    const before = await readUser(ctx, id);
    const after = await updateUser(ctx, id, changes);
    if (before.avatarUrl !== after.avatarUrl) await withdrawPhotos(ctx, id, [before.avatarUrl]);
    return after;
  });
}

export const avatarOnShow = photosOnShow.on(async (ctx, { uploaderId }) => [
  (await readUser(ctx, uploaderId)).avatarUrl,
]);
