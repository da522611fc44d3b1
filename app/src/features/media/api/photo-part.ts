/** React Native's FormData takes this in place of a Blob, and reads the file itself. */
export const photoPart = (uri: string): Promise<Blob> =>
  Promise.resolve({ uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
