import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SavedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Opens the system's share sheet, from which the file can be saved or sent. */
export async function saveFile({ name, mimeType, bytes }: SavedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
