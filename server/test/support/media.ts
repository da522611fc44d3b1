import sharp from "sharp";

import type { Client } from "./client.ts";

export const drawPhoto = ({ width = 320, height = 240, background = "#C77B30" } = {}) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

export function photoForm(bytes: Buffer) {
  const form = new FormData();
  form.append("file", new Blob([bytes]), "photo.jpg");
  return form;
}

/** Uploads a small photo as `user`, and gives its address. */
export async function uploadPhoto(user: Client): Promise<string> {
  return (await user.post("/media", photoForm(await drawPhoto().toBuffer()))).url;
}
