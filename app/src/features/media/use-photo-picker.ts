import { useState } from "react";

import type { ImagePickerAsset } from "expo-image-picker";

import { ApiError } from "@peer-rental/core/api";
import { countOf } from "@peer-rental/core/text";

import { askToConfirm } from "@/components/ui/overlay/prompts";
import { isOutcomeUnknown, messageOf } from "@/lib/api-client";
import { showToast } from "@/lib/toast";
import { trackUpload } from "@/lib/uploads";

import { uploadPhoto } from "./api/upload-photo";
import { type PhotoSource, choosePhotos, toSmallJpeg } from "./device-photos";

const UNREADABLE = "We couldn't open that photo. Try a JPEG or PNG.";

/** A photo just taken exists nowhere else, so a lost connection asks before giving it up. */
async function uploadOrAskAgain(uri: string, onProgress: (fraction: number) => void): Promise<string> {
  try {
    return await uploadPhoto(uri, onProgress);
  } catch (error) {
    const question = { title: "Photo not uploaded", message: messageOf(error), confirmLabel: "Try again" };
    if (isOutcomeUnknown(error) && (await askToConfirm(question))) return uploadOrAskAgain(uri, onProgress);
    throw error;
  }
}

/**
 * `pick` gives the addresses of what was uploaded, and shows any failure itself. `progress` is null at rest. With
 * `store`, the photos are put somewhere other than the server.
 */
export function usePhotoPicker(store = uploadOrAskAgain) {
  const [progress, setProgress] = useState<number | null>(null);

  async function pick(source: PhotoSource = "photos", limit = 1): Promise<string[]> {
    const urls: string[] = [];
    async function upload(photos: ImagePickerAsset[]) {
      for (const photo of photos) {
        const report = (fraction: number) => setProgress((urls.length + fraction) / photos.length);
        report(0);
        urls.push(await store(await toSmallJpeg(photo), report));
      }
    }

    try {
      const chosen = await choosePhotos(source, limit);
      // A browser's picker has no limit of its own.
      if (chosen.length > limit) showToast(`There was room for only ${countOf(limit, "photo")}.`);
      await trackUpload(upload(chosen.slice(0, limit)));
    } catch (error) {
      showToast(error instanceof ApiError ? error.message : UNREADABLE);
    }
    setProgress(null);
    return urls;
  }

  return { pick, progress };
}
