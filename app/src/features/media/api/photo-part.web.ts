export const photoPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
