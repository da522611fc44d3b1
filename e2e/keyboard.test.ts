import type { Locator } from "playwright-core";
import { describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { addMethod } from "../server/test/support/payments.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day } from "./support/calendar.ts";
import type { Phone } from "./support/phone.ts";
import { stageRental } from "./support/rentals.ts";

const MOST_TABS = 30;
const hasFocus = (control: Locator) => control.evaluate((node) => node === document.activeElement);

/** Presses Tab until `control` has the focus. Every stop on the way must be in sight, with a ring round it. */
async function tabTo({ page }: Phone, control: Locator) {
  await control.waitFor();
  const stops = [];
  while (!(await hasFocus(control))) {
    await page.keyboard.press("Tab");
    const stop = await page.evaluate(() => {
      const node = document.activeElement;
      const isShown = !node.closest("[aria-hidden=true]") && getComputedStyle(node).outlineStyle !== "none";
      return { name: (node.ariaLabel ?? node.textContent).slice(0, 30), isShown: isShown || node === document.body };
    });
    stops.push(stop.name);
    expect(stop.isShown, stops.join(" › ")).toBe(true);
    expect(stops.length, stops.join(" › ")).toBeLessThan(MOST_TABS);
  }
}

async function press(phone: Phone, name: string | RegExp, key = "Enter") {
  await tabTo(phone, phone.control(name));
  await phone.page.keyboard.press(key);
}

async function enter(phone: Phone, label: string | RegExp, text: string) {
  await tabTo(phone, phone.field(label));
  await phone.page.keyboard.type(text);
}

/** A month is one stop for Tab, on today, and the arrows move within it. */
async function chooseDays(phone: Phone, ...keys: string[]) {
  await tabTo(phone, phone.page.locator("[data-cell][tabindex='0']").filter({ visible: true }).first());
  for (const key of keys) await phone.page.keyboard.press(key);
}

describe.skipIf(!hasChromium)("by keyboard alone", () => {
  const server = serverForSuite();
  const openPhone = phonesForSuite(server);

  test("a newcomer signs in", async () => {
    const phone = await openPhone();
    await press(phone, "Sign in or join");
    await enter(phone, "Email or phone", "keys@example.com\n");
    await enter(phone, "Code", "123456");
    await enter(phone, "Name", "Sample renter");
    await enter(phone, "Home ZIP code", "78704");
    await phone.see("Austin, TX");
    await press(phone, "Continue");
    await phone.control("Account").waitFor();
  });

  test("a renter searches, books and checks out", async () => {
    const owner = await server.user({ owner: true });
    await createListing(owner, { title: "Post hole auger" });
    await createListing(owner, { title: "Tile saw" });
    const renter = await server.user();
    await addMethod(renter);
    const phone = await openPhone(renter);

    await phone.see("Tile saw");
    await enter(phone, /^Search/, "auger");
    await phone.seeNo("Tile saw");
    await press(phone, /Post hole auger/);
    await press(phone, "Add to project");
    await phone.field("Project name").waitFor();
    await chooseDays(phone, "ArrowDown", "Space", "ArrowRight", "Space");
    await phone.see("2 days");
    await press(phone, "Add to project", "Space");
    await press(phone, "Check out");

    await press(phone, "Continue to payment");
    await phone.see("Test mode");
    await phone.page.keyboard.press("Escape");
    await expect.poll(() => hasFocus(phone.control("Continue to payment"))).toBe(true);
    await phone.page.keyboard.press("Enter");
    await press(phone, /^Request for \$/);
    await phone.see("Waiting for Sample owner");
    expect((await renter.get("/bookings")).items).toMatchObject([{ status: "requested" }]);
  });

  test("an owner finds a request from another tab, and approves it", async () => {
    const { owner, id } = await stageRental(server);
    const phone = await openPhone(owner);
    await press(phone, /^Bookings/, "Space");
    await press(phone, /^Requests/, "Space");
    await press(phone, /Utility trailer/);
    await phone.see("Your earnings");
    await press(phone, "Approve");
    await phone.see("Sample renter is charged");
    await press(phone, "Approve");
    await expect.poll(async () => (await owner.get(`/bookings/${id}`)).status).toBe("approved");
  });

  test("an owner blocks dates, and works a switch and a choice with Space", async () => {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner, { title: "Utility trailer" });
    const phone = await openPhone(owner, "/my-listings");
    await press(phone, "Calendar of Utility trailer");
    await day(phone, "2027-05-10").waitFor();
    await chooseDays(phone, "ArrowDown", "Enter", "ArrowRight", "Enter");
    await press(phone, "Block");
    await phone.see("Blocked May 10–11.");

    await phone.goTo(`/my-listings/listing-editor/${id}`);
    for (const role of ["radio", "switch"] as const) {
      const choice = await phone.page.getByRole(role, { checked: false }).first().getAttribute("aria-label");
      await press(phone, choice, "Space");
      expect(await phone.control(choice).isChecked()).toBe(true);
    }
  });
});
