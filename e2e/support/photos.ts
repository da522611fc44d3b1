import { drawPhoto } from "../../server/test/support/media.ts";
import type { Phone } from "./phone.ts";

const COLOURS = ["#C77B30", "#3F7D58", "#4A6FA5"];

/** Taps a control that opens the photo picker, picks `count` photos and waits for their uploads. */
export async function pickPhotos(phone: Phone, control: string | RegExp = /^Add photos/, count = 1) {
  const files = await Promise.all(
    Array.from({ length: count }, async (_, position) => ({
      name: `photo-${position}.jpg`,
      mimeType: "image/jpeg",
      buffer: await drawPhoto({ background: COLOURS[position % COLOURS.length] }).toBuffer(),
    })),
  );
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap(control)]);
  let answered = 0;
  await Promise.all([
    phone.page.waitForEvent("requestfinished", (request) => request.url().endsWith("/media") && ++answered === count),
    chooser.setFiles(files),
  ]);
  await phone.page.getByRole("progressbar", { name: "Uploading photos" }).waitFor({ state: "detached" });
}
