import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { PHOTO_SIDE } from "@peer-rental/core/media";

import { explainPermission } from "./explain-permission";

export type PhotoSource = "photos" | "camera";

/** The system's picker runs outside the app and needs no permission, so the library is never asked for. */
async function openPicker(source: PhotoSource, limit: number) {
  if (source === "photos") {
    return ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit });
  }
  return (await ImagePicker.requestCameraPermissionsAsync()).granted ? ImagePicker.launchCameraAsync() : "denied";
}

/** Gives nothing if the user backs out, or if the system denies access, which is then explained. */
export async function choosePhotos(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await openPicker(source, limit).catch((error: { code?: string }) => {
    if (error.code?.includes("PERMISSION")) return "denied" as const;
    throw error;
  });
  if (result !== "denied") return result.assets ?? [];
  await explainPermission(source);
  return [];
}

/** The server can't read HEIC, and a camera's full size would be slow to send. */
export async function toSmallJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    edit.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const image = await edit.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}
