import { Directory, File, Paths } from "expo-file-system";

// Not the cache, which the system may empty. Only names are remembered, as the folder moves when iOS updates the app.
const folder = () => new Directory(Paths.document, "unsent-photos");
const fileOf = (name: string) => new File(folder(), name);

export async function savePhotoFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(name));
}

export const photoFileUri = async (name: string): Promise<string | null> =>
  fileOf(name).exists ? fileOf(name).uri : null;

export async function removePhotoFile(name: string): Promise<void> {
  if (fileOf(name).exists) fileOf(name).delete();
}

export async function removeAllPhotoFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
