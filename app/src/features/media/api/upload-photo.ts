import { mediaRoutes } from "@peer-rental/core/media";

import { callApi } from "@/lib/api-client";

import { photoPart } from "./photo-part";

const TIMEOUT_MS = 60_000;

export async function uploadPhoto(uri: string, onProgress: (fraction: number) => void): Promise<string> {
  const form = new FormData();
  form.append("file", await photoPart(uri));
  const { url } = await callApi(mediaRoutes.upload, {}, { form, onProgress, timeoutMs: TIMEOUT_MS });
  return url;
}
