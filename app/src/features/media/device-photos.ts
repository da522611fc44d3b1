import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { PHOTO_SIDE } from "@peer-rental/core/media";

import { explainPermission } from "./explain-permission";

export type PhotoSource = "photos" | "camera";

/** Gives nothing if the user backs out or has denied the permission. */
export async function choosePhotos(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerAsset[]> {
  const { granted } = await (source === "camera"
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) {
    await explainPermission(source);
    return [];
  }
  const { assets } = await (source === "camera"
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return assets ?? [];
}

/** The server can't read HEIC, and a camera's full size would be slow to send. */
export async function toSmallJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    edit.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const image = await edit.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}
