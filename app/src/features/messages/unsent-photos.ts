import { useQueries } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { invalid } from "@peer-rental/core/api";

import { uploadPhoto } from "@/features/media/api/upload-photo";

import { photoFileUri, removePhotoFile, savePhotoFile } from "./photo-files";

/** Until its message is sent, a photo stays on the device, and its file's name stands in for its address. */
export const isOnDevice = (url: string): boolean => !url.startsWith("/");

export async function keepPhoto(uri: string): Promise<string> {
  const name = `${randomUUID()}.jpg`;
  await savePhotoFile(name, uri);
  return name;
}

export const forgetPhotos = (urls: string[]): void =>
  void Promise.allSettled(urls.filter(isOnDevice).map(removePhotoFile));

/** Gives the photo's address on the server. */
export async function uploadKeptPhoto(name: string): Promise<string> {
  const uri = await photoFileUri(name);
  if (!uri) throw invalid("photoUrls", "A photo is no longer on this device.");
  return uploadPhoto(uri, () => undefined);
}

/** Addresses that an image can show, whether the photos are on the server or on the device. */
export function useShowableUrls(urls: string[]): string[] {
  const names = urls.filter(isOnDevice);
  const files = useQueries({
    queries: names.map((name) => ({ queryKey: ["unsent-photo", name], queryFn: () => photoFileUri(name) })),
  });
  return urls.flatMap((url) => (isOnDevice(url) ? (files[names.indexOf(url)]?.data ?? []) : url));
}
