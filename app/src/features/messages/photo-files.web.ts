import { clear, createStore, del, get, set } from "idb-keyval";

// A blob: address ends with its page, and localStorage is too small for photos.
const store = createStore("unsent-photos", "photos");
const addresses = new Map<string, string>();

export const savePhotoFile = async (name: string, uri: string): Promise<void> =>
  set(name, await (await fetch(uri)).blob(), store);

export async function photoFileUri(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, store);
  if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}

export function removePhotoFile(name: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(name) ?? "");
  addresses.delete(name);
  return del(name, store);
}

export const removeAllPhotoFiles = (): Promise<void> => clear(store);
