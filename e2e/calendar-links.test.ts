import { describe, expect, test } from "vitest";

import { calendarFile, stay } from "../server/test/support/calendar.ts";
import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import { day, expectState } from "./support/calendar.ts";

describe.skipIf(!hasChromium)("linked calendars", () => {
  let published = "";
  const server = serverForSuite({ providers: () => ({ feeds: { fetch: async () => published } }) });
  const openPhone = phonesForSuite(server);

  async function openLinks() {
    const owner = await server.user({ owner: true });
    const { id } = await createListing(owner);
    const permissions = ["clipboard-read", "clipboard-write"];
    const phone = await openPhone(owner, `/my-listings/calendar/${id}`, { permissions });
    await phone.tap("Linked calendars");
    return { phone, blocks: async () => (await owner.get(`/listings/${id}/calendar`)).blocks };
  }

  async function upload(phone, text: string) {
    const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Upload a file")]);
    await chooser.setFiles({ name: "stays.ics", mimeType: "text/calendar", buffer: Buffer.from(text) });
  }

  test("an uploaded stay blocks all but its checkout day, and a file that is no calendar changes nothing", async () => {
    const { phone, blocks } = await openLinks();
    await phone.see("All your listings");
    await phone.inspect("links-empty");
    await upload(phone, calendarFile(stay("20270510", "20270513")));
    await phone.see("1 block");

    await upload(phone, "Dear diary");
    await phone.page
      .getByRole("alert")
      .filter({ hasText: /calendar/ })
      .waitFor();
    expect(await blocks()).toMatchObject([{ start: "2027-05-10", end: "2027-05-12" }]);

    await phone.tap("Back");
    await expectState(day(phone, "2027-05-13"), "free");
    expect(await day(phone, "2027-05-12").getAttribute("aria-label")).toContain("imported from");
  });

  test("a linked calendar that fails or comes back empty frees nothing until the owner confirms", async () => {
    const { phone, blocks } = await openLinks();
    published = calendarFile(stay("20270510", "20270513"));
    await phone.tap("Link a calendar");
    await phone.type("Calendar address", "my calendar");
    await phone.tap("Link calendar");
    await phone.see("Paste an address that starts with");
    await phone.inspect("links-form");
    await phone.type("Calendar address", " webcal://calendar.example/stays.ics ");
    await phone.type("Name (optional)", "Other site");
    await phone.tap("Link calendar");
    await phone.see("1 block");

    published = "<html>Down for maintenance</html>";
    await phone.tap("Read now: Other site");
    await phone.see("Check this calendar");
    published = calendarFile();
    await phone.tap("Read now: Other site");
    await phone.see("It came back empty");
    await phone.inspect("links-warning");
    expect(await blocks()).toHaveLength(1);

    await phone.tap("Free its dates");
    await phone.see("0 blocks");
    await phone.tap("Remove Other site");
    await phone.tap("Remove");
    await phone.seeNo("Other site");
  });

  test("a copied address serves the calendar until it is replaced", async () => {
    const { phone } = await openLinks();
    await phone.tap("Copy the address of this listing");
    await phone.see("Address copied.");
    const address = await phone.page.evaluate(() => navigator.clipboard.readText());
    const read = () => server.stranger.try.get(new URL(address).pathname);
    expect((await read()).body).toContain("BEGIN:VCALENDAR");

    await phone.see(address);
    await phone.tap("Replace the address of this listing");
    await phone.tap("Replace");
    await phone.seeNo(address);
    expect((await read()).status).toBe(404);
  });
});
