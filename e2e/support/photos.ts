import { drawPhoto } from "../../server/test/support/media.ts";
import type { Phone } from "./phone.ts";

const COLOURS = ["#C77B30", "#3F7D58", "#4A6FA5"];

const samplePhotos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, position) => ({
      name: `photo-${position}.jpg`,
      mimeType: "image/jpeg",
      buffer: await drawPhoto({ background: COLOURS[position % COLOURS.length] }).toBuffer(),
    })),
  );

async function openPicker(phone: Phone, control: string | RegExp) {
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap(control)]);
  return chooser;
}

/** A message's photo is uploaded only when the message is sent. */
export async function addPhotoToMessage(phone: Phone) {
  await (await openPicker(phone, "Add photos")).setFiles(await samplePhotos(1));
  await phone.control("Photo to send 1 of 1").waitFor();
}

/** Taps a control that opens the photo picker, picks `count` photos and waits for their uploads. */
export async function pickPhotos(phone: Phone, control: string | RegExp = /^Add photos/, count = 1) {
  const files = await samplePhotos(count);
  const chooser = await openPicker(phone, control);
  let answered = 0;
  await Promise.all([
    phone.page.waitForEvent("requestfinished", (request) => request.url().endsWith("/media") && ++answered === count),
    chooser.setFiles(files),
  ]);
  await phone.page.getByRole("progressbar", { name: "Uploading photos" }).waitFor({ state: "detached" });
}
