import type { SavedFile } from "./save-file";

/** A browser reads the file some time after the click. */
const KEEP_URL_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: SavedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
