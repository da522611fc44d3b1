import { beforeAll, describe, expect, test } from "vitest";

import { createListing } from "../server/test/support/listings.ts";
import { serverForSuite } from "../server/test/support/server.ts";
import { hasChromium, phonesForSuite } from "./support/browser.ts";
import type { Phone } from "./support/phone.ts";

function watchRequests({ page }: Phone, path: string): string[] {
  const urls: string[] = [];
  page.on("request", (request) => void (new URL(request.url()).pathname === path && urls.push(request.url())));
  return urls;
}

async function scrollTo(phone: Phone, text: string, pixels: number) {
  await phone.page.mouse.move(195, 400);
  await expect
    .poll(() => phone.page.mouse.wheel(0, pixels).then(() => phone.text(text).count()), { timeout: 60_000 })
    .toBeGreaterThan(0);
}

describe.skipIf(!hasChromium)("long lists", () => {
  const server = serverForSuite({ environment: { REQUESTS_PER_MINUTE: "100000" } });
  const openPhone = phonesForSuite(server);
  let owner, oldest;

  beforeAll(async () => {
    owner = await server.user({ owner: true });
    oldest = await createListing(owner, { title: "Oldest trailer" });
    for (let made = 1; made < 120; made++) await createListing(owner, { photos: oldest.photos });
  });

  test("a list that lies behind another screen is not drawn whole", async () => {
    const phone = await openPhone(owner, "/my-listings/payouts");
    const requests = watchRequests(phone, "/me/listings");
    const rows = () => phone.page.locator("[role=switch]").count();
    await phone.see("No payouts yet");
    expect([requests, await rows()]).toEqual([[], 0]);

    await phone.tap("Back");
    await phone.see("Utility trailer");
    await phone.tap("Payouts");
    await phone.see("No payouts yet");
    const refreshed = phone.page.waitForResponse(/\/me\/listings/);
    await createListing(owner, { title: "Newest trailer", photos: oldest.photos });
    await refreshed;
    await phone.page.waitForTimeout(500);
    expect(await rows()).toBeLessThan(30);
    expect(requests.filter((url) => url.includes("cursor"))).toEqual([]);
    await phone.tap("Back");
    await phone.see("Newest trailer");
  });

  test("a change fetches the first page and the one in view, and the rest as they are scrolled to", async () => {
    const renter = await server.user();
    const projects = [];
    for (let number = 1; number <= 100; number++) {
      projects.push(await renter.post("/projects", { name: `Project ${number}.` }));
    }
    const phone = await openPhone(renter, "/projects");
    await phone.see("Project 100.");
    await scrollTo(phone, "Project 1.", 5000);
    await phone.page.mouse.wheel(0, 5000);
    await phone.page.waitForTimeout(500);

    await phone.text("Project 2.").click();
    await phone.tap("Back");
    await expect
      .poll(() => phone.text("Project 2.").boundingBox())
      .toMatchObject({ y: expect.toSatisfy((y) => y < 844) });

    const requests = watchRequests(phone, "/projects");
    await renter.patch(`/projects/${projects[1].id}`, { name: "Renamed in view" });
    await phone.see("Renamed in view");
    expect(requests).toHaveLength(2);

    await renter.post("/projects", { name: "Newest" });
    await renter.patch(`/projects/${projects[49].id}`, { name: "Renamed out of view" });
    await scrollTo(phone, "Project 49.", -300);
    await phone.see("Renamed out of view");
    await scrollTo(phone, "Project 81.", -300);
    await phone.see("Project 80.");
    await scrollTo(phone, "Newest", -2000);
  });
});
