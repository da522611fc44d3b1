// Takes the README's pictures from the demo's sample data: npm run screenshots
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { addDays } from "@peer-rental/core/time";

import { launchServer } from "../server/test/support/process.ts";
import { makeTempFolder } from "../server/test/support/server.ts";
import { launchChromium, openPhone } from "./support/browser.ts";
import { pickDays } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";

const FOLDER = fileURLToPath(new URL("../docs/screenshots", import.meta.url));
const TRAILER = "5×8 utility trailer";
const SAW = "12-inch sliding miter saw";

const data = makeTempFolder();
const server = await launchServer(["demo", "--data", data]);
const signIn = async (role: string) =>
  (await server.stranger.post("/auth/session", { contact: `${role}@example.com`, code: "000000" })).token;

/** For each picture: who is signed in, where they start, and how they get to it. */
const SHOTS: Record<string, [role: string, path: string, reach: (phone: Phone) => Promise<unknown>]> = {
  explore: ["renter", "/explore", (phone) => phone.tap("Trailers").then(() => phone.see(TRAILER))],
  listing: [
    "renter",
    "/explore",
    (phone) =>
      phone
        .tap("Trailers")
        .then(() => phone.tap(new RegExp(`^${TRAILER}`)))
        .then(() => phone.control("Add to project").waitFor()),
  ],
  checkout: [
    "renter",
    "/projects",
    async (phone) => {
      await phone.tap(/Build the deck/);
      await phone.tap(/^Check ?out/i);
      await phone.tap(/^Continue/);
      await phone.see(/Test mode/i);
    },
  ],
  change: [
    "renter",
    "/bookings",
    async (phone) => {
      const { items } = await server.clientFor(await signIn("renter")).get("/bookings?segment=upcoming");
      const { start, end } = items.find(({ lines }) => lines[0].title === SAW);
      await phone.tap(new RegExp(SAW));
      await phone.tap("Change");
      await pickDays(phone, addDays(start, -1), end);
      await phone
        .text(/\$[\d.]+ more/)
        .first()
        .scrollIntoViewIfNeeded();
    },
  ],
  today: ["owner", "/my-listings/today", (phone) => phone.see("Sample phone customer")],
  calendar: ["owner", "/my-listings/calendar/:trailer", (phone) => phone.see("Sample renter")],
  fleet: ["owner", "/my-listings/fleet", (phone) => phone.see(/trailer|camera/i)],
  payouts: ["owner", "/my-listings/payouts", (phone) => phone.see(/Balance/i)],
};

const browser = await launchChromium();
try {
  const { items } = await server.clientFor(await signIn("owner")).get("/me/listings");
  const trailer = items.find(({ title }) => title === TRAILER);

  fs.mkdirSync(FOLDER, { recursive: true });
  for (const [name, [role, path, reach]] of Object.entries(SHOTS)) {
    const phone = await openPhone(browser, server.url, await signIn(role), path.replace(":trailer", trailer.id), {
      deviceScaleFactor: 2,
      timezoneId: "America/Chicago",
    });
    await reach(phone);
    await phone.page.mouse.move(0, 0);
    // Photos and animations have no event to wait for.
    await phone.page.waitForTimeout(2500);
    await sharp(await phone.page.screenshot())
      .resize(585)
      .png({ palette: true })
      .toFile(`${FOLDER}/${name}.png`);
    await phone.page.context().close();
  }
} finally {
  await browser.close();
  await server.stop();
  fs.rmSync(data, { recursive: true });
}
